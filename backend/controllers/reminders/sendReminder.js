import { dateAt } from '@doorsill/domain/calendar/format.js';
import { stillHere } from '@doorsill/domain/messages/people.js';
import { arrearsOf, debtOn, unpaidInvoice } from '@doorsill/domain/reminders/arrears.js';
import { BY_HAND } from '@doorsill/domain/reminders/steps.js';
import { nextDecentMoment, NOTHING_PLANNED, reminderDue } from '@doorsill/domain/reminders/timing.js';
import { atomically } from '../../services/atomic.js';
import { remindTenants } from '../../services/reminders/remindTenants.js';

async function sendScheduled(work, context, { id, invoiceId, lastStep }, lease) {
  const invoice = unpaidInvoice(lease, invoiceId);
  if (!invoice) return NOTHING_PLANNED;

  const { step, plan } = reminderDue(
    { dueDate: invoice.dueDate, timeZone: lease.timeZone, lastStep },
    context.now,
  );
  if (!step || stillHere(lease, lease.tenantIds).length === 0) return plan;
  await remindTenants(work, context, { id, step, lease, debt: debtOn([invoice]) });
  return { ...plan, lastStep: step };
}

async function sendHeldOvernight(work, context, { id, heldUntil }, lease) {
  const isOvertaken = lease.remindedAt !== heldUntil;
  if (isOvertaken) return NOTHING_PLANNED;

  const sendAt = nextDecentMoment(context.now, lease.timeZone);
  if (sendAt > context.now) return { sendAt };

  const debt = arrearsOf(lease, dateAt(context.now, lease.timeZone));
  if (debt) await remindTenants(work, context, { id, step: BY_HAND, lease, debt });
  work.update(`leases/${lease.id}`, { remindedAt: debt && context.now });
  return NOTHING_PLANNED;
}

/** The lease is read again here, so a reminder states what is owed at the moment when it goes out. */
export function sendReminder(context, { id, leaseId }) {
  return atomically(context, async (work) => {
    const [reminder, lease] = await work.getAll([`reminders/${id}`, `leases/${leaseId}`]);
    if (reminder.sendAt === null || reminder.sendAt > context.now) return;

    const send = reminder.step === BY_HAND ? sendHeldOvernight : sendScheduled;
    work.update(`reminders/${id}`, await send(work, context, reminder, lease));
  });
}
