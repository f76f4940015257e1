import { refundableCents } from '@doorsill/domain/payments/refunds.js';
import { notFound } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { invoicesPaidBy } from '../../services/ledger/postToLedger.js';

const SHARED = [
  'id',
  'tenantId',
  'status',
  'recorded',
  'amountCents',
  'feeCents',
  'refundedCents',
  'pendingRefund',
  'allocations',
  'confirmationNumber',
  'settledAt',
  'timeZone',
];

/** The landlord wrote all of a recorded payment. Of any other they learn neither the method nor why it failed. */
const forLandlord = (payment) =>
  payment.recorded ? payment : Object.fromEntries(SHARED.map((field) => [field, payment[field]]));

/** The payment behind one of the landlord's ledger entries, as it stands now. */
export const showPayment = (context, { entryId }) =>
  atomically(context, async (work) => {
    const entry = await work.get(`ledger/${entryId}`);
    if (entry?.landlordId !== context.uid || !entry.paymentId) throw notFound('payment');

    const [[lease, payment], invoices] = await Promise.all([
      work.getAll([`leases/${entry.leaseId}`, `payments/${entry.paymentId}`]),
      invoicesPaidBy(work, context, entry.paymentId),
    ]);
    return { ...forLandlord(payment), refundableCents: refundableCents(payment, lease, invoices) };
  });
