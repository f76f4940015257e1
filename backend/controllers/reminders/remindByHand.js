import { dateAt } from '@doorsill/domain/calendar/format.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { arrearsOf, reminderObstacle } from '@doorsill/domain/reminders/arrears.js';
import { BY_HAND } from '@doorsill/domain/reminders/steps.js';
import { nextDecentMoment } from '@doorsill/domain/reminders/timing.js';
import { atomically } from '../../services/atomic.js';
import { leaseOfLandlord } from '../../services/leaseAccess.js';
import { remindTenants } from '../../services/reminders/remindTenants.js';
import { unsentReminderOf } from '../../services/reminders/scheduleReminders.js';

/** A landlord's own reminder about late rent. One that is sent at night is held until the morning. */
export function remindByHand(context, { leaseId }) {
  const { uid, now } = context;
  return atomically(context, async (work) => {
    const lease = leaseOfLandlord(await work.get(`leases/${leaseId}`), uid);
    const today = dateAt(now, lease.timeZone);
    const obstacle = reminderObstacle(lease, today);
    if (obstacle) throw new Refusal(obstacle.reason, obstacle.message);

    const id = `${leaseId}_${today}`;
    const debt = arrearsOf(lease, today);
    const sendAt = nextDecentMoment(now, lease.timeZone);
    if (sendAt === now) {
      await remindTenants(work, context, { id, step: BY_HAND, lease, debt });
    } else {
      const held = { step: BY_HAND, sendAt, heldUntil: sendAt };
      work.create(`reminders/${id}`, { ...unsentReminderOf(lease, debt.invoiceId), ...held });
    }

    work.update(`leases/${leaseId}`, { remindedAt: sendAt });
    return { sendAt };
  });
}
