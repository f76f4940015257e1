import { sortKeyOf } from '@doorsill/domain/properties/names.js';
import { notFound } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { readEntitlement } from '../../services/plan/entitlements.js';
import { takeSlot } from '../../services/plan/slots.js';
import { createUnits } from '../../services/properties/units.js';

export function createProperty(context, { propertyId, units, ...details }) {
  return atomically(context, async (work) => {
    const entitlement = await readEntitlement(work, context.uid);
    const saved = await work.get(`properties/${propertyId}`);
    if (saved && saved.landlordId !== context.uid) throw notFound('property');
    if (saved) return { propertyId };

    takeSlot(work, context, entitlement);
    const property = work.create(`properties/${propertyId}`, {
      ...details,
      sortKey: sortKeyOf(details.name),
      landlordId: context.uid,
      unitCount: units.length,
      activeLeaseCount: 0,
      editCount: 0,
      archived: false,
      createdAt: context.now,
    });
    createUnits(work, property, { batchId: propertyId, labels: units });
    return { propertyId };
  });
}
