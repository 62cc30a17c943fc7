import type { Database, DocumentReader } from '@sampan/backend/src/common/database';
import {
  decodeDocument,
  INCREMENT,
  SERVER_TIMESTAMP,
  type DocumentData,
} from '@sampan/domain/records/documentCodec';
import type { DocumentWrite } from '@sampan/domain/records/writes';
import { SerialExecutor } from '@sampan/mobile/src/services/SerialExecutor';

import { MemoryCollection } from './memoryCollection';

type BufferedWrite = DocumentWrite | { operation: 'delete'; path: string };

export interface DocumentChange {
  collection: string;
  id: string;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

function splitPath(path: string) {
  const index = path.lastIndexOf('/');
  return { collection: path.slice(0, index), id: path.slice(index + 1) };
}

/** Deep-copies `value` and resolves its sentinels. `path` is for the error message. */
function resolveValue(
  value: unknown,
  previous: unknown,
  commitTime: number,
  path: string,
): unknown {
  if (value === undefined) throw new Error(`Cannot use undefined as a value in ${path}`);
  if (value === SERVER_TIMESTAMP) return commitTime;
  if (value === INCREMENT) return Number(previous ?? 0) + 1;
  if (typeof value !== 'object' || value === null) return value;

  const copy = (Array.isArray(value) ? [] : {}) as DocumentData;
  for (const [key, item] of Object.entries(value)) {
    copy[key] = resolveValue(item, (previous as DocumentData | undefined)?.[key], commitTime, path);
  }
  return copy;
}

function applyWrite(write: BufferedWrite, current: DocumentData | undefined, commitTime: number) {
  if (write.operation === 'delete') return undefined;
  if (write.operation === 'update' && !current) {
    throw new Error(`No document to update: ${write.path}`);
  }
  const retained = write.operation === 'update' ? current : undefined;
  const fields = resolveValue(write.data, retained, commitTime, write.path) as DocumentData;
  return { ...retained, ...fields, id: splitPath(write.path).id };
}

/** The backend's `Database` port in memory. Transactions run one at a time and commit atomically. */
export function createMemoryDatabase(getCurrentTime: () => number = () => Date.now()) {
  const collections = new Map<string, MemoryCollection>();
  const commitListeners = new Set<(changes: DocumentChange[]) => void>();
  const executor = new SerialExecutor();

  function getCollection(name: string): MemoryCollection {
    const collection = collections.get(name) ?? new MemoryCollection();
    collections.set(name, collection);
    return collection;
  }

  function findDocument(path: string) {
    const { collection, id } = splitPath(path);
    return getCollection(collection).documents.get(id);
  }

  function commitWrites(writes: readonly BufferedWrite[]): void {
    const commitTime = getCurrentTime();
    const changesByPath = new Map<string, DocumentChange>();
    for (const write of writes) {
      const before = findDocument(write.path);
      const earlierChange = changesByPath.get(write.path);
      const after = applyWrite(write, earlierChange ? earlierChange.after : before, commitTime);
      changesByPath.set(write.path, { ...splitPath(write.path), before, after });
    }

    const changes = [...changesByPath.values()];
    for (const { collection, id, after } of changes)
      getCollection(collection).putDocument(id, after);
    if (changes.length > 0) commitListeners.forEach((listener) => listener(changes));
  }

  const copyDocument = (document: DocumentData) => decodeDocument(String(document.id), document);
  const reader: DocumentReader = {
    async getDocument(path) {
      const document = findDocument(path);
      return document && copyDocument(document);
    },
    queryDocuments: async (query) =>
      getCollection(query.collection).runQuery(query).map(copyDocument),
  };

  const database: Database = {
    ...reader,
    countDocuments: async (query) => getCollection(query.collection).runQuery(query).length,
    runTransaction: (callback) =>
      executor.run(async () => {
        const writes: BufferedWrite[] = [];
        const result = await callback({
          ...reader,
          writeDocument: (write) => void writes.push(write),
          deleteDocument: (path) => void writes.push({ operation: 'delete', path }),
        });
        commitWrites(writes);
        return result;
      }),
  };

  return {
    ...database,

    /** Stores the records as they are, by collection, without notifying commit listeners. */
    insertRecords(recordsByCollection: Record<string, readonly { id: string }[]>): void {
      for (const [name, records] of Object.entries(recordsByCollection)) {
        for (const record of records) {
          const copy = resolveValue(record, undefined, getCurrentTime(), `${name}/${record.id}`);
          getCollection(name).putDocument(record.id, copy as DocumentData);
        }
      }
    },

    /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
    subscribeToCommits(listener: (changes: DocumentChange[]) => void): () => void {
      commitListeners.add(listener);
      return () => void commitListeners.delete(listener);
    },
  };
}
