import { within } from '@doorsill/domain/properties/scope.js';
import { PAGE_SIZE } from '../../config/paging';

const NEWEST_FIRST = ['updatedAt', 'desc'];

/** A `scope` is `{ leaseId }` for a tenant, and `{ landlordId }` with perhaps a `propertyId` for a landlord. */
const requestsIn = (scope, open) => ({
  collection: 'requests',
  where: [...(scope.leaseId ? [['leaseId', '==', scope.leaseId]] : within(scope)), ['open', '==', open]],
});

/** A landlord's open requests come urgent first. */
export const requestList = (scope, open, pageSize = PAGE_SIZE) => ({
  ...requestsIn(scope, open),
  orderBy: scope.landlordId && open ? [['urgencyRank', 'desc'], NEWEST_FIRST] : [NEWEST_FIRST],
  pageSize,
});

export const newestRequest = (scope, open) => ({
  ...requestsIn(scope, open),
  orderBy: [NEWEST_FIRST],
  limit: 1,
});

export const requestCount = (scope, open) => ({ ...requestsIn(scope, open), totals: [] });

export const requestById = (requestId) => ({ doc: `requests/${requestId}` });

export const notesOf = ({ id, leaseId }) => ({
  collection: 'requestNotes',
  where: [
    ['leaseId', '==', leaseId],
    ['requestId', '==', id],
  ],
  orderBy: [['sequence', 'desc']],
  pageSize: PAGE_SIZE,
});
