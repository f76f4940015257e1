import { onBroadcast } from './launcherLink.js';

let reading = { offset: 0, stoppedAt: null };
onBroadcast('clock', (next) => (reading = next));

/** Follows the launcher's clock, which the control panel can move. */
export const clock = {
  now: () => reading.stoppedAt ?? Date.now() + reading.offset,
  onChange: (listener) => onBroadcast('clock', listener),
};
