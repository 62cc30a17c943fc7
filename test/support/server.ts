import { parseStoredRecord } from '@sampan/domain/records/collections';

import { ACCOUNTS, getAccount } from '../../dev/testAccounts';
import { connectEmulatorAdmin } from '../../dev/tooling/emulatorAdmin';
import { TEST_PORTS } from './testPorts';

export const server = connectEmulatorAdmin(TEST_PORTS);

export const [admin, manager, amy, ben, carmen] = ['admin', 'manager', 'amy', 'ben', 'carmen'].map(
  getAccount,
);

/** Leaves only the accounts of dev/accounts.json, or `accounts`. */
export async function resetServer(accounts = ACCOUNTS) {
  await Promise.all([server.deleteAllDocuments(), server.deleteAllAccounts()]);
  await server.createAccounts(accounts);
}

/** For tests that write many follow-ups. Deleting those at the next reset would run triggers too. */
export function runTestsWithoutTriggers(runTests) {
  return server.runWithoutTriggers(() => runTests().finally(server.deleteAllDocuments));
}

export async function readRecord(collection, id) {
  const data = await server.database.getDocument(`${collection}/${id}`);
  return data && parseStoredRecord(collection, data);
}

export async function listLiveRecords(collection) {
  const documents = await server.database.queryDocuments({ collection });
  return documents
    .filter(({ deleted }) => !deleted)
    .map((data) => parseStoredRecord(collection, data));
}
