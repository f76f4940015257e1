import { randomBytes } from 'node:crypto';
import { readRecoveryCode } from '@doorsill/domain/account/codes.js';
import { HOUR } from '@doorsill/domain/durations.js';
import { invalidField } from '@doorsill/domain/refusal.js';
import { atomically } from '../atomic.js';
import { spendAllowance } from '../rateLimit.js';
import { hashOf, spendCode } from './codes.js';
import { announceChange } from './messages.js';

const RECOVERY_CODE_COUNT = 8;
const RECOVERY_TRIES = { max: 5, windowMs: HOUR, message: 'That’s too many tries. Try again in an hour.' };

const recoveryPath = (uid) => `recoveryCodes/${uid}`;

const newRecoveryCode = () => readRecoveryCode(randomBytes(6).toString('hex'));

/** Turns two-factor on for a channel, or off for null. A new key shuts out every token issued so far. */
export function setTwoFactor(context, channel) {
  const { uid } = context;
  const recoveryCodes = Array.from({ length: channel ? RECOVERY_CODE_COUNT : 0 }, newRecoveryCode);
  const twoFactorKey = channel && randomBytes(24).toString('hex');

  return atomically(context, async (work) => {
    await work.get(recoveryPath(uid));
    work.save(recoveryPath(uid), { hashes: recoveryCodes.map((code) => hashOf(uid, code)) });
    work.update(`users/${uid}`, {
      twoFactorEnabled: channel !== null,
      twoFactorChannel: channel,
      twoFactorKey,
      recoveryCodesLeft: recoveryCodes.length,
    });
    return { twoFactorKey, recoveryCodes };
  });
}

async function spendRecoveryCode(context, recoveryCode) {
  const { uid, user } = context;
  const wasRight = await atomically(context, async (work) => {
    await spendAllowance(work, context, { ...RECOVERY_TRIES, key: `recovery tries by ${uid}` });
    const hashes = (await work.get(recoveryPath(uid)))?.hashes ?? [];
    const left = hashes.filter((hash) => hash !== hashOf(uid, recoveryCode));
    if (left.length === hashes.length) return false;
    work.update(recoveryPath(uid), { hashes: left });
    work.update(`users/${uid}`, { recoveryCodesLeft: left.length });
    return true;
  });
  if (!wasRight) throw invalidField('recoveryCode', 'That recovery code isn’t right, or has been used.');
  await announceChange(context, user, 'A Doorsill recovery code was used');
}

/** Takes the code that was sent for `purpose`, or else one of the caller's recovery codes. */
export const proveSecondFactor = (context, purpose, { code, recoveryCode }) =>
  recoveryCode
    ? spendRecoveryCode(context, recoveryCode)
    : spendCode(context, { purpose, subject: context.uid, code });
