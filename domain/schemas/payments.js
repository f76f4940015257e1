import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { maxPaymentCents } from '../payments/amounts.js';
import { askForFullPayment, leastAllowedCents } from '../payments/rule.js';
import { amountBetween } from './amounts.js';
import { newRecordId, optionalText, recordId } from './fields.js';

/** What may be paid on this lease today. */
export function paymentAmount(lease, today) {
  const leastCents = leastAllowedCents(lease, today);
  return amountBetween(LIMITS.minCents, maxPaymentCents(lease, today)).pipe(
    z.number().min(leastCents, askForFullPayment(leastCents)),
  );
}

export const previewInput = z.object({
  leaseId: recordId,
  invoiceId: recordId.nullable().default(null),
  methodId: recordId.nullable().default(null),
  amountCents: amountBetween(LIMITS.minCents, Number.MAX_SAFE_INTEGER),
});

export const confirmInput = z.object({ previewId: newRecordId });

export const paymentInput = z.object({ paymentId: recordId });

export const paymentRuleInput = z
  .object({ leaseId: recordId, mode: z.enum(['any', 'full_only', 'paused']), reason: optionalText(200) })
  .refine(({ mode, reason }) => mode === 'any' || reason !== '', {
    path: ['reason'],
    message: 'Tell your tenant why, and what to do.',
  });

export const methodInput = z.object({ methodId: recordId });

/** A processor's id holds a letter, so a card or account number sent by mistake goes no further. */
export const saveMethodInput = z.object({
  processorMethodId: z.string().regex(/^(?=.*[A-Za-z])[\w:-]{1,255}$/, 'That is not a saved payment method.'),
});
