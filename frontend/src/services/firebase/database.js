import {
  count,
  disableNetwork,
  doc,
  enableNetwork,
  getAggregateFromServer,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  sum,
} from 'firebase/firestore';
import { listen, listenInPages } from './listeners';
import { toQuery, toRecord } from './queries';

export const databaseOperations = (db) => ({
  /** Calls `onData({ data, hasMore })` at each change. Returns `{ stop, loadMore }`. */
  watch(source, handlers) {
    if (source.pageSize) return listenInPages(toQuery(db, source), source.pageSize, handlers);
    const target = source.doc ? doc(db, source.doc) : toQuery(db, source);
    const onData = (snapshot) =>
      handlers.onData({ data: source.doc ? toRecord(snapshot) : snapshot.docs.map(toRecord) });
    return { stop: listen(target, { ...handlers, onData }) };
  },

  /** `{ count }` and the sum of each field in `source.totals`. */
  async totals(source) {
    const sums = Object.fromEntries(source.totals.map((field) => [field, sum(field)]));
    return (await getAggregateFromServer(toQuery(db, source), { ...sums, count: count() })).data();
  },

  read: async (path) => toRecord(await getDocFromServer(doc(db, path))),

  /** For the few records that their owner writes directly. `stamp` names a field to take the server's time. */
  write: (path, fields, { merge = false, stamp } = {}) =>
    setDoc(doc(db, path), stamp ? { ...fields, [stamp]: serverTimestamp() } : fields, { merge }),

  /** Tries the server now, without waiting for Firestore's backoff. */
  reconnect: () => disableNetwork(db).then(() => enableNetwork(db)),
});
