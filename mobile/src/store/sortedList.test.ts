import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compareStrings, createSortedListSelector } from './sortedList';

const compareRanks = (first, second) => first.rank - second.rank;

test('the list equals a full sort after any sequence of changes', () => {
  const change = fc.record({ id: fc.nat(900).map(String), rank: fc.option(fc.nat(5)) });
  const batch = fc.oneof(fc.array(change, { maxLength: 3 }), fc.array(change, { minLength: 450 }));

  fc.assert(
    fc.property(fc.array(batch), (batches) => {
      const selectList = createSortedListSelector(compareRanks);
      let table = new Map();
      for (const changes of batches) {
        table = new Map(table);
        for (const item of changes) {
          if (item.rank === null) table.delete(item.id);
          else table.set(item.id, item);
        }
        const expected = [...table.values()].sort(
          (first, second) => compareRanks(first, second) || compareStrings(second.id, first.id),
        );
        expect(selectList(table)).toEqual(expected);
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a rebuilt table with the same records gives the same list', () => {
  const selectList = createSortedListSelector(compareRanks);
  const table = new Map([['first', { id: 'first', rank: 1 }]]);

  expect(selectList(new Map(table))).toBe(selectList(table));
});
