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

/** Applies the derived fields that the server's triggers will write, where `tables` determine them. */
export function applyDerivedFields(tables: Tables, coverage: CoverageByCollection): Tables {
  const { isLoaded, completeAfter } = coverage.followUps;
  const updatedCustomers = previewSummaries(
    tables.customers,
    tables.followUps.values(),
    isLoaded ? completeAfter : Infinity,
  );
  if (updatedCustomers.length === 0) return tables;

  const customers = new Map(tables.customers);
  for (const customer of updatedCustomers) customers.set(customer.id, customer);
  return { ...tables, customers };
}
