import {
  adminFieldValues,
  createFirestoreDatabase,
} from '@sampan/backend/src/common/firestoreDatabase';
import { FUNCTIONS_REGION } from '@sampan/domain/api/callable';
import { encodeDocument } from '@sampan/domain/records/documentCodec';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Account } from '../testAccounts';
import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../addresses';
import { buildStaff } from '../sample/recordBuilders';
import { OFFLINE_ENVIRONMENT } from './processes';

const WRITE_BATCH_SIZE = 500;
/** At 2 s each, these outlast the 60 s for which an abandoned transaction keeps its locks. */
const MAX_ATTEMPT_COUNT = 40;

async function sendRequest(method: string, url: string, attemptCount = 1): Promise<Response> {
  // The emulator may close a kept-alive connection while a test blocks the event loop.
  const response = await fetch(url, { method, headers: { Connection: 'close' } });
  // Firestore answers 409 while a trigger from the previous test still holds a lock.
  if (response.status === 409 && attemptCount < MAX_ATTEMPT_COUNT) {
    return sendRequest(method, url, attemptCount + 1);
  }
  if (!response.ok)
    throw new Error(`${method} ${url}: ${response.status} ${await response.text()}`);
  return response;
}

/** Unrestricted access to the emulators on `ports`, for seeding and for tests. */
export function connectEmulatorAdmin(ports: Ports) {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const getUrl = (port: number, path: string) => `http://${LOOPBACK_HOST}:${port}/${path}`;
  const getFunctionUrl = (name: string) =>
    getUrl(ports.functions, `${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`);

  /** Writes the records as they are, by collection, without new sync stamps. */
  async function insertRecords(recordsByCollection: Record<string, readonly { id: string }[]>) {
    const entries = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
      records.map(({ id, ...fields }) => ({ path: `${collection}/${id}`, fields })),
    );
    for (let start = 0; start < entries.length; start += WRITE_BATCH_SIZE) {
      const batch = firestore.batch();
      for (const { path, fields } of entries.slice(start, start + WRITE_BATCH_SIZE)) {
        batch.set(firestore.doc(path), encodeDocument(fields, adminFieldValues));
      }
      await batch.commit();
    }
  }

  return {
    auth,
    firestore,
    database: createFirestoreDatabase(firestore),
    insertRecords,
    getFunctionUrl,

    async runScheduledJobs() {
      await sendRequest('POST', getFunctionUrl('runScheduledJobs'));
    },

    async createAccounts(accounts: readonly Account[]) {
      await Promise.all(
        accounts.map(async ({ id, email, password, displayName, role }) => {
          await auth.createUser({ uid: id, email, password, displayName });
          await auth.setCustomUserClaims(id, { role });
        }),
      );
      await insertRecords({
        staff: accounts.map(({ password: _password, ...profile }) => buildStaff(profile)),
      });
    },

    async deleteAllDocuments() {
      const path = `emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
      await sendRequest('DELETE', getUrl(ports.firestore, path));
    },

    async deleteAllAccounts() {
      await sendRequest(
        'DELETE',
        getUrl(ports.auth, `emulator/v1/projects/${PROJECT_ID}/accounts`),
      );
    },

    /** For bulk writes, each of which would start a trigger. Reloading the functions takes seconds. */
    async runWithoutTriggers(task: () => Promise<void>) {
      await sendRequest('PUT', getUrl(ports.hub, 'functions/disableBackgroundTriggers'));
      try {
        await task();
      } finally {
        await sendRequest('PUT', getUrl(ports.hub, 'functions/enableBackgroundTriggers'));
      }
    },
  };
}

export type EmulatorAdmin = ReturnType<typeof connectEmulatorAdmin>;
