import { describe } from 'vitest';
import { billingOn } from '../../../dev/app/billing/localBilling.js';
import { givenLandlord } from '../../../dev/scenarios/properties.js';
import { createLocalClock } from '../../../dev/services/clock.js';
import { createLocalStore } from '../../../dev/services/store.js';
import { billingContract } from '../../contracts/billing.js';
import { storeContract } from '../../contracts/store.js';
import { openWorld } from '../../support/openWorld.js';

describe('the local store', () =>
  storeContract(() => {
    const clock = createLocalClock({ state: {} });
    const store = createLocalStore({ state: {}, clock, callWebhook() {} });
    const buyAs = (outcome) => (buyerId) => {
      store.setNextOutcome(outcome);
      return store.buy(buyerId).receipt;
    };
    return {
      store,
      now: clock.now,
      buy: buyAs('active'),
      buyPending: buyAs('pending'),
      change: store.change,
    };
  }));

describe('the local Billing', () =>
  billingContract(async () => {
    const world = openWorld();
    const { store } = world.services;
    const { uid, call } = await givenLandlord(world);
    return {
      billing: billingOn({ store, call, ask: async () => true }),
      userId: uid,
      endNextPurchase: store.setNextOutcome,
      entitlement: () => world.read(`entitlements/${uid}`),
    };
  }));
