import { dateAt } from '@doorsill/domain/calendar/format.js';
import { canTakePayment } from '@doorsill/domain/payments/amounts.js';
import { checkPaymentRule } from '@doorsill/domain/payments/rule.js';
import { invalidField, Refusal } from '@doorsill/domain/refusal.js';
import { paymentAmount } from '@doorsill/domain/schemas/payments.js';
import { atomically } from '../../services/atomic.js';
import { leaseOfTenant } from '../../services/leaseAccess.js';
import { FEE_SCHEDULE_PATH, feeScheduleFrom } from '../../services/payments/feeSchedule.js';
import { usableMethod } from '../../services/payments/methods.js';
import { payoutAccountOf, requirePayouts } from '../../services/payments/payoutAccounts.js';
import { offerPreview } from '../../services/payments/previews.js';

function checkAmount(lease, amountCents, today) {
  if (!canTakePayment(lease, today)) {
    throw new Refusal('paid_ahead', 'You’re already a month ahead, so there’s nothing more to pay yet.');
  }
  const { error } = paymentAmount(lease, today).safeParse(amountCents);
  if (error) throw invalidField('amountCents', error.issues[0].message);
}

export const previewPayment = (context, { leaseId, invoiceId, methodId, amountCents }) =>
  atomically(context, async (work) => {
    const paths = [
      `leases/${leaseId}`,
      FEE_SCHEDULE_PATH,
      ...(methodId ? [`paymentMethods/${methodId}`] : []),
    ];
    const [lease, fees, method] = await work.getAll(paths);
    const today = dateAt(context.now, leaseOfTenant(lease, context.uid).timeZone);

    checkPaymentRule(lease, { amountCents, invoiceId }, today);
    requirePayouts(await payoutAccountOf(context, lease.landlordId));
    checkAmount(lease, amountCents, today);
    if (methodId) usableMethod(method, context.uid, today);

    const schedule = feeScheduleFrom(fees);
    return offerPreview(work, context, { lease, method, amountCents, invoiceId, schedule });
  });
