import { FUNCTIONS_REGION } from '@sampan/domain/api/callable';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getRestFirestore,
  type Firestore as RestFirestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  /** Where `auth` keeps its credential between launches. */
  persistence: Persistence;
  /** For listeners only. */
  streamingFirestore: Firestore;
  /**
   * For reads and writes. Unlike the streaming SDK it has no write queue of its own, which would
   * resend an edit after the app's queue had timed it out or set it aside.
   */
  restFirestore: RestFirestore;
  functions: Functions;
  /** The base URL of the HTTP functions. The SDK does not expose the one that callables use. */
  functionsUrl: string;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    persistence,
    streamingFirestore: getFirestore(app),
    restFirestore: getRestFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
  };
}
