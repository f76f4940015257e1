import { call } from '../../services/api';
import { loadFirebase } from '../../services/firebase';
import { holdSession } from '../session';

const withLogin = (task) => holdSession(async () => task((await loadFirebase()).login));

export const createProfile = ({ displayName, role }) => call('account.create', { displayName, role });

export const signInWithPassword = ({ email, password }) =>
  withLogin((login) => login.withPassword(email, password));

export const signUpWithPassword = ({ email, password, ...profile }) =>
  withLogin(async (login) => {
    await login.create(email, password);
    await createProfile(profile);
  });
