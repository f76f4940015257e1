import { randomUUID } from 'node:crypto';
import { HOUR } from '@doorsill/domain/durations.js';
import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenLandlord, givenProperty } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';

const DETAILS = {
  name: 'Mill Storage',
  type: 'storage',
  addressText: '9 Mill Road',
  timeZone: 'America/New_York',
};

test('a property of 500 units is saved once, however often the call is sent', async () => {
  const world = openWorld();
  const landlord = await givenLandlord(world);
  const input = { ...DETAILS, propertyId: randomUUID(), units: '1–500' };
  await Promise.all([landlord.call('properties.create', input), landlord.call('properties.create', input)]);

  expect(await world.list('properties')).toMatchObject([{ ...DETAILS, unitCount: 500, archived: false }]);
  expect(await world.list('units')).toHaveLength(500);
  expect(await world.read(`entitlements/${landlord.uid}`)).toMatchObject({
    propertyCount: 1,
    propertyLimit: 3,
  });

  const oneMore = { propertyId: input.propertyId, batchId: randomUUID(), units: 'Office' };
  await expect(landlord.call('properties.addUnits', oneMore)).rejects.toThrow('at most 500 units');
});

test('bad details are refused at their fields', async () => {
  const landlord = await givenLandlord(openWorld());
  const input = {
    propertyId: randomUUID(),
    name: ' ',
    type: 'castle',
    addressText: 'x'.repeat(201),
    timeZone: 'Mars/Base',
    units: '2b, 2B',
  };

  const { details } = await landlord.call('properties.create', input).catch((error) => error);
  expect(details.fields).toEqual({
    name: 'Enter a name for the property.',
    type: 'Choose a type.',
    addressText: 'Use at most 200 characters.',
    timeZone: 'Choose a time zone.',
    units: '“2B” is listed twice.',
  });
});

test('an edit reaches the leases, and a new time zone moves when they turn late and end', async () => {
  const world = openWorld();
  const { landlord, propertyId, unitId, leaseId } = await givenLease(world, { endDate: '2027-12-31' });
  const before = await world.read(`leases/${leaseId}`);

  await landlord.call('properties.edit', { ...DETAILS, propertyId, timeZone: 'America/Los_Angeles' });
  await landlord.call('properties.renameUnit', { unitId, label: 'Locker 7' });
  expect(await world.read(`leases/${leaseId}`)).toMatchObject({
    propertyName: 'Mill Storage',
    propertyType: 'storage',
    addressText: '9 Mill Road',
    unitLabel: 'Locker 7',
    timeZone: 'America/Los_Angeles',
    lateAt: before.lateAt + 3 * HOUR,
    endsAt: before.endsAt + 3 * HOUR,
    balanceCents: 150000,
  });
});

test('units are added once, never twice under one name, and removed only if never leased', async () => {
  const world = openWorld();
  const { landlord, propertyId, unitId } = await givenLease(world);
  const batch = { propertyId, batchId: randomUUID(), units: '3A-3C' };
  await Promise.all([
    landlord.call('properties.addUnits', batch),
    landlord.call('properties.addUnits', batch),
  ]);

  const again = landlord.call('properties.addUnits', { propertyId, batchId: randomUUID(), units: '4A, 3b' });
  await expect(again).rejects.toThrow('already has a unit “3b”');
  await expect(landlord.call('properties.renameUnit', { unitId, label: '3A' })).rejects.toThrow(
    'already has',
  );
  await expect(landlord.call('properties.removeUnit', { unitId })).rejects.toMatchObject({
    reason: 'has_leases',
  });

  await landlord.call('properties.removeUnit', {
    unitId: (await world.list('units', { label: '3B' }))[0].id,
  });
  expect((await world.list('units')).map(({ label }) => label).sort()).toEqual(['2B', '3A', '3C']);
  expect(await world.read(`properties/${propertyId}`)).toMatchObject({ unitCount: 3 });
});

test('a property is archived only after its last lease has ended', async () => {
  const world = openWorld();
  const { landlord, propertyId } = await givenLease(world, { endDate: '2027-02-28' });
  await expect(landlord.call('properties.archive', { propertyId })).rejects.toThrow(
    'Unit 2B still has a lease',
  );

  await world.services.clock.stopAt('2027-03-01T15:00:00Z');
  await world.passTime();
  await landlord.call('properties.archive', { propertyId });
  expect(await world.read(`properties/${propertyId}`)).toMatchObject({ archived: true });
});

/** Runs `interruption` after `action` has decided and before its first commit. */
async function interrupted({ db }, action, interruption) {
  db.batch = () => {
    delete db.batch;
    const batch = db.batch();
    const commit = batch.commit.bind(batch);
    return Object.assign(batch, { commit: () => interruption().then(commit) });
  };
  return action();
}

test('of an archive and a lease saved at the same instant, only the first gets through', async () => {
  const world = openWorld();
  const rivals = async () => {
    const property = await givenProperty(world);
    return {
      archive: () => property.landlord.call('properties.archive', { propertyId: property.propertyId }),
      lease: () => givenLease(world, { property, accepted: false, contact: 'maya@example.com' }),
    };
  };

  const first = await rivals();
  await expect(interrupted(world, first.archive, first.lease)).rejects.toMatchObject({
    reason: 'live_lease',
  });
  const second = await rivals();
  await expect(interrupted(world, second.lease, second.archive)).rejects.toMatchObject({
    reason: 'archived',
  });
});

test('a lease saved during a rename gets the new name', async () => {
  const world = openWorld();
  const property = await givenProperty(world);
  await interrupted(
    world,
    () => property.landlord.call('properties.edit', { ...DETAILS, propertyId: property.propertyId }),
    () => givenLease(world, { property }),
  );
  expect(await world.list('leases')).toMatchObject([{ propertyName: 'Mill Storage' }]);
});
