import { ADDRESS_FIELDS } from '@doorsill/domain/account/addresses.js';
import { invalidField } from '@doorsill/domain/refusal.js';
import { sendCode, spendCode } from '../../services/account/codes.js';
import { accountAt, issueToken, loginFields } from '../../services/account/logins.js';
import { announceChange } from '../../services/account/messages.js';

const CHANGES = { email: 'An email was added', sms: 'A new mobile number was added' };

// Whoever holds an unlocked phone must not be able to send reset links or two-factor codes to themselves.
function requireChangeable(user, { channel, address }) {
  if (channel === 'email' && user.email) throw invalidField('email', 'Your account already has an email.');
  if (channel === user.twoFactorChannel)
    throw invalidField('phone', 'Your sign-in codes go to your present number. Turn two-factor off first.');
  if (address === user.phone) throw invalidField('phone', 'That is already your number.');
}

export async function sendAddressCode(context, { contact, resend }) {
  requireChangeable(context.user, contact);
  const { login } = await accountAt(context, contact);
  const withheld = login && login.uid !== context.uid;
  return sendCode(context, { purpose: 'address', subject: context.uid, to: contact, resend, withheld });
}

/** A change to a login can end its session, so the answer carries a new token. */
export async function confirmAddress(context, { code }) {
  const { auth, db, uid, user } = context;
  const proved = await spendCode(context, { purpose: 'address', subject: uid, code });
  requireChangeable(user, proved);

  await auth.updateUser(uid, loginFields(proved));
  await db.doc(`users/${uid}`).update({ [ADDRESS_FIELDS[proved.channel]]: proved.address });
  await announceChange(context, user, `${CHANGES[proved.channel]} to your Doorsill account`);
  return { token: await issueToken(context, user) };
}
