import { buildStaff } from '../../../dev/sample/recordBuilders';
import { ACCOUNTS, getAccount } from '../../../dev/testAccounts';
import { createMemoryBackend } from '../../support/memoryBackend';
import { createMemoryRemote } from './memoryRemote';
import type { TestServer } from './TestServer';
import { startVirtualTime } from './time';

/** The real backend modules in memory. Time is virtual until the server is closed. */
export function startMemoryServer() {
  const stopVirtualTime = startVirtualTime();
  let stampAgeMs = 0;
  const backend = createMemoryBackend({ getCurrentTime: () => Date.now() - stampAgeMs });
  const { database } = backend;
  const admin = getAccount('admin');

  database.subscribeToCommits(() => (stampAgeMs = 0));
  database.insertRecords({
    staff: ACCOUNTS.map(({ password: _password, ...profile }) => buildStaff(profile)),
  });

  const server: TestServer = {
    database,
    insertRecords: database.insertRecords,
    connect: async ({ id }) => createMemoryRemote(backend, id),
    submitEditAsAdmin: (payload) => backend.submitEdit(admin, payload),
    callFunctionAsAdmin: (name, request) => backend.callFunction(admin, name, request),
    // The in-memory remote takes the claim from the staff document.
    setRoleClaim: () => Promise.resolve(),
    deliverTriggers: backend.deliverTriggers,
    getLatencyMs: (random) => random.nextInteger(1, random.nextBoolean(0.05) ? 2000 : 60),
    close: stopVirtualTime,
  };
  return {
    ...server,
    pendingEvents: backend.pendingEvents,
    runJob: backend.runJob,
    /** The next commit carries a stamp from `ageMs` ago, like a transaction that took that long. */
    backdateNextCommit: (ageMs) => void (stampAgeMs = ageMs),
  };
}
