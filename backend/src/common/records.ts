import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  isLiveRecord,
  parseStoredRecord,
  type CollectionName,
  type RecordOf,
  type StoredRecord,
} from '@sampan/domain/records/collections';
import type { QuerySpec } from '@sampan/domain/records/query';
import { getRecordPath, toDocumentWrite, type RecordWrite } from '@sampan/domain/records/writes';

import type { DocumentReader, Transaction } from './database';

export type RecordQuery = Omit<QuerySpec, 'collection'>;

export async function getRecord<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  id: string,
): Promise<StoredRecord<Name> | undefined> {
  const data = await reader.getDocument(getRecordPath({ collection, id }));
  return data && parseStoredRecord(collection, data);
}

/** Rejects the request with `notFound` when the record is missing or deleted. */
export async function requireLiveRecord<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  id: string,
): Promise<RecordOf<Name>> {
  const record = await getRecord(reader, collection, id);
  if (!isLiveRecord(record)) throw new RequestRejectedError('notFound');
  return record as RecordOf<Name>;
}

/** Includes tombstones. */
export async function queryRecords<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  query: RecordQuery = {},
): Promise<StoredRecord<Name>[]> {
  const documents = await reader.queryDocuments({ collection, ...query });
  return documents.map((data) => parseStoredRecord(collection, data));
}

export async function queryLiveRecords<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  query: RecordQuery = {},
): Promise<RecordOf<Name>[]> {
  const records = await queryRecords(reader, collection, query);
  return records.filter((record): record is RecordOf<Name> => !record.deleted);
}

export function writeRecords(transaction: Transaction, writes: readonly RecordWrite[]): void {
  for (const write of writes) transaction.writeDocument(toDocumentWrite(write));
}
