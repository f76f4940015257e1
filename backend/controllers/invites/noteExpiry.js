import { atomically } from '../../services/atomic.js';
import { tellLandlord } from '../../services/leases/tell.js';

/** The sweep tells a landlord, once, that an invite ran out unanswered. */
export const noteExpiry = (context, { id, leaseId }) =>
  atomically(context, async (work) => {
    const [invite, lease] = await work.getAll([`invites/${id}`, `leases/${leaseId}`]);
    if (invite.expiryNoticeAt === null) return;
    work.update(`invites/${id}`, { expiryNoticeAt: null });
    tellLandlord(work, context, 'invite_expired', { lease });
  });
