import { equal, ok } from 'node:assert/strict';
import { DAY, daysOn, feeUnder, sum } from '../books.js';

const isFee = ({ kind }) => kind === 'late_fee';

export function lateFeesAreFair({ book, invoices, entries, payments }) {
  for (const { id, amountCents, dueDate, createdAt, status } of invoices.filter(isFee)) {
    const rent = invoices.find((invoice) => `${invoice.id}_late` === id);
    ok(book.lateFee && ['rent', 'part_month'].includes(rent?.kind), `${id} is not an agreed fee on rent`);

    const { kind, graceDays, basisPoints } = book.lateFee;
    ok(dueDate > daysOn(rent.dueDate, graceDays), `${id} came within the grace days`);
    if (kind === 'flat') equal(amountCents, book.lateFee.amountCents);
    else ok(amountCents <= feeUnder({ basisPoints, fixedCents: 0 }, rent.amountCents), `${id} is too large`);

    const owedCents = entries.find(({ invoiceId }) => invoiceId === id).balanceAfterCents - amountCents;
    const inFlight = payments.filter(
      (payment) => payment.createdAt < createdAt && payment.settledAt > createdAt,
    );
    ok(owedCents - sum(inFlight, 'amountCents') >= 100, `${id} is on rent that was paid or in flight`);
    if (book.waivedFeeIds.includes(id)) equal(status, 'void');
  }
}

/** Money that went to one fee can excuse the next, so only a lease's first fee is certain. */
export function lateRentDrewAFee({ book, invoices, entries, now }) {
  const isOld = ({ createdAt }) => createdAt < now - 70 * DAY;
  const longUnpaid = invoices.some(
    (invoice) => invoice.kind === 'rent' && invoice.status === 'open' && isOld(invoice),
  );
  const justReopened = entries.some((entry) => entry.paymentId && !isOld(entry));
  if (book.lateFee && longUnpaid && !justReopened) ok(invoices.some(isFee), 'no fee was ever charged');
}
