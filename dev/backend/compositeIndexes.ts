import indexFile from '@sampan/backend/firestore.indexes.json';
import type { Database } from '@sampan/backend/src/common/database';
import type { QuerySpec } from '@sampan/domain/records/query';

const EQUALITY_MODES: Record<string, string> = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
};
const SORT_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** The index entries, as "field MODE", that a query needs for its equality filters and its order. */
function getRequiredEntries({ filters = [], orderBy = [] }: QuerySpec) {
  const equalityEntries = filters.flatMap(([field, operator]) =>
    operator in EQUALITY_MODES ? `${field} ${EQUALITY_MODES[operator]}` : [],
  );
  // Firestore also orders by each range field, in the direction of the last explicit order.
  const directions = new Map(orderBy);
  for (const [field, operator] of filters) {
    if (operator in EQUALITY_MODES || directions.has(field)) continue;
    directions.set(field, orderBy.at(-1)?.[1] ?? 'asc');
  }
  directions.delete('id');
  const sortEntries = [...directions].map(
    ([field, direction]) => `${field} ${SORT_MODES[direction]}`,
  );
  return { equalityEntries, sortEntries };
}

/** Firestore merges indexes that end in the same order, if together they cover the equality filters. */
function isQueryIndexed(query: QuerySpec): boolean {
  const { equalityEntries, sortEntries } = getRequiredEntries(query);
  const needsOnlyAutomaticIndexes =
    sortEntries.length === 0 || equalityEntries.length + sortEntries.length === 1;
  if (needsOnlyAutomaticIndexes) return true;

  const usablePrefixes = indexFile.indexes
    .filter(({ collectionGroup }) => collectionGroup === query.collection.split('/').at(-1))
    .map(({ fields }) => fields.map((field) => Object.values(field).join(' ')))
    .filter((entries) => entries.slice(-sortEntries.length).join() === sortEntries.join())
    .map((entries) => entries.slice(0, -sortEntries.length))
    .filter((prefix) => prefix.every((entry) => equalityEntries.includes(entry)));
  return (
    usablePrefixes.length > 0 &&
    equalityEntries.every((entry) => usablePrefixes.flat().includes(entry))
  );
}

/** Production rejects a query that lacks its composite index. The emulator does not. */
export function assertQueryIndexed(query: QuerySpec): void {
  if (isQueryIndexed(query)) return;
  const entries = Object.values(getRequiredEntries(query)).flat().join(', ');
  throw new Error(`firestore.indexes.json lacks an index on ${query.collection}: ${entries}`);
}

function checkBefore<Result>(runQuery: (query: QuerySpec) => Promise<Result>) {
  return async (query: QuerySpec) => {
    assertQueryIndexed(query);
    return runQuery(query);
  };
}

export function withIndexCheck<Checked extends Database>(database: Checked): Checked {
  const overrides: Partial<Database> = {
    queryDocuments: checkBefore(database.queryDocuments),
    countDocuments: checkBefore(database.countDocuments),
    runTransaction: (callback) =>
      database.runTransaction((transaction) =>
        callback({ ...transaction, queryDocuments: checkBefore(transaction.queryDocuments) }),
      ),
  };
  return { ...database, ...overrides };
}
