import {
  COLLECTION_NAMES,
  COLLECTIONS,
  mapCollections,
  readField,
  type CollectionName,
  type StoredRecord,
} from '@sampan/domain/records/collections';
import { canView } from '@sampan/domain/records/visibility';
import {
  applyDerivedFields,
  updateTable,
  type CoverageByCollection,
  type IdsByCollection,
  type Tables,
} from '@sampan/domain/records/tables';

import type { QueueEntry } from './EditQueue';
import { buildOverlay, type Overlay } from './overlay';
import type { Replica } from './Replica';

type RecordMap = ReadonlyMap<string, StoredRecord>;

export interface ViewSnapshot {
  tables: Tables;
  coverage: CoverageByCollection;
  overlay: Overlay;
}

function addAll(target: Set<string>, ids: Iterable<string>): void {
  for (const id of ids) target.add(id);
}

/**
 * Lays pending edits over a replica. A snapshot recomputes only the records that may differ from
 * the previous snapshot, so unchanged tables and records keep their identity.
 */
export class LocalView {
  private snapshot: ViewSnapshot;
  private pendingEntries: readonly QueueEntry[] = [];

  constructor(private readonly replica: Replica) {
    this.snapshot = {
      tables: mapCollections(() => new Map<string, never>()),
      coverage: this.getCoverage(),
      overlay: buildOverlay(replica, []),
    };
  }

  getSnapshot(pendingEntries: readonly QueueEntry[]): ViewSnapshot {
    if (pendingEntries !== this.pendingEntries || this.hasReplicaChanged()) {
      const pendingEdits = pendingEntries.map(({ edit }) => edit);
      this.snapshot = this.buildSnapshot(buildOverlay(this.replica, pendingEdits));
      this.pendingEntries = pendingEntries;
    }
    return this.snapshot;
  }

  private getCoverage(): CoverageByCollection {
    return mapCollections((collection) => this.replica.collections[collection].coverage);
  }

  private hasReplicaChanged(): boolean {
    return COLLECTION_NAMES.some((collection) => {
      const { changedIds, coverage } = this.replica.collections[collection];
      return changedIds.size > 0 || coverage !== this.snapshot.coverage[collection];
    });
  }

  private buildSnapshot(overlay: Overlay): ViewSnapshot {
    const coverage = this.getCoverage();
    const staleIds = this.replica.takeChangedIds();
    for (const collection of COLLECTION_NAMES) {
      addAll(staleIds[collection], this.snapshot.overlay.records[collection].keys());
      addAll(staleIds[collection], overlay.records[collection].keys());
      this.markParentsStale(collection, overlay, staleIds);
    }

    const tables: Record<CollectionName, RecordMap> = { ...this.snapshot.tables };
    for (const collection of COLLECTION_NAMES) {
      const { parent } = COLLECTIONS[collection];
      const isVisible = (record: StoredRecord) =>
        parent
          ? tables[parent.collection].has(String(readField(record, parent.field)))
          : canView(this.replica.actor, collection, record);

      this.markChildrenStale(collection, tables, staleIds);
      tables[collection] = updateTable(tables[collection], staleIds[collection], (id) => {
        const record = overlay.getRecord(collection, id);
        return record && !record.deleted && isVisible(record) ? record : undefined;
      });
    }
    return { tables: applyDerivedFields(tables as Tables, coverage, staleIds), coverage, overlay };
  }

  /** A parent's derived fields depend on its children in `collection`, and on their coverage. */
  private markParentsStale(
    collection: CollectionName,
    overlay: Overlay,
    staleIds: IdsByCollection,
  ): void {
    const { parent } = COLLECTIONS[collection];
    if (!parent) return;
    const { tables: previousTables, coverage: previousCoverage } = this.snapshot;
    const staleParentIds = staleIds[parent.collection];

    if (this.replica.collections[collection].coverage !== previousCoverage[collection]) {
      return addAll(staleParentIds, previousTables[parent.collection].keys());
    }
    for (const id of staleIds[collection]) {
      for (const child of [previousTables[collection].get(id), overlay.getRecord(collection, id)]) {
        if (child) staleParentIds.add(String(readField(child, parent.field)));
      }
    }
  }

  /** The records of `collection` appear and disappear with their parents. */
  private markChildrenStale(
    collection: CollectionName,
    tables: Record<CollectionName, RecordMap>,
    staleIds: IdsByCollection,
  ): void {
    const { parent } = COLLECTIONS[collection];
    if (!parent) return;
    const previousParents = this.snapshot.tables[parent.collection];
    const hasVisibilityChanged = [...staleIds[parent.collection]].some(
      (id) => previousParents.has(id) !== tables[parent.collection].has(id),
    );
    if (hasVisibilityChanged) {
      addAll(staleIds[collection], this.replica.collections[collection].records.keys());
    }
  }
}
