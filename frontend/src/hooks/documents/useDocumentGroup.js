import { hasEveryTerm } from '@doorsill/domain/documents/search.js';
import { DOCUMENT_GROUPS } from '../../config/documentGroups';
import { groupMatches, groupPreview, wholeGroup } from '../../stores/documents/sources';
import { keyOf, peek } from '../../stores/records';
import { useRecords } from '../useRecords';

const NOTHING = { data: [], error: null, current: true, hasMore: false, retry() {} };

function sourceFor(shelf, group, { whole, terms }) {
  if (terms.length > 0) return groupMatches(shelf, group, terms);
  return whole ? wholeGroup(shelf, group) : groupPreview(shelf, group);
}

/** Offline, a list or a search that was never opened is answered from the rows that the device has. */
function savedRows(shelf, group, terms) {
  const rows = [groupPreview, wholeGroup].flatMap((source) => peek(keyOf(source(shelf, group))).data ?? []);
  const isFirst = (row, index) => rows.findIndex(({ id }) => id === row.id) === index;
  return rows.filter(isFirst).filter((row) => hasEveryTerm(row, terms));
}

/** The first few of a group's documents, or with `whole` all of them in pages. Without a shelf it is empty. */
export function useDocumentGroup(shelf, group, { whole = false, terms = [] } = {}) {
  const asked = useRecords(shelf ? sourceFor(shelf, group, { whole, terms }) : null);
  const preview = useRecords(shelf && asked.error?.reason === 'no_reply' ? groupPreview(shelf, group) : null);
  if (!shelf) return NOTHING;

  const size = DOCUMENT_GROUPS[group].preview;
  const result = preview.data
    ? { ...asked, data: savedRows(shelf, group, terms), error: null, hasMore: preview.data.length > size }
    : asked;
  return whole
    ? result
    : { ...result, data: result.data?.slice(0, size), hasMore: result.data?.length > size };
}
