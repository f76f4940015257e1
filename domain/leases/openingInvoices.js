import { laterOf, plusDays } from '../calendar/dates.js';
import { oldestFirst } from '../ledger/invoices.js';
import { depositInvoiceId } from './deposit.js';
import { lastDueDateBy } from './endDates.js';
import { formatDays, prorate } from './prorate.js';
import { firstDueDate, firstRentInvoice, rentInvoice, runsUntil } from './rentSchedule.js';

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

const openingBalance = (lease, today) => ({
  id: `${lease.id}_opening`,
  kind: 'opening_balance',
  label: 'Opening balance',
  dueDate: today,
  amountCents: lease.openingBalanceCents,
});

const deposit = (lease, today) => ({
  id: depositInvoiceId(lease.id),
  kind: 'deposit',
  label: 'Security deposit',
  dueDate: laterOf(lease.startDate, today),
  amountCents: lease.deposit.amountCents,
});

/** What saving a lease issues, oldest first. */
export const openingInvoices = (lease, { today, billEarlierDays }) =>
  [
    lease.openingBalanceCents && openingBalance(lease, today),
    lease.deposit && deposit(lease, today),
    billEarlierDays && unbilledDays(lease, today)?.invoice,
    firstRentInvoice(lease, today),
  ]
    .filter(Boolean)
    .sort(oldestFirst);
