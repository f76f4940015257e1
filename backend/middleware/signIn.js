import { Refusal } from '@doorsill/domain/refusal.js';
import { findLogin } from '../services/account/logins.js';
import { readRecord } from '../services/records.js';

function demand(condition, reason = 'signed_out', message = 'Sign in to continue.') {
  if (!condition) throw new Refusal(reason, message);
}

const hasToken = ({ uid }) => demand(uid);

const hasProfile = ({ user }) => demand(user);

const isPastSecondFactor = ({ pastSecondFactor }) =>
  demand(pastSecondFactor, 'second_factor', 'Enter your sign-in code to continue.');

const isLandlord = ({ user }) =>
  demand(user.roles.includes('landlord'), 'forbidden', 'Only a landlord can do this.');

// A token outlives a password change or a deleted login by up to an hour. Only Firebase Auth knows of those.
async function loginStands({ uid, token }, context) {
  const login = await findLogin(context, { uid });
  const isRevoked = token.auth_time * 1000 < Date.parse(login?.tokensValidAfterTime);
  demand(login && !login.disabled && !isRevoked);
}

/** What each value of an action's `access` asks of its caller. */
const CHECKS = {
  anyone: [],
  /** The steps of the second factor itself. */
  firstFactor: [hasProfile, loginStands],
  newcomer: [hasToken, isPastSecondFactor, loginStands],
  user: [hasProfile, isPastSecondFactor],
  landlord: [hasProfile, isPastSecondFactor, isLandlord],
  /** For what issues a token or changes how the account is entered. */
  keyholder: [hasProfile, isPastSecondFactor, loginStands],
};

export async function identifyCaller(context, { token, ip } = {}, access = 'user') {
  const uid = token?.uid ?? null;
  const user = uid && (await readRecord(context, `users/${uid}`));
  const pastSecondFactor = Boolean(uid) && (!user?.twoFactorKey || user.twoFactorKey === token.twoFactorKey);
  const caller = { uid, user, token, ip, pastSecondFactor };

  for (const check of CHECKS[access]) await check(caller, context);
  return caller;
}
