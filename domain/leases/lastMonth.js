import { dayOf, laterOf, plusDays } from '../calendar/dates.js';
import { lastDueDateBy } from './endDates.js';

const TOP_UP = '_added';

/** The days of a lease's last rent month as `{ from, to }`, or null where that month is whole. */
export function lastPartMonth({ startDate, endDate, dueDay }) {
  if (!endDate) return null;
  const from = laterOf(startDate, lastDueDateBy(endDate, dueDay));
  return dayOf(from) === dueDay && dayOf(plusDays(endDate, 1)) === dueDay ? null : { from, to: endDate };
}

/** A top-up bills days of a month whose own invoice left them out, or was credited for them. */
export const topUpId = (rentInvoiceId, sequence) => `${rentInvoiceId}_${sequence}${TOP_UP}`;

export const isTopUp = ({ id }) => id.endsWith(TOP_UP);
