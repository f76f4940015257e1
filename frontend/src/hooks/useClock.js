import { dateAt } from '@doorsill/domain/calendar/format.js';
import { MINUTE } from '@doorsill/domain/durations.js';
import { useSyncExternalStore } from 'react';
import { clock } from '../services/clock';

function subscribe(listener) {
  const timer = setInterval(listener, MINUTE / 2);
  const stopFollowing = clock.onChange(listener);
  return () => {
    clearInterval(timer);
    stopFollowing();
  };
}

/** The present moment, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE) * MINUTE);

/** Today's date in `timeZone`, or on the device where none is given. */
export const useToday = (timeZone) => useSyncExternalStore(subscribe, () => dateAt(clock.now(), timeZone));
