import { DOCUMENT_GROUPS } from '../../config/documentGroups';
import { PAGE_SIZE } from '../../config/paging';

const IN_FORCE_THEN_NEWEST = [
  ['inForce', 'desc'],
  ['createdAt', 'desc'],
];

export const documentById = (documentId) => ({ doc: `documents/${documentId}` });

// A shelf is the filters for one reader's documents.

/** What a lease's members share, and this member's own papers for it. */
export const leaseShelf = (leaseId, uid) => [
  ['leaseId', '==', leaseId],
  ['scopeId', 'in', [leaseId, uid]],
];

export const landlordShelf = (uid, propertyId) => [
  ['landlordId', '==', uid],
  ...(propertyId ? [['propertyId', '==', propertyId]] : []),
];

const inGroup = (shelf, group, ...filters) => ({
  collection: 'documents',
  where: [...shelf, ['group', '==', group], ...filters],
});

/** One more than is shown, which tells whether there are more. */
export const groupPreview = (shelf, group) => ({
  ...inGroup(shelf, group),
  orderBy: IN_FORCE_THEN_NEWEST,
  limit: DOCUMENT_GROUPS[group].preview + 1,
});

export const wholeGroup = (shelf, group) => ({
  ...inGroup(shelf, group),
  orderBy: IN_FORCE_THEN_NEWEST,
  pageSize: PAGE_SIZE,
});

/** Matches come in the order of their ids, which for rent invoices is by lease and then by month. */
export const groupMatches = (shelf, group, terms) => ({
  ...inGroup(shelf, group, ...terms.map((term) => [`searchTerms.${term}`, '==', true])),
  pageSize: PAGE_SIZE,
});

/** The invoices behind a lease's preview. */
export const latestInvoices = (leaseId) => ({
  collection: 'invoices',
  where: [['leaseId', '==', leaseId]],
  orderBy: [['createdAt', 'desc']],
  limit: DOCUMENT_GROUPS.invoice.preview + 1,
});
