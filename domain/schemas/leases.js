import { z } from 'zod/v3';
import { chargeAmount } from './amounts.js';
import { contact } from './contact.js';
import { calendarDate, dayOfMonth, newRecordId, recordId, requiredText } from './fields.js';

// A browser's date field gives the year 0027 for a typed "27".
const leaseDate = calendarDate.refine((date) => date >= '1950' && date < '2200', 'Check the year.');

/** No end date means month to month. */
const optionalEnd = z.preprocess((date) => date || null, leaseDate.nullable());

export const leaseTerms = z.object({
  rentCents: chargeAmount,
  dueDay: dayOfMonth,
  startDate: leaseDate,
  endDate: optionalEnd,
});

export const createLeaseInput = leaseTerms
  .extend({ id: newRecordId, unitId: recordId, contact, billEarlierDays: z.boolean().default(false) })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: 'Choose an end on or after the start.',
  });

export const leaseInput = z.object({ leaseId: recordId });

export const changeRentInput = leaseInput.extend({ rentCents: chargeAmount, from: leaseDate });

export const extendLeaseInput = leaseInput.extend({ endDate: leaseDate.nullable() });

export const endLeaseInput = leaseInput.extend({ endDate: leaseDate });

export const voidInvoiceInput = leaseInput.extend({
  invoiceId: z.string({ message: 'Choose an invoice.' }).pipe(recordId),
  reason: requiredText(200, 'Say why, for your tenant and your records.'),
});
