import { notFound, Refusal } from '@doorsill/domain/refusal.js';
import { afterMove, URGENCIES } from '@doorsill/domain/repairs/requests.js';
import { atomically } from '../../services/atomic.js';
import { checkOwnFile } from '../../services/documents/checkOwnFile.js';
import { leaseOfTenant } from '../../services/leaseAccess.js';
import { tellOthers } from '../../services/requests.js';

const UNSENT = { status: null, reopened: false, history: [], sequence: 0 };

export async function createRequest(context, { id, leaseId, ...form }) {
  const { uid, now } = context;

  await atomically(context, async (work) => {
    const [existing, found] = await work.getAll([`requests/${id}`, `leases/${leaseId}`]);
    if (existing?.authorId === uid) return;
    if (existing) throw notFound('request');
    const lease = leaseOfTenant(found, uid);
    if (lease.status === 'ended')
      throw new Refusal('lease_ended', 'This lease has ended. Send your landlord a message instead.');
    await Promise.all(form.photoKeys.map((key) => checkOwnFile(context, key, { leaseId, type: 'jpg' })));

    const request = work.create(`requests/${id}`, {
      ...form,
      ...afterMove(UNSENT, { id, status: 'submitted', text: '', createdAt: now }),
      urgencyRank: URGENCIES.indexOf(form.urgency),
      leaseId,
      landlordId: lease.landlordId,
      propertyId: lease.propertyId,
      authorId: uid,
      createdAt: now,
    });
    tellOthers(work, context, { kind: 'requestSubmitted', request, lease, text: '' });
  });
  return { requestId: id };
}
