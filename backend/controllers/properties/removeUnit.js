import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { changeProperty, leasesWhere } from '../../services/properties/changeProperty.js';
import { ownProperty, ownUnit } from '../../services/properties/ownership.js';

export function removeUnit(context, { unitId }) {
  return atomically(context, async (work) => {
    const { propertyId } = await ownUnit(work, context, unitId);
    const property = await ownProperty(work, context, propertyId);
    const [lease] = await work.query(leasesWhere(context, 'unitId', unitId).limit(1));
    if (lease) throw new Refusal('has_leases', 'This unit has had a lease, so it stays in your records.');
    if (property.unitCount === 1) throw new Refusal('last_unit', 'A property needs at least one unit.');

    changeProperty(work, property, { unitCount: property.unitCount - 1 });
    work.delete(`units/${unitId}`);
  });
}
