import { MAIL_METHODS, PUSH_METHODS, SMS_METHODS } from '../services/interfaces/channels.js';
import { MEDIA_METHODS } from '../services/interfaces/media.js';
import { PROCESSOR_METHODS } from '../services/interfaces/processor.js';
import { STORE_METHODS } from '../services/interfaces/store.js';

const INTERFACES = {
  processor: PROCESSOR_METHODS,
  store: STORE_METHODS,
  push: PUSH_METHODS,
  mail: MAIL_METHODS,
  sms: SMS_METHODS,
  media: MEDIA_METHODS,
};

const systemClock = { now: Date.now };

function gapsIn(adapter, name) {
  if (!adapter) return [name];
  return INTERFACES[name]
    .filter((method) => typeof adapter[method] !== 'function')
    .map((method) => `${name}.${method}`);
}

/** Refuses to start without every adapter, so that a gap shows at deploy and not at a tenant's payment. */
export function checkAdapters(adapters = {}) {
  const gaps = Object.keys(INTERFACES).flatMap((name) => gapsIn(adapters[name], name));
  if (gaps.length > 0) {
    throw new Error(
      `The setting DOORSILL_SERVER_ADAPTERS must name a module that provides: ${gaps.join(', ')}.`,
    );
  }
  return { clock: systemClock, ...adapters };
}
