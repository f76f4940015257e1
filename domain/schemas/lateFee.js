import { z } from 'zod/v3';
import { parseAmount } from '../money/parseAmount.js';
import { chargeAmount } from './amounts.js';

const MOST_GRACE_DAYS = 30;
const MOST_PERCENT = 25;

/** Takes the number itself, or typed text that `read` turns into it. */
const wholeNumber = (read, min, max, message) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? read(value.trim()) : value),
    z.number({ message }).int(message).min(min, message).max(max, message),
  );

const graceDays = wholeNumber(
  (text) => (/^\d+$/.test(text) ? Number(text) : null),
  0,
  MOST_GRACE_DAYS,
  `Enter 0 to ${MOST_GRACE_DAYS} days.`,
);

// A percent has hundredths just as a dollar has cents.
const basisPoints = wholeNumber(
  (text) => (text.includes('$') ? null : parseAmount(text.replace(/%$/, ''))),
  1,
  MOST_PERCENT * 100,
  `Enter a percent up to ${MOST_PERCENT}, such as 5 or 2.5.`,
);

/** A form says "none" with a `kind`, so that it keeps what was typed for the others. */
export const lateFee = z.preprocess(
  (value) => (value === undefined || value?.kind === 'none' ? null : value),
  z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('flat'), graceDays, amountCents: chargeAmount }),
      z.object({ kind: z.literal('percent'), graceDays, basisPoints }),
    ])
    .nullable(),
);
