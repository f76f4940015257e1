import { dateAt } from '@doorsill/domain/calendar/format.js';
import { planAllocation } from '@doorsill/domain/ledger/allocate.js';
import { nextCheckAt } from '@doorsill/domain/payments/status.js';
import { postToLedger } from '../ledger/postToLedger.js';
import { shardOf } from '../sweep.js';
import { claimConfirmationNumber } from './confirmationNumber.js';

/** Adds a pending payment to `work`, which must have read `lease`. Submit it once the work has committed. */
export function startPayment(work, context, details) {
  const { id, lease, method, amountCents, feeCents, targetInvoiceId = null, autopay = false } = details;
  const { now } = context;
  const asOf = dateAt(now, lease.timeZone);
  const { allocations } = planAllocation(lease, { amountCents, targetInvoiceId, asOf });
  const start = { status: 'pending', createdAt: now };

  const payment = work.create(`payments/${id}`, {
    ...start,
    leaseId: lease.id,
    landlordId: lease.landlordId,
    propertyName: lease.propertyName,
    unitLabel: lease.unitLabel,
    timeZone: lease.timeZone,
    tenantId: method.userId,
    methodId: method.id,
    methodKind: method.kind,
    methodLabel: method.label,
    processorCustomerId: method.processorCustomerId,
    processorMethodId: method.processorMethodId,
    processorIntentId: null,
    invoiceId: allocations[0]?.invoiceId ?? null,
    targetInvoiceId,
    allocations,
    amountCents,
    feeCents,
    refundedCents: 0,
    refundIds: [],
    autopay,
    confirmationNumber: claimConfirmationNumber(work, id),
    nextAction: null,
    failure: null,
    settledAt: null,
    checkAt: nextCheckAt(start, now),
    shard: shardOf(lease.landlordId),
  });
  postToLedger(work, context, lease, (journal) => journal.expect(payment));
  return payment;
}
