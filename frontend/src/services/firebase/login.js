import { invalidField, Refusal } from '@doorsill/domain/refusal.js';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { noReply } from '../../utils/errors';

// One answer for all of these, so that it never tells whether an address has an account.
const MISMATCHES = ['invalid-credential', 'wrong-password', 'user-not-found', 'user-disabled'].map(
  (name) => `auth/${name}`,
);

const REFUSALS = {
  'auth/network-request-failed': noReply,
  'auth/too-many-requests': () =>
    new Refusal('too_many', 'Too many tries. Wait a few minutes and try again.'),
  'auth/invalid-email': () => invalidField('email', 'Check this email address.'),
  'auth/email-already-in-use': () =>
    invalidField(
      'email',
      'This email can’t start a new account. If it’s yours, sign in or reset your password.',
    ),
  'auth/password-does-not-meet-requirements': () => invalidField('password', 'Choose a stronger password.'),
};

const noMatch = () =>
  new Refusal('invalid', 'That email and password don’t match. Check both and try again.');

async function explaining(attempt, mismatch = noMatch) {
  try {
    await attempt;
  } catch (error) {
    throw MISMATCHES.includes(error.code) ? mismatch() : (REFUSALS[error.code]?.() ?? error);
  }
}

export const loginOperations = (auth) => ({
  // A custom token for the same user changes the token but not the auth state.
  watch: (listener) => onIdTokenChanged(auth, (user) => listener(user?.uid ?? null)),
  async idToken() {
    await auth.authStateReady();
    return auth.currentUser?.getIdToken();
  },
  create: (email, password) => explaining(createUserWithEmailAndPassword(auth, email, password)),
  withPassword: (email, password) => explaining(signInWithEmailAndPassword(auth, email, password)),
  withToken: (token) => explaining(signInWithCustomToken(auth, token)),
  /** Leaves a password-only token, without the claim that two-factor asks for. */
  async changePassword(currentPassword, password) {
    const user = auth.currentUser;
    await explaining(
      reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, currentPassword)),
      () => invalidField('currentPassword', 'That isn’t your current password.'),
    );
    await explaining(updatePassword(user, password));
  },
  signOut: () => signOut(auth),
});
