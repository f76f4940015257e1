import { daysBetween, dayIn } from '../calendar/dates.js';
import { LIMITS } from '../limits.js';
import { describeRate } from '../money/fees.js';
import { formatMoney } from '../money/format.js';
import { counted, ordinalDay, placeOf } from '../words.js';
import { autopayPeriod, CATCH_UP_DAYS, paysOnTime } from './days.js';

const WHOLE_RENT = {
  amount: `what is still open on one month’s rent, with any rent under ${formatMoney(LIMITS.minCents)} left from before`,
  onRentChange: 'autopay follows it',
};

const shareTerms = (shareCents) => ({
  amount: `my share of one month’s rent, ${formatMoney(shareCents)}, less what I have already paid toward that rent and never more than is still open`,
  onRentChange: 'my share stays the same. Autopay does not pay the rest of the rent, which is still owed',
});

/** What a tenant agrees to, in paragraphs. It is stored as it read on the day. */
export function authorizationWording({ lease, method, day, shareCents, feeSchedule, monthly }) {
  const terms = shareCents ? shareTerms(shareCents) : WHOLE_RENT;
  return [
    `I allow Doorsill to charge ${method.label} on the ${ordinalDay(day)} of each month, to pay rent for ${placeOf(lease)} to ${lease.names[lease.landlordId]}.`,
    `Each charge is ${terms.amount}, plus a processing fee of ${describeRate(feeSchedule[method.kind])}. On rent of ${formatMoney(monthly.amountCents)} the fee is ${formatMoney(monthly.feeCents)} and the total is ${formatMoney(monthly.totalCents)}.`,
    `If the rent changes, I am told first and ${terms.onRentChange}. If the fee changes, I pay the lower of the two.`,
    `Autopay tries each month’s rent once, on its day or, if Doorsill is unavailable, within ${CATCH_UP_DAYS} days. If a charge fails, I am told and I pay that rent myself.`,
    'This covers the rent due up to the end of my lease. I can skip a charge or turn autopay off in the app at any time before the charge is made.',
  ].join('\n\n');
}

/** "The 1st, and the 22nd to 28th, pay on time." */
export function describeOnTimeDays(dueDay) {
  const spans = [];
  for (let day = 1; day <= LIMITS.lastDueDay; day += 1) {
    if (!paysOnTime({ day, dueDay })) continue;
    if (spans.at(-1)?.at(-1) === day - 1) spans.at(-1)[1] = day;
    else spans.push([day]);
  }
  const [first, second] = spans.map((span) => span.map(ordinalDay).join(' to '));
  return `The ${first}${second ? `, and the ${second},` : ''} pay on time.`;
}

// These follow the shortest month and a longest one.
const MONTHS_AT_THE_EXTREMES = ['2027-03', '2027-02'];

/** "4 days late", "14 to 17 days late" where the month's length matters, or null for a day that is on time. */
export function describeLateness({ day, dueDay }) {
  if (paysOnTime({ day, dueDay })) return null;
  const [least, most] = MONTHS_AT_THE_EXTREMES.map((month) => {
    const runDate = dayIn(month, day);
    return daysBetween(dayIn(autopayPeriod({ runDate, dueDay }), dueDay), runDate);
  });
  return `${least < most ? `${least} to ` : ''}${counted(most, 'day')} late`;
}
