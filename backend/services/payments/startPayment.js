import { dateAt } from '@doorsill/domain/calendar/format.js';
import { planAllocation } from '@doorsill/domain/ledger/allocate.js';
import { nextCheckAt } from '@doorsill/domain/payments/status.js';
import { postToLedger } from '../ledger/postToLedger.js';
import { shardOf } from '../sweep.js';
import { claimConfirmationNumber } from './confirmationNumber.js';

const BLANK_PAYMENT = {
  methodId: null,
  processorCustomerId: null,
  processorMethodId: null,
  processorIntentId: null,
  refundedCents: 0,
  refundIds: [],
  pendingRefund: null,
  autopay: false,
  recorded: false,
  nextAction: null,
  failure: null,
  reversal: null,
  settledAt: null,
};

export function createPayment(work, { now }, lease, fields) {
  const start = { status: 'pending', createdAt: now };
  return work.create(`payments/${fields.id}`, {
    ...BLANK_PAYMENT,
    ...start,
    leaseId: lease.id,
    landlordId: lease.landlordId,
    propertyName: lease.propertyName,
    unitLabel: lease.unitLabel,
    timeZone: lease.timeZone,
    confirmationNumber: claimConfirmationNumber(work, fields.id),
    checkAt: nextCheckAt(start, now),
    shard: shardOf(lease.landlordId),
    ...fields,
  });
}

/** Adds a pending payment to `work`, which must have read `lease`. Submit it once the work has committed. */
export function startPayment(work, context, details) {
  const { id, lease, method, amountCents, feeCents, targetInvoiceId = null, autopay = false } = details;
  const asOf = dateAt(context.now, lease.timeZone);
  const { allocations } = planAllocation(lease, { amountCents, targetInvoiceId, asOf });

  const payment = createPayment(work, context, lease, {
    id,
    tenantId: method.userId,
    methodId: method.id,
    methodKind: method.kind,
    methodLabel: method.label,
    processorCustomerId: method.processorCustomerId,
    processorMethodId: method.processorMethodId,
    invoiceId: allocations[0]?.invoiceId ?? null,
    targetInvoiceId,
    allocations,
    amountCents,
    feeCents,
    autopay,
  });
  postToLedger(work, context, lease, (journal) => journal.expect(payment));
  return payment;
}
