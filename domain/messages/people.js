/** Someone who has left the lease, or closed their account, keeps their words and may lose their name. */
export const nameOf = (lease, uid) => lease.names[uid] ?? 'Former tenant';

export const roleOf = (lease, uid) => (uid === lease.landlordId ? 'landlord' : 'tenant');

export const othersOn = (lease, uid) => lease.memberIds.filter((memberId) => memberId !== uid);

/** Who is across the table: the landlord for a tenant, and every tenant for the landlord. */
export function otherSideOf(lease, uid) {
  if (uid !== lease.landlordId) return nameOf(lease, lease.landlordId);
  return (
    lease.tenantIds.map((tenantId) => nameOf(lease, tenantId)).join(', ') ||
    lease.tenantName ||
    'No tenant yet'
  );
}
