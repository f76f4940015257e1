import { laterOf } from '../calendar/dates.js';
import { payerName } from '../ledger/payer.js';
import { sumOf } from '../money/arithmetic.js';
import { OUTSIDE_METHODS } from '../payments/recorded.js';
import { within } from '../properties/scope.js';
import { firstDayOf, lastDayOf } from './periods.js';

/** The ledger entries that move rent or a deposit. Only their `collectedCents` is ever counted as rent. */
export const LINE_TYPES = {
  payment: 'Payment',
  return: 'Return',
  refund: 'Refund',
  reversal: 'Reversal',
  deposit_moved: 'Deposit transfer',
  deposit_applied: 'Deposit applied',
  deposit_returned: 'Deposit returned',
};

export const lineName = ({ type, method }) => OUTSIDE_METHODS[method] ?? LINE_TYPES[type];

export const ALL_PROPERTIES = 'All properties';

/** Which ledger entries a statement holds. Home, the statement and its exports all select with this. */
export const statementFilters = ({ period, ...scope }) => [
  ...within(scope),
  ['type', 'in', Object.keys(LINE_TYPES)],
  ['date', '>=', firstDayOf(period)],
  ['date', '<=', lastDayOf(period)],
];

export const statementLine = (entry, lease) => ({
  date: entry.date,
  type: entry.type,
  method: entry.method,
  propertyName: lease.propertyName,
  unitLabel: lease.unitLabel,
  tenantName: payerName(lease, entry.payerId),
  confirmationNumber: entry.confirmationNumber,
  collectedCents: entry.collectedCents,
  depositCents: entry.depositCents,
  feeCents: entry.feeCents,
  note: entry.note,
  revisedOn: entry.revisedOn,
});

/** Tenants pay the fee on top of the rent, so it is shown and never deducted. */
export const netCentsOf = ({ collectedCents }) => collectedCents;

export const totalsOf = (lines) => ({
  collectedCents: sumOf(lines, (line) => line.collectedCents),
  feeCents: sumOf(lines, (line) => line.feeCents),
});

/** By how much the deposits held grew. It is the tenants' money, so it is in none of the totals. */
export const depositChangeCents = (lines) => sumOf(lines, (line) => line.depositCents);

/** The last day on which a line was added after the period had closed, or null. */
export function revisionDate({ period, lines }) {
  const latest = lines.reduce((date, line) => laterOf(date, line.revisedOn ?? ''), '');
  return latest > lastDayOf(period) ? latest : null;
}

export const statementFileName = (statement) =>
  `Statement ${statement.period}${revisionDate(statement) ? ' revised' : ''} - ${statement.propertyName}`;
