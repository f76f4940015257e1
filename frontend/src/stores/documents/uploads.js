import { readFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { keepMedia } from '../../services/mediaStore';
import { enqueue } from '../outbox/outbox';
import { sessionStore } from '../session';

export const LEASE_TITLE = 'Signed lease';

/** Resolves once a picked PDF is safe on this device. The outbox then sends it. */
export async function queueUpload({ leaseId, file, kind, title = LEASE_TITLE }) {
  const fileKey = await keepMedia({
    uri: file.uri,
    leaseId,
    uploaderId: sessionStore.getState().uid,
    type: 'pdf',
  });
  const input = { leaseId, fileKey, kind, title };
  await enqueue({ id: readFileKey(fileKey).fileId, kind: 'upload', leaseId, input, fileKeys: [fileKey] });
}
