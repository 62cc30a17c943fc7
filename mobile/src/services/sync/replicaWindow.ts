import {
  COLLECTIONS,
  readField,
  type CollectionName,
  type StoredRecord,
} from '@sampan/domain/records/collections';
import { DAY_MS } from '@sampan/domain/time/durations';

import type { Replica } from './Replica';

/** Undefined for a tombstone, and for a collection without a window. */
export function getWindowValue(collection: CollectionName, record: object): number | undefined {
  const { window } = COLLECTIONS[collection];
  const value = window && readField(record, window.field);
  return typeof value === 'number' ? value : undefined;
}

export function isInWindow(
  collection: CollectionName,
  record: StoredRecord,
  completeAfter: number | null,
): boolean {
  if (!COLLECTIONS[collection].window) return true;
  const value = getWindowValue(collection, record);
  return value !== undefined && (completeAfter === null || value > completeAfter);
}

/** The lower bound of a window that is measured in days; null for any other collection. */
export function getAgeLimit(collection: CollectionName, serverTime: number): number | null {
  const { window } = COLLECTIONS[collection];
  return window && 'dayCount' in window ? serverTime - window.dayCount * DAY_MS : null;
}

function getCountLimit(collection: CollectionName, records: Iterable<StoredRecord>): number | null {
  const { window } = COLLECTIONS[collection];
  if (!window || !('recordCount' in window)) return null;
  const values = [...records].flatMap((record) => getWindowValue(collection, record) ?? []);
  return values.sort((first, second) => second - first)[window.recordCount] ?? null;
}

/** Moves the window of `collection` forward and evicts the records that fall outside it. */
export function advanceWindow(replica: Replica, collection: CollectionName): void {
  const state = replica.collections[collection];
  if (!COLLECTIONS[collection].window || state.cursor === null) return;

  const limit =
    getAgeLimit(collection, state.cursor) ?? getCountLimit(collection, state.records.values());
  if (limit !== null && limit > (state.coverage.completeAfter ?? -Infinity)) {
    state.coverage = { ...state.coverage, completeAfter: limit };
  }
  for (const record of state.records.values()) {
    if (isInWindow(collection, record, state.coverage.completeAfter)) continue;
    replica.removeRecord(collection, record.id);
  }
}
