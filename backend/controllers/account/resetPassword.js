import { Refusal } from '@doorsill/domain/refusal.js';
import { sendCode, spendCode } from '../../services/account/codes.js';
import { accountAt, loginFields } from '../../services/account/logins.js';
import { announceChange } from '../../services/account/messages.js';
import { removeDevices } from '../../services/notices/devices.js';

const linkEnded = () => new Refusal('link_ended', 'This link has expired or has been used.');

export async function sendPasswordReset(context, { email }) {
  const to = { channel: 'email', address: email };
  const { login, moved } = await accountAt(context, to);
  const withheld = !login || moved;
  await sendCode(context, {
    purpose: 'reset',
    subject: withheld ? email : login.uid,
    to,
    resend: true,
    withheld,
  });
}

/** Signs nobody in: the new password does that, and two-factor then asks for its code as usual. */
export async function resetPassword(context, { uid, secret, password }) {
  const { auth, db } = context;
  const to = await spendCode(context, { purpose: 'reset', subject: uid, code: secret }).catch((error) => {
    throw error instanceof Refusal ? linkEnded() : error;
  });
  const { login, user } = await accountAt(context, to);
  if (login?.uid !== uid) throw linkEnded();

  await auth.updateUser(uid, { ...loginFields(to), password });
  await removeDevices(context, uid);
  if (user) {
    await db.doc(`users/${uid}`).update({ hasPassword: true });
    await announceChange(context, user, 'Your Doorsill password was changed');
  }
  return { email: to.address };
}
