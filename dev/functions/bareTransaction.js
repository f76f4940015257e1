import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

/** The benchmark's yardstick for preview and confirm: five documents read and written, and nothing else. */
export const bareTransaction = onCall(() => {
  const db = getFirestore();
  const documents = [1, 2, 3, 4, 5].map((number) => db.doc(`settings/yardstick${number}`));
  return db.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...documents)) {
      transaction.set(snapshot.ref, { count: (snapshot.get('count') ?? 0) + 1 });
    }
  });
});
