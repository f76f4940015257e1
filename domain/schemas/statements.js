import { z } from 'zod/v3';
import { isPeriod } from '../statements/periods.js';
import { calendarDate, recordId } from './fields.js';

const PERIOD_MESSAGE = 'Choose a month or a year.';

/** Without a `propertyId` a statement covers all of the landlord's properties. */
export const statementInput = z.object({
  propertyId: recordId.nullable().default(null),
  period: z.string({ message: PERIOD_MESSAGE }).refine(isPeriod, PERIOD_MESSAGE),
});

export const statementLinesInput = statementInput.extend({
  after: z.tuple([calendarDate, z.number(), recordId]).nullable().default(null),
});
