import { LIMITS } from '@doorsill/domain/limits.js';
import { TOO_MANY_UNITS } from '@doorsill/domain/properties/unitLabels.js';
import { invalidField, Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { changeProperty } from '../../services/properties/changeProperty.js';
import { ownProperty } from '../../services/properties/ownership.js';
import { createUnits, refuseRepeats, unitIdIn, unitsOf } from '../../services/properties/units.js';

export function addUnits(context, { propertyId, batchId, units: labels }) {
  return atomically(context, async (work) => {
    const property = await ownProperty(work, context, propertyId);
    const units = await unitsOf(context, propertyId);
    if (units.some(({ id }) => id === unitIdIn(batchId, 0))) return;
    if (property.archived) throw new Refusal('archived', 'Restore this property before you add units.');

    const unitCount = units.length + labels.length;
    if (unitCount > LIMITS.unitsPerProperty) {
      throw invalidField('units', `${TOO_MANY_UNITS} This one has ${units.length}.`);
    }
    refuseRepeats('units', units, labels);
    changeProperty(work, property, { unitCount });
    createUnits(work, property, { batchId, labels });
  });
}
