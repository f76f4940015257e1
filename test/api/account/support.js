import { claimsOf, givenTwoFactor, latestCode } from '../../../dev/scenarios/accounts.js';
import { openWorld } from '../../support/openWorld.js';

export const MAYA = { role: 'tenant', displayName: 'Maya Okafor' };

export const anotherCode = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

export const wait = ({ services: { clock } }, ms) => clock.stopAt(clock.now() + ms);

/** The reason for which a call was refused, or `allowed`. */
export const outcomeOf = (call) =>
  call.then(
    () => 'allowed',
    (error) => error.reason ?? error,
  );

/** Maya with two-factor on, and `withPassword`, which calls as one who has only her password. */
export async function givenGuardedAccount() {
  const world = openWorld();
  const maya = await world.signUp(MAYA);
  const recoveryCodes = await givenTwoFactor(world, maya);
  const withPassword = world.callAs({ uid: maya.uid });

  async function askForCode() {
    await withPassword('account.sendSecondFactor', { resend: true });
    return latestCode(world, maya.email);
  }
  const check = (proof) => withPassword('account.checkSecondFactor', proof);
  return { world, maya, recoveryCodes, withPassword, askForCode, check };
}

/** Proves `address`, reached through `route`, and returns the person who is then signed in. */
export async function signInByCode(world, address, route = { contact: address }) {
  const visitor = world.callAs();
  await visitor('account.sendSignInCode', route);
  const { token } = await visitor('account.checkSignInCode', {
    ...route,
    code: await latestCode(world, address),
  });
  return { uid: claimsOf(token).uid, call: world.callAs(claimsOf(token)) };
}
