import escapeHtml from 'escape-html';
import { BODY_WIDTH, INKS, LETTERING, MARK_SIZE, MARK_SVG } from '../look.js';

const styleSheet = (pageMargin) => `
@page {
  size: letter; margin: ${pageMargin}pt;
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: ${LETTERING.caption.size}pt sans-serif; color: ${INKS.soft};
  }
}
body {
  margin: 0; font-family: Roboto, "Helvetica Neue", Arial, sans-serif; line-height: 1.3;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
}
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; }
td { vertical-align: top; overflow-wrap: break-word; }
div { white-space: pre-wrap; }
svg { display: block; width: ${MARK_SIZE}pt; height: ${MARK_SIZE}pt; }`;

const lineHtml = ({ text, size, bold, color }) =>
  `<div style="font-size:${size}pt;font-weight:${bold ? 600 : 400};color:${color}">${escapeHtml(text)}</div>`;

function rowHtml({ cells, fill = 'none', rule }, { padX, padY }) {
  const border = rule ? `${rule.width}pt solid ${rule.color}` : 'none';
  const style = `padding:${padY}pt ${padX}pt;background:${fill};border-bottom:${border}`;
  const cellHtml = ({ mark, lines, align = 'left' }) =>
    `<td style="${style};text-align:${align}">${mark ? MARK_SVG : lines.map(lineHtml).join('')}</td>`;
  return `<tr>${cells.map(cellHtml).join('')}</tr>`;
}

function gridHtml(grid) {
  const columns = grid.widths.map((width) => `<col style="width:${(100 * width) / BODY_WIDTH}%">`);
  const rows = grid.rows.map((row) => rowHtml(row, grid));
  const head = grid.repeatsFirstRow ? `<thead>${rows.shift()}</thead>` : '';
  const style = grid.startsPage ? 'page-break-before:always' : `margin-top:${grid.gap}pt`;
  return `<table style="${style}">${columns.join('')}${head}<tbody>${rows.join('')}</tbody></table>`;
}

/** A paper as the page that a phone prints. */
export const toHtml = ({ title, grids }, { pageMargin }) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(title)}</title>
<style>${styleSheet(pageMargin)}</style>
</head>
<body>${grids.map(gridHtml).join('')}</body>
</html>`;
