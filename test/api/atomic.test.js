import { atomically } from '@doorsill/backend/services/atomic.js';
import { expect, test } from 'vitest';
import { openWorld } from '../support/openWorld.js';

const contextOf = (world) => world.backend.contextFor({}, 'anyone');

test('twenty writers at once lose no update', async () => {
  const world = openWorld();
  const context = await contextOf(world);
  const addOne = () =>
    atomically(context, async (work) => {
      work.save('settings/counter', { count: ((await work.get('settings/counter'))?.count ?? 0) + 1 });
    });

  await Promise.all(Array.from({ length: 20 }, addOne));

  expect((await world.read('settings/counter')).count).toBe(20);
});

test('a held document that changes makes the work decide again', async () => {
  const world = openWorld();
  await world.db.doc('settings/gate').set({ open: true });
  const seen = [];

  await atomically(await contextOf(world), async (work) => {
    const { open } = await work.get('settings/gate');
    seen.push(open);
    if (!open) return;
    await world.db.doc('settings/gate').update({ open: false });
    work.hold('settings/gate');
    work.create('settings/passed', {});
  });

  expect(seen).toEqual([true, false]);
  expect(await world.read('settings/passed')).toBeNull();
});

test('a follow-up that fails is logged and leaves the write in place', async () => {
  const world = openWorld();

  await atomically(await contextOf(world), (work) => {
    work.create('settings/kept', {});
    work.afterCommit(() => Promise.reject(new Error('mail is down')));
  });

  expect(await world.read('settings/kept')).toEqual({ id: 'kept' });
  expect(world.errors.splice(0)).toEqual([[new Error('mail is down')]]);
});
