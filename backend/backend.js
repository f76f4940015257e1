import { Refusal } from '@doorsill/domain/refusal.js';
import * as logger from 'firebase-functions/logger';
import { checkAdapters } from './config/adapters.js';
import { connectFirebase } from './config/firebase.js';
import { readSettings } from './config/settings.js';
import { identifyCaller } from './middleware/signIn.js';
import { validateInput } from './middleware/validation.js';
import { ACTIONS, SWEEP_TASKS, TRIGGERS, WEBHOOKS } from './routes/index.js';
import { runSweep } from './services/sweep.js';

/** Everything that the server does, free of the transport that carries it. */
export function createBackend({
  adapters,
  firebase = connectFirebase(),
  settings = readSettings(),
  log = logger,
}) {
  const { clock, ...outside } = checkAdapters(adapters);
  const openContext = async () => ({ ...firebase, ...outside, settings, log, now: await clock.now() });

  async function contextFor(caller, access) {
    const context = await openContext();
    return { ...context, ...(await identifyCaller(context, caller, access)) };
  }

  return {
    settings,
    log,
    contextFor,
    /** `caller` is `{ token, ip }`, where `token` holds the claims of a verified ID token. */
    async call(name, input, caller) {
      const action = ACTIONS.get(name);
      if (!action) throw new Refusal('not_found', 'Update Doorsill to do this.');
      return action.run(await contextFor(caller, action.access), validateInput(action.input, input));
    },
    webhook: async (name, request) => WEBHOOKS[name](await openContext(), request),
    trigger: async (name, change) => TRIGGERS[name].run(await openContext(), change),
    sweep: async (options) => runSweep(await openContext(), SWEEP_TASKS, { ...options, clock }),
  };
}
