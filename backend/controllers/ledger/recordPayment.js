import { receivedBetween } from '@doorsill/domain/payments/recorded.js';
import { invalidField } from '@doorsill/domain/refusal.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { requireDateWithin, requireNotCancelled } from '../../services/ledger/checks.js';
import { enterOutsidePayment } from '../../services/payments/enterOutsidePayment.js';

function payerAmong({ tenantIds }, payerId) {
  if (tenantIds.includes(payerId)) return payerId;
  if (payerId || tenantIds.length > 1) throw invalidField('payerId', 'Choose who paid.');
  return tenantIds[0] ?? null;
}

export const recordPayment = (context, { leaseId, payerId, ...payment }) =>
  changeOwnLease(context, leaseId, async (work, lease, today) => {
    if (await work.get(`payments/${payment.id}`)) return;
    requireNotCancelled(lease);
    requireDateWithin('date', payment.date, receivedBetween(lease, today));
    await enterOutsidePayment(work, context, lease, { ...payment, payerId: payerAmong(lease, payerId) });
  });
