import { notFound, Refusal } from '@doorsill/domain/refusal.js';
import { withdrawPayment } from '../../services/payments/submitPayment.js';
import { readRecord } from '../../services/records.js';

export async function cancelPayment(context, { paymentId }) {
  const stored = await readRecord(context, `payments/${paymentId}`);
  if (stored?.tenantId !== context.uid) throw notFound('payment');

  const payment = stored.status === 'pending' ? await withdrawPayment(context, stored) : stored;
  if (payment.status !== 'failed') {
    throw new Refusal('too_late', 'This payment has already gone to your bank, so it can’t be cancelled.');
  }
  return payment;
}
