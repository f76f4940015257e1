import { isInFlight } from '@doorsill/domain/payments/status.js';
import { atomically } from '../../services/atomic.js';
import { refreshPayment } from '../../services/payments/submitPayment.js';

/**
 * What became of a confirm: its payment, or null. It never charges.
 * Null is final, because the preview is withdrawn with it: a confirm that is still on its way will be refused.
 */
export async function findOutcome(context, { paymentId }) {
  const payment = await atomically(context, async (work) => {
    const [stored, preview] = await work.getAll([`payments/${paymentId}`, `previews/${paymentId}`]);
    if (preview?.userId === context.uid) work.delete(`previews/${paymentId}`);
    return stored?.tenantId === context.uid ? stored : null;
  });
  if (!payment || !isInFlight(payment)) return payment;

  return refreshPayment(context, payment).catch((error) => {
    context.log.warn(`Payment ${paymentId} could not be refreshed: ${error.message}`);
    return payment;
  });
}
