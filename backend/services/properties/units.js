import { randomUUID } from 'node:crypto';
import { sortKeyOf } from '@doorsill/domain/properties/unitLabels.js';

export function createUnits(work, { id: propertyId, landlordId }, labels) {
  for (const label of labels) {
    work.create(`units/${randomUUID()}`, { landlordId, propertyId, label, sortKey: sortKeyOf(label) });
  }
}
