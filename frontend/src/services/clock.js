import { adapters } from './adapters';

/** `now()` gives epoch milliseconds. `onChange(listener)` reports a jump and returns the way to stop listening. */
export const clock = adapters.clock ?? { now: Date.now, onChange: () => () => {} };
