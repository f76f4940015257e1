import { dayIn, laterOf, monthOf, nextDayOfMonth, plusDays, plusMonths } from '../calendar/dates.js';
import { formatDate } from '../calendar/format.js';
import { lastPartMonth } from './lastMonth.js';
import { formatDays, prorate } from './prorate.js';

export const DAYS_ISSUED_AHEAD = 10;

export const firstDueDate = ({ today, startDate, dueDay }) =>
  nextDayOfMonth(laterOf(today, startDate), dueDay);

export const dueDateAfter = (dueDate, dueDay) => dayIn(plusMonths(monthOf(dueDate), 1), dueDay);

export const issueDateOf = (dueDate) => plusDays(dueDate, -DAYS_ISSUED_AHEAD);

export const rentInvoiceId = (leaseId, periodMonth) => `${leaseId}_${periodMonth}`;

export const runsUntil = ({ endDate }, date) => !endDate || date <= endDate;

/** The monthly rent in force on `date`. `rentChanges` is kept in date order. */
export const rentOn = ({ rentCents, rentChanges = [] }, date) =>
  rentChanges.findLast(({ from }) => from <= date)?.rentCents ?? rentCents;

/** What the last month would cost by the day, as `{ from, to, amountCents }`, or null where it is whole. */
export function proratedLastMonth(lease) {
  const days = lastPartMonth(lease);
  return days && { ...days, amountCents: prorate({ rentCents: rentOn(lease, days.from), ...days }) };
}

/** A prorated last month keeps the id and kind of any month's rent, so autopay and reminders treat it alike. */
export function rentInvoice(lease, dueDate) {
  const invoice = { id: rentInvoiceId(lease.id, monthOf(dueDate)), kind: 'rent', dueDate };
  const last = lease.prorateLastMonth && proratedLastMonth(lease);
  return last && dueDate >= last.from
    ? { ...invoice, label: `Rent for ${formatDays(last)}`, amountCents: last.amountCents }
    : { ...invoice, label: `${formatDate(dueDate, 'month')} rent`, amountCents: rentOn(lease, dueDate) };
}

/** The one invoice that saving a lease issues. None falls due after the lease's end. */
export function firstRentInvoice(lease, today) {
  const dueDate = firstDueDate({ ...lease, today });
  if (runsUntil(lease, dueDate)) return rentInvoice(lease, dueDate);
  const heldADueDay = runsUntil(lease, nextDayOfMonth(lease.startDate, lease.dueDay));
  return rentInvoice(lease, heldADueDay ? today : lease.startDate);
}

/** The next rent invoice that has not been issued, or null where the lease ends first. */
export const upcomingRent = (lease) =>
  runsUntil(lease, lease.nextDueDate) ? rentInvoice(lease, lease.nextDueDate) : null;

/** The rent invoices whose day of issue has come and that have not been issued. */
export function rentToIssue(lease, today) {
  const next = upcomingRent(lease);
  if (!next || issueDateOf(next.dueDate) > today) return [];
  return [next, ...rentToIssue({ ...lease, nextDueDate: dueDateAfter(next.dueDate, lease.dueDay) }, today)];
}
