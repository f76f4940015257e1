export default {
  RecordPayment: { path: 'leases/:leaseId/record' },
  AddCharge: { path: 'leases/:leaseId/charge' },
  LedgerEntry: { path: 'entries/:entryId' },
  Refund: { path: 'entries/:entryId/refund' },
  ReversePayment: { path: 'entries/:entryId/reverse' },
};
