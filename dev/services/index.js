import { createLocalMail, createLocalPush, createLocalSms } from './channels.js';
import { createLocalClock } from './clock.js';
import { createLocalMedia } from './media.js';
import { createLocalProcessor } from './processor/index.js';
import { createLocalStore } from './store.js';

const FACTORIES = {
  processor: createLocalProcessor,
  store: createLocalStore,
  push: createLocalPush,
  mail: createLocalMail,
  sms: createLocalSms,
  media: createLocalMedia,
};

/**
 * The local versions of the server's interfaces. Each keeps all that it knows in its part of `state`, as JSON.
 * - `callWebhook(name, { body, headers })` reaches our back end.
 * - `folder` is for files.
 * - `later(task, ms)` lets a service act by itself, and `broadcast(topic, data)` reaches the open apps.
 *   Only the launcher gives these two; without them nothing happens until a test says so.
 */
export function createLocalServices({ state = {}, ...surroundings }) {
  const clock = createLocalClock({ ...surroundings, state: (state.clock ??= {}) });
  const create = ([name, factory]) => [
    name,
    factory({ ...surroundings, clock, state: (state[name] ??= {}) }),
  ];
  return { clock, ...Object.fromEntries(Object.entries(FACTORIES).map(create)) };
}
