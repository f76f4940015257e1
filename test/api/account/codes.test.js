import { HOUR, MINUTE, SECOND } from '@doorsill/domain/durations.js';
import { expect, test } from 'vitest';
import { claimsOf, messagesTo } from '../../../dev/scenarios/accounts.js';
import { anotherCode, givenGuardedAccount, outcomeOf, wait } from './support.js';

test('a code is stored hashed, is refused when wrong, and works once', async () => {
  const { world, maya, askForCode, check } = await givenGuardedAccount();
  const code = await askForCode();

  expect(Object.values((await world.list('codes'))[0])).not.toContain(code);
  await expect(check({ code: anotherCode(code) })).rejects.toThrow('That code isn’t right. 4 tries left.');
  expect(claimsOf((await check({ code: `${code.slice(0, 3)} ${code.slice(3)}` })).token)).toEqual(maya.token);
  expect(await outcomeOf(check({ code }))).toBe('code_ended');
});

test('a code lasts ten minutes', async () => {
  const { world, askForCode, check } = await givenGuardedAccount();
  const outcomeAfter = async (ms) => {
    const code = await askForCode();
    wait(world, ms);
    return outcomeOf(check({ code }));
  };

  expect(await outcomeAfter(10 * MINUTE - 1)).toBe('allowed');
  expect(await outcomeAfter(10 * MINUTE)).toBe('code_ended');
});

test('50 guesses at once get five tries, and end the code', async () => {
  const { askForCode, check } = await givenGuardedAccount();
  const code = await askForCode();

  const guesses = Array.from({ length: 50 }, (_, index) => anotherCode(code, index + 1));
  const outcomes = await Promise.all(guesses.map((guess) => outcomeOf(check({ code: guess }))));

  expect(outcomes.sort()).toEqual([...Array(45).fill('code_ended'), ...Array(5).fill('wrong_code')]);
  expect(await outcomeOf(check({ code }))).toBe('code_ended');
});

test('the right code sent five times at once issues one token', async () => {
  const { askForCode, check } = await givenGuardedAccount();
  const code = await askForCode();

  const outcomes = await Promise.all(Array.from({ length: 5 }, () => outcomeOf(check({ code }))));

  expect(outcomes.sort()).toEqual(['allowed', ...Array(4).fill('code_ended')]);
});

test('asking for new codes buys no more than ten tries an hour and thirty a day', async () => {
  const { world, askForCode, check, recoveryCodes } = await givenGuardedAccount();
  async function guessTenTimes() {
    for (let tries = 0; tries < 10; tries += 1) {
      expect(await outcomeOf(check({ code: anotherCode(await askForCode()) }))).toBe('wrong_code');
    }
  }

  await guessTenTimes();
  await expect(check({ code: await askForCode() })).rejects.toThrow('Try again in an hour.');
  for (const round of [guessTenTimes, guessTenTimes, askForCode]) {
    wait(world, HOUR);
    await round();
  }
  await expect(check({ code: await askForCode() })).rejects.toThrow('Try again tomorrow.');
  expect(await outcomeOf(check({ recoveryCode: recoveryCodes[0] }))).toBe('allowed');
});

test('a restart keeps the code that was sent, and a resend ends it', async () => {
  const { world, withPassword, askForCode, check } = await givenGuardedAccount();
  const first = await askForCode();

  wait(world, 10 * SECOND);
  const early = await withPassword('account.sendSecondFactor', { resend: true });
  wait(world, MINUTE);
  const restarted = await withPassword('account.sendSecondFactor');

  expect(early).toEqual({ channel: 'email', sentTo: 't•••@example.com', resendInMs: 20 * SECOND });
  expect(restarted.resendInMs).toBe(0);
  const second = await askForCode();
  expect(await outcomeOf(check({ code: first }))).toBe('wrong_code');
  expect(await outcomeOf(check({ code: second }))).toBe('allowed');
});

test('one address gets five codes an hour, and a stranger cannot use them up', async () => {
  const { world, maya, askForCode } = await givenGuardedAccount();
  const pester = () => world.callAs()('account.sendSignInCode', { contact: maya.email, resend: true });
  wait(world, HOUR);

  for (const ask of [pester, askForCode]) {
    const outcomes = [];
    for (let count = 0; count < 6; count += 1) {
      outcomes.push(await outcomeOf(ask()));
      wait(world, MINUTE);
    }
    expect(outcomes).toEqual([...Array(5).fill('allowed'), 'too_many']);
  }
});

test('a code goes to the address that the server holds, whatever the login’s has become', async () => {
  const { world, maya, check, askForCode } = await givenGuardedAccount();
  const email = `thief-${maya.email}`;
  await world.auth.updateUser(maya.uid, { email });

  await world.callAs({ uid: maya.uid, email })('account.sendSecondFactor');

  expect(await messagesTo(world, email)).toEqual([]);
  expect(await outcomeOf(check({ code: await askForCode() }))).toBe('allowed');
});

test('a code that could not be sent says so, and can be asked for again at once', async () => {
  const { world, askForCode, check } = await givenGuardedAccount();
  await world.services.mail.setDown(true);
  expect(await outcomeOf(askForCode())).toBe('not_sent');
  expect(world.errors.splice(0)).toHaveLength(1);

  await world.services.mail.setDown(false);
  expect(await outcomeOf(check({ code: await askForCode() }))).toBe('allowed');
});
