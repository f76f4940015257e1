import { call } from '../../services/api';
import { changeLogin } from '../session';

export const sendPasswordReset = (email) => call('account.sendPasswordReset', { email });

export const resetPassword = (input) => call('account.resetPassword', input);

/** Checking the current password drops the two-factor claim, so a token taken beforehand puts it back. */
export const changePassword = ({ currentPassword, password }) =>
  changeLogin(async (login) => {
    const { token } = await call('account.renewToken');
    try {
      await login.changePassword(currentPassword, password);
    } finally {
      if (token) await login.withToken(token);
    }
    // The other devices are signed out now, and must hear no more. The new password stands if this fails.
    await call('notices.unregisterAllDevices').catch(() => {});
  });
