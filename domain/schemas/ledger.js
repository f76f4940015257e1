import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { OUTSIDE_METHODS } from '../payments/recorded.js';
import { amountBetween, chargeAmount } from './amounts.js';
import { calendarDate, newRecordId, optionalText, recordId, requiredText } from './fields.js';

const NOTE_LENGTH = 200;

/** From a last few cents to a year of the highest rent. */
const paidAmount = amountBetween(1, 12 * LIMITS.maxChargeCents);

const optionalId = recordId.nullable().default(null);

const onLease = z.object({ leaseId: recordId });

/** A form leaves the id out, and adds it when it sends. */
export const withNewId = (form) => form.extend({ id: newRecordId });

export const entryInput = z.object({ entryId: recordId });

export const recordPaymentForm = onLease.extend({
  amountCents: paidAmount,
  method: z.enum(Object.keys(OUTSIDE_METHODS), { message: 'Choose how it was paid.' }),
  date: calendarDate,
  payerId: optionalId,
  invoiceId: optionalId,
  note: optionalText(NOTE_LENGTH),
});

export const reversePaymentInput = onLease.extend({
  paymentId: recordId,
  reason: requiredText(NOTE_LENGTH, 'Say why, for your tenant and your records.'),
});

export const creditForm = onLease.extend({
  label: requiredText(LIMITS.name, 'Say what it is for.'),
  amountCents: chargeAmount,
});

export const chargeForm = creditForm.extend({ dueDate: calendarDate });

/** `refundedCents` is what the landlord saw as refunded already. */
export const refundForm = onLease.extend({
  paymentId: recordId,
  amountCents: paidAmount,
  owedAgain: z.boolean().nullable().default(null),
  refundedCents: z.number().int(),
});
