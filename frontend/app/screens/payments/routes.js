export default {
  Pay: { path: 'pay/:leaseId' },
  Receipt: { path: 'receipts/:paymentId' },
  PaymentMethods: { path: 'payment-methods' },
  Payouts: { path: 'payouts' },
};
