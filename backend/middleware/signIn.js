import { Refusal } from '@doorsill/domain/refusal.js';
import { readRecord } from '../services/records.js';

const signedOut = () => new Refusal('signed_out', 'Sign in to continue.');

/**
 * Decides whether the caller may run an action, by its `access`:
 * - `user`, the default: signed in, past the second factor, with a profile.
 * - `landlord`: the same, holding that role.
 * - `newcomer`: the same, but the profile may not exist yet.
 * - `anyone`: no check. Only for the steps that come before a full sign-in.
 */
export async function identifyCaller(context, { token, ip } = {}, access = 'user') {
  const uid = token?.uid ?? null;
  const user = uid && (await readRecord(context, `users/${uid}`));
  const pastSecondFactor = Boolean(uid) && (!user?.twoFactorKey || user.twoFactorKey === token.twoFactorKey);
  const caller = { uid, user, token, ip, pastSecondFactor };

  if (access === 'anyone') return caller;
  if (!uid) throw signedOut();
  if (!pastSecondFactor) throw new Refusal('second_factor', 'Enter your sign-in code to continue.');
  if (!user && access !== 'newcomer') throw signedOut();
  if (access === 'landlord' && !user.roles.includes('landlord')) {
    throw new Refusal('forbidden', 'Only a landlord can do this.');
  }
  return caller;
}
