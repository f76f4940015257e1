export default {
  Pay: { path: 'pay/:leaseId' },
  Receipt: { path: 'receipts/:paymentId' },
  PaymentMethods: { path: 'payment-methods' },
  PaymentRule: { path: 'leases/:leaseId/payment-controls' },
  Payouts: { path: 'payouts' },
  InviteTenant: { path: 'leases/:leaseId/invite' },
};
