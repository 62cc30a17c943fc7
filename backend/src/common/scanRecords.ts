import {
  parseStoredRecord,
  type CollectionName,
  type RecordOf,
} from '@sampan/domain/records/collections';
import type { DocumentData } from '@sampan/domain/records/documentCodec';
import type { QueryValue } from '@sampan/domain/records/query';

import type { DocumentQuery, DocumentReader } from './database';

const DEFAULT_PAGE_SIZE = 2000;

/** Yields every document of a query, holding one page at a time. `orderBy` must end with `id`. */
export async function* scanDocuments(
  reader: DocumentReader,
  { orderBy = [['id', 'asc']], ...query }: Omit<DocumentQuery, 'startAfter' | 'limit'>,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<DocumentData> {
  let startAfter: QueryValue[] | undefined;
  do {
    const page = await reader.queryDocuments({ ...query, orderBy, startAfter, limit: pageSize });
    yield* page;
    const lastDocument = page[pageSize - 1];
    startAfter = lastDocument && orderBy.map(([field]) => lastDocument[field] as QueryValue);
  } while (startAfter);
}

export async function* scanLiveRecords<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  query: Pick<DocumentQuery, 'filters' | 'orderBy'> = {},
): AsyncGenerator<RecordOf<Name>> {
  for await (const data of scanDocuments(reader, { ...query, collection })) {
    const record = parseStoredRecord(collection, data);
    if (!record.deleted) yield record;
  }
}
