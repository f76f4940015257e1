import { ACTIONS } from '@doorsill/backend/routes/index.js';
import { expect, test } from 'vitest';
import { createIsolatedWorld } from '../support/isolatedWorld.js';
import { COLLECTIONS } from './collectionRows.js';
import { ANYONE } from './support/actors.js';
import { castAs, setScene } from './support/scene.js';

/**
 * Each file in rows/ maps actions to `{ allow, input, refusedAs }`. Every row gets a scene of its own.
 * - `allow` names the actors for whom the call succeeds. All the others must be turned away.
 * - `input(scene, caller)` sets up and returns a valid input for an allowed caller. Those who are to be
 *   turned away send the first allowed caller's.
 * - `refusedAs` adds a reason that counts as being turned away.
 */
const ROWS = Object.assign(
  {},
  ...Object.values(import.meta.glob('./rows/*.js', { eager: true, import: 'default' })),
);

const TURNED_AWAY = ['signed_out', 'second_factor', 'forbidden', 'not_found'];

test('every action has a row', () => {
  expect(Object.keys(ROWS).sort()).toEqual([...ACTIONS.keys()].sort());
});

test.concurrent.for(Object.keys(ROWS))('%s', async (action, { onTestFinished }) => {
  const { allow, input = () => ({}), refusedAs = [] } = ROWS[action];
  const world = createIsolatedWorld();
  onTestFinished(world.close);
  const scene = await setScene(world);
  const outcomes = {};

  async function attempt(actor, sent) {
    const explain = (error) => (TURNED_AWAY.concat(refusedAs).includes(error.reason) ? 'refused' : error);
    outcomes[actor] = await castAs(scene, actor)
      .call(action, sent)
      .then(() => 'allowed', explain);
  }

  const outsiders = ANYONE.filter((actor) => !allow.includes(actor));
  for (const actor of allow) {
    const sent = await input(scene, castAs(scene, actor));
    await Promise.all(outsiders.splice(0).map((outsider) => attempt(outsider, sent)));
    await attempt(actor, sent);
  }

  const expected = ANYONE.map((actor) => [actor, allow.includes(actor) ? 'allowed' : 'refused']);
  const written = (await world.db.listCollections()).map(({ id }) => id);
  expect(outcomes).toEqual(Object.fromEntries(expected));
  expect(
    written.filter((name) => !COLLECTIONS[name]),
    'collections without a row',
  ).toEqual([]);
  expect(world.errors).toEqual([]);
});
