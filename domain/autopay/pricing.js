import { monthOf } from '../calendar/dates.js';
import { feeCents } from '../money/fees.js';

/** A change of fees can only help a tenant: autopay takes the lowest among `schedules`. */
export const lowestFeeCents = (amountCents, kind, schedules) =>
  Math.min(...schedules.map((schedule) => feeCents(amountCents, kind, schedule)));

export function withFee(charge, kind, schedules) {
  const fee = lowestFeeCents(charge.amountCents, kind, schedules);
  return { ...charge, feeCents: fee, totalCents: charge.amountCents + fee };
}

export const expiresBefore = ({ expiresMonth }, date) =>
  Boolean(expiresMonth) && expiresMonth < monthOf(date);
