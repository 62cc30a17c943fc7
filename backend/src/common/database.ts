import type { DocumentData } from '@sampan/domain/records/documentCodec';
import type { QuerySpec } from '@sampan/domain/records/query';
import type { DocumentWrite } from '@sampan/domain/records/writes';

export interface DocumentQuery extends QuerySpec {
  /** The only fields that the caller reads, besides `id`. */
  select?: string[];
}

export interface DocumentReader {
  getDocument(path: string): Promise<DocumentData | undefined>;
  queryDocuments(query: DocumentQuery): Promise<DocumentData[]>;
}

/** Writes are buffered until the callback returns, so a read may follow a write but cannot see it. */
export interface Transaction extends DocumentReader {
  writeDocument(write: DocumentWrite): void;
  deleteDocument(path: string): void;
}

/** The part of Firestore that the modules use. */
export interface Database extends DocumentReader {
  countDocuments(query: QuerySpec): Promise<number>;
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** Documents per transaction of a bulk job: 200 records of the largest size stay under 10 MiB. */
export const BATCH_SIZE = 200;

/** Repeats `processBatch`, which returns its document count, until a batch is not full. */
export async function runInBatches(
  database: Database,
  processBatch: (transaction: Transaction) => Promise<number>,
  batchSize = BATCH_SIZE,
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await database.runTransaction(processBatch);
  } while (documentCount >= batchSize);
}

export function deleteDocuments(database: Database, query: QuerySpec): Promise<void> {
  return runInBatches(database, async (transaction) => {
    const documents = await transaction.queryDocuments({ ...query, limit: BATCH_SIZE });
    for (const { id } of documents) transaction.deleteDocument(`${query.collection}/${String(id)}`);
    return documents.length;
  });
}
