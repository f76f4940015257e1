import { notFound } from '@doorsill/domain/refusal.js';

const requiring = (isAllowed) => (lease, uid) => {
  if (!lease || !isAllowed(lease, uid)) throw notFound('lease');
  return lease;
};

export const leaseOfMember = requiring((lease, uid) => lease.memberIds.includes(uid));
export const leaseOfTenant = requiring((lease, uid) => lease.tenantIds.includes(uid));
export const leaseOfLandlord = requiring((lease, uid) => lease.landlordId === uid);
