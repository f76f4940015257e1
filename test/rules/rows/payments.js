import { enterTestNumber, givenMethod, pay } from '../../../dev/scenarios/payments.js';
import { LANDLORDS, SIGNED_IN, TENANTS } from '../support/actors.js';

const ownMethod = async ({ world }, caller) => ({
  methodId: await givenMethod(world, caller, 'checkedCard'),
});

const terms = async (scene, caller) => ({
  leaseId: scene.leaseId,
  amountCents: 5000,
  ...(await ownMethod(scene, caller)),
});

async function enteredMethod({ world }, caller) {
  const { clientSecret } = await caller.call('methods.startSetup');
  return { processorMethodId: (await enterTestNumber(world.services.processor, clientSecret, 'card')).id };
}

const forItsOwner = (input) => ({ allow: ['tenant'], input });

export default {
  'payments.preview': { allow: TENANTS, input: terms },
  'payments.confirm': {
    ...forItsOwner(async (scene, caller) => ({
      previewId: (await caller.call('payments.preview', await terms(scene, caller))).id,
    })),
    refusedAs: ['preview_expired'],
  },
  // Anyone may ask, and of another's payment is told that there is none.
  'payments.outcome': { allow: SIGNED_IN, input: () => ({ paymentId: 'unknown' }) },
  'payments.cancel': forItsOwner(async (scene, caller) => ({
    paymentId: await pay(scene.world, caller, await terms(scene, caller)),
  })),
  'payments.setRule': {
    allow: ['landlord'],
    input: ({ leaseId }) => ({ leaseId, mode: 'paused', reason: 'A notice has been served.' }),
  },

  'methods.startSetup': { allow: SIGNED_IN },
  'methods.list': { allow: SIGNED_IN },
  'methods.save': forItsOwner(enteredMethod),
  'methods.resumeSetup': forItsOwner(ownMethod),
  'methods.setDefault': forItsOwner(ownMethod),
  'methods.remove': forItsOwner(ownMethod),

  'payouts.refresh': { allow: LANDLORDS },
  'payouts.startSetup': { allow: LANDLORDS },
};
