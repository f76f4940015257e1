import { HOUR } from '@doorsill/domain/durations.js';
import { planStateAt } from '@doorsill/domain/plan/entitlement.js';
import { expect, test } from 'vitest';
import { givenPlan } from '../../../dev/scenarios/plan.js';
import { givenLandlord } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';

async function subscribed(outcome = 'active') {
  const world = openWorld();
  const { store, clock } = world.services;
  const landlord = await givenLandlord(world);
  store.setNextOutcome(outcome);
  const entitlement = () => world.read(`entitlements/${landlord.uid}`);
  return {
    ...(await givenPlan(world, landlord)),
    world,
    store,
    landlord,
    entitlement,
    state: async () => planStateAt(await entitlement(), clock.now()),
    async sweepAt(moment) {
      clock.stopAt(moment);
      await world.backend.sweep();
    },
  };
}

test('a replayed receipt, or a second purchase, adds no time', async () => {
  const { world, landlord, receipt, entitlement } = await subscribed();
  const before = await entitlement();

  await Promise.all([1, 2, 3].map(() => landlord.call('plan.redeem', { receipt })));
  expect(await world.list('purchases')).toHaveLength(1);
  await givenPlan(world, landlord);
  expect(await entitlement()).toEqual(before);
});

test('a borrowed or made-up receipt grants nothing, even before its buyer has redeemed it', async () => {
  const { world, store, landlord, receipt } = await subscribed();
  const borrower = await givenLandlord(world);
  const attempts = [
    [receipt, 'forbidden'],
    [store.buy(landlord.uid).receipt, 'forbidden'],
    ['made-up', 'invalid'],
  ];

  for (const [text, reason] of attempts) {
    await expect(borrower.call('plan.redeem', { receipt: text })).rejects.toMatchObject({ reason });
  }
  expect(await world.read(`entitlements/${borrower.uid}`)).toBeNull();
});

test('a deleted account’s purchase can be restored by one new account', async () => {
  const { world, store, landlord, receipt, storeId } = await subscribed();
  await Promise.all(
    ['users', 'entitlements'].map((name) => world.db.doc(`${name}/${landlord.uid}`).delete()),
  );
  await store.change(storeId, 'renew');
  expect(await world.list('entitlements')).toEqual([]);

  const heirs = [await givenLandlord(world), await givenLandlord(world)];
  await Promise.allSettled(heirs.map((heir) => heir.call('plan.redeem', { receipt })));
  expect(await world.list('entitlements')).toMatchObject([{ propertyLimit: 100 }]);
});

test('the sweep learns of a renewal and of a lapse when no notification comes', async () => {
  const { store, storeId, entitlement, state, sweepAt } = await subscribed();
  const firstEnd = (await entitlement()).activeUntil;

  await sweepAt(firstEnd);
  expect(await state()).toBe('renewing');

  await store.change(storeId, 'cancel', { notify: false });
  const { activeUntil } = await entitlement();
  await sweepAt(activeUntil);
  expect(await entitlement()).toMatchObject({ propertyLimit: 3, activeUntil });
  expect(await state()).toBe('lapsed');
});

test('an old notification cannot bring a plan back, and an unsigned one is refused', async () => {
  const { world, store, storeId, state } = await subscribed();
  const renewal = await store.change(storeId, 'renew');
  await store.change(storeId, 'cancel');
  expect(await state()).toBe('ending');

  await store.change(storeId, 'lapse');
  await world.backend.webhook('storeWebhook', renewal);
  expect(await state()).toBe('lapsed');
  await expect(world.backend.webhook('storeWebhook', { ...renewal, headers: {} })).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test.each([
  ['approve', 'renewing'],
  ['decline', 'declined'],
])('a pending purchase follows the store’s decision to %s it', async (decision, outcome) => {
  const { world, store, storeId, state, sweepAt } = await subscribed('pending');
  expect(await state()).toBe('pending');

  await store.change(storeId, decision, { notify: false });
  await sweepAt(world.services.clock.now() + HOUR);
  expect(await state()).toBe(outcome);
});

test('a purchase that the app never reported reaches its buyer through the store’s notification', async () => {
  const world = openWorld();
  const { store } = world.services;
  const { uid } = await givenLandlord(world);

  await store.change(store.buy(uid).storeId, 'approve');
  expect(await world.read(`entitlements/${uid}`)).toMatchObject({ propertyLimit: 100, propertyCount: 0 });
});
