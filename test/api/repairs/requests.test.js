import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenPhoto } from '../../../dev/scenarios/photos.js';
import {
  addRequestNote,
  givenRequest,
  moveRequest,
  reportStillAProblem,
} from '../../../dev/scenarios/repairs.js';
import { openWorld } from '../../support/openWorld.js';

async function setUp(terms) {
  const world = openWorld();
  const toldTo = async ({ uid }) =>
    (await world.list('notices', { userId: uid, topic: 'repairs' })).map(({ title }) => title).sort();
  return { world, toldTo, ...(await givenLease(world, terms)) };
}

const thrice = (send) => Promise.all([send(), send(), send()]);

test('a request that is sent three times is made once, and the landlord is told once', async () => {
  const { world, tenant, landlord, leaseId, propertyId, toldTo } = await setUp();
  const photoKeys = [await givenPhoto(world, tenant, leaseId)];
  const input = { id: randomUUID(), leaseId, title: '  No heat ', urgency: 'urgent', photoKeys };

  await thrice(() => givenRequest(tenant, input));

  expect(await world.list('requests')).toMatchObject([
    {
      id: input.id,
      title: 'No heat',
      status: 'submitted',
      open: true,
      authorId: tenant.uid,
      propertyId,
      photoKeys,
    },
  ]);
  expect(await toldTo(landlord)).toEqual(['Urgent repair request from Maya Okafor']);
  expect(await toldTo(tenant)).toEqual([]);
});

test('bad input is refused in words, and makes nothing', async () => {
  const { world, tenant, landlord, leaseId } = await setUp();
  const own = await givenPhoto(world, tenant, leaseId);
  const refusals = [
    [{ title: '  ' }, 'Say in a few words what is wrong.'],
    [{ title: 'x'.repeat(81) }, 'Use at most 80 characters.'],
    [{ description: 'x'.repeat(1001) }, 'Use at most 1,000 characters.'],
    [{ category: 'gardening' }, 'Choose the kind of problem.'],
    [{ photoKeys: [own, own, own, own] }, 'Add at most 3 photos.'],
    [{ photoKeys: [await givenPhoto(world, landlord, leaseId)] }, 'only a file that you uploaded'],
    [{ photoKeys: [`${leaseId}/${tenant.uid}/${randomUUID()}.jpg`] }, 'didn’t finish uploading'],
  ];

  for (const [fields, message] of refusals)
    await expect(givenRequest(tenant, { leaseId, ...fields })).rejects.toThrow(message);
  expect(await world.list('requests')).toEqual([]);
});

test('an ended lease takes no new request, but a replay of an old one still succeeds', async () => {
  const { world, tenant, leaseId } = await setUp({ endDate: '2027-01-16' });
  const id = await givenRequest(tenant, { leaseId });
  await world.travelTo('2027-01-17T15:00:00Z');

  await expect(givenRequest(tenant, { leaseId })).rejects.toThrow('This lease has ended.');
  expect(await givenRequest(tenant, { id, leaseId })).toBe(id);
});

test('a request moves only forward, may skip steps, and reopens once', async () => {
  const { world, tenant, landlord, leaseId, toldTo } = await setUp();
  const requestId = await givenRequest(tenant, { leaseId });
  const move = (status, text) => moveRequest(landlord, requestId, status, text);

  await move('in_progress', 'Plumber booked.');
  await expect(move('acknowledged')).rejects.toThrow('only moves forward');
  await expect(move('submitted')).rejects.toThrow('only moves forward');
  await expect(move('in_progress')).rejects.toThrow('has that status already');
  await move('resolved');
  await expect(move('in_progress')).rejects.toThrow('only moves forward');
  await move('submitted');
  await move('resolved');
  await expect(move('submitted')).rejects.toThrow('reopened only once');

  const request = await world.read(`requests/${requestId}`);
  expect(request).toMatchObject({ status: 'resolved', open: false, reopened: true });
  expect(request.history.map(({ status, text }) => text || status)).toEqual([
    'submitted',
    'Plumber booked.',
    'resolved',
    'submitted',
    'resolved',
  ]);
  expect(await toldTo(tenant)).toEqual([
    'Repair in progress',
    'Repair marked resolved',
    'Repair marked resolved',
    'Repair request reopened',
  ]);
});

test('a late repeat of a move does not undo a reopening', async () => {
  const { world, tenant, landlord, leaseId } = await setUp();
  const requestId = await givenRequest(tenant, { leaseId });
  const resolve = { id: randomUUID(), requestId, status: 'resolved' };

  await thrice(() => landlord.call('repairs.move', resolve));
  await moveRequest(landlord, requestId, 'submitted');
  await landlord.call('repairs.move', resolve);

  expect(await world.read(`requests/${requestId}`)).toMatchObject({ status: 'submitted', sequence: 3 });
});

test('notes written at once each get a place, and nobody can write over one', async () => {
  const { world, tenant, landlord, leaseId, toldTo } = await setUp();
  const requestId = await givenRequest(tenant, { leaseId });
  const note = { id: randomUUID(), requestId, text: 'It is getting worse.' };

  await Promise.all([
    thrice(() => tenant.call('repairs.addNote', note)),
    addRequestNote(landlord, requestId, 'On it.'),
  ]);
  await landlord.call('repairs.addNote', { ...note, text: 'It is fine now.' });

  expect((await world.list('requestNotes')).map(({ sequence }) => sequence).sort()).toEqual([2, 3]);
  expect(await world.read(`requestNotes/${note.id}`)).toMatchObject({
    text: note.text,
    authorId: tenant.uid,
  });
  expect(await toldTo(tenant)).toEqual(['New note on a repair']);
});

test('"Still a problem" adds a note and tells the landlord, who alone reopens', async () => {
  const { world, tenant, landlord, leaseId, toldTo } = await setUp();
  const requestId = await givenRequest(tenant, { leaseId });
  await expect(reportStillAProblem(tenant, requestId)).rejects.toThrow('This request is open.');
  await moveRequest(landlord, requestId, 'resolved');

  await reportStillAProblem(tenant, requestId, 'It drips again.');

  expect(await world.read(`requests/${requestId}`)).toMatchObject({
    status: 'resolved',
    stillAProblem: true,
  });
  expect(await world.list('requestNotes')).toMatchObject([
    { kind: 'still_a_problem', text: 'It drips again.' },
  ]);
  expect(await toldTo(landlord)).toContain('Maya Okafor says it’s still a problem');

  await moveRequest(landlord, requestId, 'submitted');
  expect(await world.read(`requests/${requestId}`)).toMatchObject({ open: true, stillAProblem: false });
});
