import { issueToken } from '../../services/account/logins.js';

/** Changing a password drops the two-factor claim, so the app takes this token first and signs in with it after. */
export const renewToken = async (context) => ({
  token: context.user.twoFactorEnabled ? await issueToken(context, context.user) : null,
});
