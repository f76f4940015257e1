import { dateAt } from '@doorsill/domain/calendar/format.js';
import { atomically } from '../atomic.js';
import { leaseOfLandlord } from '../leaseAccess.js';

/** Runs `decide(work, lease, today)` atomically on one of the calling landlord's leases. */
export const changeOwnLease = (context, leaseId, decide) =>
  atomically(context, async (work) => {
    const lease = leaseOfLandlord(await work.get(`leases/${leaseId}`), context.uid);
    await decide(work, lease, dateAt(context.now, lease.timeZone));
  });
