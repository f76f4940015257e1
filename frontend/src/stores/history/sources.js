import { PAGE_SIZE } from '../../config/paging';

const payments = (uid, statuses) => ({
  collection: 'payments',
  where: [['tenantId', '==', uid], ...(statuses ? [['status', 'in', statuses]] : [])],
});

export const paymentsOf = (uid, statuses) => ({
  ...payments(uid, statuses),
  orderBy: [['createdAt', 'desc']],
  pageSize: PAGE_SIZE,
});

export const paymentCountOf = (uid, statuses) => ({ ...payments(uid, statuses), totals: [] });

export const invoiceById = (invoiceId) => ({ doc: `invoices/${invoiceId}` });
