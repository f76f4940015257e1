import { randomUUID } from 'node:crypto';
import { MINUTE } from '@doorsill/domain/durations.js';
import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenMessages, readThread } from '../../../dev/scenarios/messages.js';
import { givenProperty } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';

const NOON = Date.parse('2025-03-03T17:00:00Z');

const runTrigger = (world, leaseId) => world.backend.trigger('messageSent', { params: { leaseId } });

const toldTo = async (world, { uid }) =>
  (await world.list('notices', { userId: uid, topic: 'messages' }))
    .map(({ title, body }) => `${title}: ${body}`)
    .sort();

test('the summary is the same when its trigger repeats, races or runs out of order', async () => {
  const world = openWorld();
  const { tenant, landlord, leaseId } = await givenLease(world);

  await Promise.all([
    givenMessages(world, leaseId, [{ from: tenant, text: 'Second', sentAt: NOON + 1 }]),
    ...Array.from({ length: 4 }, () => runTrigger(world, leaseId)),
  ]);
  await givenMessages(world, leaseId, [{ from: tenant, text: 'First', sentAt: NOON }]);
  await Promise.all(Array.from({ length: 4 }, () => runTrigger(world, leaseId)));

  expect(await world.read(`threads/${leaseId}`)).toMatchObject({
    lastMessage: { preview: 'Second', senderId: tenant.uid },
    updatedAt: NOON + 1,
    unread: { [landlord.uid]: 2, [tenant.uid]: 0 },
    unreadBy: [landlord.uid],
  });
  expect(await toldTo(world, landlord)).toEqual(['Message from Maya Okafor: Second']);
  expect(await toldTo(world, tenant)).toEqual([]);
});

test('a burst earns one notice; a pause or a visit earns the next; reading clears the count', async () => {
  const world = openWorld();
  const { tenant, landlord, leaseId } = await givenLease(world);
  const send = (text, sentAt) => givenMessages(world, leaseId, [{ from: landlord, text, sentAt }]);

  await send('A', NOON);
  await send('B', NOON + 9 * MINUTE);
  await send('C', NOON + 10 * MINUTE);
  await readThread(world, tenant, leaseId);
  expect(await world.read(`threads/${leaseId}`)).toMatchObject({ unread: { [tenant.uid]: 0 }, unreadBy: [] });
  await send('D', Date.now() + 1000);

  expect((await toldTo(world, tenant)).map((notice) => notice.at(-1))).toEqual(['A', 'C', 'D']);
  const shared = JSON.stringify([await world.list('threads'), await toldTo(world, tenant)]);
  expect(shared).not.toContain('@');
});

test('an announcement reaches each current lease of its property once, and no other', async () => {
  const world = openWorld();
  const property = await givenProperty(world, { units: ['1', '2', '3', '4'] });
  const { landlord, propertyId, unitIds } = property;
  const input = { id: randomUUID(), propertyId, text: ' The water is off at noon. ' };
  await expect(landlord.call('messages.announce', input)).rejects.toThrow('no current tenants');

  const leases = await Promise.all([
    ...[{}, {}, { accepted: false }, { endDate: '2027-01-16' }].map((terms, index) =>
      givenLease(world, { property, unitId: unitIds[index], ...terms }),
    ),
    givenLease(world, { landlord, name: 'Mill Storage' }),
  ]);
  await world.travelTo('2027-01-17T15:00:00Z');
  await givenMessages(world, leases[0].leaseId, [{ from: landlord, text: 'Hello' }]);

  const answers = await Promise.all([1, 2, 3].map(() => landlord.call('messages.announce', input)));
  await runTrigger(world, leases[0].leaseId);

  expect(answers).toEqual(Array(3).fill({ leaseCount: 2 }));
  const received = await Promise.all(
    leases.map(({ leaseId }) => world.list(`threads/${leaseId}/messages`, { announcement: true })),
  );
  expect(received.map((messages) => messages.length)).toEqual([1, 1, 0, 0, 0]);
  expect(await toldTo(world, leases[0].tenant)).toEqual([
    'Announcement for Alder Court: The water is off at noon.',
    'Message from Rosa Alvarez: Hello',
  ]);
});

test('an announcement reaches 500 leases', async () => {
  const world = openWorld();
  const { landlord, propertyId, leaseId } = await givenLease(world);
  const lease = await world.read(`leases/${leaseId}`);
  const copies = world.db.batch();
  for (let copy = 1; copy < 500; copy += 1) copies.create(world.db.doc(`leases/copy-${copy}`), lease);
  await copies.commit();

  await landlord.call('messages.announce', { id: randomUUID(), propertyId, text: 'x'.repeat(2000) });

  expect((await world.db.collectionGroup('messages').count().get()).data().count).toBe(500);
});
