import { audienceFilters } from '@doorsill/domain/messages/audience.js';
import { notFound, Refusal } from '@doorsill/domain/refusal.js';
import { FieldValue } from 'firebase-admin/firestore';
import { atomically } from '../../services/atomic.js';
import { queryRecords, readRecord } from '../../services/records.js';

/** Puts the same message, under the same id, into every current lease's thread: into all of them or none. */
export async function announce(context, { id, propertyId, text }) {
  const { uid, db } = context;
  const property = await readRecord(context, `properties/${propertyId}`);
  if (property?.landlordId !== uid) throw notFound('property');

  const audience = audienceFilters(uid, propertyId).reduce(
    (query, filter) => query.where(...filter),
    db.collection('leases'),
  );
  const leases = await queryRecords(audience.select());
  if (leases.length === 0)
    throw new Refusal('no_audience', 'This property has no current tenants to write to.');

  const pathIn = (lease) => `threads/${lease.id}/messages/${id}`;
  await atomically(context, async (work) => {
    if ((await work.getAll(leases.map(pathIn))).some(Boolean)) return;
    for (const lease of leases) {
      work.create(pathIn(lease), {
        threadId: lease.id,
        senderId: uid,
        text,
        photoKey: null,
        announcement: true,
        sentAt: FieldValue.serverTimestamp(),
      });
    }
  });
  return { leaseCount: leases.length };
}
