import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { maxPaymentCents } from '../payments/amounts.js';
import { amountBetween } from './amounts.js';
import { newRecordId, recordId } from './fields.js';

/** What may be paid on this lease today. */
export const paymentAmount = (lease, today) => amountBetween(LIMITS.minCents, maxPaymentCents(lease, today));

export const previewInput = z.object({
  leaseId: recordId,
  invoiceId: recordId.nullable().default(null),
  methodId: recordId.nullable().default(null),
  amountCents: amountBetween(LIMITS.minCents, Number.MAX_SAFE_INTEGER),
});

export const confirmInput = z.object({ previewId: newRecordId });

export const paymentInput = z.object({ paymentId: recordId });

export const methodInput = z.object({ methodId: recordId });

/** A processor's id holds a letter, so a card or account number sent by mistake goes no further. */
export const saveMethodInput = z.object({
  processorMethodId: z.string().regex(/^(?=.*[A-Za-z])[\w:-]{1,255}$/, 'That is not a saved payment method.'),
});
