import { notFound } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { takeSlot } from '../../services/properties/slots.js';
import { createUnits } from '../../services/properties/units.js';

export function createProperty(context, { propertyId, units, ...details }) {
  return atomically(context, async (work) => {
    const saved = await work.get(`properties/${propertyId}`);
    if (saved && saved.landlordId !== context.uid) throw notFound('property');
    if (saved) return { propertyId };

    await takeSlot(work, context);
    const property = work.create(`properties/${propertyId}`, {
      ...details,
      landlordId: context.uid,
      unitCount: units.length,
      leaseCount: 0,
      archived: false,
      createdAt: context.now,
    });
    createUnits(work, property, units);
    return { propertyId };
  });
}
