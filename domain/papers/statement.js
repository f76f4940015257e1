import { formatDate } from '../calendar/format.js';
import { formatMoney } from '../money/format.js';
import { firstDayOf, lastDayOf, periodName } from '../statements/periods.js';
import { LINE_TYPES, netCentsOf, statementFileName, totalsOf } from '../statements/statement.js';
import { placeOf, unitName } from '../words.js';
import { facts, figure, footnote, paper, paragraph, parties, table } from './kit.js';

const COLUMNS = [
  { label: 'Date', share: 4.3 },
  { label: 'Rental', share: 11.4 },
  { label: 'Tenant', share: 8.2 },
  { label: 'Type', share: 5.2 },
  { label: 'Confirmation', share: 9.6 },
  { label: 'Tenant’s fee', share: 6.7, align: 'right' },
  { label: 'Rent', share: 7.8, align: 'right' },
];

const figuresOf = ({ feeCents, collectedCents }) => [feeCents, collectedCents].map(formatMoney);

function linesTable({ propertyId, lines }, totals) {
  const rowOf = (line) => [
    formatDate(line.date),
    propertyId ? unitName(line.unitLabel) : placeOf(line),
    line.tenantName,
    LINE_TYPES[line.type],
    line.confirmationNumber,
    ...figuresOf(line),
  ];
  return table({
    columns: COLUMNS,
    rows: lines.map(rowOf),
    total: ['Total', '', '', '', '', ...figuresOf(totals)],
  });
}

export function statementPaper(statement, today) {
  const { period, ownerName, propertyName, addressText, lines } = statement;
  const totals = totalsOf(lines);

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
        note: today <= lastDayOf(period) && `So far, as of ${formatDate(today)}`,
      }),
      facts([
        ['Rent collected', formatMoney(totals.collectedCents)],
        ['Fees paid by tenants', formatMoney(totals.feeCents)],
      ]),
      lines.length > 0 ? linesTable(statement, totals) : paragraph('No money moved in this period.'),
      footnote(
        'Cash basis: a payment counts on the day it cleared, in the property’s time zone, and a return or refund on the day it happened. Tenants pay the processing fee on top of the rent, so it is not deducted.',
      ),
    ],
  });
}
