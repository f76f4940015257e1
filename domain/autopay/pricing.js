import { feeCents } from '../money/fees.js';

/** A change of fees can only help a tenant: a charge carries the lowest fee among `schedules`. */
export function withFee(charge, kind, schedules) {
  const lowest = Math.min(...schedules.map((schedule) => feeCents(charge.amountCents, kind, schedule)));
  return { ...charge, feeCents: lowest, totalCents: charge.amountCents + lowest };
}
