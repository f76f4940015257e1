import { formatDate } from '../calendar/format.js';
import { sumOf } from '../money/arithmetic.js';
import { formatMoney } from '../money/format.js';
import { firstDayOf, lastDayOf, periodName } from '../statements/periods.js';
import {
  depositChangeCents,
  lineName,
  netCentsOf,
  revisionDate,
  statementFileName,
  totalsOf,
} from '../statements/statement.js';
import { placeOf, unitName } from '../words.js';
import { facts, figure, footnote, heading, paper, paragraph, parties, table } from './kit.js';

const COLUMNS = [
  { label: 'Date', share: 4.7 },
  { label: 'Rental', share: 11 },
  { label: 'Tenant', share: 8.2 },
  { label: 'Type', share: 5.2 },
  { label: 'Confirmation', share: 9.6 },
];

const RENT_FIGURES = [
  { label: 'Tenant’s fee', field: 'feeCents', share: 6.7, align: 'right' },
  { label: 'Rent', field: 'collectedCents', share: 7.8, align: 'right' },
];

const DEPOSIT_FIGURES = [{ label: 'Deposit', field: 'depositCents', share: 14.5, align: 'right' }];

function linesTable({ propertyId }, lines, figures) {
  const rowOf = (line) => [
    `${formatDate(line.date)}${line.revisedOn ? '*' : ''}`,
    propertyId ? unitName(line.unitLabel) : placeOf(line),
    line.tenantName,
    lineName(line),
    line.confirmationNumber,
    ...figures.map(({ field }) => formatMoney(line[field])),
  ];
  const sums = figures.map(({ field }) => formatMoney(sumOf(lines, (line) => line[field])));
  return table({
    columns: [...COLUMNS, ...figures],
    rows: lines.map(rowOf),
    total: ['Total', '', '', '', '', ...sums],
  });
}

function standingOf(statement, today) {
  const revisedOn = revisionDate(statement);
  if (revisedOn) return `Revised ${formatDate(revisedOn, 'medium')}`;
  return today <= lastDayOf(statement.period) && `So far, as of ${formatDate(today)}`;
}

export function statementPaper(statement, today) {
  const { period, ownerName, propertyName, addressText, lines } = statement;
  const totals = totalsOf(lines);
  const rentLines = lines.filter((line) => line.collectedCents || line.feeCents);
  const depositLines = lines.filter((line) => line.depositCents);
  const hasDeposits = depositLines.length > 0;

  return paper({
    title: 'Owner statement',
    reference: `${formatDate(firstDayOf(period))} to ${formatDate(lastDayOf(period), 'medium')}`,
    fileName: statementFileName(statement),
    today,
    blocks: [
      parties([
        { label: 'Owner', lines: [ownerName] },
        { label: 'Property', lines: [propertyName, addressText] },
      ]),
      figure({
        label: 'Net to you',
        cents: netCentsOf(totals),
        status: { label: periodName(period) },
        note: standingOf(statement, today),
      }),
      facts([
        ['Rent collected', formatMoney(totals.collectedCents)],
        ['Fees paid by tenants', formatMoney(totals.feeCents)],
        ['Change in deposits held', hasDeposits && formatMoney(depositChangeCents(lines))],
      ]),
      lines.length === 0 && paragraph('No money moved in this period.'),
      rentLines.length > 0 && linesTable(statement, rentLines, RENT_FIGURES),
      hasDeposits && heading('Deposits, which are not rent'),
      hasDeposits && linesTable(statement, depositLines, DEPOSIT_FIGURES),
      lines.some((line) => line.revisedOn) && footnote('* Entered after its month had ended.'),
      footnote(
        'Cash basis: a payment counts on the day it cleared or was received, in the property’s time zone, and a return or refund on the day it happened. Tenants pay the processing fee on top of the rent, so it is not deducted.',
      ),
    ],
  });
}
