import { expect, test } from 'vitest';
import {
  givenPhone,
  givenTwoFactor,
  latestCode,
  messagesTo,
  newPhoneNumber,
} from '../../../dev/scenarios/accounts.js';
import { openWorld } from '../../support/openWorld.js';
import { givenGuardedAccount, MAYA, outcomeOf } from './support.js';

test('turning it off takes a code sent for that purpose, and tells the owner', async () => {
  const { world, maya, withPassword, askForCode, check, recoveryCodes } = await givenGuardedAccount();
  const turnOff = (code) => outcomeOf(maya.call('account.turnOffTwoFactor', { code }));

  expect(await turnOff(await askForCode())).toBe('code_ended');
  expect(await turnOff()).toBe('invalid');
  await maya.call('account.sendTwoFactorCode');
  expect(await turnOff(await latestCode(world, maya.email))).toBe('allowed');

  expect((await messagesTo(world, maya.email))[0].subject).toContain('turned off');
  expect(await outcomeOf(withPassword('account.reviewDeletion'))).toBe('allowed');
  expect(await outcomeOf(check({ recoveryCode: recoveryCodes[0] }))).toBe('invalid');
});

test('renewing it shuts out the earlier token, its pushes and the recovery codes', async () => {
  const { world, maya, recoveryCodes, check } = await givenGuardedAccount();
  const onLostPhone = world.callAs({ ...maya.token });
  await onLostPhone('notices.registerDevice', { token: 'lost-phone' });

  await givenTwoFactor(world, maya);

  expect(await world.list('devices')).toEqual([]);
  expect(await outcomeOf(onLostPhone('account.reviewDeletion'))).toBe('second_factor');
  expect(await outcomeOf(maya.call('account.reviewDeletion'))).toBe('allowed');
  expect(await outcomeOf(check({ recoveryCode: recoveryCodes[0] }))).toBe('invalid');
});

test('a recovery code works once however it is typed, and guessing is limited', async () => {
  const { world, maya, recoveryCodes, check } = await givenGuardedAccount();
  const recoveryCode = ` ${recoveryCodes[0].toUpperCase().replaceAll('-', ' ').replaceAll('0', 'O')}`;
  const outcomes = [];

  for (let tries = 0; tries < 6; tries += 1) outcomes.push(await outcomeOf(check({ recoveryCode })));

  expect(outcomes).toEqual(['allowed', 'invalid', 'invalid', 'invalid', 'invalid', 'too_many']);
  expect((await world.read(`users/${maya.uid}`)).recoveryCodesLeft).toBe(7);
  expect(JSON.stringify(await world.list('recoveryCodes'))).not.toContain(recoveryCodes[1]);
});

test('codes by text stay with that number until two-factor is turned off', async () => {
  const world = openWorld();
  const maya = await world.signUp(MAYA);
  expect(await outcomeOf(maya.call('account.sendTwoFactorCode', { channel: 'sms' }))).toBe('no_phone');
  const phone = await givenPhone(world, maya);
  await givenTwoFactor(world, maya, 'sms');

  const byText = { channel: 'sms', sentTo: `•••-•••-${phone.slice(-4)}` };
  expect(await maya.call('account.sendSecondFactor')).toMatchObject(byText);
  expect(await maya.call('account.sendTwoFactorCode', { channel: 'email' })).toMatchObject(byText);
  await expect(givenPhone(world, maya, newPhoneNumber())).rejects.toThrow('Turn two-factor off first.');
});
