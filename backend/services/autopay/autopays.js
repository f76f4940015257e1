import { autopayId } from '@doorsill/domain/autopay/charges.js';
import { momentAt, MORNING_HOUR } from '@doorsill/domain/calendar/moments.js';
import { placeOf } from '@doorsill/domain/words.js';
import { leaseOfTenant } from '../leaseAccess.js';
import { recordNotice } from '../notices/recordNotice.js';

export const autopayPath = (leaseId, tenantId) => `autopays/${autopayId(leaseId, tenantId)}`;

/** The caller's lease with their autopay on it, which is null if they never had one. */
export async function readOwnAutopay(work, { uid }, leaseId) {
  const [lease, autopay] = await work.getAll([`leases/${leaseId}`, autopayPath(leaseId, uid)]);
  return { lease: leaseOfTenant(lease, uid), autopay };
}

export const changeAutopay = (work, { now }, { id }, fields) =>
  work.update(`autopays/${id}`, { ...fields, updatedAt: now });

export const nextRunOn = (date, { timeZone }) => ({
  nextRunDate: date,
  nextRunAt: momentAt(date, MORNING_HOUR, timeZone),
});

export function tellPayer(work, context, { autopay, lease, kind, facts }) {
  recordNotice(work, context, {
    userIds: [autopay.tenantId],
    kind,
    leaseId: lease.id,
    facts: { ...autopay, place: placeOf(lease), ...facts },
  });
}
