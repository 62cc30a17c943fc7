import { getReceiptPath } from '@sampan/domain/edits/edit';
import { CURSOR_OVERLAP_MS } from '@sampan/mobile/src/services/sync/Downloader';
import { expect, test } from 'vitest';

import { checkModel, listSeeds } from './model/checkModel';
import { EDIT_COMMANDS } from './model/editCommands';
import { DEVICE_COMMANDS, MEMORY_SERVER_COMMANDS } from './model/faultCommands';
import { MANAGER_COMMANDS } from './model/managerCommands';
import { startMemoryServer } from './support/memoryServer';

const TIMEOUT_PER_SEED_MS = 2000;

const seeds = listSeeds(200);
const timeout = Math.max(120_000, seeds.length * TIMEOUT_PER_SEED_MS);
const modelOptions = {
  startServer: startMemoryServer,
  commands: [...EDIT_COMMANDS, ...MANAGER_COMMANDS, ...DEVICE_COMMANDS, ...MEMORY_SERVER_COMMANDS],
  maxCommandCount: 100,
  seeds,
};

test(`four devices converge and lose no edit, for ${seeds.length} seeds`, { timeout }, async () => {
  await checkModel({ ...modelOptions, shrinks: true });
});

function removeReceipts(remote, { database }) {
  const deleteReceipt = (path) =>
    database.runTransaction(async (transaction) => transaction.deleteDocument(path));
  return {
    ...remote,
    commitWrites: (writes) =>
      remote.commitWrites(writes.filter(({ path }) => !path.includes('/receipts/'))),
    submitEdit: (edit) =>
      remote.submitEdit(edit).finally(() => deleteReceipt(getReceiptPath(edit))),
  };
}

function removeRevocations(remote) {
  const rewriteQuery = (query) =>
    query.collection === 'revocations' ? { ...query, limit: 0 } : query;
  return {
    ...remote,
    fetchDocuments: (query) => remote.fetchDocuments(rewriteQuery(query)),
    listen: (query, observer) => remote.listen(rewriteQuery(query), observer),
  };
}

function removeCursorOverlap(remote) {
  const rewriteFilter = ([field, operator, value]) => [
    field,
    operator,
    field === 'syncAt' ? value + CURSOR_OVERLAP_MS : value,
  ];
  return {
    ...remote,
    listen: (query, observer) =>
      remote.listen({ ...query, filters: query.filters.map(rewriteFilter) }, observer),
  };
}

test.each([
  ['receipts', removeReceipts, /was applied/],
  ['revocations', removeRevocations, /differ from the server's/],
  ['the cursor overlap', removeCursorOverlap, /differ from the server's/],
])('the model fails without %s', async (_mechanism, wrapRemote, expectedMessage) => {
  await expect(checkModel({ ...modelOptions, wrapRemote, shrinks: false })).rejects.toMatchObject({
    cause: { message: expect.stringMatching(expectedMessage) },
  });
});
