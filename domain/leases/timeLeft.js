import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween, plusDays } from '../calendar/dates.js';
import { counted } from '../words.js';
import { runsUntil } from './rentSchedule.js';

function span(from, to) {
  const months = differenceInMonths(parseISO(to), parseISO(from));
  return months >= 2 ? counted(months, 'month') : counted(daysBetween(from, to), 'day');
}

/** How far along a lease is: `words`, and while it runs toward an end, the `fraction` that has passed. */
export function timeLeft(lease, today) {
  const { startDate, endDate } = lease;
  if (lease.status === 'ended' || !runsUntil(lease, today)) return { words: 'Ended' };
  if (today < startDate) return { words: `Starts in ${span(today, startDate)}` };
  if (!endDate) return { words: 'Month to month' };

  const dayAfter = plusDays(endDate, 1);
  return {
    words: today === endDate ? 'Ends today' : `${span(today, dayAfter)} left`,
    fraction: daysBetween(startDate, today) / daysBetween(startDate, dayAfter),
  };
}
