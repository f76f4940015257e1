import { firstRepeat, sortKeyOf } from '@doorsill/domain/properties/names.js';
import { invalidField } from '@doorsill/domain/refusal.js';
import { queryRecords } from '../records.js';

export const labelled = (label) => ({ label, sortKey: sortKeyOf(label) });

/** Units take their ids from the call that made them, so a repeated call finds its own work. */
export const unitIdIn = (batchId, index) => `${batchId}_${index + 1}`;

export function createUnits(work, { id: propertyId, landlordId }, { batchId, labels }) {
  labels.forEach((label, index) =>
    work.create(`units/${unitIdIn(batchId, index)}`, {
      landlordId,
      propertyId,
      ...labelled(label),
      tenancies: [],
    }),
  );
}

export const unitsOf = ({ db }, propertyId) =>
  queryRecords(db.collection('units').where('propertyId', '==', propertyId).select('label'));

export function refuseRepeats(field, units, labels) {
  const repeat = firstRepeat([...units.map(({ label }) => label), ...labels]);
  if (repeat) throw invalidField(field, `This property already has a unit “${repeat}”.`);
}
