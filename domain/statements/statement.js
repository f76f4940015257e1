import { nameOf } from '../messages/people.js';
import { sumOf } from '../money/arithmetic.js';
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
  propertyName: lease.propertyName,
  unitLabel: lease.unitLabel,
  tenantName: nameOf(lease, entry.payerId),
  confirmationNumber: entry.confirmationNumber,
  collectedCents: entry.collectedCents,
  feeCents: entry.feeCents,
});

/** Tenants pay the fee on top of the rent, so it is shown and never deducted. */
export const netCentsOf = ({ collectedCents }) => collectedCents;

export const totalsOf = (lines) => ({
  collectedCents: sumOf(lines, (line) => line.collectedCents),
  feeCents: sumOf(lines, (line) => line.feeCents),
});

export const statementFileName = ({ period, propertyName }) => `Statement ${period} - ${propertyName}`;
