import { LETTERING, MARK_SIZE, MARK_SVG, PAGE } from '../look.js';

// What pdfmake's one font, Roboto, is known to hold: Latin, Vietnamese, Greek, Cyrillic and common punctuation.
const IN_FONT =
  /^[\n -~\xA1-\u017F\u01A0\u01A1\u01AF\u01B0\u0218-\u021B\u038E-\u03A1\u03A3-\u03CE\u0400-\u045F\u0490\u0491\u1EA0-\u1EF9–—‘’“”•…€™−]*$/;

export const fontHolds = (text) => IN_FONT.test(text);

/** Joins each accent to its letter, and makes every kind of space one that the font has. */
const plainly = (text) => text.normalize('NFC').replace(/[^\S\n]/g, ' ');

function lineNode(line, width, drawLine) {
  const text = plainly(line.text);
  if (!fontHolds(text)) return drawLine({ ...line, text }, width);
  return { text, fontSize: line.size, bold: line.bold, color: line.color };
}

function gridNode({ widths, rows, padX, padY, gap, repeatsFirstRow }, drawLine) {
  const inner = widths.map((width) => width - 2 * padX);
  const cellNode = ({ mark, lines, align }, column) =>
    mark
      ? { svg: MARK_SVG, width: MARK_SIZE }
      : { stack: lines.map((line) => lineNode(line, inner[column], drawLine)), alignment: align };

  return {
    margin: [0, gap, 0, 0],
    table: {
      widths: inner,
      headerRows: repeatsFirstRow ? 1 : 0,
      keepWithHeaderRows: repeatsFirstRow && rows.length > 1 ? 1 : 0,
      dontBreakRows: repeatsFirstRow,
      body: rows.map(({ cells }) => cells.map(cellNode)),
    },
    layout: {
      fillColor: (row) => rows[row].fill ?? null,
      hLineWidth: (edge) => rows[edge - 1]?.rule?.width ?? 0,
      hLineColor: (edge) => rows[edge - 1]?.rule?.color,
      vLineWidth: () => 0,
      paddingLeft: () => padX,
      paddingRight: () => padX,
      paddingTop: () => padY,
      paddingBottom: () => padY,
    },
  };
}

/**
 * A paper as the definition that pdfmake prints in a browser. `drawLine(line, width)` gives the node for a line
 * that the font can't set.
 */
export const toPdfmake = ({ title, grids }, drawLine) => ({
  info: { title, creator: 'Doorsill' },
  language: 'en-US',
  pageSize: { width: PAGE.width, height: PAGE.height },
  pageMargins: PAGE.margin,
  defaultStyle: { lineHeight: 1.1 },
  content: grids.map((grid) => gridNode(grid, drawLine)),
  footer: (page, pageCount) => ({
    ...lineNode({ ...LETTERING.caption, text: `Page ${page} of ${pageCount}` }),
    alignment: 'right',
    margin: [PAGE.margin, 14],
  }),
});
