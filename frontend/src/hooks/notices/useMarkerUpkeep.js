import { withRead } from '@doorsill/domain/notices/readMarker.js';
import { useEffect, useRef } from 'react';
import { saveMarker } from '../../stores/notices/commands';
import { forgetOpened } from '../../stores/notices/opened';
import { useUid } from '../useSession';
import { useReadState } from './useReadState';

/** Puts what was opened here on the server's marker, once that is known, so that no other device's reading is lost. */
export function useMarkerUpkeep() {
  const uid = useUid();
  const { current, saved, recent, openedIds } = useReadState();
  const handled = useRef(null);

  useEffect(() => {
    if (!current || openedIds.length === 0 || handled.current === openedIds) return;
    handled.current = openedIds;
    // After a refusal they stay read on this device, and go along with the next notice that is opened.
    saveMarker(uid, withRead(saved, recent, openedIds)).then(
      () => forgetOpened(openedIds),
      () => {},
    );
  }, [uid, current, saved, recent, openedIds]);
}
