import { divideHalfUp } from './arithmetic.js';
import { formatMoney } from './format.js';

/** In force until the server stores another in `settings/feeSchedule`. */
export const STANDARD_FEES = {
  bank: { basisPoints: 80, fixedCents: 0, capCents: 500 },
  card: { basisPoints: 290, fixedCents: 30, capCents: null },
};

export function feeCents(amountCents, kind, schedule = STANDARD_FEES) {
  const { basisPoints, fixedCents, capCents } = schedule[kind];
  return Math.min(divideHalfUp(amountCents * basisPoints, 10_000) + fixedCents, capCents ?? Infinity);
}

/** "2.9% + 30¢", or "0.8%, at most $5.00". */
export function describeRate({ basisPoints, fixedCents, capCents }) {
  const fixed = fixedCents < 100 ? `${fixedCents}¢` : formatMoney(fixedCents);
  const cap = capCents === null ? '' : `, at most ${formatMoney(capCents)}`;
  return `${basisPoints / 100}%${fixedCents > 0 ? ` + ${fixed}` : ''}${cap}`;
}
