import { create } from 'zustand';
import { openSource } from '../services/sources';
import { onBackOnline } from './connection';
import { dropMirror, mirrorKeysWith, readMirror, writeMirror } from './mirror';

/** For each source in use, by its key: `{ data, hasMore, current, error }`. */
export const recordsStore = create(() => ({}));

const readers = new Map();

export const keyOf = (source) => JSON.stringify(source);

/** What is known of a source without asking the server. */
export const peek = (key) => recordsStore.getState()[key] ?? readMirror(key);

const patch = (key, fields) => recordsStore.setState({ [key]: { ...peek(key), ...fields } });

/** Starts the source again. What was known stays on show meanwhile. */
export function refresh(key) {
  const reader = readers.get(key);
  if (!reader) return;
  reader.source?.stop();
  patch(key, { error: null });
  reader.source = openSource(JSON.parse(key), {
    onData(result) {
      patch(key, { ...result, current: true });
      writeMirror(key, result, (other) => readers.has(other));
    },
    onError(error) {
      const isGone = error.reason === 'not_found';
      if (isGone) dropMirror(key);
      patch(key, { error, current: false, ...(isGone && { data: undefined }) });
    },
  });
}

/** Keeps a source current until the returned function is called. Its users share one listener. */
export function retain(key) {
  if (!readers.has(key)) {
    readers.set(key, { users: 0 });
    refresh(key);
  }
  const reader = readers.get(key);
  reader.users += 1;

  return function release() {
    reader.users -= 1;
    if (reader.users > 0 || readers.get(key) !== reader) return;
    reader.source.stop();
    readers.delete(key);
    recordsStore.setState(({ [key]: _released, ...rest }) => rest, true);
  };
}

export const loadMore = (key) => readers.get(key)?.source.loadMore();

export function refreshFailed() {
  for (const [key, { error }] of Object.entries(recordsStore.getState())) if (error) refresh(key);
}

/** Drops every saved copy that mentions `id`, outside `keptCollections`, and reads those in use again. */
export function forgetMentionsOf(id, keptCollections) {
  const keys = mirrorKeysWith(id).filter((key) => {
    const { doc, collection = doc } = JSON.parse(key);
    return !keptCollections.includes(collection?.split('/')[0]);
  });
  const dropping = keys.map(dropMirror);
  keys.forEach(refresh);
  return Promise.all(dropping);
}

export function stopAllRecords() {
  readers.forEach((reader) => reader.source.stop());
  readers.clear();
  recordsStore.setState({}, true);
}

onBackOnline(refreshFailed);
