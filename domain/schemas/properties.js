import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { firstRepeat } from '../properties/unitLabels.js';
import { newRecordId, requiredText } from './fields.js';

const ZONE_MESSAGE = 'Choose a time zone.';

function isTimeZone(timeZone) {
  try {
    return /^[A-Za-z]/.test(timeZone) && Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const unitLabel = requiredText(LIMITS.name, 'Enter a name or number for the unit.');

const unitLabels = z
  .array(unitLabel)
  .min(1, 'Add at least one unit.')
  .max(LIMITS.unitsPerProperty, `A property holds at most ${LIMITS.unitsPerProperty} units.`)
  .refine(
    (labels) => !firstRepeat(labels),
    (labels) => ({ message: `“${firstRepeat(labels)}” is listed twice.` }),
  );

const propertyDetails = z.object({
  name: requiredText(LIMITS.name, 'Enter a name for the property.'),
  type: z.enum(['apartment', 'house', 'storage', 'office', 'salon', 'other'], { message: 'Choose a type.' }),
  addressText: requiredText(LIMITS.address, 'Enter the address.'),
  timeZone: z.string({ message: ZONE_MESSAGE }).refine(isTimeZone, ZONE_MESSAGE),
});

export const createPropertyInput = propertyDetails.extend({ propertyId: newRecordId, units: unitLabels });
