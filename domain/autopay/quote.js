import { laterOf, nextDayOfMonth } from '../calendar/dates.js';
import { rentOn } from '../leases/rentSchedule.js';
import { uncoveredCents } from '../ledger/invoices.js';
import { leftToPayByHand, nextCharges } from './charges.js';
import { withFee } from './pricing.js';
import { authorizationWording } from './wording.js';

/** How the runs would stand on `day`. A run that is waiting for a late sweep survives a change of method. */
export const runsOn = (day, autopay, today) => ({
  nextRunDate: autopay?.enabled && autopay.day === day ? autopay.nextRunDate : nextDayOfMonth(today, day),
  triedPeriods: autopay?.triedPeriods ?? [],
  skippedPeriod: autopay?.skippedPeriod ?? null,
});

/** Rounded up, so that equal shares leave no cent open. */
export const evenShareCents = (lease, today) => Math.ceil(rentOn(lease, today) / lease.tenantIds.length);

export const isInForce = (autopay, { methodId, day, shareCents }) =>
  Boolean(autopay?.enabled) &&
  autopay.methodId === methodId &&
  autopay.day === day &&
  (autopay.shareCents ?? null) === shareCents;

/** What autopay would charge with `method` on `day`. A new choice is a new agreement, at the present fees. */
export function quoteAutopay({
  lease,
  autopay,
  tenantId,
  method,
  day,
  shareCents = null,
  feeSchedule,
  today,
}) {
  const inForce = isInForce(autopay, { methodId: method?.id, day, shareCents });
  const schedules = inForce ? [autopay.authorization.feeSchedule, feeSchedule] : [feeSchedule];
  const priced = (charge) => (method ? withFee(charge, method.kind, schedules) : charge);

  const runs = { ...runsOn(day, autopay, today), tenantId, shareCents };
  const charges = nextCharges(lease, runs, today).map(priced);
  const rentCents = rentOn(lease, laterOf(charges[0]?.dueDate ?? today, today));
  const rent = { amountCents: Math.min(rentCents, shareCents ?? rentCents) };
  const monthly = priced(rent);
  const feeBy = (kind) => withFee(rent, kind, [feeSchedule]).feeCents;

  return {
    inForce,
    charges,
    monthly,
    fees: { bank: feeBy('bank'), card: feeBy('card') },
    byHand: leftToPayByHand(lease, charges).map((invoice) => {
      const { id, label, dueDate } = invoice;
      return { id, label, dueDate, amountCents: uncoveredCents(invoice) };
    }),
    wording: method ? authorizationWording({ lease, method, day, shareCents, feeSchedule, monthly }) : null,
  };
}
