// A period is a month, `YYYY-MM`, or a year, `YYYY`.
import { dayIn, daysIn, plusMonths } from '../calendar/dates.js';
import { formatDate } from '../calendar/format.js';

export const isPeriod = (text) => /^2\d{3}(-(0[1-9]|1[0-2]))?$/.test(text);

export const yearOf = (date) => date.slice(0, 4);

export const isYear = (period) => period === yearOf(period);

export const firstDayOf = (period) => dayIn(isYear(period) ? `${period}-01` : period, 1);

export const lastDayOf = (period) => (isYear(period) ? `${period}-12-31` : dayIn(period, daysIn(period)));

export const plusPeriods = (period, count) =>
  isYear(period) ? String(Number(period) + count) : plusMonths(period, count);

export const periodName = (period) => (isYear(period) ? period : formatDate(period, 'monthAndYear'));
