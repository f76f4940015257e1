import { contactOf } from '@doorsill/domain/account/addresses.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { sendCode, spendCode } from '../../services/account/codes.js';
import { issueToken } from '../../services/account/logins.js';
import { announceChange } from '../../services/account/messages.js';
import { proveSecondFactor, setTwoFactor } from '../../services/account/secondFactor.js';
import { removeDevices } from '../../services/notices/devices.js';

/** While two-factor is on, the code goes where its codes go, whichever channel is asked for. */
export function sendTwoFactorCode(context, { channel, resend }) {
  const { uid, user } = context;
  const to = contactOf(user, user.twoFactorChannel ?? channel);
  if (!user.hasPassword) throw new Refusal('no_password', 'Set a password first. A code is the second step.');
  if (!to.address) throw new Refusal('no_phone', 'Add a mobile number in your profile first.');
  return sendCode(context, { purpose: 'twoFactor', subject: uid, to, resend });
}

/** Where it is on already, this renews the key and the recovery codes. */
export async function turnOnTwoFactor(context, { code }) {
  const { uid, user } = context;
  const { channel } = await spendCode(context, { purpose: 'twoFactor', subject: uid, code });
  const { twoFactorKey, recoveryCodes } = await setTwoFactor(context, channel);
  await removeDevices(context, uid);
  const change = user.twoFactorEnabled ? 'recovery codes were replaced' : 'two-factor sign-in was turned on';
  await announceChange(context, user, `Your Doorsill ${change}`);
  return { recoveryCodes, token: await issueToken(context, { id: uid, twoFactorKey }) };
}

export async function turnOffTwoFactor(context, proof) {
  await proveSecondFactor(context, 'twoFactor', proof);
  await setTwoFactor(context, null);
  await announceChange(context, context.user, 'Your Doorsill two-factor sign-in was turned off');
}
