import { contactOf } from '@doorsill/domain/account/addresses.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { sendCode } from '../../services/account/codes.js';
import { issueToken } from '../../services/account/logins.js';
import { proveSecondFactor } from '../../services/account/secondFactor.js';

export function sendSecondFactor(context, { resend }) {
  const { uid, user } = context;
  if (!user.twoFactorEnabled) throw new Refusal('signed_out', 'Two-factor is off now. Sign in again.');
  const to = contactOf(user, user.twoFactorChannel);
  return sendCode(context, { purpose: 'secondFactor', subject: uid, to, resend });
}

export async function checkSecondFactor(context, proof) {
  await proveSecondFactor(context, 'secondFactor', proof);
  return { token: await issueToken(context, context.user) };
}
