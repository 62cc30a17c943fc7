import {
  COLLECTION_NAMES,
  COLLECTIONS,
  mapCollections,
  readField,
  type CollectionName,
  type StoredRecord,
} from '@sampan/domain/records/collections';
import { getRevocationId } from '@sampan/domain/records/revocation';
import type { Coverage, IdsByCollection } from '@sampan/domain/records/tables';
import { isManager, type Actor } from '@sampan/domain/staff/policy';

interface ReplicaCollection {
  /** Includes tombstones, and records outside the window that paging or a listener delivered. */
  readonly records: Map<string, StoredRecord>;
  /** Ids that changed since the last write to storage. */
  readonly dirtyIds: Set<string>;
  /** Ids that changed since the last call of `takeChangedIds`. */
  changedIds: Set<string>;
  /** Server time up to which changes have been received. Null before the first connection. */
  cursor: number | null;
  coverage: Coverage;
}

/** The server's records as one actor last received them. It never holds pending edits. */
export class Replica {
  readonly collections = mapCollections<ReplicaCollection>(() => ({
    records: new Map(),
    dirtyIds: new Set(),
    changedIds: new Set(),
    cursor: null,
    coverage: { isLoaded: false, completeAfter: null },
  }));

  /** A manager never loses access, so a revocation that names one must not drop any record. */
  readonly syncedCollections: readonly CollectionName[];

  constructor(readonly actor: Actor) {
    this.syncedCollections = COLLECTION_NAMES.filter(
      (collection) => collection !== 'revocations' || !isManager(actor),
    );
  }

  readonly getRecord = <Name extends CollectionName>(collection: Name, id: string) =>
    this.collections[collection].records.get(id) as StoredRecord<Name> | undefined;

  /** Commutative and idempotent, so pages, snapshots and single reads may arrive in any order. */
  mergeRecords(collection: CollectionName, records: readonly StoredRecord[]): void {
    let mayRevokeOthers = false;
    for (const record of records) {
      if (!this.isNewer(collection, record) || this.isRevoked(collection, record)) continue;
      this.collections[collection].records.set(record.id, record);
      this.markChanged(collection, record.id);
      mayRevokeOthers ||= collection === 'revocations' || record.deleted;
    }
    if (mayRevokeOthers) this.removeRevokedRecords();
  }

  removeRecord(collection: CollectionName, id: string): void {
    this.collections[collection].records.delete(id);
    this.markChanged(collection, id);
  }

  takeChangedIds(): IdsByCollection {
    return mapCollections((collection) => {
      const { changedIds } = this.collections[collection];
      this.collections[collection].changedIds = new Set();
      return changedIds;
    });
  }

  markAllDirty(collection: CollectionName): void {
    const { records, dirtyIds } = this.collections[collection];
    for (const id of records.keys()) dirtyIds.add(id);
  }

  removeRevokedRecords(): void {
    for (const collection of COLLECTION_NAMES) {
      for (const record of this.collections[collection].records.values()) {
        if (this.isRevoked(collection, record)) this.removeRecord(collection, record.id);
      }
    }
  }

  private markChanged(collection: CollectionName, id: string): void {
    this.collections[collection].dirtyIds.add(id);
    this.collections[collection].changedIds.add(id);
  }

  private isNewer(collection: CollectionName, record: StoredRecord): boolean {
    const current = this.getRecord(collection, record.id);
    if (!current) return true;
    return record.revision === current.revision
      ? record.syncAt > current.syncAt
      : record.revision > current.revision;
  }

  /** True when this version predates a loss of access to, or the deletion of, it or its parent. */
  private isRevoked(collection: CollectionName, record: StoredRecord): boolean {
    if (!('accessVersion' in record) || record.accessVersion === undefined) return false;
    const { parent } = COLLECTIONS[collection];
    if (!parent) return record.accessVersion < this.getRevokedVersion(collection, record.id);

    const parentId = String(readField(record, parent.field));
    const parentRecord = this.getRecord(parent.collection, parentId);
    const deletedVersion = parentRecord?.deleted ? (parentRecord.accessVersion ?? 0) : 0;
    const revokedVersion = this.getRevokedVersion(parent.collection, parentId);
    return record.accessVersion < Math.max(deletedVersion, revokedVersion);
  }

  private getRevokedVersion(collection: CollectionName, id: string): number {
    if (this.collections.revocations.records.size === 0) return 0;
    return this.getRecord('revocations', getRevocationId(collection, id))?.accessVersion ?? 0;
  }
}
