import { placesLeft } from '@doorsill/domain/invites/places.js';
import { isUsable } from '@doorsill/domain/invites/validity.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { invalidField, Refusal } from '@doorsill/domain/refusal.js';
import { checkJoinable, inviteOfLandlord, pendingInvitesOf } from '../../services/invites/inviteState.js';
import { issueInvite, outcomeOfInvite } from '../../services/invites/issueInvite.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';

/** Invites a roommate, or the first tenant of a lease that has been kept without the app. */
export async function addInvite(context, { id, leaseId, contact }) {
  const { uid, now } = context;
  await changeOwnLease(context, leaseId, async (work, lease) => {
    const sent = await work.get(`invites/${id}`);
    if (sent) return inviteOfLandlord(sent, uid);

    checkJoinable(lease);
    const pending = (await pendingInvitesOf(work, context, lease)).filter((invite) => invite.id !== id);
    if (pending.some((invite) => invite.address === contact.address && isUsable(invite, now)))
      throw invalidField('contact', 'This person has an invite already. You can resend it from the lease.');
    if (placesLeft(lease, pending, now) < 1)
      throw new Refusal(
        'lease_full',
        `A lease can have ${LIMITS.tenantsPerLease} tenants. Revoke an invite or remove a tenant first.`,
      );

    work.hold(`leases/${leaseId}`);
    await issueInvite(work, context, lease, { id, contact });
  });
  return outcomeOfInvite(context, id);
}
