import { adapters } from './adapters';

/**
 * The `Push` interface. A message is `{ id, title, body, data }`.
 * - `register()` resolves to this device's token, or to null without permission. It never asks for it.
 * - `onReceive(listener)` calls `listener(message, { tapped })` when a push reaches the running app, and when one
 *   is tapped. A tap made while nobody listened, as at a cold start, goes to the next listener, once.
 *   It returns the way to stop.
 * - `schedule(message, at)` shows a message in the device's tray at the moment `at`, or at once without it.
 */
export const push = adapters.push;
