import { daysBetween } from '../calendar/dates.js';
import { oldestUncovered } from './invoices.js';

/**
 * Where a tenant stands, as `{ state, days, invoice }`:
 * - `late` or `due`: `invoice` still needs paying, and its due date is `days` behind or ahead.
 * - `on_its_way`: money in flight covers what is owed.
 * - `paid_up`: nothing is owed, or only a remainder that the next payment takes along.
 */
export function standingOf(lease, today) {
  const invoice = oldestUncovered(lease);
  if (!invoice)
    return {
      state: lease.openInvoices.some(({ inFlightCents }) => inFlightCents > 0) ? 'on_its_way' : 'paid_up',
    };
  const daysLeft = daysBetween(today, invoice.dueDate);
  return { state: daysLeft < 0 ? 'late' : 'due', days: Math.abs(daysLeft), invoice };
}
