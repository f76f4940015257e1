import { othersOn, roleOf } from '@doorsill/domain/messages/people.js';
import { notFound } from '@doorsill/domain/refusal.js';
import { placeOf } from '@doorsill/domain/words.js';
import { leaseOfMember } from '../leaseAccess.js';
import { recordNotice } from '../notices/recordNotice.js';

/** Reads a document that the caller uploaded, with its lease, of which they must still be a member. */
export async function ownUpload(work, { uid }, documentId) {
  const document = await work.get(`documents/${documentId}`);
  if (document?.uploaderId !== uid) throw notFound('document among your uploads');
  return { document, lease: leaseOfMember(await work.get(`leases/${document.leaseId}`), uid) };
}

export function tellOtherMembers(work, context, kind, { lease, document }) {
  const facts = {
    documentId: document.id,
    title: document.title,
    uploaderName: lease.names[context.uid],
    place: placeOf(lease),
  };
  for (const userId of othersOn(lease, context.uid)) {
    const role = roleOf(lease, userId);
    recordNotice(work, context, { userIds: [userId], kind, leaseId: lease.id, facts: { ...facts, role } });
  }
}
