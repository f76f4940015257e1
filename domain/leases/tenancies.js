// A unit lists the dates of its leases as `tenancies`: `[{ leaseId, startDate, endDate }]`.
import { laterOf, plusDays } from '../calendar/dates.js';
import { formatDate } from '../calendar/format.js';
import { invalidField } from '../refusal.js';
import { runsUntil } from './rentSchedule.js';

const overlap = (a, b) => runsUntil(a, b.startDate) && runsUntil(b, a.startDate);

export const withoutTenancy = ({ tenancies = [] }, lease) =>
  tenancies.filter(({ leaseId }) => leaseId !== lease.id);

function overlapRefusal(lease, other) {
  if (other.startDate > lease.startDate) {
    const start = formatDate(other.startDate, 'medium');
    return invalidField('endDate', `The unit’s next lease starts ${start}. End this one before then.`);
  }
  return invalidField(
    'startDate',
    other.endDate
      ? `The unit is leased until ${formatDate(other.endDate, 'medium')}. Start after that.`
      : 'The unit has a lease with no end date. End that one first.',
  );
}

/** The unit's tenancies with the lease's dates among them. Refuses dates that another lease holds. */
export function withTenancy(unit, lease) {
  const others = withoutTenancy(unit, lease);
  const clash = others.find((other) => overlap(other, lease));
  if (clash) throw overlapRefusal(lease, clash);
  const { id: leaseId, startDate, endDate } = lease;
  return [...others, { leaseId, startDate, endDate }].sort((a, b) => a.startDate.localeCompare(b.startDate));
}

/** The day on which a new lease would most likely start: today, or once the unit's last lease is over. */
export function firstFreeDay({ tenancies = [] }, today) {
  const lastDay = tenancies.at(-1)?.endDate;
  return lastDay ? laterOf(today, plusDays(lastDay, 1)) : today;
}
