import { nameOf, othersOn, roleOf } from '@doorsill/domain/messages/people.js';
import { notFound } from '@doorsill/domain/refusal.js';
import { placeOf } from '@doorsill/domain/words.js';
import { recordNotice } from './notices/recordNotice.js';

/** A request with its lease, for a member of that lease. */
export async function readRequest(work, { uid }, requestId) {
  const request = await work.get(`requests/${requestId}`);
  const lease = request && (await work.get(`leases/${request.leaseId}`));
  if (!lease?.memberIds.includes(uid)) throw notFound('request');
  return { request, lease };
}

/** Tells everyone on the lease but the caller what the caller did. */
export function tellOthers(work, context, { kind, request, lease, text }) {
  for (const userId of othersOn(lease, context.uid)) {
    const facts = {
      request,
      text,
      role: roleOf(lease, userId),
      name: nameOf(lease, context.uid),
      place: placeOf(lease),
    };
    recordNotice(work, context, { userIds: [userId], kind, leaseId: lease.id, facts });
  }
}

/** Adds a note once. `check(request, lease)` may refuse it, and returns any fields that it changes on the request. */
export async function appendNote(work, context, { id, requestId, text, kind, noticeKind, check }) {
  const { request, lease } = await readRequest(work, context, requestId);
  if (await work.get(`requestNotes/${id}`)) return;

  const sequence = request.sequence + 1;
  const changes = { ...check?.(request, lease), sequence, updatedAt: context.now };
  work.update(`requests/${requestId}`, changes);
  work.create(`requestNotes/${id}`, {
    requestId,
    leaseId: lease.id,
    landlordId: lease.landlordId,
    authorId: context.uid,
    kind,
    text,
    sequence,
    createdAt: context.now,
  });
  tellOthers(work, context, { kind: noticeKind, request: { ...request, ...changes }, lease, text });
}
