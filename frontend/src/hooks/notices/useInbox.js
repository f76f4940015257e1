import { isUnread, withAllRead } from '@doorsill/domain/notices/readMarker.js';
import { saveMarker } from '../../stores/notices/commands';
import { openNotice } from '../../stores/notices/opened';
import { inboxAfter, inboxOf } from '../../stores/notices/sources';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';
import { useTask } from '../useTask';
import { useReadState } from './useReadState';
import { useUnreadNotices } from './useUnreadNotices';

/** `filter` is a topic, `unread`, or null for everything. Each notice gains `unread`. */
export function useInbox(filter) {
  const uid = useUid();
  const readState = useReadState();
  const { saved, recent, current } = readState;
  const onlyUnread = filter === 'unread';
  const pages = useRecords(onlyUnread ? saved && inboxAfter(uid, saved) : inboxOf(uid, filter));

  const notices = joinRecords([pages, readState], (rows, marker) =>
    rows
      .map((notice) => ({ ...notice, unread: isUnread(notice, marker) }))
      .filter(({ unread }) => unread || !onlyUnread),
  );
  const hasUnread = useUnreadNotices() > 0;
  const [markAllRead] = useTask(() => saveMarker(uid, withAllRead(saved, recent)));

  return { notices, open: openNotice, markAllRead: hasUnread && current ? markAllRead : null };
}
