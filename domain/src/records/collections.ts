import * as z from 'zod';

import { customerSchema } from '../customers/schema';
import { followUpSchema } from '../follow-ups/schema';
import { categorySchema, libraryDocumentSchema, videoSchema } from '../library/schema';
import { NOTICE_RETENTION_DAYS, noticeSchema } from '../notices/schema';
import { scheduleEntrySchema } from '../schedule/schema';
import { serviceRecordSchema } from '../service-records/schema';
import { staffSchema } from '../staff/schema';
import { templateSchema } from '../templates/schema';
import { firmSettingsSchema } from '../today/firmSettings';
import { tombstoneSchema, type Tombstone } from './base';
import { revocationSchema } from './revocation';

const RECORD_SCHEMAS = {
  customers: customerSchema,
  staff: staffSchema,
  firmSettings: firmSettingsSchema,
  followUps: followUpSchema,
  scheduleEntries: scheduleEntrySchema,
  serviceRecords: serviceRecordSchema,
  notices: noticeSchema,
  templates: templateSchema,
  categories: categorySchema,
  videos: videoSchema,
  documents: libraryDocumentSchema,
  revocations: revocationSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
type RecordTypes = { [Name in CollectionName]: z.output<(typeof RECORD_SCHEMAS)[Name]> };
/** A record that is not deleted. */
export type RecordOf<Name extends CollectionName> = RecordTypes[Name];
export type StoredRecord<Name extends CollectionName = CollectionName> = RecordOf<Name> | Tombstone;

/** Limits a device's replica to the records with the highest values of the instant `field`. */
export type ReplicaWindow = { field: string } & ({ recordCount: number } | { dayCount: number });

export interface CollectionDefinition {
  /** Who may read a record. "viewers" are the ids in its `viewerIds`. */
  audience: 'allStaff' | 'viewersAndManagers' | 'viewers';
  /** A child is visible only while its parent is, and copies the parent's access fields. */
  parent?: { collection: CollectionName; field: string };
  window?: ReplicaWindow;
}

/** Every collection that devices replicate, in initial-load order. Parents precede children. */
export const COLLECTIONS: Record<CollectionName, CollectionDefinition> = {
  customers: { audience: 'viewersAndManagers' },
  staff: { audience: 'allStaff' },
  firmSettings: { audience: 'allStaff' },
  followUps: {
    audience: 'viewersAndManagers',
    parent: { collection: 'customers', field: 'customerId' },
    window: { field: 'occurredAt', recordCount: 2000 },
  },
  scheduleEntries: { audience: 'viewersAndManagers', window: { field: 'end', dayCount: 31 } },
  serviceRecords: {
    audience: 'viewersAndManagers',
    parent: { collection: 'customers', field: 'customerId' },
  },
  notices: { audience: 'viewers', window: { field: 'createdAt', dayCount: NOTICE_RETENTION_DAYS } },
  templates: { audience: 'allStaff' },
  categories: { audience: 'allStaff' },
  videos: { audience: 'allStaff' },
  documents: { audience: 'allStaff' },
  revocations: { audience: 'viewers' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function mapCollections<Value>(
  createValue: (collection: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((collection) => [collection, createValue(collection)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

export function listChildCollections(parent: CollectionName): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => COLLECTIONS[name].parent?.collection === parent);
}

// Compiled, because a launch checks every stored record.
const schemasByName = mapCollections((collection) => z.compile(RECORD_SCHEMAS[collection])) as {
  [Name in CollectionName]: z.ZodType<RecordOf<Name>>;
};

/** Throws a ZodError when `data` is neither a record of `collection` nor a tombstone. */
export function parseStoredRecord<Name extends CollectionName>(
  collection: Name,
  data: Record<string, unknown>,
): StoredRecord<Name> {
  return data.deleted ? tombstoneSchema.parse(data) : schemasByName[collection].parse(data);
}

export function isLiveRecord<Stored extends { deleted: boolean }>(
  record: Stored | undefined,
): record is Exclude<Stored, { deleted: true }> {
  return record !== undefined && !record.deleted;
}

/** Reads a field that a `CollectionDefinition` or a query names. */
export function readField(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}
