import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { databaseOperations } from './database';
import { loginOperations } from './login';
import { persistence } from './persistence';

const CALL_TIMEOUT_MS = 25_000;

export function connect({ emulators, ...options }) {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  const db = getFirestore(app);
  const functions = getFunctions(app);

  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  // The SDK would send an undefined value as null, where JSON leaves it out.
  const callFunction = async (name, data) =>
    (await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(JSON.parse(JSON.stringify(data))))
      .data;

  return { login: loginOperations(auth), ...databaseOperations(db), callFunction };
}
