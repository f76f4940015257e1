import { atomically } from '../../services/atomic.js';
import { ownUpload, tellOtherMembers } from '../../services/documents/uploads.js';

/** The newest version that is left, if there is one, becomes the lease in force. */
async function restoreEarlierVersion(work, { db }, removed) {
  const versions = await work.query(
    db
      .collection('documents')
      .where('leaseId', '==', removed.leaseId)
      .where('kind', '==', 'lease')
      .orderBy('createdAt', 'desc')
      .limit(2),
  );
  const earlier = versions.find(({ id }) => id !== removed.id);
  if (earlier) work.update(`documents/${earlier.id}`, { inForce: true });
  work.update(`leases/${removed.leaseId}`, { leasePdfKey: earlier?.fileKey ?? null });
}

export function removeDocument(context, { documentId }) {
  return atomically(context, async (work) => {
    const { document, lease } = await ownUpload(work, context, documentId);
    if (document.inForce) await restoreEarlierVersion(work, context, document);
    if (document.kind === 'lease') tellOtherMembers(work, context, 'leasePdfRemoved', { lease, document });
    work.delete(`documents/${documentId}`);
    work.afterCommit(() => context.media.remove(document.fileKey));
  });
}
