import { formatDate } from '@doorsill/domain/calendar/format.js';
import { invalidField, notFound, Refusal } from '@doorsill/domain/refusal.js';

export function requireDateWithin(field, date, { min, max }) {
  if (date < min) throw invalidField(field, `Choose ${formatDate(min, 'medium')} or later.`);
  if (date > max) throw invalidField(field, `Choose ${formatDate(max, 'medium')} or earlier.`);
}

export function requireNotCancelled({ cancelledAt }) {
  if (cancelledAt) throw new Refusal('too_late', 'This lease was cancelled, so nothing can be added to it.');
}

export async function paymentOnLease(work, lease, paymentId) {
  const payment = await work.get(`payments/${paymentId}`);
  if (payment?.leaseId !== lease.id) throw notFound('payment');
  return payment;
}
