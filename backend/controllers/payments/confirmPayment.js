import { isDeepStrictEqual } from 'node:util';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { canTakePayment, maxPaymentCents } from '@doorsill/domain/payments/amounts.js';
import { PREVIEW_LIFE } from '@doorsill/domain/payments/status.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { leaseOfTenant } from '../../services/leaseAccess.js';
import { FEE_SCHEDULE_PATH, feeScheduleFrom } from '../../services/payments/feeSchedule.js';
import { usableMethod } from '../../services/payments/methods.js';
import { payoutAccountPath, requirePayouts } from '../../services/payments/payoutAccounts.js';
import { offerPreview } from '../../services/payments/previews.js';
import { startPayment } from '../../services/payments/startPayment.js';
import { submitPayment } from '../../services/payments/submitPayment.js';

const EXPIRED = { reason: 'preview_expired', what: 'Those figures were out of date.' };

const refusalFor = ({ reason, what }, preview) =>
  new Refusal(reason, `${what} You haven’t been charged for this payment.`, { preview });

function changeSince(preview, { lease, schedule, now }) {
  if (lease.payableCents !== preview.payableCents) {
    const left = formatMoney(Math.max(lease.payableCents, 0));
    return { reason: 'balance_changed', what: `Your balance changed: ${left} is left to pay.` };
  }
  if (!isDeepStrictEqual(schedule, preview.schedule))
    return { reason: 'fee_changed', what: 'Our fees changed.' };
  return now >= preview.expiresAt ? EXPIRED : null;
}

/** Gives `{ payment }`, or `{ refusal }`, which is returned so that its fresh preview is committed. */
async function acceptPreview(work, context, id) {
  const { uid, now } = context;
  const [existing, preview] = await work.getAll([`payments/${id}`, `previews/${id}`]);
  if (existing?.tenantId === uid) return { payment: existing };
  if (preview?.userId !== uid) return { refusal: refusalFor(EXPIRED, null) };

  const [lease, method, fees, payoutAccount] = await work.getAll([
    `leases/${preview.leaseId}`,
    `paymentMethods/${preview.methodId}`,
    FEE_SCHEDULE_PATH,
    payoutAccountPath(preview.landlordId),
  ]);
  const today = dateAt(now, leaseOfTenant(lease, uid).timeZone);
  usableMethod(method, uid, today);
  requirePayouts(payoutAccount);

  // A preview is spent by its first answer. A twin of this call that got there first makes this one look again.
  work.delete(`previews/${id}`);
  const { amountCents, feeCents, invoiceId } = preview;
  const schedule = feeScheduleFrom(fees);
  const change = changeSince(preview, { lease, schedule, now });
  if (change) {
    const terms = {
      lease,
      method,
      invoiceId,
      schedule,
      amountCents: Math.min(amountCents, maxPaymentCents(lease, today)),
    };
    return {
      refusal: refusalFor(change, canTakePayment(lease, today) ? offerPreview(work, context, terms) : null),
    };
  }

  const details = { id, lease, method, amountCents, feeCents, targetInvoiceId: invoiceId };
  return { payment: startPayment(work, context, details), payoutAccount };
}

// Processors forget idempotency keys in time, so only a prompt repeat may reach one again.
const awaitsProcessor = (payment, now) =>
  !payment.processorIntentId && now < payment.createdAt + PREVIEW_LIFE;

export async function confirmPayment(context, { previewId }) {
  const { refusal, payment, payoutAccount } = await atomically(context, (work) =>
    acceptPreview(work, context, previewId),
  );
  if (refusal) throw refusal;
  return awaitsProcessor(payment, context.now) ? submitPayment(context, payment, payoutAccount) : payment;
}
