import { contactOf } from '@doorsill/domain/account/addresses.js';
import { readRecord } from '../records.js';

/** The Firebase Auth user with this `{ uid }`, `{ email }` or `{ phoneNumber }`, or null. */
export const findLogin = async ({ auth }, identifier) => (await auth.getUsers([identifier])).users[0] ?? null;

export const hasPassword = (login) => login.providerData.some(({ providerId }) => providerId === 'password');

/** A proved address as the fields of a login. */
export const loginFields = ({ channel, address }) =>
  channel === 'email' ? { email: address, emailVerified: true } : { phoneNumber: address };

/**
 * The login at an address, and its user's record. A password is enough to give a login another email,
 * so `moved` says when our own record does not hold this address.
 */
export async function accountAt(context, { channel, address }) {
  const login = await findLogin(context, channel === 'email' ? { email: address } : { phoneNumber: address });
  const user = login && (await readRecord(context, `users/${login.uid}`));
  return { login, user, moved: Boolean(user) && contactOf(user, channel).address !== address };
}

/** Only for a caller who has passed every factor that the account has. */
export const issueToken = ({ auth }, { id, twoFactorKey }) =>
  auth.createCustomToken(id, twoFactorKey ? { twoFactorKey } : undefined);
