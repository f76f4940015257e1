import { endAt, limit, onSnapshot, query, startAfter } from 'firebase/firestore';
import { toRecord } from './queries';

/** Passes on only what the server has confirmed: offline, Firestore's own cache looks like an empty result. */
export const listen = (target, { onData, onError, onOffline }) =>
  onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => (snapshot.metadata.fromCache ? onOffline?.() : onData(snapshot)),
    onError,
  );

/**
 * A live list that grows a page at a time. When a page is added, the one before it is pinned to end at its last
 * row, so that new rows cannot push others into the gap between the two.
 */
export function listenInPages(base, pageSize, { onData, onError }) {
  const pages = [];
  const isFull = ({ docs }) => docs?.length === pageSize;

  function publish() {
    if (!pages.at(-1).docs) return;
    // A row that moves to another page is in both for an instant.
    const rows = new Map(pages.flatMap(({ records }) => records).map((record) => [record.id, record]));
    onData({ data: [...rows.values()], hasMore: isFull(pages.at(-1)) });
  }

  function attach(page, end) {
    page.stop?.();
    page.stop = listen(query(base, ...page.start, end), {
      onError,
      onData({ docs }) {
        Object.assign(page, { docs, records: docs.map(toRecord) });
        publish();
      },
    });
  }

  function addPage(...start) {
    pages.push({ start });
    attach(pages.at(-1), limit(pageSize));
  }

  addPage();
  return {
    stop: () => pages.forEach((page) => page.stop()),
    loadMore() {
      const last = pages.at(-1);
      if (!isFull(last)) return;
      attach(last, endAt(last.docs.at(-1)));
      addPage(startAfter(last.docs.at(-1)));
    },
  };
}
