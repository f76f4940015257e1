/** Someone who has left the lease, or closed their account, keeps their words and may lose their name. */
export const nameOf = (lease, uid) => lease.names[uid] ?? 'Former tenant';

export const roleOf = (lease, uid) => (uid === lease.landlordId ? 'landlord' : 'tenant');

/** Those of `userIds` who still have an account. A lease goes on listing the others. */
export const stillHere = ({ departedIds = [] }, userIds) => userIds.filter((id) => !departedIds.includes(id));

export const othersOn = (lease, uid) => stillHere(lease, lease.memberIds).filter((id) => id !== uid);

/** Whether all who could read a new message have deleted their accounts. */
export const isDeserted = (lease, uid) => lease.memberIds.length > 1 && othersOn(lease, uid).length === 0;

/** Who is across the table: the landlord for a tenant, and every tenant for the landlord. */
export function otherSideOf(lease, uid) {
  if (uid !== lease.landlordId) return nameOf(lease, lease.landlordId);
  return (
    lease.tenantIds.map((tenantId) => nameOf(lease, tenantId)).join(', ') ||
    lease.tenantName ||
    'No tenant yet'
  );
}
