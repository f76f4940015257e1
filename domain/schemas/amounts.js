import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { formatMoney } from '../money/format.js';
import { readAmount } from '../money/parseAmount.js';

function toCents(value, { addIssue }) {
  if (typeof value !== 'string') return value;
  const { cents, problem } = readAmount(value);
  if (problem) addIssue({ code: 'custom', message: problem, fatal: true });
  return cents;
}

/** Gives cents. It takes cents or typed dollars, so that a form and the server can share one schema. */
export const amountBetween = (minCents, maxCents) =>
  z.preprocess(
    toCents,
    z
      .number({ message: 'Enter an amount.' })
      .int('Enter an amount in whole cents.')
      .min(minCents, `Enter at least ${formatMoney(minCents)}.`)
      .max(maxCents, `Enter at most ${formatMoney(maxCents)}.`),
  );

/** A month's rent, or any one charge. */
export const chargeAmount = amountBetween(LIMITS.minCents, LIMITS.maxChargeCents);
