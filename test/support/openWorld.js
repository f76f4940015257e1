import { expect, onTestFinished } from 'vitest';
import { createIsolatedWorld } from './isolatedWorld.js';

/** An isolated world for one test. A test that provokes server errors takes them with `world.errors.splice(0)`. */
export function openWorld(options) {
  const world = createIsolatedWorld(options);
  onTestFinished(async () => {
    await world.close();
    expect(world.errors, 'errors that the server logged').toEqual([]);
  });
  return world;
}
