import { dateAt } from '@doorsill/domain/calendar/format.js';
import { stillHere } from '@doorsill/domain/messages/people.js';
import { BY_HAND } from '@doorsill/domain/reminders/steps.js';
import { nightfall } from '@doorsill/domain/reminders/timing.js';
import { autopayCovering } from '../autopay/autopayCovering.js';
import { recordNotice } from '../notices/recordNotice.js';
import { recordSent } from './recordSent.js';

/** Tells each tenant of a lease what is left to pay, and what their own autopay is going to do about it. */
export async function remindTenants(work, context, reminder) {
  const { step, lease, debt } = reminder;
  const { invoiceId } = debt;
  const today = dateAt(context.now, lease.timeZone);

  for (const tenantId of stillHere(lease, lease.tenantIds)) {
    const autopay = invoiceId && (await autopayCovering(context, { lease, invoiceId, tenantId }));
    recordNotice(work, context, {
      userIds: [tenantId],
      kind: step === BY_HAND ? 'landlordReminder' : 'rentReminder',
      leaseId: lease.id,
      facts: { lease, debt, autopay, today },
      expiry: { at: nightfall(context.now, lease.timeZone), payableCents: lease.payableCents },
    });
  }
  recordSent(work, context, reminder);
}
