import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenProperty } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';
import { MAYA, outcomeOf } from './support.js';

test('a name reaches every lease, whatever the order of the events', async () => {
  const world = openWorld();
  const { tenant, landlord } = await givenLease(world);
  await givenLease(world, { tenant, landlord, name: 'Birch Storage' });
  await world.db.doc(`users/${tenant.uid}`).update({ displayName: 'Maya Reyes' });
  const event = (from, to) =>
    world.backend.trigger('carryName', {
      params: { uid: tenant.uid },
      before: { displayName: from },
      after: { displayName: to },
    });

  await event('Maya O.', 'Maya Reyes');
  await event('Maya Okafor', 'Maya O.');

  const names = { [tenant.uid]: 'Maya Reyes', [landlord.uid]: 'Rosa Alvarez' };
  expect((await world.list('leases')).map((lease) => lease.names)).toEqual([names, names]);
});

test('an account is made once, with its name on one line', async () => {
  const world = openWorld();
  const maya = await world.signUp({ ...MAYA, displayName: ' Maya\n\tOkafor ' });

  await maya.call('account.create', { displayName: 'Someone Else', role: 'landlord' });

  expect(await world.read(`users/${maya.uid}`)).toMatchObject({
    displayName: 'Maya Okafor',
    roles: ['tenant'],
  });
  await expect(world.signUp({ ...MAYA, displayName: ' ' })).rejects.toThrow('Enter your name.');
  await expect(world.signUp({ ...MAYA, role: 'admin' })).rejects.toThrow('Choose tenant or landlord.');
});

test('a tenant can add a property once they have become a landlord', async () => {
  const world = openWorld();
  const maya = await world.signUp(MAYA);
  expect(await outcomeOf(givenProperty(world, { landlord: maya }))).toBe('forbidden');

  await Promise.all([maya.call('account.becomeLandlord'), maya.call('account.becomeLandlord')]);

  expect((await world.read(`users/${maya.uid}`)).roles).toEqual(['tenant', 'landlord']);
  expect(await outcomeOf(givenProperty(world, { landlord: maya }))).toBe('allowed');
});
