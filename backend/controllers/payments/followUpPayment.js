import { nextCheckAt } from '@doorsill/domain/payments/status.js';
import { atomically } from '../../services/atomic.js';
import { refreshPayment, withdrawPayment } from '../../services/payments/submitPayment.js';
import { submitRefund } from '../../services/payments/submitRefund.js';

function followUpFor({ status, pendingRefund }) {
  if (pendingRefund) return submitRefund;
  return status === 'pending' ? withdrawPayment : refreshPayment;
}

/** Learns what a lost webhook would have said, cancels what is pending too long and finishes a refund. It never charges. */
export async function followUpPayment(context, due) {
  const { now } = context;
  const payment = await followUpFor(due)(context, due);
  if (payment.checkAt !== due.checkAt) return;

  await atomically(context, async (work) => {
    const path = `payments/${due.id}`;
    work.update(path, { checkAt: nextCheckAt(await work.get(path), now) });
  });
}
