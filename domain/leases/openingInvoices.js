import { dayOf, monthOf, plusDays } from '../calendar/dates.js';
import { formatDate } from '../calendar/format.js';
import { lastDueDateBy } from './endDates.js';
import { prorate } from './prorate.js';
import { firstDueDate, firstRentInvoice, rentInvoice, runsUntil } from './rentSchedule.js';

/** "Jan 31", "Jan 15–31" or "Aug 20–Sep 14". */
export function formatDays({ from, to }) {
  if (from === to) return formatDate(from);
  return `${formatDate(from)}–${monthOf(from) === monthOf(to) ? dayOf(to) : formatDate(to)}`;
}

function partMonth(lease, days) {
  const invoice = {
    id: `${lease.id}_start`,
    kind: 'part_month',
    label: `Rent for ${formatDays(days)}`,
    dueDate: days.from,
    amountCents: prorate({ rentCents: lease.rentCents, ...days }),
  };
  return { ...days, invoice };
}

/**
 * The days before a new lease's first invoice, as `{ from, to, invoice }`, or null where there are none.
 * `invoice` would bill them: a prorated part month, or the whole of the month that is under way.
 */
export function unbilledDays(lease, today) {
  const dueDate = firstDueDate({ ...lease, today });
  if (dueDate === lease.startDate || !runsUntil(lease, dueDate)) return null;

  const to = plusDays(dueDate, -1);
  const dueBefore = lastDueDateBy(to, lease.dueDay);
  if (lease.startDate > dueBefore) return partMonth(lease, { from: lease.startDate, to });
  return dueDate === today ? null : { from: dueBefore, to, invoice: rentInvoice(lease, dueBefore) };
}

/** What saving a lease issues, oldest first. */
export function openingInvoices(lease, { today, billEarlierDays }) {
  const earlier = billEarlierDays && unbilledDays(lease, today);
  return [...(earlier ? [earlier.invoice] : []), firstRentInvoice(lease, today)];
}
