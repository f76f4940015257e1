import { formatDate, formatMoment } from '../calendar/format.js';
import { payerName } from '../ledger/payer.js';
import { sumOf } from '../money/arithmetic.js';
import { formatMoney } from '../money/format.js';
import { creditOf, totalCents } from '../payments/amounts.js';
import { amounts, facts, figure, footnote, momentIn, paper, parties } from './kit.js';
import { landlordParty, rentalParty } from './leaseParties.js';

/** With more lines than this a receipt could pass one page. */
const MOST_CHARGES = 6;

const NOT_YET = 'This is not proof of payment yet.';

// A receipt is passed on to others, so it never says why a payment failed.
const STANDINGS = {
  pending: { label: 'Pending', tone: 'waiting', note: NOT_YET },
  processing: { label: 'Processing', tone: 'underWay', note: NOT_YET },
  succeeded: { label: 'Paid', tone: 'good' },
  partlyRefunded: { label: 'Partly refunded', tone: 'soft' },
  refunded: { label: 'Refunded', tone: 'soft' },
  failed: { label: 'Failed', tone: 'bad', note: 'No money or fee was taken.' },
  returned: { label: 'Returned', tone: 'bad', note: 'The bank took this payment back.' },
  reversed: { label: 'Reversed', tone: 'bad', note: 'This is not proof of payment.' },
};

function standingOf({ status, failure, reversal, refundedCents }) {
  if (reversal) return STANDINGS.reversed;
  if (failure?.returned) return STANDINGS.returned;
  return status === 'succeeded' && refundedCents > 0 ? STANDINGS.partlyRefunded : STANDINGS[status];
}

function chargesOf(payment) {
  const { allocations, feeCents } = payment;
  const listed = allocations.length > MOST_CHARGES ? allocations.slice(0, MOST_CHARGES - 1) : allocations;
  const rest = allocations.slice(listed.length);
  const paidFor = [
    ...listed.map(({ label, cents }) => [label, cents]),
    [`${rest.length} more charges`, sumOf(rest, ({ cents }) => cents)],
    ['Credit toward future rent', creditOf(payment)],
  ];
  const fees = payment.recorded ? [] : [['Processing fee', feeCents]];
  return [...paidFor.filter(([, cents]) => cents > 0), ...fees];
}

const IN_THE_APP = {
  factsOf: ({ status, createdAt, settledAt, failure, timeZone, autopay, methodLabel }) => [
    ['Sent', momentIn(createdAt, timeZone)],
    ['Cleared', settledAt && status !== 'failed' && formatMoment(settledAt, 'full', timeZone)],
    ['Returned', failure?.returned && formatMoment(failure.failedAt, 'full', timeZone)],
    ['Method', autopay ? `${methodLabel}, by autopay` : methodLabel],
  ],
  aboutFee: 'The fee covers payment processing. None of it comes out of the rent.',
};

const RECORDED = {
  factsOf: ({ date, recordedAt, timeZone, methodLabel, note }) => [
    ['Received', formatDate(date, 'full')],
    ['Recorded', momentIn(recordedAt, timeZone)],
    ['Method', `${methodLabel}, recorded by the landlord`],
    ['Note', note],
  ],
  aboutFee: 'This was paid outside Doorsill, so it has no fee.',
};

/** `lease` adds the names and the address. A tenant who has left it still gets their receipts. */
export function receiptPaper({ payment, lease, today }) {
  const { confirmationNumber, refundedCents } = payment;
  const { note, ...status } = standingOf(payment);
  const { factsOf, aboutFee } = payment.recorded ? RECORDED : IN_THE_APP;
  const people = lease
    ? [{ label: 'From', lines: [payerName(lease, payment.tenantId)] }, landlordParty('To', lease)]
    : [];

  return paper({
    title: 'Payment receipt',
    reference: confirmationNumber,
    fileName: `Receipt ${confirmationNumber}`,
    today,
    blocks: [
      figure({ label: 'Total', cents: totalCents(payment), status, note }),
      parties([...people, rentalParty({ ...lease, ...payment })]),
      facts([
        ['Confirmation number', confirmationNumber],
        ...factsOf(payment),
        ['Refunded', refundedCents > 0 && formatMoney(refundedCents)],
      ]),
      amounts(chargesOf(payment), 'Total'),
      footnote(aboutFee),
    ],
  });
}
