import { NOTHING_READ } from '@doorsill/domain/notices/readMarker.js';
import { useStore } from 'zustand';
import { openedStore } from '../../stores/notices/opened';
import { inboxMarkerOf, recentNotices } from '../../stores/notices/sources';
import { useRecords } from '../useRecords';
import { useUid } from '../useSession';

/**
 * A result of `useRecords` whose data is the read marker, with what this device has opened since.
 * `saved` is the marker as the server has it, and `recent` the newest notices that it does not wholly cover.
 */
export function useReadState() {
  const uid = useUid();
  const { opened } = useStore(openedStore);
  const stored = useRecords(uid && inboxMarkerOf(uid));
  const saved = stored.data === null ? NOTHING_READ : stored.data;
  const recent = useRecords(saved && recentNotices(uid, saved));

  return {
    ...stored,
    data: saved && { ...saved, readIds: [...saved.readIds, ...opened.map(({ id }) => id)] },
    current: stored.current && recent.current,
    saved,
    opened,
    recent: recent.data,
  };
}
