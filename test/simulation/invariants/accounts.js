import { deepEqual, equal, ok } from 'node:assert/strict';
import { sum } from '../books.js';

const billedOf = (invoices) =>
  invoices
    .filter(({ status }) => status !== 'void')
    .map(({ dueDate, amountCents }) => ({ dueDate, amountCents }));

const creditsCalled = (entries, words) =>
  entries.filter(({ type, label }) => type === 'credit' && words.test(label));

const prorationCents = ({ entries }) => -sum(creditsCalled(entries, /unused days|proration/), 'amountCents');

/** What stands forgiven. A waiver lapses with a void invoice, so the books know only how much each may be. */
function waivedCents({ book, entries, invoices }) {
  const [writeOffs, withRefunds, ofDeposit] = [/^Remainder/, /refund/, /^Deposit/].map((words) =>
    creditsCalled(entries, words),
  );
  const forgiven = book.refunds.filter(({ owedAgain }) => !owedAgain);
  ok(
    writeOffs.every(({ amountCents }) => book.endDate && amountCents > -100),
    'more than a remainder was written off',
  );
  ok(-sum(withRefunds, 'amountCents') <= sum(forgiven, 'amountCents'), 'more was forgiven than was refunded');
  ok(book.settlement || ofDeposit.length === 0, 'the deposit was waived before it was settled');

  const cents = sum(
    invoices.flatMap(({ paidBy }) => paidBy).filter(({ waiver }) => waiver),
    'cents',
  );
  ok(cents <= -sum([...writeOffs, ...withRefunds, ...ofDeposit], 'amountCents'), 'a waiver has no entry');
  return cents;
}

/** All that has lowered the balance without money arriving. */
const reliefCents = (records) =>
  records.book.creditedCents + (records.book.settlement?.appliedCents ?? 0) + waivedCents(records);

function keptCentsOf(payments) {
  const succeeded = payments.filter(({ status }) => status === 'succeeded');
  return sum(succeeded, 'amountCents') - sum(succeeded, 'refundedCents');
}

export function centsAreConserved(records) {
  const { lease, invoices, payments } = records;
  const inFlightCents = sum(
    payments.filter(({ status }) => ['pending', 'processing'].includes(status)),
    'amountCents',
  );

  equal(
    sum(invoices, 'paidCents') + lease.creditCents,
    keptCentsOf(payments) + reliefCents(records) + prorationCents(records),
  );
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
    lease.openInvoices.map(brief).sort(),
    invoices
      .filter(({ status }) => !['paid', 'void'].includes(status))
      .map(brief)
      .sort(),
  );
}

export function depositIsNeverRent({ book, lease, invoices, entries, payments }) {
  const heldCents = sum(entries, 'depositCents');
  const returnedCents = book.settlement?.returnedCents ?? 0;
  equal(lease.depositHeldCents, heldCents);
  equal(sum(entries, 'collectedCents') + heldCents + returnedCents, keptCentsOf(payments));

  const shares = invoices.find(({ kind }) => kind === 'deposit')?.paidBy ?? [];
  if (book.settlement) ok(heldCents <= 0, 'money is still held after the settlement');
  else
    equal(
      heldCents,
      sum(
        shares.filter(({ waiver }) => !waiver),
        'cents',
      ),
    );
}

/** The balance from first principles: the bills in our books, less what the processor and the landlord received. */
export function balanceIsRight(records) {
  const { book, lease, invoices, charges, today } = records;
  const arrived = charges.filter(({ status }) => status === 'succeeded');
  const keptCents =
    sum(arrived, 'payoutCents') -
    sum(
      arrived.flatMap(({ refunds }) => refunds),
      'amountCents',
    );

  const billed = (wanted) => billedOf(invoices.filter(({ kind }) => kind === wanted));
  // A month that is prorated after it was issued keeps its invoice, so only the total shows its price.
  const outline = (bill) => (book.prorateLastMonth ? bill.dueDate : bill);
  deepEqual(billed('rent').map(outline), book.bills(today).map(outline));

  const billedCents =
    book.moveInCents + sum([...book.bills(today), ...book.oneOffs, ...billed('late_fee')], 'amountCents');
  equal(lease.payableCents, billedCents - keptCents - sum(book.recorded, 'keptCents') - reliefCents(records));
}
