// An invoice has one unsent reminder, `reminders/{invoiceId}`, which moves from step to step. It goes quiet at the
// first step that finds the invoice covered, so rent that is paid early costs the sweep a single visit.
import { needsPayment } from '@doorsill/domain/ledger/invoices.js';
import { planStep } from '@doorsill/domain/reminders/timing.js';
import { shardOf } from '../sweep.js';

const firstStep = ({ timeZone }, { dueDate }) => planStep({ dueDate, timeZone });

/** The fields that every reminder has. Its notice records the channels that preferences add or take away. */
export const reminderOf = (lease, invoiceId) => ({
  invoiceId,
  leaseId: lease.id,
  landlordId: lease.landlordId,
  channel: 'push',
});

export const unsentReminderOf = (lease, invoiceId) => ({
  ...reminderOf(lease, invoiceId),
  sent: false,
  shard: shardOf(lease.landlordId),
});

export function scheduleReminders(work, _context, lease, invoice) {
  work.create(`reminders/${invoice.id}`, {
    ...unsentReminderOf(lease, invoice.id),
    ...firstStep(lease, invoice),
    lastStep: null,
  });
}

/** Wakes the reminders of invoices that a posting has left unpaid again, as a failed or returned payment does. */
export function resumeReminders(work, { before, after, issued }) {
  const awake = [...issued, ...(before.openInvoices ?? []).filter(needsPayment)].map(({ id }) => id);
  for (const invoice of after.openInvoices.filter(needsPayment)) {
    if (!awake.includes(invoice.id)) work.update(`reminders/${invoice.id}`, firstStep(after, invoice));
  }
}
