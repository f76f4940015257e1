import { sumOf } from '../../money/arithmetic.js';
import { PAGE } from '../look.js';

// Generous, in ems: a page that ends a little early is fine, and one that spills over loses its header.
const CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.3;
const ROOM = 0.88 * (PAGE.height - 2 * PAGE.margin);

const textHeight = ({ text, size }, room) =>
  Math.ceil((text.length * size * CHARACTER_WIDTH) / room) * size * LINE_HEIGHT;

function rowHeight({ cells }, { widths, padX, padY }) {
  const cellHeight = ({ lines = [] }, index) =>
    sumOf(lines, (line) => textHeight(line, widths[index] - 2 * padX));
  return Math.max(...cells.map(cellHeight)) + 2 * padY;
}

/** WebKit prints a table's header only once. So for iOS a long table becomes one table for each page. */
export function splitTables(paper) {
  const grids = [];
  let used = 0;
  for (const grid of paper.grids) {
    grids.push({ ...grid, rows: [] });
    used += grid.gap;
    for (const row of grid.rows) {
      const height = rowHeight(row, grid);
      if (grid.repeatsFirstRow && row !== grid.rows[0] && used + height > ROOM) {
        if (grids.at(-1).rows.length === 1) grids.pop();
        grids.push({ ...grid, rows: [grid.rows[0]], startsPage: true });
        used = rowHeight(grid.rows[0], grid);
      }
      grids.at(-1).rows.push(row);
      used += height;
    }
  }
  return { ...paper, grids };
}
