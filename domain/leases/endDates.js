import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import {
  dateOf,
  dayIn,
  dayOf,
  earlierOf,
  laterOf,
  monthOf,
  nextDayOfMonth,
  plusDays,
  plusMonths,
} from '../calendar/dates.js';

/** The last day of the rent month under way, as far as the lease can be cut short to it. */
export function suggestedEnd({ startDate, endDate, dueDay }, today) {
  const nextDueDate = nextDayOfMonth(plusDays(laterOf(today, startDate), 1), dueDay);
  return plusDays(earlierOf(nextDueDate, endDate ?? nextDueDate), -1);
}

/** Counted from the day after, so that a lease that ends with a month still does. */
export const extendedBy = (endDate, months) =>
  plusDays(dateOf(addMonths(parseISO(plusDays(endDate, 1)), months)), -1);

/** The last date up to `date` on which rent falls due. */
export const lastDueDateBy = (date, dueDay) =>
  dayIn(plusMonths(monthOf(date), dayOf(date) < dueDay ? -1 : 0), dueDay);
