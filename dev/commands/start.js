import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { MINUTE } from '@doorsill/domain/durations.js';
import { fromRoot } from '../../scripts/paths.js';
import { APP_URL, SERVICES_URL } from '../environment.js';
import { checkPrerequisites } from '../launcher/prerequisites.js';
import { restoreSessions } from '../launcher/restoreSessions.js';
import { startStack } from '../launcher/stack.js';
import { buildWebApp, serveWebApp, serveWithMetro } from '../launcher/webApp.js';
import { loadSampleData, LOGINS } from '../sample/index.js';

const FOLDER = fromRoot('var/local');
const SAVED_DATA = join(FOLDER, 'data');
const SAMPLE_LOADED = join(FOLDER, 'sample-loaded');
const OPTIONS = { fresh: { type: 'boolean' }, lan: { type: 'boolean' }, live: { type: 'boolean' } };

function announce() {
  console.log(`\nDoorsill is ready at ${APP_URL}\nControl panel: ${SERVICES_URL}\n\nLogins`);
  for (const { email, password, about } of LOGINS)
    console.log(`  ${email.padEnd(24)}${password.padEnd(20)}${about}`);
  console.log('\nCtrl-C stops everything and keeps the data.');
}

export default async function start(args) {
  const { fresh, lan, live = lan } = parseArgs({ args, options: OPTIONS }).values;
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  await checkPrerequisites(host);

  const startOver = fresh || !existsSync(SAMPLE_LOADED) || !existsSync(SAVED_DATA);
  if (startOver) await rm(FOLDER, { recursive: true, force: true });

  console.log('Starting the emulators…');
  const serveApp = live ? () => serveWithMetro({ lan }) : serveWebApp;
  const stack = startStack({ folder: FOLDER, host, keepData: true, serveApp }).then(async ({ world }) => {
    if (startOver) {
      console.log('Loading a year of sample data…');
      await loadSampleData(world);
      await writeFile(SAMPLE_LOADED, '');
    } else {
      await restoreSessions(SAVED_DATA);
    }
    return world;
  });
  const [world] = await Promise.all([stack, live || buildWebApp()]);

  // The emulator never fires a scheduled function.
  const sweep = () => world.passTime().catch(console.error);
  await sweep();
  setInterval(sweep, MINUTE);
  announce();
}
