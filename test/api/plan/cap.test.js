import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenMethod, givenPaid } from '../../../dev/scenarios/payments.js';
import { givenPlan, givenThreeProperties } from '../../../dev/scenarios/plan.js';
import { givenLandlord, givenProperty } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';

const NEEDS_UPGRADE = { reason: 'needs_upgrade' };

const refusalsOf = async (attempts) =>
  (await Promise.allSettled(attempts)).flatMap(({ reason }) => reason?.reason ?? []);

test('of six simultaneous saves, three get in', async () => {
  const world = openWorld();
  const landlord = await givenLandlord(world);
  const saves = Array.from({ length: 6 }, () => givenProperty(world, { landlord }));

  expect(await refusalsOf(saves)).toEqual(Array(3).fill('needs_upgrade'));
  expect(await world.list('properties')).toHaveLength(3);
  expect(await world.list('units')).toHaveLength(3);
});

test('archiving frees one slot however often it is sent, and restoring takes one', async () => {
  const world = openWorld();
  const { landlord, propertyIds } = await givenThreeProperties(world);
  const [first, second] = propertyIds.map((propertyId) => ({ propertyId }));

  await Promise.all([landlord.call('properties.archive', first), landlord.call('properties.archive', first)]);
  await givenProperty(world, { landlord });
  await expect(landlord.call('properties.restore', first)).rejects.toMatchObject(NEEDS_UPGRADE);

  await landlord.call('properties.archive', second);
  const rivals = [
    landlord.call('properties.restore', first),
    landlord.call('properties.restore', second),
    givenProperty(world, { landlord }),
  ];
  expect(await refusalsOf(rivals)).toEqual(['needs_upgrade', 'needs_upgrade']);
  expect(await world.list('properties', { archived: false })).toHaveLength(3);
});

test('after a lapse the properties stay and rent goes on, but none can be added', async () => {
  const world = openWorld();
  const { landlord } = await givenThreeProperties(world);
  const { storeId, receipt } = await givenPlan(world, landlord);
  const property = await givenProperty(world, { landlord });

  await world.services.store.change(storeId, 'lapse');
  await landlord.call('plan.redeem', { receipt });
  await expect(givenProperty(world, { landlord })).rejects.toMatchObject(NEEDS_UPGRADE);

  const { tenant, leaseId } = await givenLease(world, { property });
  await givenPaid(world, tenant, { leaseId, methodId: await givenMethod(world, tenant) });
  await world.services.clock.stopAt('2027-02-20T15:00:00Z');
  await world.passTime();
  expect((await world.list('invoices', { leaseId })).map(({ status }) => status)).toEqual(['paid', 'open']);
});

test('a plan ends on its date even if neither the store nor the sweep has said so', async () => {
  const world = openWorld();
  const { landlord } = await givenThreeProperties(world);
  await givenPlan(world, landlord);
  await world.services.clock.stopAt((await world.read(`entitlements/${landlord.uid}`)).activeUntil);

  await expect(givenProperty(world, { landlord })).rejects.toMatchObject(NEEDS_UPGRADE);
});

test('a full paid plan does not send the landlord to buy it again', async () => {
  const world = openWorld();
  const landlord = await givenLandlord(world);
  await givenPlan(world, landlord);
  await world.db.doc(`entitlements/${landlord.uid}`).update({ propertyCount: 100 });

  await expect(givenProperty(world, { landlord })).rejects.toMatchObject({ reason: 'plan_full' });
});
