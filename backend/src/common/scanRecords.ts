import { readField, type CollectionName, type RecordOf } from '@sampan/domain/records/collections';
import type { QueryValue } from '@sampan/domain/records/query';

import type { DocumentReader } from './database';
import { queryRecords, type RecordQuery } from './records';

const PAGE_SIZE = 2000;

/** Yields every live record of a query, holding one page at a time. `orderBy` must end with `id`. */
export async function* scanLiveRecords<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  { filters, orderBy = [['id', 'asc']] }: Pick<RecordQuery, 'filters' | 'orderBy'> = {},
): AsyncGenerator<RecordOf<Name>> {
  let startAfter: QueryValue[] | undefined;
  do {
    const page = await queryRecords(reader, collection, {
      filters,
      orderBy,
      startAfter,
      limit: PAGE_SIZE,
    });
    yield* page.filter((record): record is RecordOf<Name> => !record.deleted);
    const lastRecord = page[PAGE_SIZE - 1];
    startAfter = lastRecord && orderBy.map(([field]) => readField(lastRecord, field) as QueryValue);
  } while (startAfter);
}
