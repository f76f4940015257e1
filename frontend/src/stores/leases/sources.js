/** A lease's ledger, newest first. */
export const ledgerOfLease = (leaseId) => ({
  collection: 'ledger',
  where: [['leaseId', '==', leaseId]],
  orderBy: [['sequence', 'desc']],
  pageSize: 20,
});
