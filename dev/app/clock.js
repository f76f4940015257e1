import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { onBroadcast } from './launcherLink.js';

// Saved, so that an offline launch keeps a moved date.
const reading = createStore(
  persist(() => ({ offset: 0, stoppedAt: null }), {
    name: 'local-clock',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
onBroadcast('clock', (next) => reading.setState(next));

/** Follows the launcher's clock, which the control panel can move. */
export const clock = {
  now: () => reading.getState().stoppedAt ?? Date.now() + reading.getState().offset,
  onChange: reading.subscribe,
};
