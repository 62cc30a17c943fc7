import {
  COLLECTION_NAMES,
  COLLECTIONS,
  mapCollections,
  readField,
  type CollectionName,
  type StoredRecord,
} from '@sampan/domain/records/collections';
import {
  applyDerivedFields,
  type CoverageByCollection,
  type Tables,
} from '@sampan/domain/records/tables';
import { canView } from '@sampan/domain/records/visibility';

import type { QueueEntry } from './EditQueue';
import { buildOverlay, type Overlay } from './overlay';
import type { Replica } from './Replica';

type RecordMap = ReadonlyMap<string, StoredRecord>;

export interface ViewSnapshot {
  tables: Tables;
  coverage: CoverageByCollection;
  overlay: Overlay;
}

/** Returns a cache of one value, which is recomputed when any of `inputs` changes identity. */
function createMemo<Value>() {
  let cached: { inputs: unknown[]; value: Value } | undefined;
  return (inputs: unknown[], compute: () => Value): Value => {
    if (!cached?.inputs.every((input, index) => input === inputs[index])) {
      cached = { inputs, value: compute() };
    }
    return cached.value;
  };
}

/** Lays pending edits over a replica. Unchanged tables and records keep their identity. */
export class LocalView {
  private readonly snapshotMemo = createMemo<ViewSnapshot>();
  private readonly tableMemos = mapCollections(() => createMemo<RecordMap>());

  constructor(private readonly replica: Replica) {}

  getSnapshot(pendingEntries: readonly QueueEntry[]): ViewSnapshot {
    const replicaInputs = Object.values(this.replica.collections).flatMap(
      ({ version, coverage }) => [version, coverage],
    );
    return this.snapshotMemo([pendingEntries, ...replicaInputs], () =>
      this.buildSnapshot(pendingEntries),
    );
  }

  private buildSnapshot(pendingEntries: readonly QueueEntry[]): ViewSnapshot {
    const { collections } = this.replica;
    const pendingEdits = pendingEntries.map(({ edit }) => edit);
    const overlay = buildOverlay(this.replica, pendingEdits);

    const tables: Partial<Record<CollectionName, RecordMap>> = {};
    for (const collection of COLLECTION_NAMES) {
      const { parent } = COLLECTIONS[collection];
      const parentTable = parent && tables[parent.collection];
      const previews = overlay.records[collection];
      tables[collection] = this.tableMemos[collection](
        [collections[collection].version, previews.size > 0 && previews, parentTable],
        () => this.buildTable(collection, previews, parentTable),
      );
    }

    const coverage = mapCollections((collection) => collections[collection].coverage);
    return { tables: applyDerivedFields(tables as Tables, coverage), coverage, overlay };
  }

  private buildTable(
    collection: CollectionName,
    previews: RecordMap,
    parentTable: RecordMap | undefined,
  ): RecordMap {
    const { parent } = COLLECTIONS[collection];
    const isVisible = (record: StoredRecord) =>
      !record.deleted &&
      (parent
        ? parentTable?.has(String(readField(record, parent.field)))
        : canView(this.replica.actor, collection, record));

    const table = new Map<string, StoredRecord>();
    for (const record of this.replica.collections[collection].records.values()) {
      if (isVisible(record)) table.set(record.id, record);
    }
    // A preview takes its record's position, which keeps the difference between two tables small.
    for (const record of previews.values()) {
      if (isVisible(record)) table.set(record.id, record);
      else table.delete(record.id);
    }
    return table;
  }
}
