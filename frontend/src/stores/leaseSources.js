export const leaseById = (leaseId) => ({ doc: `leases/${leaseId}` });

export const leasesOfTenant = (uid) => ({
  collection: 'leases',
  where: [['tenantIds', 'array-contains', uid]],
});
