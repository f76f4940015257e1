import { plusDays } from '@doorsill/domain/calendar/dates.js';
import { momentAt } from '@doorsill/domain/calendar/moments.js';
import { withoutTenancy, withTenancy } from '@doorsill/domain/leases/tenancies.js';
import { notFound, Refusal } from '@doorsill/domain/refusal.js';

/** A landlord's unit and its property. */
export async function readPlace(work, { unitId, landlordId }) {
  const unit = await work.get(`units/${unitId}`);
  if (unit?.landlordId !== landlordId) throw notFound('unit');
  return { unit, property: await work.get(`properties/${unit.propertyId}`) };
}

/** When the sweep is to mark a lease as ended: as its last day runs out. */
export const endMomentOf = ({ endDate, timeZone }) => endDate && momentAt(plusDays(endDate, 1), 0, timeZone);

/**
 * Writes a lease's dates on its unit and counts it on its property. Of two leases that want the same days,
 * or a lease and the archiving of its property, these writes let only the first through.
 */
export function recordOccupancy(work, { unit, property }, { before, after }) {
  const tenancies = (after.cancelledAt ? withoutTenancy : withTenancy)(unit, after);
  work.update(`units/${unit.id}`, { tenancies });

  const added = (after.status === 'active') - (before?.status === 'active');
  if (added === 0) return;
  if (added > 0 && property.archived)
    throw new Refusal('archived', 'This property is archived. Restore it first.');
  work.update(`properties/${property.id}`, { activeLeaseCount: (property.activeLeaseCount ?? 0) + added });
}
