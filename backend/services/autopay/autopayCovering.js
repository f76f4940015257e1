import { autopayId, chargeFor, nextCharges } from '@doorsill/domain/autopay/charges.js';
import { expiresBefore, withFee } from '@doorsill/domain/autopay/pricing.js';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { STANDARD_FEES } from '@doorsill/domain/money/fees.js';
import { readRecord, readRecords } from '../records.js';

/**
 * The charge by which a tenant's autopay is going to pay an invoice, or null where they must pay it themselves:
 * `{ runDate, daysLate, amountCents, feeCents, totalCents, methodLabel }`.
 */
export async function autopayCovering(context, { lease, invoiceId, tenantId }) {
  const autopay = await readRecord(context, `autopays/${autopayId(lease.id, tenantId)}`);
  if (!autopay?.enabled) return null;
  const charge = chargeFor(nextCharges(lease, autopay, dateAt(context.now, lease.timeZone)), invoiceId);
  if (!charge) return null;

  const [method, fees] = await readRecords(context, [
    `paymentMethods/${autopay.methodId}`,
    'settings/feeSchedule',
  ]);
  if (!method || expiresBefore(method, charge.runDate)) return null;
  const schedules = [autopay.authorization.feeSchedule, fees ?? STANDARD_FEES];
  return { ...withFee(charge, method.kind, schedules), methodLabel: method.label };
}
