import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export function connectFirebase() {
  const app = initializeApp();
  return { db: getFirestore(app), auth: getAuth(app) };
}
