import { call } from '../../services/api';
import { loadFirebase } from '../../services/firebase';
import { changeLogin } from '../session';
import { leaveDevice } from './signIn';

export const becomeLandlord = () => call('account.becomeLandlord');

export const rename = async (uid, displayName) =>
  (await loadFirebase()).write(`users/${uid}`, { displayName }, { merge: true });

export const reviewDeletion = () => call('account.reviewDeletion');

/** Resolves to whether the account is gone. Otherwise its deletion waits for money in flight. */
export const deleteAccount = (input) =>
  changeLogin(async () => {
    const { deleted } = await call('account.delete', input);
    if (deleted) await leaveDevice();
    return deleted;
  });

export const cancelDeletion = () => call('account.cancelDeletion');
