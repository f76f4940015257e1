import { PAGE_SIZE } from '../../config/paging';

const ledger = (leaseId) => ({
  collection: 'ledger',
  where: [['leaseId', '==', leaseId]],
  orderBy: [['sequence', 'desc']],
});

/** A lease's ledger, newest first. */
export const ledgerOfLease = (leaseId) => ({ ...ledger(leaseId), pageSize: PAGE_SIZE });

export const latestEntriesOf = (leaseId, limit) => ({ ...ledger(leaseId), limit });

export const invoicesDueAfter = (leaseId, date) => ({
  collection: 'invoices',
  where: [
    ['leaseId', '==', leaseId],
    ['dueDate', '>', date],
  ],
  orderBy: [['dueDate', 'asc']],
});

export const lateFeesOf = (leaseId) => ({
  collection: 'invoices',
  where: [
    ['leaseId', '==', leaseId],
    ['kind', '==', 'late_fee'],
  ],
  orderBy: [['dueDate', 'desc']],
  limit: PAGE_SIZE,
});

/** For the landlord alone: the latest invite to each person. */
export const invitesOfLease = (lease) => ({
  collection: 'invites',
  where: [
    ['landlordId', '==', lease.landlordId],
    ['leaseId', '==', lease.id],
    ['replacedBy', '==', null],
  ],
});

export const inviteById = (inviteId) => ({ doc: `invites/${inviteId}` });

export const entryOfPayment = (leaseId, paymentId) => ({
  collection: 'ledger',
  where: [
    ['leaseId', '==', leaseId],
    ['paymentId', '==', paymentId],
    ['type', '==', 'payment'],
  ],
  limit: 1,
});
