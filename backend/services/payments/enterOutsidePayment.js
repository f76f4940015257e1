import { dateAt } from '@doorsill/domain/calendar/format.js';
import { momentAt } from '@doorsill/domain/calendar/moments.js';
import { OUTSIDE_METHODS } from '@doorsill/domain/payments/recorded.js';
import { createPayment } from './startPayment.js';
import { takeSteps } from './takeSteps.js';

const NOON = 12;

/** Puts money that the landlord received by other means on the ledger. `lease` is as `work` will store it. */
export function enterOutsidePayment(work, context, lease, details) {
  const { id, amountCents, method, date, payerId = null, invoiceId = null, note } = details;
  const isToday = date === dateAt(context.now, lease.timeZone);

  const payment = createPayment(work, context, lease, {
    id,
    tenantId: payerId,
    methodKind: method,
    methodLabel: OUTSIDE_METHODS[method],
    amountCents,
    feeCents: 0,
    targetInvoiceId: invoiceId,
    recorded: true,
    recordedAt: context.now,
    date,
    note: note || null,
    // The payer's history and year summary go by this moment.
    createdAt: isToday ? context.now : momentAt(date, NOON, lease.timeZone),
  });
  return takeSteps(work, context, { payment, lease, steps: [{ type: 'record' }] });
}
