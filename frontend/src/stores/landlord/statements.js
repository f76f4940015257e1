import { call } from '../../services/api';

/** The whole statement, a page of lines at a time. `onProgress` hears the fraction that has arrived. */
export async function fetchStatement({ propertyId, period }, onProgress) {
  const fetchPage = (after) => call('statements.lines', { propertyId, period, after });
  const { head, lines, next } = await fetchPage(null);

  for (let after = next; after; ) {
    onProgress?.(Math.min(lines.length / head.lineCount, 1));
    const page = await fetchPage(after);
    lines.push(...page.lines);
    after = page.next;
  }
  return { ...head, propertyId, period, lines };
}

export const fileStatement = ({ propertyId, period }) => call('statements.file', { propertyId, period });
