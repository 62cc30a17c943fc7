import { randomUUID } from 'node:crypto';

import { createFirebaseClient } from '@sampan/mobile/src/services/firebase/client';
import { createRemoteStore } from '@sampan/mobile/src/services/firebase/remoteStore';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { setLogLevel } from 'firebase/firestore/lite';

import { LOOPBACK_HOST } from '../../dev/addresses';
import { connectEmulators, EMULATOR_SETTINGS } from '../../dev/app/connectEmulators';
import { TEST_PORTS } from './testPorts';

// The SDK logs a warning for each denied request, and these tests provoke hundreds.
setLogLevel('error');

/** The app's Firebase layer in Node, signed in as `account`, or signed out without one. */
export async function connectClient(account?) {
  const firebase = createFirebaseClient(EMULATOR_SETTINGS, inMemoryPersistence, randomUUID());
  connectEmulators(firebase, LOOPBACK_HOST, TEST_PORTS);
  if (account) await signInWithEmailAndPassword(firebase.auth, account.email, account.password);
  const userId = firebase.auth.currentUser?.uid ?? 'anonymous';
  const remote = createRemoteStore(firebase, userId);
  const buildEdit = (payload) => ({
    id: randomUUID(),
    actorId: userId,
    createdAt: Date.now(),
    payload,
  });

  return {
    firebase,
    remote,
    userId,
    buildEdit,
    submitEdit: (payload) => remote.submitEdit(buildEdit(payload)),
    /** Rejects with the SDK's own error, which has `code` and `details`. */
    callFunction: async (name, request?) =>
      (await httpsCallable(firebase.functions, name, { timeout: 300_000 })(request)).data,
  };
}
