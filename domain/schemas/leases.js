import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { OUTSIDE_METHODS } from '../payments/recorded.js';
import { chargeAmount } from './amounts.js';
import { contact } from './contact.js';
import { calendarDate, dayOfMonth, newRecordId, optionalText, recordId, requiredText } from './fields.js';
import { lateFee } from './lateFee.js';

export const MOST_DEDUCTIONS = 20;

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

const isNothing = (value) => !value || (typeof value === 'string' && /^[\s$0.]*$/.test(value));
const optionalAmount = z.preprocess((value) => (isNothing(value) ? null : value), chargeAmount.nullable());
const offUnlessChosen = z.boolean().default(false);

export const optionalTerms = z.object({
  depositCents: optionalAmount,
  lateFee,
  openingBalanceCents: optionalAmount,
});

export const createLeaseInput = leaseTerms
  .merge(optionalTerms)
  .extend({
    id: newRecordId,
    unitId: recordId,
    // Null keeps the lease for a tenant who does not use the app.
    contact: contact.nullable(),
    tenantName: optionalText(LIMITS.name),
    billEarlierDays: offUnlessChosen,
    prorateLastMonth: offUnlessChosen,
    depositPaidBy: z.enum(Object.keys(OUTSIDE_METHODS)).nullable().default(null),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: 'Choose an end on or after the start.',
  })
  .refine((input) => input.contact !== null || input.tenantName, {
    path: ['tenantName'],
    message: 'Enter your tenant’s name.',
  });

export const leaseInput = z.object({ leaseId: recordId });

export const changeRentInput = leaseInput.extend({ rentCents: chargeAmount, from: leaseDate });

const newEndInput = leaseInput.extend({ prorateLastMonth: z.boolean().optional() });

export const extendLeaseInput = newEndInput.extend({ endDate: leaseDate.nullable() });

export const endLeaseInput = newEndInput.extend({ endDate: leaseDate });

export const voidInvoiceInput = leaseInput.extend({
  invoiceId: z.string({ message: 'Choose an invoice.' }).pipe(recordId),
  reason: requiredText(200, 'Say why, for your tenant and your records.'),
});

export const setLateFeeInput = leaseInput.extend({ lateFee });

export const waiveLateFeeInput = leaseInput.extend({
  invoiceId: z.string({ message: 'Choose a late fee.' }).pipe(recordId),
});

export const depositSettlement = leaseInput.extend({
  deductions: z
    .array(z.object({ label: requiredText(LIMITS.name, 'Say what it is for.'), amountCents: chargeAmount }))
    .max(MOST_DEDUCTIONS, `List at most ${MOST_DEDUCTIONS} deductions.`),
  note: optionalText(200),
});

/** `returnedCents` is the figure that the landlord was shown and agreed to. */
export const settleDepositInput = depositSettlement.extend({
  id: newRecordId,
  returnedCents: z.number().int().nonnegative(),
});
