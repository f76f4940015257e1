/*
 * A paper is plain data: `{ title, fileName, grids }`. Each part below is one grid, so a printer has a single
 * shape to draw: `{ widths, rows: [{ cells: [{ lines, align } | { mark }], fill, rule }], padX, padY, gap }`.
 * Text is never markup here, so what users typed needs no escaping.
 */
import { formatDate, formatMoment } from '../calendar/format.js';
import { sumOf } from '../money/arithmetic.js';
import { formatMoney } from '../money/format.js';
import { BODY_WIDTH, INKS, LETTERING, MARK_SIZE } from './look.js';

const HAIRLINE = { color: INKS.hairline, width: 0.75 };

const line = (style, text, ink) =>
  text ? { ...LETTERING[style], text: String(text), ...(ink && { color: INKS[ink] }) } : null;

const cell = (lines, align = 'left') => ({ lines: lines.filter(Boolean), align });

function grid(shares, rows, look) {
  const whole = sumOf(shares, (share) => share);
  const widths = shares.map((share) => (BODY_WIDTH * share) / whole);
  return { widths, rows, padX: 0, padY: 0, gap: 18, repeatsFirstRow: false, ...look };
}

/** The one figure that matters. `status` is `{ label, tone }`. */
export function figure({ label, cents, status, note }) {
  const amount = cell([line('label', label), line('figure', formatMoney(cents))]);
  const state = cell([line('title', status?.label, status?.tone), line('caption', note)], 'right');
  return grid([1, 1], [{ cells: [amount, state], fill: INKS.wash }], { padX: 14, padY: 12 });
}

/** People and places side by side, each `{ label, lines, share }`. */
export function parties(list) {
  const cells = list.map(({ label, lines: [first, ...rest] }) =>
    cell([line('label', label), line('strong', first), ...rest.map((text) => line('caption', text))]),
  );
  return grid(
    list.map(({ share = 1 }) => share),
    [{ cells }],
    { padX: 6 },
  );
}

/** `[label, text]` pairs. A pair without text is left out. */
export function facts(pairs) {
  const rows = pairs
    .filter(([, text]) => text)
    .map(([label, text]) => ({
      cells: [cell([line('body', label, 'soft')]), cell([line('strong', text)], 'right')],
      rule: HAIRLINE,
    }));
  return grid([1, 2], rows, { padX: 6, padY: 6 });
}

/** `columns` are `{ label, share, align }`; `rows` and the one `total` are lists of text. */
export function table({ columns, rows, total }) {
  const row = (style, texts, look) => ({
    cells: columns.map(({ align }, index) => cell([line(style, texts[index])], align)),
    ...look,
  });
  const all = [
    row(
      'label',
      columns.map(({ label }) => label),
      { fill: INKS.wash },
    ),
    ...rows.map((texts) => row('cell', texts, { rule: HAIRLINE })),
    ...(total ? [row('total', total, { fill: INKS.wash })] : []),
  ];
  return grid(
    columns.map(({ share = 1 }) => share),
    all,
    { padX: 6, padY: 6, gap: 12, repeatsFirstRow: true },
  );
}

/** `[label, cents]` lines, and their sum under `totalLabel`. */
export const amounts = (lines, totalLabel) =>
  table({
    columns: [
      { label: 'Description', share: 4 },
      { label: 'Amount', align: 'right' },
    ],
    rows: lines.map(([label, cents]) => [label, formatMoney(cents)]),
    total: [totalLabel, formatMoney(sumOf(lines, ([, cents]) => cents))],
  });

/** A paper may be read anywhere, so a time of day names its zone. */
export function momentIn(moment, timeZone) {
  const place = timeZone.split('/').at(-1).replaceAll('_', ' ');
  return `${formatMoment(moment, 'full', timeZone)} at ${formatMoment(moment, 'time', timeZone)}, ${place} time`;
}

const oneLine = (text, gap) => grid([1], [{ cells: [cell([text])] }], { padX: 6, gap });

export const heading = (text) => oneLine(line('heading', text), 22);
export const paragraph = (text) => oneLine(line('body', text), 10);
export const footnote = (text) => oneLine(line('caption', text), 14);

function letterhead(title, reference) {
  const cells = [
    { mark: true },
    cell([line('name', 'Doorsill')]),
    cell([line('title', title), line('caption', reference)], 'right'),
  ];
  const markColumn = MARK_SIZE + 10;
  const row = { cells, rule: { color: INKS.sill, width: 2.5 } };
  return grid([markColumn, 120, BODY_WIDTH - markColumn - 120], [row], { padY: 10, gap: 0 });
}

/** A whole paper under the letterhead. A block that is false or null is left out. */
export const paper = ({ title, reference, fileName, today, blocks }) => ({
  title,
  fileName,
  grids: [
    letterhead(title, reference),
    ...blocks.filter(Boolean),
    footnote(`Made with Doorsill on ${formatDate(today, 'medium')}.`),
  ],
});
