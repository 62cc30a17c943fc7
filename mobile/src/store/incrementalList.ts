import { useMemo } from 'react';

import { memoizeByIdentity, memoizeIncrementally } from './memoize';

const listValues = memoizeByIdentity((table: ReadonlyMap<string, unknown>) => [...table.values()]);

/** The records of `table`, as one array per table. */
export function listRecords<Item>(table: ReadonlyMap<string, Item>): readonly Item[] {
  return listValues(table) as Item[];
}

/**
 * The index of `items[index]` in `otherItems` if it is equally far from their start or their end,
 * and otherwise -1. Comparing identities reads no record, which makes a pass over a list cheap.
 */
export function findAlignedIndex<Item>(
  items: readonly Item[],
  index: number,
  otherItems: readonly Item[],
): number {
  if (otherItems[index] === items[index]) return index;
  const shiftedIndex = index + otherItems.length - items.length;
  return shiftedIndex >= 0 && otherItems[shiftedIndex] === items[index] ? shiftedIndex : -1;
}

/** Returns a function like `Array.map` that skips the items it mapped in its previous call. */
export function createListMapper<Item, Value>(mapItem: (item: Item) => Value) {
  return memoizeIncrementally<readonly Item[], readonly Value[]>((items, previous) =>
    items.map((item, index) => {
      const previousIndex = previous ? findAlignedIndex(items, index, previous.input) : -1;
      return previousIndex === -1 ? mapItem(item) : (previous?.output[previousIndex] as Value);
    }),
  );
}

/** Returns a function like `Array.filter` whose result keeps its identity until a match changes. */
export function createListFilter<Item>(isMatch: (item: Item) => boolean) {
  const getMatchFlags = createListMapper(isMatch);
  return memoizeIncrementally<readonly Item[], readonly Item[]>((items, previous) => {
    const matchFlags = getMatchFlags(items);
    const matches = items.filter((_, index) => matchFlags[index]);
    const isUnchanged =
      previous?.output.length === matches.length &&
      previous.output.every((item, index) => item === matches[index]);
    return isUnchanged ? previous.output : matches;
  });
}

/** After a small change to `items`, only the changed ones are tested. `isMatch` must be memoized. */
export function useFilteredList<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): readonly Item[] {
  return useMemo(() => createListFilter(isMatch), [isMatch])(items);
}
