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

/** What autopay would charge with `method` on `day`. A new choice is a new agreement, at the present fees. */
export function quoteAutopay({ lease, autopay, method, day, feeSchedule, today }) {
  const inForce = Boolean(autopay?.enabled) && autopay.day === day && autopay.methodId === method?.id;
  const schedules = inForce ? [autopay.authorization.feeSchedule, feeSchedule] : [feeSchedule];
  const priced = (charge) => (method ? withFee(charge, method.kind, schedules) : charge);

  const charges = nextCharges(lease, runsOn(day, autopay, today), today).map(priced);
  const rent = { amountCents: rentOn(lease, laterOf(charges[0]?.dueDate ?? today, today)) };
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
    wording: method ? authorizationWording({ lease, method, day, feeSchedule, monthly }) : null,
  };
}
