// A challenge is `{ send({ resend }), check(proof) }`: how to have a code sent, and what the right one does.
import { call } from '../../services/api';
import { changeLogin } from '../session';
import { createProfile, signInThrough } from './signIn';

const sender = (action, input) => (options) => call(action, { ...input, ...options });

/** `to` is `{ contact }` or `{ inviteCode }`. With `profile`, an address that has no account gets one. */
export const signInChallenge = (to, profile) => ({
  send: sender('account.sendSignInCode', to),
  check: (proof) =>
    changeLogin(async () => {
      await signInThrough('account.checkSignInCode', { ...to, ...proof });
      if (profile) await createProfile(profile);
    }),
});

export const secondFactorChallenge = {
  send: sender('account.sendSecondFactor'),
  check: (proof) => signInThrough('account.checkSecondFactor', proof),
  takesRecoveryCode: true,
};

export const twoFactorOnChallenge = (channel) => ({
  send: sender('account.sendTwoFactorCode', { channel }),
  check: (proof) => signInThrough('account.turnOnTwoFactor', proof),
});

export const twoFactorOffChallenge = {
  send: sender('account.sendTwoFactorCode'),
  check: (proof) => call('account.turnOffTwoFactor', proof),
  takesRecoveryCode: true,
};

export const addressChallenge = (contact) => ({
  send: sender('account.sendAddressCode', { contact }),
  check: (proof) => signInThrough('account.confirmAddress', proof),
});
