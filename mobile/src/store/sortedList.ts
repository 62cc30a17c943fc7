type Comparator<Item> = (first: Item, second: Item) => number;

/** Each change shifts the list, so beyond this many a full sort is faster. */
const MAX_INCREMENTAL_CHANGE_COUNT = 100;

function findInsertionIndex<Item>(list: readonly Item[], item: Item, compare: Comparator<Item>) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(list[middle] as Item, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Compares by position and identity, which reads no record. A moved item is in both results. */
function diffItems<Item>(previousItems: readonly Item[], items: readonly Item[]) {
  return {
    removedItems: previousItems.filter((item, index) => item !== items[index]),
    addedItems: items.filter((item, index) => item !== previousItems[index]),
  };
}

interface SortResult<Item> {
  /** In table order. */
  items: readonly Item[];
  sortedItems: readonly Item[];
}

function sortItems<Item>(
  items: readonly Item[],
  compare: Comparator<Item>,
  previous: SortResult<Item> | undefined,
): readonly Item[] {
  const { removedItems, addedItems } = diffItems(previous?.items ?? [], items);
  const changeCount = removedItems.length + addedItems.length;
  if (!previous || changeCount > MAX_INCREMENTAL_CHANGE_COUNT) return [...items].sort(compare);
  if (changeCount === 0) return previous.sortedItems;

  const list = [...previous.sortedItems];
  for (const item of removedItems) list.splice(list.indexOf(item), 1);
  for (const item of addedItems) list.splice(findInsertionIndex(list, item, compare), 0, item);
  return list;
}

/**
 * Returns a function that lists a table in the order of `compare`, cached per table. After a small
 * change it moves only the changed records, and after none it returns the same list.
 */
export function createSortedListSelector<Item extends { id: string }>(compare: Comparator<Item>) {
  const compareWithIds = (first: Item, second: Item) =>
    compare(first, second) || compareStrings(second.id, first.id);
  // Weak, so that the records are released at sign-out.
  let previousResult: WeakRef<SortResult<Item>> | undefined;

  const sortTable = memoizeByIdentity((table: ReadonlyMap<string, Item>) => {
    const items = [...table.values()];
    const result = {
      items,
      sortedItems: sortItems(items, compareWithIds, previousResult?.deref()),
    };
    previousResult = new WeakRef(result);
    return result;
  });
  return (table: ReadonlyMap<string, Item>) => sortTable(table).sortedItems;
}

/** By code unit. `localeCompare` crosses into native code for every comparison on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Caches `compute` for as long as its argument, an immutable record or table, is reachable. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}
