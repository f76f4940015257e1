import { readFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { checkOwnFile } from '../../services/documents/checkOwnFile.js';
import { fileDocument } from '../../services/documents/fileDocument.js';
import { tellOtherMembers } from '../../services/documents/uploads.js';
import { leaseOfMember } from '../../services/leaseAccess.js';

/** Makes `fileKey` the lease in force. The version before it stays listed and readable. */
function putInForce(work, lease, fileKey) {
  if (lease.leasePdfKey)
    work.update(`documents/${readFileKey(lease.leasePdfKey).fileId}`, { inForce: false });
  work.update(`leases/${lease.id}`, { leasePdfKey: fileKey });
}

export function addDocument(context, { leaseId, fileKey, kind, title }) {
  const { uid } = context;
  const documentId = readFileKey(fileKey).fileId;
  const isLease = kind === 'lease';

  return atomically(context, async (work) => {
    const [lease, existing] = await work.getAll([`leases/${leaseId}`, `documents/${documentId}`]);
    leaseOfMember(lease, uid);
    if (isLease && lease.landlordId !== uid)
      throw new Refusal('forbidden', 'Only the landlord can upload the lease.');
    const { sizeBytes } = await checkOwnFile(context, fileKey, { leaseId, type: 'pdf' });
    if (existing?.fileKey === fileKey) return { documentId };
    if (existing) throw new Refusal('invalid', 'That file can’t be attached. Choose it again.');

    const upload = { fileKey, sizeBytes, uploaderId: uid, inForce: isLease };
    const document = fileDocument(work, context, { id: documentId, kind, title, lease, upload });
    if (isLease) putInForce(work, lease, fileKey);
    const event = isLease && lease.leasePdfKey ? 'leasePdfReplaced' : 'documentAdded';
    tellOtherMembers(work, context, event, { lease, document });
    return { documentId };
  });
}
