import { chargeFor, nextCharges } from '@doorsill/domain/autopay/charges.js';
import { withFee } from '@doorsill/domain/autopay/pricing.js';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { methodProblem } from '@doorsill/domain/payments/methods.js';
import { FEE_SCHEDULE_PATH, feeScheduleFrom } from '../payments/feeSchedule.js';
import { payoutAccountPath } from '../payments/payoutAccounts.js';
import { readRecord, readRecords } from '../records.js';
import { autopayPath } from './autopays.js';

/**
 * The charge by which a tenant's autopay is going to pay toward an invoice, or null where they must pay it themselves:
 * `{ runDate, daysLate, amountCents, restCents, feeCents, totalCents, methodLabel }`.
 */
export async function autopayCovering(context, { lease, invoiceId, tenantId }) {
  const autopay = await readRecord(context, autopayPath(lease.id, tenantId));
  if (!autopay?.enabled) return null;
  const charge = chargeFor(nextCharges(lease, autopay, dateAt(context.now, lease.timeZone)), invoiceId);
  if (!charge) return null;

  const [method, fees, payouts] = await readRecords(context, [
    `paymentMethods/${autopay.methodId}`,
    FEE_SCHEDULE_PATH,
    payoutAccountPath(lease.landlordId),
  ]);
  if (!method || methodProblem(method, charge.runDate) || (payouts && payouts.status !== 'ready'))
    return null;
  const schedules = [autopay.authorization.feeSchedule, feeScheduleFrom(fees)];
  return { ...withFee(charge, method.kind, schedules), methodLabel: method.label };
}
