import { deepEqual, equal, ok } from 'node:assert/strict';
import { sum } from '../books.js';

const billedOf = (invoices) =>
  invoices
    .filter(({ status }) => status !== 'void')
    .map(({ dueDate, amountCents }) => ({ dueDate, amountCents }));

function writtenOffCents({ book, entries }) {
  const writeOffs = entries.filter(({ type }) => type === 'credit');
  ok(
    writeOffs.every(({ amountCents }) => book.endDate && amountCents > -100),
    'more than a remainder was written off',
  );
  return -sum(writeOffs, 'amountCents');
}

export function centsAreConserved(records) {
  const { lease, invoices, payments } = records;
  const having = (...statuses) => payments.filter(({ status }) => statuses.includes(status));
  const keptCents = sum(having('succeeded'), 'amountCents') - sum(having('succeeded'), 'refundedCents');
  const inFlightCents = sum(having('pending', 'processing'), 'amountCents');

  equal(sum(invoices, 'paidCents') + lease.creditCents, keptCents + writtenOffCents(records));
  equal(lease.inFlightCents, inFlightCents);
  equal(lease.payableCents, lease.balanceCents - lease.creditCents - inFlightCents);
  ok(lease.balanceCents === 0 || lease.creditCents === 0, 'credit is held while rent is owed');
}

export function invoicesMatchLedger({ lease, invoices, entries }) {
  let owedCents = 0;
  entries.forEach((entry, index) => {
    owedCents += entry.amountCents;
    deepEqual([entry.sequence, entry.balanceAfterCents], [index + 1, owedCents]);
  });
  equal(lease.balanceCents - lease.creditCents, owedCents);
  equal(lease.balanceCents, sum(billedOf(invoices), 'amountCents') - sum(invoices, 'paidCents'));

  for (const { id, status, amountCents, paidCents, paidBy } of invoices) {
    const fits = { void: paidCents === 0, open: paidCents === 0, paid: paidCents === amountCents };
    ok(
      fits[status] ?? (paidCents > 0 && paidCents < amountCents),
      `${id} is ${status} with ${paidCents} paid`,
    );
    equal(sum(paidBy, 'cents'), paidCents);
  }
  const brief = ({ id, paidCents }) => [id, paidCents];
  deepEqual(
    lease.openInvoices.map(brief),
    invoices.filter(({ status }) => !['paid', 'void'].includes(status)).map(brief),
  );
}

/** The balance from first principles: the rent in our books, less the money that the processor says arrived. */
export function balanceIsRight(records) {
  const { book, lease, invoices, charges, today } = records;
  const arrived = charges.filter(({ status }) => status === 'succeeded');
  const keptCents =
    sum(arrived, 'payoutCents') -
    sum(
      arrived.flatMap(({ refunds }) => refunds),
      'amountCents',
    );

  deepEqual(billedOf(invoices), book.bills(today));
  equal(lease.payableCents, sum(book.bills(today), 'amountCents') - keptCents - writtenOffCents(records));
}
