import { nextCheckAt } from '@doorsill/domain/payments/status.js';
import { atomically } from '../../services/atomic.js';
import { refreshPayment, withdrawPayment } from '../../services/payments/submitPayment.js';

/** Learns what a lost webhook would have said, and cancels what has been pending too long. It never charges. */
export async function followUpPayment(context, due) {
  const { now } = context;
  const payment = await (due.status === 'pending' ? withdrawPayment : refreshPayment)(context, due);
  if (payment.checkAt !== due.checkAt) return;

  await atomically(context, async (work) => {
    const path = `payments/${due.id}`;
    work.update(path, { checkAt: nextCheckAt(await work.get(path), now) });
  });
}
