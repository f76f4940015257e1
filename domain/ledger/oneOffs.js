import { plusDays } from '../calendar/dates.js';

/** A charge is never late on the day that the tenant first hears of it. */
export const dueBetween = (today) => ({ min: today, max: plusDays(today, 365) });

export const usualDueDate = (today) => plusDays(today, 10);
