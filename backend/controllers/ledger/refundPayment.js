import { checkRefund, refundableCents } from '@doorsill/domain/payments/refunds.js';
import { nextCheckAt } from '@doorsill/domain/payments/status.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { leaseOfLandlord } from '../../services/leaseAccess.js';
import { paymentOnLease } from '../../services/ledger/checks.js';
import { invoicesPaidBy } from '../../services/ledger/postToLedger.js';
import { submitRefund } from '../../services/payments/submitRefund.js';
import { takeSteps } from '../../services/payments/takeSteps.js';

/** Two requests made from the same view of a payment are one wish, whatever their ids. */
function requireAsSeen(payment, { refundedCents }) {
  const refuse = (message) => new Refusal('payment_changed', message);
  if (payment.pendingRefund) throw refuse('A refund of this payment is already under way.');
  if (payment.refundedCents !== refundedCents) {
    throw refuse('This payment has had a refund since you opened it. Go back to see what is left.');
  }
  if (payment.status !== 'succeeded') throw refuse('Only money that has cleared and stayed can be refunded.');
}

/** Commits the order before the processor hears of it, so that the sweep can finish what a crash cuts short. */
const orderRefund = (context, request) =>
  atomically(context, async (work) => {
    const { id, leaseId, paymentId, amountCents, owedAgain } = request;
    const lease = leaseOfLandlord(await work.get(`leases/${leaseId}`), context.uid);
    const payment = await paymentOnLease(work, lease, paymentId);
    if (payment.refundIds.includes(id) || payment.pendingRefund?.id === id) return payment;

    requireAsSeen(payment, request);
    checkRefund(
      request,
      lease,
      refundableCents(payment, lease, await invoicesPaidBy(work, context, paymentId)),
    );
    const refund = { id, amountCents, owedAgain: owedAgain ?? true };
    if (payment.recorded)
      return takeSteps(work, context, { payment, lease, steps: [{ ...refund, type: 'refund' }] });

    const ordered = { ...payment, pendingRefund: refund };
    work.update(`payments/${paymentId}`, {
      pendingRefund: refund,
      checkAt: nextCheckAt(ordered, context.now),
    });
    work.update(`leases/${leaseId}`, { refundsUnderWay: (lease.refundsUnderWay ?? 0) + 1 });
    return ordered;
  });

export async function refundPayment(context, request) {
  const isPending = ({ pendingRefund }) => pendingRefund?.id === request.id;
  const ordered = await orderRefund(context, request);
  const payment = isPending(ordered) ? await submitRefund(context, ordered) : ordered;

  if (isPending(payment)) return { status: 'pending' };
  if (payment.refundIds.includes(request.id)) return { status: 'refunded' };
  throw new Refusal('refund_refused', 'The payment processor refused this refund. No money moved.');
}
