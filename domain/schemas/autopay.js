import { z } from 'zod/v3';
import { chargeAmount } from './amounts.js';
import { dayOfMonth, newRecordId, recordId } from './fields.js';

/** By default autopay takes the whole rent on the due day. Without a method, a quote has no fees on its charges. */
export const autopayChoice = z.object({
  methodId: recordId.nullable().default(null),
  day: dayOfMonth.nullable().default(null),
  shareCents: chargeAmount.nullable().default(null),
});

export const autopayInput = z.object({ leaseId: recordId });

export const quoteInput = autopayInput.merge(autopayChoice);

export const turnOnInput = quoteInput.extend({
  methodId: z.string({ message: 'Choose how to pay.' }).pipe(recordId),
  authorizationId: newRecordId,
  digest: z.string().max(64),
});

export const skipInput = autopayInput.extend({
  periodMonth: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month.'),
});
