import { Refusal } from '@doorsill/domain/refusal.js';
import { noReply } from '../utils/errors';
import { call } from './api';
import { loadFirebase } from './firebase';

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  // The rules give this answer for a record that is gone, too.
  if (error.code === 'permission-denied') return new Refusal('not_found', 'This is no longer available.');
  return noReply();
}

/**
 * Reads a source, which is plain data in one of these forms:
 * - `{ doc: path }`: one record or null, live.
 * - `{ collection, where, orderBy, limit }`: a list, live. With `pageSize` in place of `limit` it is paged.
 * - `{ collection, where, totals: [field] }`: `{ count }` and sums, once.
 * - `{ action, input }`: a server action's answer, once.
 */
export function openSource(source, { onData, onError, onOffline }) {
  let stopped = false;
  let watching;
  const fail = (error) => stopped || onError(toRefusal(error));

  loadFirebase()
    .then(async (firebase) => {
      if (stopped) return;
      if (source.action || source.totals) {
        const data = await (source.action ? call(source.action, source.input) : firebase.totals(source));
        if (!stopped) onData({ data });
      } else {
        watching = firebase.watch(source, { onData, onError: fail, onOffline });
      }
    })
    .catch(fail);

  return {
    loadMore: () => watching?.loadMore?.(),
    stop() {
      stopped = true;
      watching?.stop();
    },
  };
}
