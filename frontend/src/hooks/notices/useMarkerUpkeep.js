import { isUnread, withRead } from '@doorsill/domain/notices/readMarker.js';
import { useEffect, useRef } from 'react';
import { saveMarker } from '../../stores/notices/commands';
import { useUid } from '../useSession';
import { useReadState } from './useReadState';

/** Puts what was opened here on the server's marker, once that is known, so that no other device's reading is lost. */
export function useMarkerUpkeep() {
  const uid = useUid();
  const { current, saved, recent, opened } = useReadState();
  const handled = useRef(null);

  useEffect(() => {
    if (!current || handled.current === opened) return;
    handled.current = opened;
    const ids = opened.filter((notice) => isUnread(notice, saved)).map(({ id }) => id);
    // After a refusal they stay read on this device, and go along with the next notice that is opened.
    if (ids.length > 0) saveMarker(uid, withRead(saved, recent, ids)).catch(() => {});
  }, [uid, current, saved, recent, opened]);
}
