import { MINUTE } from '@doorsill/domain/durations.js';
import { beyondCreditCents } from '@doorsill/domain/payments/refunds.js';
import { recordNotice } from '../notices/recordNotice.js';

const KINDS = {
  settle: { tenant: 'paymentSucceeded', landlord: 'rentReceived' },
  record: { tenant: 'paymentRecorded' },
  reverse: { tenant: 'paymentReversed' },
  fail: { tenant: 'paymentFailed', landlord: 'rentFailed' },
  return: { tenant: 'paymentReturned', landlord: 'rentReturned' },
  refund: { tenant: 'paymentRefunded', landlord: 'rentRefunded' },
};

/**
 * Tells both sides what became of a payment. A refusal that the tenant watched happen stays the tenant's affair,
 * and a landlord is not told what they recorded themselves.
 */
export function announceStep(work, context, { step, before, payment, lease }) {
  const kinds = KINDS[step.type];
  if (!kinds) return;

  const refusedAtOnce =
    step.type === 'fail' &&
    before.status === 'pending' &&
    !payment.autopay &&
    context.now - payment.createdAt < MINUTE;
  const tell = (userId, kind, facts) =>
    recordNotice(work, context, { userIds: [userId], kind, leaseId: lease.id, facts });
  const amountCents = step.amountCents ?? payment.amountCents - payment.refundedCents;
  const owedAgainCents = step.owedAgain ? beyondCreditCents(lease, amountCents) : 0;

  if (payment.tenantId)
    tell(payment.tenantId, kinds.tenant, { payment, amountCents, owedAgainCents, refusedAtOnce });
  if (refusedAtOnce || payment.recorded) return;
  const payerName = lease.names[payment.tenantId] ?? 'A former tenant';
  tell(lease.landlordId, kinds.landlord, { lease, payerName, amountCents });
}
