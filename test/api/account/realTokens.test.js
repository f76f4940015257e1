// The other tests hand the server a token's claims. These get real tokens from the Auth emulator.
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  deleteUser,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { expect, onTestFinished, test } from 'vitest';
import { AUTH_URL, FIRESTORE_URL, FUNCTIONS_URL } from '../../../dev/environment.js';
import { PROJECT_ID } from '../../../dev/ports.js';
import { givenTwoFactor, latestCode, latestResetLink } from '../../../dev/scenarios/accounts.js';
import { remoteServices } from '../../../dev/services/remote.js';
import { createWorld } from '../../../dev/world.js';
import { MAYA } from './support.js';

const DOCUMENTS = `${FIRESTORE_URL}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

async function signInOnDevice() {
  const world = createWorld({ services: remoteServices });
  const auth = getAuth(initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID()));
  onTestFinished(() => Promise.all([world.close(), deleteApp(auth.app)]));
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  const maya = await world.signUp(MAYA);
  await signInWithEmailAndPassword(auth, maya.email, maya.password);
  return { world, auth, maya, idToken: () => auth.currentUser.getIdToken(true) };
}

const headersFor = (idToken) => ({ authorization: `Bearer ${idToken}`, 'content-type': 'application/json' });

const callWith = (idToken, action, input) =>
  fetch(`${FUNCTIONS_URL}/account`, {
    method: 'POST',
    headers: headersFor(idToken),
    body: JSON.stringify({ data: { action, input } }),
  });

const reachOf = async (idToken, { uid }) => ({
  firestore: (await fetch(`${DOCUMENTS}/users/${uid}`, { headers: headersFor(idToken) })).status,
  functions: (await callWith(idToken, 'account.reviewDeletion')).status,
});

const OPEN = { firestore: 200, functions: 200 };
const SHUT = { firestore: 403, functions: 403 };

async function enterCode({ world, auth, maya, idToken }) {
  await callWith(await idToken(), 'account.sendSecondFactor');
  const code = await latestCode(world, maya.email);
  const answer = await callWith(await idToken(), 'account.checkSecondFactor', { code });
  await signInWithCustomToken(auth, (await answer.json()).result.token);
}

test('a password-only token, old, refreshed or new, gets nothing until the code is entered', async () => {
  const device = await signInOnDevice();
  const { world, auth, maya, idToken } = device;
  const fromBefore = await idToken();
  expect(await reachOf(fromBefore, maya)).toEqual(OPEN);

  await givenTwoFactor(world, maya);
  expect(await reachOf(fromBefore, maya)).toEqual(SHUT);
  expect(await reachOf(await idToken(), maya)).toEqual(SHUT);

  await enterCode(device);
  expect(await reachOf(await idToken(), maya)).toEqual(OPEN);
  await signInWithEmailAndPassword(auth, maya.email, maya.password);
  expect(await reachOf(await idToken(), maya)).toEqual(SHUT);
});

test('a login that a password holder deleted is restored, with its account and its two-factor', async () => {
  const device = await signInOnDevice();
  const { world, auth, maya, idToken } = device;
  const { uid, email } = maya;
  await givenTwoFactor(world, maya);
  await deleteUser(auth.currentUser);

  await world.auth.deleteUsers([uid]);
  await world.auth.createUser({ uid, email });
  await world.callAs()('account.sendPasswordReset', { email });
  const password = randomUUID();
  await world.callAs()('account.resetPassword', { ...(await latestResetLink(world, email)), password });
  await signInWithEmailAndPassword(auth, email, password);

  expect(await reachOf(await idToken(), maya)).toEqual(SHUT);
  await enterCode(device);
  expect(await reachOf(await idToken(), maya)).toEqual(OPEN);
});
