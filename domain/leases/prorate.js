import {
  dayIn,
  dayOf,
  daysBetween,
  daysIn,
  earlierOf,
  laterOf,
  monthOf,
  plusMonths,
} from '../calendar/dates.js';
import { formatDate } from '../calendar/format.js';
import { divideHalfUp } from '../money/arithmetic.js';

/** Divisible by 28, 29, 30 and 31, so a day of any month is a whole number of parts. */
const PARTS_PER_MONTH = 377_580;

/** Rent for the days `from` to `to`, both included, and never more than one month's. */
export function prorate({ rentCents, from, to }) {
  if (to < from) return 0;
  let parts = 0;
  for (
    let month = monthOf(from);
    month <= monthOf(to) && parts < PARTS_PER_MONTH;
    month = plusMonths(month, 1)
  ) {
    const length = daysIn(month);
    const days = daysBetween(laterOf(from, dayIn(month, 1)), earlierOf(to, dayIn(month, length))) + 1;
    parts += days * (PARTS_PER_MONTH / length);
  }
  return divideHalfUp(rentCents * Math.min(parts, PARTS_PER_MONTH), PARTS_PER_MONTH);
}

/** "Jan 31", "Jan 15–31" or "Aug 20–Sep 14". */
export function formatDays({ from, to }) {
  if (from === to) return formatDate(from);
  return `${formatDate(from)}–${monthOf(from) === monthOf(to) ? dayOf(to) : formatDate(to)}`;
}
