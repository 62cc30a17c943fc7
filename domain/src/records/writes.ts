import type { Tombstone } from './base';
import type { CollectionName, RecordOf, StoredRecord } from './collections';
import { INCREMENT, SERVER_TIMESTAMP, type DocumentData } from './documentCodec';

type SyncField = 'id' | 'syncAt' | 'revision' | 'deleted';
type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;
export type RecordFields<Name extends CollectionName> = OmitFromEach<RecordOf<Name>, SyncField>;

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export interface RecordWrite extends RecordKey {
  operation: 'set' | 'update';
  fields: DocumentData;
}

export interface DocumentWrite {
  operation: 'set' | 'update';
  path: string;
  data: DocumentData;
}

export function getRecordPath({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

/** Creates a record, or replaces the version whose revision is `previousRevision`. */
export function setRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: RecordFields<Name>,
  previousRevision = 0,
): RecordWrite {
  const revision = previousRevision + 1;
  return { operation: 'set', collection, id, fields: { ...fields, deleted: false, revision } };
}

export function updateRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Partial<RecordFields<Name>>,
): RecordWrite {
  return { operation: 'update', collection, id, fields };
}

/** Replaces `record` with a tombstone that holds only `retainedFields`. */
export function deleteRecord(
  collection: CollectionName,
  record: { id: string; revision: number },
  retainedFields: Omit<Tombstone, SyncField> = {},
): RecordWrite {
  const fields = { ...retainedFields, deleted: true, revision: record.revision + 1 };
  return { operation: 'set', collection, id: record.id, fields };
}

/** Adds the `syncAt` and `revision` that every write of a replicated record must carry. */
export function toDocumentWrite(write: RecordWrite): DocumentWrite {
  const { id: _id, ...fields } = write.fields;
  const revision = write.operation === 'update' ? INCREMENT : fields.revision;
  return {
    operation: write.operation,
    path: getRecordPath(write),
    data: { ...fields, revision, syncAt: SERVER_TIMESTAMP },
  };
}

/** The record that `write` will produce, for display before the server has applied it. */
export function previewWrite(current: StoredRecord | undefined, write: RecordWrite): StoredRecord {
  const unchangedFields = write.operation === 'update' ? current : { syncAt: 0 };
  return { ...unchangedFields, ...write.fields, id: write.id } as StoredRecord;
}
