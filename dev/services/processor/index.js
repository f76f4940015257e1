import { createCharges } from './charges.js';
import { createClearing } from './clearing.js';
import { createPayouts } from './payouts.js';
import { createVault } from './vault.js';
import { createWebhooks } from './webhooks.js';

/**
 * - `webhooks`: normal, duplicate, late, reordered, lost, or early (before the charge call's reply).
 * - `calls`: normal, lostReply (the call takes effect) or unreachable (it does not).
 * - `settling`: normal, or held until settled by hand.
 */
const NO_FAULTS = { webhooks: 'normal', calls: 'normal', settling: 'normal' };

/** The processor's interface, what its secure sheet calls, and the controls that tests and the panel use. */
export function createLocalProcessor(surroundings) {
  const faults = (surroundings.state.faults ??= { ...NO_FAULTS });
  const { emit, ...webhooks } = createWebhooks(surroundings);
  const parts = { ...surroundings, emit };
  const { beginClearing, clearWhatIsDue, ...clearing } = createClearing(parts);
  const charges = createCharges({ ...parts, beginClearing });

  const overTheNetwork = (call) => async (input) => {
    const { calls } = faults;
    const answer = calls === 'unreachable' ? null : await call(input);
    if (calls !== 'normal') throw new Error('The processor timed out.');
    return answer;
  };

  return {
    ...createVault(parts),
    ...createPayouts(parts),
    ...webhooks,
    ...clearing,
    ...charges,
    charge: overTheNetwork(charges.charge),
    cancelCharge: overTheNetwork(charges.cancelCharge),
    refund: overTheNetwork(clearing.refund),
    refundFromDashboard: clearing.refund,
    getFaults: async () => ({ ...faults }),
    setFaults: async (changes) => void Object.assign(faults, changes),
    /** Does what the clock has made due: settlements, returns and late webhooks. */
    async catchUp() {
      await clearWhatIsDue();
      await webhooks.deliverWaiting(surroundings.clock.now());
    },
  };
}
