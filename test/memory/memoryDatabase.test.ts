import { INCREMENT, SERVER_TIMESTAMP } from '@sampan/domain/records/documentCodec';
import { beforeEach, expect, test } from 'vitest';

import { createMemoryDatabase } from '../support/memoryDatabase';

let database;

beforeEach(() => {
  database = createMemoryDatabase(() => 500);
  database.insertRecords({
    items: [
      { id: 'a', rank: 2, tags: ['x'] },
      { id: 'b', rank: 2, tags: ['x', 'y'] },
      { id: 'c', rank: 1, tags: [] },
      { id: 'd', rank: null },
      { id: 'e' },
    ],
  });
});

async function queryIds(query) {
  const documents = await database.queryDocuments({ collection: 'items', ...query });
  return documents.map(({ id }) => id).join('');
}

function commitWrites(...writes) {
  return database.runTransaction(async (transaction) => writes.forEach(transaction.writeDocument));
}

test.each([
  [
    'orders null first and omits documents without the field',
    { orderBy: [['rank', 'asc']] },
    'dcab',
  ],
  ['breaks ties by id in the last direction', { orderBy: [['rank', 'desc']], limit: 3 }, 'bac'],
  ['orders by a range-filtered field', { filters: [['rank', '>', 0]] }, 'cab'],
  ['continues after a cursor', { orderBy: [['rank', 'asc']], startAfter: [1] }, 'ab'],
  ['matches an array element', { filters: [['tags', 'array-contains', 'y']] }, 'b'],
  ['matches any of several values', { filters: [['rank', 'in', [1, null]]] }, 'cd'],
])('a query %s', async (_name, query, expectedIds) => {
  expect(await queryIds(query)).toBe(expectedIds);
});

test('an equality query sees a write made after its index was built', async () => {
  const query = { filters: [['rank', '==', 2]] };
  await queryIds(query);
  await commitWrites(
    { operation: 'update', path: 'items/a', data: { rank: 3 } },
    { operation: 'update', path: 'items/c', data: { rank: 2 } },
  );
  expect(await queryIds(query)).toBe('bc');
});

test('an update resolves sentinels and keeps other fields', async () => {
  const data = { rank: INCREMENT, syncAt: SERVER_TIMESTAMP };
  await commitWrites({ operation: 'update', path: 'items/c', data });
  expect(await database.getDocument('items/c')).toEqual({
    id: 'c',
    rank: 2,
    tags: [],
    syncAt: 500,
  });
});

test.each([
  ['an undefined value', { operation: 'set', path: 'items/g', data: { list: [{ a: undefined }] } }],
  ['an update of a missing document', { operation: 'update', path: 'items/g', data: {} }],
])('%s fails the whole transaction', async (_name, invalidWrite) => {
  const validWrite = { operation: 'set', path: 'items/f', data: {} };
  await expect(commitWrites(validWrite, invalidWrite)).rejects.toThrow('items/g');
  expect(await queryIds({})).toBe('abcde');
});
