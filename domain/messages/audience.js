/** The filters that find the leases an announcement reaches: those still running that a tenant has joined. */
export const audienceFilters = (landlordId, propertyId) => [
  ['landlordId', '==', landlordId],
  ['propertyId', '==', propertyId],
  ['status', '==', 'active'],
  ['inviteStatus', '==', 'accepted'],
];
