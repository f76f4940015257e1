// A date is `YYYY-MM-DD` and a month is `YYYY-MM`. Both compare correctly as text.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

export const dateOf = (localDate) => formatISO(localDate, { representation: 'date' });

export const monthOf = (date) => date.slice(0, 7);
export const dayOf = (date) => Number(date.slice(8));
export const dayIn = (month, day) => `${month}-${String(day).padStart(2, '0')}`;
export const daysIn = (month) => getDaysInMonth(parseISO(month));

export const plusDays = (date, days) => dateOf(addDays(parseISO(date), days));
export const plusMonths = (month, months) => monthOf(dateOf(addMonths(parseISO(month), months)));
export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));

export const laterOf = (a, b) => (a > b ? a : b);
export const earlierOf = (a, b) => (a < b ? a : b);

/** The first date on or after `date` that falls on `day` (1 to 28) of its month. */
export const nextDayOfMonth = (date, day) => dayIn(plusMonths(monthOf(date), dayOf(date) > day ? 1 : 0), day);
