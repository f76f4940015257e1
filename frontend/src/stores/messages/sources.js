import { audienceFilters } from '@doorsill/domain/messages/audience.js';
import { within } from '@doorsill/domain/properties/scope.js';
import { PAGE_SIZE } from '../../config/paging';

export const threadOf = (leaseId) => ({ doc: `threads/${leaseId}` });

export const threadsOfLandlord = (uid, { unreadOnly, propertyId }, pageSize = PAGE_SIZE) => ({
  collection: 'threads',
  where: [
    ...within({ landlordId: uid, propertyId }),
    ...(unreadOnly ? [['unreadBy', 'array-contains', uid]] : []),
  ],
  orderBy: [['updatedAt', 'desc']],
  pageSize,
});

export const messagesOf = (leaseId) => ({
  collection: `threads/${leaseId}/messages`,
  orderBy: [['sentAt', 'desc']],
  pageSize: PAGE_SIZE,
});

export const markersOf = (leaseId) => ({ collection: `threads/${leaseId}/markers` });

export const audienceCount = (uid, propertyId) => ({
  collection: 'leases',
  where: audienceFilters(uid, propertyId),
  totals: [],
});
