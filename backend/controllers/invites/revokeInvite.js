import { atomically } from '../../services/atomic.js';
import {
  leaseOfUnansweredInvite,
  markRevoked,
  pendingInvitesOf,
  showInviteOnLease,
} from '../../services/invites/inviteState.js';

export const revokeInvite = (context, { inviteId }) =>
  atomically(context, async (work) => {
    const invite = await work.get(`invites/${inviteId}`);
    const lease = await leaseOfUnansweredInvite(work, context, invite);
    markRevoked(work, lease, invite);

    const another = (await pendingInvitesOf(work, context, lease)).find(({ id }) => id !== inviteId);
    if (another) showInviteOnLease(work, lease, another);
  });
