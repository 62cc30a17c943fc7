import { findAlignedIndex, listRecords } from './incrementalList';
import { memoizeIncrementally, type Computation } from './memoize';

type Comparator<Item> = (first: Item, second: Item) => number;

/** Each change shifts the list, so beyond this many a full sort is faster. */
const MAX_INCREMENTAL_CHANGE_COUNT = 400;

/** The index that `item` has, or would have, in the sorted `list`. */
function findSortedIndex<Item>(list: readonly Item[], item: Item, compare: Comparator<Item>) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(list[middle] as Item, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** May also include items that have only moved. */
function listMissingItems<Item>(items: readonly Item[], otherItems: readonly Item[]): Item[] {
  return items.filter((_, index) => findAlignedIndex(items, index, otherItems) === -1);
}

function sortItems<Item>(
  items: readonly Item[],
  compare: Comparator<Item>,
  previous: Computation<readonly Item[], readonly Item[]> | undefined,
): readonly Item[] {
  if (!previous) return [...items].sort(compare);
  const removedItems = listMissingItems(previous.input, items);
  const addedItems = listMissingItems(items, previous.input);
  const changeCount = removedItems.length + addedItems.length;
  if (changeCount > MAX_INCREMENTAL_CHANGE_COUNT) return [...items].sort(compare);
  if (changeCount === 0) return previous.output;

  const list = [...previous.output];
  for (const item of removedItems) list.splice(findSortedIndex(list, item, compare), 1);
  for (const item of addedItems) list.splice(findSortedIndex(list, item, compare), 0, item);
  return list;
}

/**
 * Returns a function that lists a table in the order of `compare`, cached per table. After a small
 * change it moves only the changed records, and after none it returns the same list.
 */
export function createSortedListSelector<Item extends { id: string }>(compare: Comparator<Item>) {
  const compareWithIds = (first: Item, second: Item) =>
    compare(first, second) || compareStrings(second.id, first.id);
  const sortRecords = memoizeIncrementally<readonly Item[], readonly Item[]>((items, previous) =>
    sortItems(items, compareWithIds, previous),
  );
  return (table: ReadonlyMap<string, Item>) => sortRecords(listRecords(table));
}

/** By code unit. `localeCompare` crosses into native code for every comparison on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
