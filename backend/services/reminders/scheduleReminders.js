import { plusDays } from '@doorsill/domain/calendar/dates.js';
import { momentAt, MORNING_HOUR } from '@doorsill/domain/calendar/moments.js';
import { shardOf } from '../sweep.js';

const DAYS_FROM_DUE = [-3, -1, 0, 1];

export function scheduleReminders(work, _context, lease, invoice) {
  for (const days of DAYS_FROM_DUE) {
    work.create(`reminders/${invoice.id}_${days}`, {
      invoiceId: invoice.id,
      leaseId: lease.id,
      sendAt: momentAt(plusDays(invoice.dueDate, days), MORNING_HOUR, lease.timeZone),
      channel: 'push',
      sent: false,
      shard: shardOf(lease.landlordId),
    });
  }
}
