import { toHttpsError } from '@doorsill/backend/middleware/errors.js';
import { leaseOfMember } from '@doorsill/backend/services/leaseAccess.js';
import { readRecord } from '@doorsill/backend/services/records.js';
import { readFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { HEAD_BYTES, MIME_TYPES, uploadProblem } from '@doorsill/domain/documents/files.js';
import { notFound, Refusal } from '@doorsill/domain/refusal.js';
import { getAuth } from 'firebase-admin/auth';
import { onRequest } from 'firebase-functions/https';

const verifiedToken = ({ headers }) =>
  getAuth()
    .verifyIdToken(headers.authorization?.replace('Bearer ', '') ?? '')
    .catch(() => undefined);

async function store({ uid, media }, { key, uploaderId, type }, bytes = Buffer.alloc(0)) {
  if (uploaderId !== uid) throw new Refusal('forbidden', 'You can upload only under your own name.');
  const problem = uploadProblem({ type, sizeBytes: bytes.length, head: bytes.subarray(0, HEAD_BYTES) });
  if (problem) throw new Refusal('invalid', problem);
  await media.write(key, bytes.toString('base64'));
}

async function load({ media }, { key }) {
  const base64 = await media.read(key);
  if (!base64) throw notFound('file');
  return Buffer.from(base64, 'base64');
}

/** `PUT` and `GET` at `/{key}`, for the members of the key's lease. It carries files between devices. */
export const mediaMirror = (backend) =>
  onRequest({ cors: true }, async (request, response) => {
    try {
      const context = await backend.contextFor({ token: await verifiedToken(request), ip: request.ip });
      const key = request.path.slice(1);
      const file = { ...readFileKey(key), key };
      if (!file.leaseId) throw notFound('file');
      leaseOfMember(await readRecord(context, `leases/${file.leaseId}`), context.uid);

      response.set('cache-control', 'no-store');
      if (request.method === 'PUT') {
        await store(context, file, request.rawBody);
        response.sendStatus(204);
      } else {
        const bytes = await load(context, file);
        response.type(MIME_TYPES[file.type]).send(bytes);
      }
    } catch (error) {
      const { httpErrorCode, message, details } = toHttpsError(error, backend.log);
      response.status(httpErrorCode.status).json({ message, reason: details.reason });
    }
  });
