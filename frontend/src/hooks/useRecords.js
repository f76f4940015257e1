import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { keyOf, loadMore, peek, recordsStore, refresh, retain } from '../stores/records';
import { noReply } from '../utils/errors';
import { useOnline } from './useOnline';

/**
 * A source's data, from the device's mirror at first and then from the server. A null source reads nothing.
 * `data` is undefined until it is known; `error` is set only while there is nothing to show; `current` says
 * that the server has confirmed it. A source that answers once is asked again when `revision` changes.
 */
export function useRecords(source, revision) {
  const key = source ? keyOf(source) : null;
  const online = useOnline();
  const saved = useMemo(() => (key ? peek(key) : {}), [key]);
  const entry = useStore(recordsStore, (entries) => entries[key]) ?? saved;

  useEffect(() => (key ? retain(key) : undefined), [key]);

  const asked = useRef({ key, revision });
  useEffect(() => {
    if (asked.current.key === key && asked.current.revision !== revision) refresh(key);
    asked.current = { key, revision };
  }, [key, revision]);

  return useMemo(() => {
    const problem = entry.error ?? (key && !online ? noReply() : null);
    return {
      data: entry.data,
      error: entry.data === undefined ? problem : null,
      current: Boolean(entry.current) && online,
      hasMore: Boolean(entry.hasMore),
      loadMore: () => loadMore(key),
      retry: () => refresh(key),
    };
  }, [entry, key, online]);
}

/** Joins results of `useRecords` into one, whose data is `shape(...each one's data)` once all are known. */
export function joinRecords(results, shape) {
  const known = results.every(({ data }) => data !== undefined);
  return {
    ...results[0],
    data: known ? shape(...results.map(({ data }) => data)) : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    current: results.every(({ current }) => current),
    retry: () => results.forEach(({ retry }) => retry()),
  };
}
