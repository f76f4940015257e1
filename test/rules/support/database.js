import '../../../dev/environment.js';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { fromRoot } from '../../../scripts/paths.js';
import { ACTORS, PEOPLE } from './actors.js';

export const RULES = readFileSync(fromRoot('backend/firestore.rules'), 'utf8');

export const userRecord = (name) => {
  const { role, displayName, twoFactorKey } = PEOPLE[name];
  return { displayName, roles: [role], twoFactorKey, twoFactorEnabled: twoFactorKey !== null };
};

export const leaseRecord = (...tenantIds) => ({
  landlordId: 'landlord',
  unitId: 'unit',
  tenantIds,
  memberIds: ['landlord', ...tenantIds],
  balanceCents: 150000,
});

const STANDING_RECORDS = {
  ...Object.fromEntries(Object.keys(PEOPLE).map((name) => [`users/${name}`, userRecord(name)])),
  'leases/lease': { ...leaseRecord('tenant', 'roommate'), removedIds: ['removedTenant'] },
  'leases/formerLease': leaseRecord('formerTenant'),
};

/** Whether the rules let a request through. Any other failure is the test's own, and is thrown. */
export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** A database under the real rules, with a client for each actor. A person's name there is also their user id. */
export async function openDatabase() {
  setLogLevel('silent');
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules: RULES } });
  const app = initializeApp({ projectId }, projectId);
  const server = getFirestore(app);

  const clientOf = ([actor, { as, ...claims }]) => [
    actor,
    (as ? environment.authenticatedContext(as, claims) : environment.unauthenticatedContext()).firestore(),
  ];

  /** Puts the people, their leases and `records` in place. A null record is removed. */
  function arrange(records = {}) {
    const batch = server.batch();
    for (const [path, record] of Object.entries({ ...STANDING_RECORDS, ...records })) {
      if (record) batch.set(server.doc(path), record);
      else batch.delete(server.doc(path));
    }
    return batch.commit();
  }

  return {
    clients: Object.fromEntries(Object.entries(ACTORS).map(clientOf)),
    arrange,
    close: () => Promise.all([environment.cleanup(), deleteApp(app)]),
  };
}
