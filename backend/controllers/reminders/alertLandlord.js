import { dateAt } from '@doorsill/domain/calendar/format.js';
import { arrearsOf, debtOn, unpaidInvoice } from '@doorsill/domain/reminders/arrears.js';
import { LATE_ALERT } from '@doorsill/domain/reminders/steps.js';
import { nextDecentMoment, nightfall, NOTHING_PLANNED } from '@doorsill/domain/reminders/timing.js';
import { atomically } from '../../services/atomic.js';
import { recordNotice } from '../../services/notices/recordNotice.js';
import { recordSent } from '../../services/reminders/recordSent.js';

/** The records on one page of a sweep share a context. This holds the landlords that the page has seen to. */
const visitedBy = new WeakMap();

const alertsDue = ({ db, now }, landlordId) =>
  db
    .collection('reminders')
    .where('landlordId', '==', landlordId)
    .where('alertAt', '<=', now)
    .orderBy('alertAt');

/** Closes or puts off one invoice's alert. Returns whether the landlord is to hear of it now. */
function settleAlert(work, context, { id, invoiceId }, lease) {
  const invoice = unpaidInvoice(lease, invoiceId);
  const alertAt = invoice ? nextDecentMoment(context.now, lease.timeZone) : null;
  const isDue = alertAt === context.now;

  work.update(`reminders/${id}`, isDue ? { ...NOTHING_PLANNED, lastStep: LATE_ALERT } : { alertAt });
  if (isDue) recordSent(work, context, { id, step: LATE_ALERT, lease, debt: debtOn([invoice]) });
  return isDue;
}

function recordAlert(work, context, leases) {
  const { now } = context;
  const late = leases.map((lease) => ({ lease, debt: arrearsOf(lease, dateAt(now, lease.timeZone)) }));
  const [{ id, landlordId, timeZone, payableCents }] = leases;
  const at = nightfall(now, timeZone);
  const alert =
    late.length === 1
      ? { kind: 'leaseLate', leaseId: id, facts: late[0], expiry: { at, payableCents } }
      : { kind: 'leasesLate', facts: { late }, expiry: { at, payableCents: null } };
  recordNotice(work, context, { userIds: [landlordId], ...alert });
}

/** Sends one alert for all of a landlord's leases that have turned late. The first of them acts for the rest. */
export async function alertLandlord(context, { landlordId }) {
  const visited = visitedBy.get(context) ?? new Set();
  if (visited.has(landlordId)) return;
  visitedBy.set(context, visited.add(landlordId));

  await atomically(context, async (work) => {
    const reminders = await work.query(alertsDue(context, landlordId));
    const leases = await work.getAll(reminders.map(({ leaseId }) => `leases/${leaseId}`));
    const lateLeases = new Map();
    leases.forEach((lease, index) => {
      if (settleAlert(work, context, reminders[index], lease)) lateLeases.set(lease.id, lease);
    });
    if (lateLeases.size > 0) recordAlert(work, context, [...lateLeases.values()]);
  });
}
