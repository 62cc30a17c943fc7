import { deleteApp } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { connectClient } from '../../support/client';
import { admin, resetServer, server } from '../../support/server';
import type { TestServer } from './TestServer';

/** The emulators, reached through the app's own Firebase layer. */
export async function startEmulatorServer(): Promise<TestServer> {
  await resetServer();
  const adminClient = await connectClient(admin);
  const clients = [adminClient];

  return {
    database: server.database,
    insertRecords: server.insertRecords,
    async connect(account) {
      const client = await connectClient(account);
      clients.push(client);
      return client.remote;
    },
    submitEditAsAdmin: adminClient.submitEdit,
    callFunctionAsAdmin: adminClient.callFunction,
    setRoleClaim: (staffId, role) => server.auth.setCustomUserClaims(staffId, { role }),
    deliverTriggers: () => Promise.resolve(),
    getLatencyMs: () => 0,
    // The Firestore emulator sometimes sends a gRPC frame with a wrong length. The SDK then backs off
    // for up to 90 seconds, or waits for bytes that never come.
    async restartStreams() {
      await Promise.all(
        clients.flatMap(({ firebase: { streamingFirestore } }) => [
          disableNetwork(streamingFirestore),
          enableNetwork(streamingFirestore),
        ]),
      );
    },
    async close() {
      await Promise.all(clients.map(({ firebase }) => deleteApp(firebase.auth.app)));
    },
  };
}
