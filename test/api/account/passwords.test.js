import { HOUR } from '@doorsill/domain/durations.js';
import { expect, test } from 'vitest';
import { latestResetLink, messagesTo } from '../../../dev/scenarios/accounts.js';
import { openWorld } from '../../support/openWorld.js';
import { givenGuardedAccount, MAYA, outcomeOf, wait } from './support.js';

const askForReset = (world, email) => world.callAs()('account.sendPasswordReset', { email });

async function followLink(world, email, change) {
  const link = await latestResetLink(world, email);
  return world.callAs()('account.resetPassword', { ...link, password: 'a new password', ...change });
}

test('a reset answers the same for any address, and only the mailbox learns the truth', async () => {
  const world = openWorld();
  const { email } = await world.signUp(MAYA);

  expect(await askForReset(world, `no-${email}`)).toEqual(await askForReset(world, email));

  expect((await messagesTo(world, email))[0].text).toContain('/reset-password/');
  expect((await messagesTo(world, `no-${email}`))[0].text).toContain('no account uses this address');
});

test('a link works once, within an hour, and outlasts a password that is too short', async () => {
  const world = openWorld();
  const { email } = await world.signUp(MAYA);
  await askForReset(world, email);

  expect(await outcomeOf(followLink(world, email, { secret: 'guess' }))).toBe('link_ended');
  await expect(followLink(world, email, { password: 'short' })).rejects.toThrow('at least 8 characters');
  expect(await followLink(world, email)).toEqual({ email });
  expect(await outcomeOf(followLink(world, email))).toBe('link_ended');

  await askForReset(world, email);
  wait(world, HOUR);
  expect(await outcomeOf(followLink(world, email))).toBe('link_ended');
});

test('a reset leaves two-factor standing, and a session from before it can no longer renew itself', async () => {
  const { world, maya, withPassword } = await givenGuardedAccount();
  await askForReset(world, maya.email);
  await followLink(world, maya.email);

  const resetAt = Date.parse((await world.auth.getUser(maya.uid)).tokensValidAfterTime) / 1000;
  const renewFrom = (time) =>
    outcomeOf(world.callAs({ ...maya.token, auth_time: time })('account.renewToken'));
  expect(await outcomeOf(withPassword('account.reviewDeletion'))).toBe('second_factor');
  expect([await renewFrom(resetAt - 1), await renewFrom(resetAt)]).toEqual(['signed_out', 'allowed']);
});

test('no link goes to an email that was put on the login behind our back', async () => {
  const world = openWorld();
  const maya = await world.signUp(MAYA);
  const { email } = await world.auth.updateUser(maya.uid, { email: `thief-${maya.email}` });

  await askForReset(world, email);

  expect((await messagesTo(world, email))[0].text).toContain('no account uses this address');
});

test('a reset stops the pushes to whoever had the old password', async () => {
  const world = openWorld();
  const { email, call } = await world.signUp(MAYA);
  await call('notices.registerDevice', { token: 'phone-of-a-stranger' });

  await askForReset(world, email);
  await followLink(world, email);

  expect(await world.list('devices')).toEqual([]);
});
