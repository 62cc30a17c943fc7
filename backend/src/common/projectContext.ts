import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirestoreDatabase } from './firestoreDatabase';

/** Connects to the project that the Admin SDK's standard environment variables name. */
export function createProjectContext() {
  const app = initializeApp();
  return {
    auth: getAuth(app),
    database: createFirestoreDatabase(getFirestore(app)),
    getCurrentTime: Date.now,
  };
}
