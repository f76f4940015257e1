import { notFound } from '@doorsill/domain/refusal.js';
import { FieldValue } from 'firebase-admin/firestore';
import { stopAutopay } from '../../services/autopay/stopAutopay.js';
import { pendingInvitesOf, showInviteOnLease } from '../../services/invites/inviteState.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';
import { recordNotice } from '../../services/notices/recordNotice.js';

/** Their name stays, since the ledger and the conversation still speak of them. */
function withoutTenant(lease, tenantId) {
  const stays = (id) => id !== tenantId;
  const tenantIds = lease.tenantIds.filter(stays);
  return { tenantId: tenantIds[0] ?? null, tenantIds, memberIds: lease.memberIds.filter(stays) };
}

/** Ends one tenant's access and autopay. The account is untouched, so their money in flight still lands. */
export const removeTenant = (context, { leaseId, tenantId }) =>
  changeOwnLease(context, leaseId, async (work, before) => {
    if (!before.tenantIds.includes(tenantId)) {
      if (before.removedIds?.includes(tenantId)) return;
      throw notFound('tenant');
    }

    const people = withoutTenant(before, tenantId);
    const lease = { ...before, ...people };
    work.update(`leases/${leaseId}`, { ...people, removedIds: FieldValue.arrayUnion(tenantId) });
    await stopAutopay(work, context, { leaseId, tenantId }, 'tenant_removed');

    // They may have seen a code that was meant for a roommate.
    const pending = await pendingInvitesOf(work, context, lease);
    for (const { id } of pending)
      work.update(`invites/${id}`, { barredIds: FieldValue.arrayUnion(tenantId) });
    showInviteOnLease(work, lease, pending[0] ?? { status: null });

    const facts = { lease, tenantId };
    recordNotice(work, context, { userIds: [tenantId], kind: 'removedFromLease', facts });
    tellTenants(work, context, 'roommateRemoved', facts);
  });
