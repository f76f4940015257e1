import { Refusal } from '@doorsill/domain/refusal.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { paymentOnLease } from '../../services/ledger/checks.js';
import { takeSteps } from '../../services/payments/takeSteps.js';

export const reversePayment = (context, { leaseId, paymentId, reason }) =>
  changeOwnLease(context, leaseId, async (work, lease) => {
    const payment = await paymentOnLease(work, lease, paymentId);
    if (payment.reversal) return;
    if (!payment.recorded)
      throw new Refusal('invalid', 'A payment made in Doorsill can be refunded, not reversed.');
    if (payment.refundedCents > 0)
      throw new Refusal('too_late', 'A payment with a refund can’t be reversed.');

    await takeSteps(work, context, { payment, lease, steps: [{ type: 'reverse', reason }] });
  });
