import { reminderOf } from './scheduleReminders.js';

/** The record of a reminder that went out. It has no shard, so the sweep never sees it. */
export function recordSent(work, { now }, { id, step, lease, debt: { invoiceId, label, amountCents } }) {
  work.create(`reminders/${id}_${step}`, {
    ...reminderOf(lease, invoiceId),
    step,
    label,
    amountCents,
    sendAt: now,
    sent: true,
  });
}
