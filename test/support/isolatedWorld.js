import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { TEST_FOLDER } from '../../dev/launcher/testStack.js';
import { createLocalServices } from '../../dev/services/index.js';
import { createWorld } from '../../dev/world.js';
import { emptyDatabase, noteIndexUsage } from './emulator.js';

/**
 * A back end with a database, local services and a stopped clock of its own. Firestore triggers do not
 * fire in it: call `world.backend.trigger`. What the server logs as an error collects in `world.errors`.
 */
export function createIsolatedWorld({ now = '2027-01-15T15:00:00Z' } = {}) {
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  const errors = [];
  const log = { info() {}, warn() {}, error: (...details) => errors.push(details) };
  const services = createLocalServices({
    folder: join(TEST_FOLDER, projectId),
    callWebhook: (name, request) => world.backend.webhook(name, request),
  });
  services.clock.stopAt(now);
  const world = createWorld({ services, projectId, log });

  async function close() {
    await noteIndexUsage(projectId);
    await Promise.all([emptyDatabase(projectId), world.close()]);
  }
  return { ...world, errors, close };
}
