import { dateAt } from '../calendar/format.js';
import { daysLate, needsPayment, uncoveredCents } from '../ledger/invoices.js';
import { stillHere } from '../messages/people.js';
import { sumOf } from '../money/arithmetic.js';
import { counted } from '../words.js';

/** The invoice, unless it is paid, void, covered by money in flight, or down to a remainder. */
export const unpaidInvoice = ({ openInvoices }, invoiceId) =>
  openInvoices.find((invoice) => invoice.id === invoiceId && needsPayment(invoice));

/** What some of a lease's open invoices, oldest first, still lack after the money in flight. */
export function debtOn(invoices) {
  const [oldest, ...later] = invoices;
  return {
    invoiceId: later.length === 0 ? oldest.id : null,
    label: later.length === 0 ? oldest.label : `${oldest.label} and ${counted(later.length, 'later charge')}`,
    dueDate: oldest.dueDate,
    amountCents: sumOf(invoices, uncoveredCents),
  };
}

/** All that is overdue on a lease, or null. */
export function arrearsOf({ openInvoices }, today) {
  const late = openInvoices.filter((invoice) => daysLate(invoice, today) > 0);
  return late.length > 0 ? debtOn(late) : null;
}

export const wasRemindedToday = ({ remindedAt, timeZone }, today) =>
  Boolean(remindedAt) && dateAt(remindedAt, timeZone) >= today;

/** Why the landlord cannot send a reminder by hand today, as `{ reason, message }`, or null. */
export function reminderObstacle(lease, today) {
  if (lease.tenantIds.length === 0) {
    return {
      reason: 'no_tenant',
      message: 'No tenant has joined this lease yet. Resend the invite instead.',
    };
  }
  if (stillHere(lease, lease.tenantIds).length === 0) {
    return {
      reason: 'no_tenant',
      message: 'Your tenant has deleted their account, so no reminder can reach them.',
    };
  }
  if (!arrearsOf(lease, today)) {
    return { reason: 'not_late', message: 'Nothing is overdue on this lease, so no reminder is needed.' };
  }
  if (wasRemindedToday(lease, today)) {
    return { reason: 'too_many', message: 'You can send one reminder a day.' };
  }
  return null;
}
