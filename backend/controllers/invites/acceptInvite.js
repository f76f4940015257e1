import { placesLeft } from '@doorsill/domain/invites/places.js';
import { invalidInvite, isUsable } from '@doorsill/domain/invites/validity.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { findInvite } from '../../services/invites/lookUpInvite.js';
import { tellLandlord, tellTenants } from '../../services/leases/tell.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';

const including = (items, item) => [...new Set([...items, item])];

const withTenant = (lease, { id, displayName }) => ({
  tenantId: lease.tenantId ?? id,
  tenantIds: including(lease.tenantIds, id),
  memberIds: including(lease.memberIds, id),
  names: { ...lease.names, [id]: displayName },
  inviteStatus: 'accepted',
  inviteCode: null,
  billingStarted: true,
});

export async function acceptInvite(context, { code }) {
  const { uid } = context;
  const found = await findInvite(context, code);
  if (!found) throw invalidInvite();
  const { id: inviteId, leaseId } = found;

  await atomically(context, async (work) => {
    const [invite, lease, user] = await work.getAll([
      `invites/${inviteId}`,
      `leases/${leaseId}`,
      `users/${uid}`,
    ]);
    if (invite.acceptedBy === uid && lease.tenantIds.includes(uid)) return;
    if (!isUsable(invite, context.now) || invite.barredIds?.includes(uid)) throw invalidInvite();
    // A tenant who opens a roommate's link must not use it up.
    if (lease.tenantIds.includes(uid)) return;
    if (uid === lease.landlordId)
      throw new Refusal('own_invite', 'This is your own lease. The invite is for your tenant.');
    if (placesLeft(lease) < 1)
      throw new Refusal('lease_full', 'This lease has no room for another tenant. Ask your landlord.');

    work.update(`invites/${inviteId}`, { status: 'accepted', acceptedBy: uid, expiryNoticeAt: null });
    work.update(`users/${uid}`, { roles: including(user.roles, 'tenant') });
    postToLedger(work, context, lease, (journal) => {
      journal.changeLease(withTenant(lease, user));
      journal.issueRent();
    });
    const facts = { lease, tenantName: user.displayName };
    tellLandlord(work, context, 'invite_accepted', facts);
    tellTenants(work, context, 'roommateJoined', facts);
  });
  return { leaseId };
}
