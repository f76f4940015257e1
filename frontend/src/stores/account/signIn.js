import { call } from '../../services/api';
import { unregisterDevice } from '../notices/device';
import { changeLogin, signOut } from '../session';

export const createProfile = ({ displayName, role }) => call('account.create', { displayName, role });

export const signInWithPassword = ({ email, password }) =>
  changeLogin((login) => login.withPassword(email, password));

export const signUpWithPassword = ({ email, password, ...profile }) =>
  changeLogin(async (login) => {
    await login.create(email, password);
    await createProfile(profile);
  });

/** Runs an action that answers with a token, signs in with that, and gives the rest of the answer. */
export const signInThrough = (action, input) =>
  changeLogin(async (login) => {
    const { token, ...rest } = await call(action, input);
    await login.withToken(token);
    return rest;
  });

export async function leaveDevice() {
  await unregisterDevice();
  await signOut();
}
