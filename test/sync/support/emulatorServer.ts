import { deleteApp } from 'firebase/app';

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
    async close() {
      await Promise.all(clients.map(({ firebase }) => deleteApp(firebase.auth.app)));
    },
  };
}
