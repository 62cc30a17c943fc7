import { previewSummaries } from '../follow-ups/previewSummary';
import type { CollectionName, RecordOf } from './collections';

export type Table<Name extends CollectionName> = ReadonlyMap<string, RecordOf<Name>>;

/** The live records that a device can show, by collection and id. */
export type Tables = { [Name in CollectionName]: Table<Name> };

/** How much of one collection a device holds. */
export interface Coverage {
  /** False until the initial load has finished. */
  isLoaded: boolean;
  /** Every record whose window field exceeds this instant is held. Null means every record. */
  completeAfter: number | null;
}

export type CoverageByCollection = Record<CollectionName, Coverage>;

export type IdsByCollection = Record<CollectionName, Set<string>>;

/**
 * Replaces each of `ids` with the result of `getRecord`, where undefined removes it. Returns `table`
 * itself when nothing differs, and otherwise a copy.
 */
export function updateTable<Item>(
  table: ReadonlyMap<string, Item>,
  ids: Iterable<string>,
  getRecord: (id: string) => Item | undefined,
): ReadonlyMap<string, Item> {
  let copy: Map<string, Item> | undefined;
  for (const id of ids) {
    const record = getRecord(id);
    if (record === table.get(id)) continue;
    copy ??= new Map(table);
    if (record) copy.set(id, record);
    else copy.delete(id);
  }
  return copy ?? table;
}

/**
 * Gives the records in `ids` the derived fields that the server's triggers will write, where
 * `tables` determine them.
 */
export function applyDerivedFields(
  tables: Tables,
  coverage: CoverageByCollection,
  ids: IdsByCollection,
): Tables {
  const { isLoaded, completeAfter } = coverage.followUps;
  const previews = previewSummaries(
    updateTable(new Map(), ids.customers, (id) => tables.customers.get(id)),
    [...tables.followUps.values()].filter(({ customerId }) => ids.customers.has(customerId)),
    isLoaded ? completeAfter : Infinity,
  );
  const previewsById = new Map(previews.map((customer) => [customer.id, customer]));
  const customers = updateTable(tables.customers, previewsById.keys(), (id) =>
    previewsById.get(id),
  );
  return { ...tables, customers };
}
