import { FUNCTIONS_REGION } from '@sampan/domain/api/callable';
import type { FirebaseClient } from '@sampan/mobile/src/services/firebase/client';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectRestFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { PROJECT_ID, type Ports } from '../addresses';

/** The emulators accept any API key. */
export const EMULATOR_SETTINGS = { apiKey: 'emulator', projectId: PROJECT_ID };

export function connectEmulators(client: FirebaseClient, host: string, ports: Ports): void {
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.streamingFirestore, host, ports.firestore);
  connectRestFirestoreEmulator(client.restFirestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  client.functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
