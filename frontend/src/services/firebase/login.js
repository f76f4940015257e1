import { onIdTokenChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';

export const loginOperations = (auth) => ({
  // A custom token for the same user changes the token but not the auth state.
  watch: (listener) => onIdTokenChanged(auth, (user) => listener(user?.uid ?? null)),
  async idToken() {
    await auth.authStateReady();
    return auth.currentUser?.getIdToken();
  },
  withPassword: (email, password) => signInWithEmailAndPassword(auth, email, password),
  signOut: () => signOut(auth),
});
