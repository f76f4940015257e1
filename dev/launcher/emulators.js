import { copyFileSync, createWriteStream, existsSync, unwatchFile, watchFile } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import which from 'which';
import { bundleFunctions } from '../../scripts/bundleFunctions.js';
import { fromRoot } from '../../scripts/paths.js';
import { PORTS } from '../environment.js';
import { PROJECT_ID } from '../ports.js';

const PINNED_CLI = ['npx', '--yes', 'firebase-tools@14.27.0'];
const RULES = fromRoot('backend/firestore.rules');

/** An installed CLI is preferred because it has usually downloaded the Firestore emulator already. */
function firebaseCommand() {
  const installed = which
    .sync('firebase', { all: true, nothrow: true })
    ?.find((path) => !path.includes('node_modules'));
  return installed ? [installed] : PINNED_CLI;
}

function configuration(host) {
  const at = (name) => [name, { host, port: PORTS[name] }];
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'].map(at)),
      firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Makes `folder` a Firebase project whose functions and rules follow the source as it is edited. */
async function layOutProject(folder, host) {
  const source = "module.exports = require('./dev/functions/index.js').default;";
  const bundler = await bundleFunctions({ source, folder: join(folder, 'functions') });
  await bundler.watch();
  const copyRules = () => copyFileSync(RULES, join(folder, 'firestore.rules'));
  copyRules();
  watchFile(RULES, { interval: 1000 }, copyRules);
  await writeFile(join(folder, 'firebase.json'), JSON.stringify(configuration(host), null, 2));

  return async function stopFollowing() {
    unwatchFile(RULES, copyRules);
    await bundler.dispose();
  };
}

/** Starts Auth, Firestore and Functions, and returns the function that stops them. */
export async function startEmulators({ folder, host, keepData }) {
  const stopFollowing = await layOutProject(folder, host);
  // The CLI finds a running stack through a file in the temporary folder, so each stack has its own.
  const scratch = await mkdtemp(join(tmpdir(), 'doorsill-'));
  const logFile = join(folder, 'emulators.log');
  const [command, ...args] = [
    ...firebaseCommand(),
    ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    ...(keepData ? ['--export-on-exit', 'data'] : []),
    ...(existsSync(join(folder, 'data')) ? ['--import', 'data'] : []),
  ];
  const cli = execa(command, args, {
    cwd: folder,
    env: { TMPDIR: scratch, FUNCTIONS_EMULATOR_PARALLEL: '4', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    // Out of Ctrl-C's reach: a second interrupt would make the CLI quit without saving its data.
    detached: true,
  });
  cli.all.pipe(createWriteStream(logFile));

  const interrupt = () =>
    cli.exitCode === null && cli.signalCode === null && process.kill(-cli.pid, 'SIGINT');
  process.once('exit', interrupt);
  async function stop() {
    process.off('exit', interrupt);
    interrupt();
    await cli;
    await Promise.all([stopFollowing(), rm(scratch, { recursive: true, force: true })]);
  }

  const ready = await new Promise((resolve) => {
    cli.all.on('data', (chunk) => chunk.includes('All emulators ready') && resolve(true));
    cli.then(() => resolve(false));
  });
  if (ready) return stop;
  await stop();
  throw new Error(`The Firebase emulators did not start. See ${logFile}.`);
}
