import { hasEveryWord } from '@doorsill/domain/properties/names.js';
import { PAGE_SIZE } from '../../config/paging';
import { useRecords } from '../useRecords';

/**
 * A list in pages or, during a search, the rows whose `textOf(row)` matches. A search reads the whole list,
 * which the plan and the limit on units keep small. Offline it looks through the pages that are saved.
 */
export function useSearched(source, search, textOf) {
  const searching = search.trim() !== '';
  const paged = useRecords({ ...source, pageSize: PAGE_SIZE });
  const whole = useRecords(searching && paged.hasMore ? source : null);
  if (!searching) return paged;

  const list = paged.hasMore && !whole.error ? whole : paged;
  return { ...list, data: list.data?.filter((row) => hasEveryWord(textOf(row), search)) };
}
