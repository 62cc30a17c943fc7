import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizePhone } from './normalizePhone';

test.each([
  ['9123 4567', '+85291234567'],
  ['９１２３－４５６７', '+85291234567'],
  ['(+852) 9123-4567', '+85291234567'],
  ['00852 91234567', '+85291234567'],
  ['852 9123 4567', '+85291234567'],
  ['\u202a+852\u00a09123\u20114567\u202c', '+85291234567'],
  ['tel:+85291234567', '+85291234567'],
  ['853 6612 3456', '+85366123456'],
  ['138 0013 8000', '+8613800138000'],
  ['86 138 0013 8000', '+8613800138000'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['0755 8888 1234', '075588881234'],
  ['604 555 0199', '6045550199'],
])('%j is stored as %s', (input, expected) => {
  expect(normalizePhone(input)).toBe(expected);
});

test.each(['', '1234567', '1234567890123456', '9123 4567 ext 2', '9123+4567', '8.6138E+12'])(
  '%j is rejected',
  (input) => {
    expect(normalizePhone(input)).toBeNull();
  },
);

test('a stored number normalizes to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\+|00|852|86|1)?\d{8,13}$/), (input) => {
      const stored = normalizePhone(input);
      fc.pre(stored !== null);
      expect(normalizePhone(stored)).toBe(stored);
    }),
    { seed: 1, numRuns: 500 },
  );
});
