import './environment.js';
import { randomBytes, randomUUID } from 'node:crypto';
import { createBackend } from '@doorsill/backend/backend.js';
import { queryRecords, readRecord } from '@doorsill/backend/services/records.js';
import { HOUR } from '@doorsill/domain/durations.js';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './ports.js';

// Short enough that in every time zone a sweep falls between 09:00 and 21:00 each day.
const TRAVEL_STEP = 8 * HOUR;

const overTheWire = (value) => JSON.parse(JSON.stringify(value ?? null));

/** The real back end, called in this process against the emulators. Sample data, tests and benchmarks use it. */
export function createWorld({ services, projectId = PROJECT_ID, log = console }) {
  const apps = [projectId, PROJECT_ID].map((id) => initializeApp({ projectId: id }, randomUUID()));
  const firebase = { db: getFirestore(apps[0]), auth: getAuth(apps[1]) };
  const backend = createBackend({ adapters: services, firebase, log });

  const callAs = (token) => async (action, input) =>
    overTheWire(await backend.call(action, overTheWire(input), { token, ip: '127.0.0.1' }));

  /** Makes a login and its profile. `person.call(action, input)` acts with the claims in `person.token`. */
  async function signUp({ role, displayName, email, password }) {
    email ??= `${role}-${randomBytes(5).toString('hex')}@example.com`;
    password ??= randomBytes(12).toString('base64url');
    const { uid } = await firebase.auth.createUser({ email, password });
    const token = { uid };
    const person = { uid, email, password, displayName, token, call: callAs(token) };
    await person.call('account.create', { displayName, role });
    return person;
  }

  /** What happens by itself at the present time: the processor settles what is due, and the sweep runs. */
  async function passTime() {
    await services.processor.catchUp();
    return backend.sweep();
  }

  /** Moves the clock forward to `moment`, living through the days between. */
  async function travelTo(moment, step = TRAVEL_STEP) {
    const end = new Date(moment).getTime();
    const wasRunning = (await services.clock.reading()).stoppedAt === null;
    for (let at = await services.clock.now(); at < end;) {
      at = Math.min(at + step, end);
      await services.clock.stopAt(at);
      await passTime();
    }
    if (wasRunning) await services.clock.runFrom(await services.clock.now());
  }

  /** Firestore gets one filter only, so that looking at the data never calls for an index. */
  async function list(collection, fields = {}) {
    const [first, ...others] = Object.entries(fields);
    const all = firebase.db.collection(collection);
    const records = await queryRecords(first ? all.where(first[0], '==', first[1]) : all);
    return records.filter((record) => others.every(([field, value]) => record[field] === value));
  }

  return {
    ...firebase,
    projectId,
    services,
    backend,
    callAs,
    signUp,
    passTime,
    travelTo,
    read: (path) => readRecord(firebase, path),
    list,
    close: () => Promise.all([firebase.db.terminate(), ...apps.map(deleteApp)]),
  };
}
