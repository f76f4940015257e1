// A marker says that everything up to `readUpTo` is read, and so are the later notices in `readIds`.
// `recent` is the newest notices after `readUpTo`, newest first, and at most `recentLimit(marker)` of them.
import { HOUR } from '../durations.js';

/** Enough unread notices to tell "9" from "9+". */
const COUNTED = 10;
const MAX_READ_IDS = 200;

// A notice is stamped when its work begins, so one from a slow sweep can arrive after a newer one.
const OUT_OF_ORDER = HOUR;

export const NOTHING_READ = { readUpTo: 0, readIds: [] };

export const isUnread = ({ id, createdAt }, { readUpTo, readIds }) =>
  createdAt > readUpTo && !readIds.includes(id);

/** Grows in steps, so that the query need not change at every tap. */
export const recentLimit = ({ readIds }) => COUNTED * (1 + Math.ceil(readIds.length / COUNTED));

const markerAt = (readUpTo, read) => ({
  readUpTo,
  readIds: read.filter(({ createdAt }) => createdAt > readUpTo).map(({ id }) => id),
});

const isWhole = (recent, marker) => recent.length < recentLimit(marker);

export function withAllRead(marker, recent) {
  if (recent.length === 0) return markerAt(marker.readUpTo, []);
  const listed = recent.slice(0, MAX_READ_IDS);
  const unlistedUpTo =
    isWhole(recent, marker) && listed.length === recent.length ? 0 : listed.at(-1).createdAt;
  return markerAt(Math.max(marker.readUpTo, recent[0].createdAt - OUT_OF_ORDER, unlistedUpTo), listed);
}

/** Adds `ids`. A long list is folded into `readUpTo`, as far as that hides nothing unread. */
export function withRead(marker, recent, ids) {
  const added = { readUpTo: marker.readUpTo, readIds: [...new Set([...marker.readIds, ...ids])] };
  if (added.readIds.length <= COUNTED || recent.length === 0) return added;

  const read = recent.filter((notice) => !isUnread(notice, added));
  if (added.readIds.length > MAX_READ_IDS) {
    // Whatever was passed over in favour of so many later notices counts as read.
    return markerAt(read[Math.floor(read.length / 2)]?.createdAt ?? marker.readUpTo, read);
  }
  if (!isWhole(recent, marker)) return added;

  const oldestUnreadAt = recent.findLast((notice) => isUnread(notice, added))?.createdAt ?? Infinity;
  const readUpTo = Math.max(
    marker.readUpTo,
    Math.min(oldestUnreadAt - 1, recent[0].createdAt - OUT_OF_ORDER),
  );
  const folded = recent.filter(({ createdAt }) => createdAt <= readUpTo).map(({ id }) => id);
  return { readUpTo, readIds: added.readIds.filter((id) => !folded.includes(id)) };
}
