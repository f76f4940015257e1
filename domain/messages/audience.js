import { within } from '../properties/scope.js';

/** The filters that find the leases an announcement reaches: those still running that a tenant has joined. */
export const audienceFilters = (landlordId, propertyId) => [
  ...within({ landlordId, propertyId }),
  ['status', '==', 'active'],
  ['inviteStatus', '==', 'accepted'],
];
