import { payerName } from '@doorsill/domain/ledger/payer.js';
import { atomically } from '../atomic.js';
import { tellLandlord } from '../leases/tell.js';
import { applyCharge } from './applyCharge.js';
import { closeRefundOrder, savePayment } from './takeSteps.js';

const dropRefund = (context, { id, leaseId, pendingRefund }) =>
  atomically(context, async (work) => {
    const [payment, lease] = await work.getAll([`payments/${id}`, `leases/${leaseId}`]);
    if (payment.pendingRefund?.id !== pendingRefund.id) return payment;

    const { amountCents } = pendingRefund;
    tellLandlord(work, context, 'refundRefused', {
      lease,
      amountCents,
      payerName: payerName(lease, payment.tenantId),
    });
    return savePayment(work, context, closeRefundOrder(work, lease, payment));
  });

/** Sends a payment's committed `pendingRefund`. With no answer it stays, and the sweep sends the same id again. */
export async function submitRefund(context, ordered) {
  const { id: refundId, ...terms } = ordered.pendingRefund;
  let charge;
  try {
    charge = await context.processor.refund({ paymentId: ordered.id, refundId, ...terms });
  } catch (error) {
    context.log.warn(`The processor gave no answer for refund ${refundId}: ${error.message}`);
    return ordered;
  }
  const payment = await applyCharge(context, ordered, charge);
  return payment.pendingRefund?.id === refundId ? dropRefund(context, payment) : payment;
}
