import { plusDays } from './dates.js';
import { dateAt, formatDate, formatMoment } from './format.js';

/** The day of a past moment on the device: "Today", "Yesterday", "Feb 3" or "Feb 3, 2026". */
export function recentDay(moment, today, style = 'short') {
  const date = dateAt(moment);
  if (date === today) return 'Today';
  if (date === plusDays(today, -1)) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'medium');
}

/** The time where the moment is today's, and otherwise its day. */
export const recentMoment = (moment, today) =>
  dateAt(moment) === today ? formatMoment(moment, 'time') : recentDay(moment, today);

/** `recentMoment` as it reads after another word: "Read yesterday". */
export const recentMomentInPhrase = (moment, today) =>
  recentMoment(moment, today).replace('Yesterday', 'yesterday');
