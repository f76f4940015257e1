import { Refusal } from '@doorsill/domain/refusal.js';
import { sendCode, spendCode } from '../../services/account/codes.js';
import { accountAt, hasPassword, issueToken, loginFields } from '../../services/account/logins.js';
import { lookUpInvite } from '../../services/invites/lookUpInvite.js';

async function recipientOf(context, { contact, inviteCode }) {
  const { channel, address } = contact ?? (await lookUpInvite(context, inviteCode)).invite;
  return { channel, address };
}

// Anyone can make a login with another's email, so one that was never proved must not be handed to its owner.
const isShutToCodes = ({ login, user, moved }, { channel }) =>
  login &&
  (hasPassword(login) ||
    user?.hasPassword ||
    moved ||
    login.disabled ||
    (channel === 'email' && !login.emailVerified));

export async function sendSignInCode(context, { resend, ...input }) {
  const to = await recipientOf(context, input);
  const withheld = isShutToCodes(await accountAt(context, to), to);
  return sendCode(context, { purpose: 'signIn', subject: to.address, to, resend, withheld });
}

/** Signs in whoever proves an address, and makes a login for one that has none. The token has no two-factor key. */
export async function checkSignInCode(context, { code, ...input }) {
  const to = await recipientOf(context, input);
  await spendCode(context, { purpose: 'signIn', subject: to.address, code });

  const account = await accountAt(context, to);
  if (isShutToCodes(account, to)) throw new Refusal('forbidden', 'Sign in with your email and password.');
  const { uid } = account.login ?? (await context.auth.createUser(loginFields(to)));
  return { token: await issueToken(context, { id: uid }) };
}
