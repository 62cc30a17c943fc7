import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createListFilter, createListMapper } from './incrementalList';

const isEven = (value) => value % 2 === 0;

test('the filter equals Array.filter for any sequence of lists', () => {
  fc.assert(
    fc.property(fc.array(fc.uniqueArray(fc.nat(8))), (lists) => {
      const filterList = createListFilter(isEven);
      for (const list of lists) expect(filterList(list)).toEqual(list.filter(isEven));
    }),
    { seed: 1 },
  );
});

test('the filter returns the same array when no match has changed', () => {
  const filterList = createListFilter(isEven);

  expect(filterList([1, 2, 4])).toBe(filterList([2, 3, 4, 5]));
});

test('after an insertion, the mapper maps only the new item', () => {
  const mapItem = vi.fn(String);
  const mapList = createListMapper(mapItem);
  mapList([1, 2, 4, 5]);
  mapItem.mockClear();

  expect(mapList([1, 2, 3, 4, 5])).toEqual(['1', '2', '3', '4', '5']);
  expect(mapItem.mock.calls).toEqual([[3]]);
});
