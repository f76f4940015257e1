import { dayIn, dayOf, daysBetween, monthOf, plusMonths } from '../calendar/dates.js';
import { DAYS_ISSUED_AHEAD } from '../leases/rentSchedule.js';

const LONGEST_MONTH = 31;

/** From this many days after the due day, next month's invoice has been issued, whatever the month's length. */
const NEXT_INVOICE_FROM = LONGEST_MONTH - DAYS_ISSUED_AHEAD;

/** A charge any later than this would surprise the tenant. */
export const CATCH_UP_DAYS = 3;

function monthsAhead({ day, dueDay }) {
  if (day - dueDay >= NEXT_INVOICE_FROM) return 1;
  return dueDay - day > DAYS_ISSUED_AHEAD ? -1 : 0;
}

/** The month whose rent a run on `runDate` points at. The shift is the same all year, so each month gets one run. */
export const autopayPeriod = ({ runDate, dueDay }) =>
  plusMonths(monthOf(runDate), monthsAhead({ day: dayOf(runDate), dueDay }));

export function paysOnTime({ day, dueDay }) {
  const ahead = monthsAhead({ day, dueDay });
  return ahead === 0 ? day <= dueDay : ahead > 0;
}

/** The month that a run pays. On a late day a new lease's first rent is paid by the run before its own. */
export function periodPaidOn({ dueDay, startDate, firstDueDate }, runDate) {
  const period = autopayPeriod({ runDate, dueDay });
  const firstPeriod = monthOf(firstDueDate);
  const opensTheLease = runDate >= startDate && plusMonths(period, 1) === firstPeriod;
  return opensTheLease && !paysOnTime({ day: dayOf(runDate), dueDay }) ? firstPeriod : period;
}

export const runDateAfter = (runDate) => dayIn(plusMonths(monthOf(runDate), 1), dayOf(runDate));

export const isMissed = (runDate, today) => daysBetween(runDate, today) > CATCH_UP_DAYS;
