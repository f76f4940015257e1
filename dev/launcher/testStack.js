import { rm } from 'node:fs/promises';
import { fromRoot } from '../../scripts/paths.js';
import { PORT_OFFSET } from '../environment.js';
import { remoteServices } from '../services/remote.js';
import { checkPrerequisites } from './prerequisites.js';

export const TEST_FOLDER = fromRoot('var', `test-${PORT_OFFSET}`);

/** Uses the stack that `npm run test:stack` left running, or starts one. Returns the function that ends its use. */
export async function provideTestStack() {
  const runningIn = await remoteServices.stack.folder().catch(() => null);
  if (runningIn === TEST_FOLDER) return () => {};

  const [{ startStack }, { serveWebApp }] = await Promise.all([import('./stack.js'), import('./webApp.js')]);
  await checkPrerequisites();
  await rm(TEST_FOLDER, { recursive: true, force: true });
  console.log('Starting the emulators…');
  return (await startStack({ folder: TEST_FOLDER, serveApp: serveWebApp })).stop;
}
