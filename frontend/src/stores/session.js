import { create } from 'zustand';
import { loadFirebase } from '../services/firebase';
import { openSource } from '../services/sources';
import {
  dropServerCopies,
  eraseAccountData,
  openAccountData,
  openDeviceData,
  profileStore,
} from './accountData';
import { noteServerAnswering } from './connection';
import { refreshFailed } from './records';

const REATTACH_MS = 5000;

/** `phase` is `starting`, `signedOut`, `secondFactor`, `noProfile` or `signedIn`. */
export const sessionStore = create(() => ({ phase: 'starting', uid: null }));

/** Counts the changes that this device has made to its login. */
export const loginChangesStore = create(() => ({ count: 0 }));

let loginUid = null;
let profileSource = null;
let holds = 0;
let steps = Promise.resolve();

/** Opening and erasing an account's data must not interleave. */
const inTurn = (step) => (steps = steps.then(step).catch(console.error));

const enter = (profile) =>
  inTurn(async () => {
    await openAccountData(profile.id);
    profileStore.setState({ profile });
    sessionStore.setState({ phase: 'signedIn', uid: profile.id });
    noteServerAnswering(true);
    refreshFailed();
  });

const leaveFor = (phase, uid, tidy = dropServerCopies) =>
  inTurn(() => {
    sessionStore.setState({ phase, uid });
    noteServerAnswering(true);
    return tidy();
  });

/** The user's own record says how far a login gets, and its listener shows whether the server is answering. */
function followLogin() {
  profileSource?.stop();
  if (holds > 0) return;
  const uid = loginUid;
  if (!uid) return leaveFor('signedOut', null);

  profileSource = openSource(
    { doc: `users/${uid}` },
    {
      onData({ data }) {
        if (data) return enter(data);
        const wasDeleted = profileStore.getState().profile?.id === uid;
        return wasDeleted ? signOut() : leaveFor('noProfile', uid);
      },
      onOffline: () => inTurn(() => noteServerAnswering(false)),
      onError(error) {
        if (error.reason === 'not_found') return leaveFor('secondFactor', uid);
        noteServerAnswering(false);
        setTimeout(followLogin, REATTACH_MS);
      },
    },
  );
}

/** Shows the last user's saved data at once. A profile is saved only after the second factor. */
export async function resumeSession() {
  await openDeviceData();
  const uid = profileStore.getState().profile?.id ?? null;
  sessionStore.setState({ phase: uid ? 'signedIn' : 'signedOut', uid });
}

export async function watchLogin() {
  return (await loadFirebase()).login.watch((uid) => {
    loginUid = uid;
    followLogin();
  });
}

/** Keeps the present screen through `task(login)`, whose middle steps leave no profile or an old token. */
export async function changeLogin(task) {
  holds += 1;
  followLogin();
  try {
    const result = await task((await loadFirebase()).login);
    if (loginUid) loginChangesStore.setState(({ count }) => ({ count: count + 1 }));
    return result;
  } finally {
    holds -= 1;
    followLogin();
  }
}

const endLogin = (tidy) =>
  changeLogin(async (login) => {
    await login.signOut();
    loginUid = null;
    await leaveFor('signedOut', null, tidy);
  });

export const signOut = () => endLogin(eraseAccountData);

/** Nobody has been warned of unsent work at this point, so it goes on waiting for its owner. */
export const cancelSignIn = () => endLogin(dropServerCopies);
