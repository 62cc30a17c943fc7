/**
 * Returns a function that lists a table in the order of `compare`, cached per table. It starts from
 * the previous order, so after a small change the merge sort runs in linear time.
 */
export function createSortedListSelector<Item extends { id: string }>(
  compare: (first: Item, second: Item) => number,
) {
  const listsByTable = new WeakMap<ReadonlyMap<string, Item>, readonly Item[]>();
  const compareWithIds = (first: Item, second: Item) =>
    compare(first, second) || compareStrings(second.id, first.id);
  let previousIds: string[] = [];

  return (table: ReadonlyMap<string, Item>): readonly Item[] => {
    const cachedList = listsByTable.get(table);
    if (cachedList) return cachedList;

    const items = new Set<Item>();
    for (const id of previousIds) {
      const item = table.get(id);
      if (item) items.add(item);
    }
    if (items.size < table.size) for (const item of table.values()) items.add(item);

    const list = [...items].sort(compareWithIds);
    previousIds = list.map(({ id }) => id);
    listsByTable.set(table, list);
    return list;
  };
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
