import { randomUUID } from 'node:crypto';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { DAY } from '@doorsill/domain/durations.js';
import { planAllocation } from '@doorsill/domain/ledger/allocate.js';
import { feeCents } from '@doorsill/domain/money/fees.js';
import { totalCents } from '@doorsill/domain/payments/amounts.js';
import { PREVIEW_LIFE } from '@doorsill/domain/payments/status.js';

/**
 * What paying `amountCents` would cost by each kind of method, and where it would go.
 * With a `method` the figures are stored under an `id`, and confirming that id charges exactly them.
 */
export function offerPreview(work, { now }, { lease, method, amountCents, invoiceId, schedule }) {
  const asOf = dateAt(now, lease.timeZone);
  const fees = {
    bank: feeCents(amountCents, 'bank', schedule),
    card: feeCents(amountCents, 'card', schedule),
  };
  const terms = {
    leaseId: lease.id,
    invoiceId,
    methodId: method?.id ?? null,
    amountCents,
    payableCents: lease.payableCents,
    schedule,
  };
  const quote = {
    ...terms,
    fees,
    ...planAllocation(lease, { amountCents, targetInvoiceId: invoiceId, asOf }),
  };
  if (!method) return { ...quote, id: null };

  const preview = work.create(`previews/${randomUUID()}`, {
    ...terms,
    userId: method.userId,
    landlordId: lease.landlordId,
    feeCents: fees[method.kind],
    expiresAt: now + PREVIEW_LIFE,
    discardAt: new Date(now + DAY),
  });
  return { ...quote, id: preview.id, feeCents: preview.feeCents, totalCents: totalCents(preview) };
}
