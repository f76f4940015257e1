import { dateAt, formatDate } from '../calendar/format.js';
import { sumOf } from '../money/arithmetic.js';
import { formatMoney } from '../money/format.js';
import { isInFlight } from '../payments/status.js';
import { yearOf } from '../statements/periods.js';
import { counted } from '../words.js';
import { figure, footnote, paper, parties, table } from './kit.js';
import { landlordParty, rentalParty } from './leaseParties.js';

const COLUMNS = [
  { label: 'Date', share: 3 },
  { label: 'For', share: 9 },
  { label: 'Confirmation', share: 5 },
  { label: 'Fee', share: 4, align: 'right' },
  { label: 'Amount', share: 5, align: 'right' },
];

const sentOn = ({ createdAt, timeZone }) => dateAt(createdAt, timeZone);
const keptCents = ({ amountCents, refundedCents }) => amountCents - refundedCents;

/** Whether a list of payments, newest first, holds all of `year`. */
export const reachesBackThrough = (year, { data, hasMore }) => !hasMore || yearOf(sentOn(data.at(-1))) < year;

function purposeOf({ allocations, refundedCents }) {
  const purpose = allocations.map(({ label }) => label).join(', ') || 'Paid ahead';
  return refundedCents > 0 ? `${purpose} (after a refund of ${formatMoney(refundedCents)})` : purpose;
}

const rowOf = (payment) => [
  formatDate(sentOn(payment)),
  purposeOf(payment),
  payment.confirmationNumber,
  formatMoney(payment.feeCents),
  formatMoney(keptCents(payment)),
];

const leaseBlocks = ({ payments, lease, tenantName }) => [
  parties([
    { label: 'Tenant', lines: [tenantName] },
    ...(lease ? [landlordParty('Landlord', lease)] : []),
    rentalParty(lease ?? payments.at(-1)),
  ]),
  table({
    columns: COLUMNS,
    rows: payments.map(rowOf),
    total: [
      'Total',
      '',
      '',
      formatMoney(sumOf(payments, ({ feeCents }) => feeCents)),
      formatMoney(sumOf(payments, keptCents)),
    ],
  }),
];

/** What a tenant paid in `year`, lease by lease. A payment counts in the year it was sent, as in their history. */
export function yearOfPaymentsPaper({ year, payments, leases, tenantName, today }) {
  const ofYear = payments.filter((payment) => yearOf(sentOn(payment)) === year);
  const cleared = ofYear
    .filter(({ status }) => status === 'succeeded')
    .sort((a, b) => a.createdAt - b.createdAt);
  const inFlightCents = sumOf(ofYear.filter(isInFlight), keptCents);
  const blocksFor = (leaseId) =>
    leaseBlocks({
      payments: cleared.filter((payment) => payment.leaseId === leaseId),
      lease: leases.find(({ id }) => id === leaseId),
      tenantName,
    });

  return paper({
    title: `Rent payments in ${year}`,
    reference:
      yearOf(today) === year ? `Jan 1 to ${formatDate(today, 'medium')}` : `Jan 1 to Dec 31, ${year}`,
    fileName: `Rent payments ${year} - ${tenantName}`,
    today,
    blocks: [
      figure({
        label: 'Total paid, before fees',
        cents: sumOf(cleared, keptCents),
        status: { label: counted(cleared.length, 'payment') },
      }),
      ...[...new Set(cleared.map(({ leaseId }) => leaseId))].flatMap(blocksFor),
      footnote(
        'This lists the payments made through Doorsill that cleared and were not returned or refunded in full.',
      ),
      inFlightCents > 0 && footnote(`Another ${formatMoney(inFlightCents)} is still on its way.`),
    ],
  });
}
