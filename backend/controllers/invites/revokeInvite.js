import { atomically } from '../../services/atomic.js';
import { leaseOfUnansweredInvite, markRevoked } from '../../services/invites/inviteState.js';

export const revokeInvite = (context, { inviteId }) =>
  atomically(context, async (work) => {
    const invite = await work.get(`invites/${inviteId}`);
    markRevoked(work, await leaseOfUnansweredInvite(work, context, invite), invite);
  });
