/** A seeded generator (Mulberry32), so that one seed always gives the same firm. */
export function createRandom(seed: number) {
  let state = seed;
  const nextFraction = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  /** Both bounds are included. */
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability: number) => nextFraction() < probability,
    nextId: () => Array.from({ length: 20 }, () => nextInteger(0, 35).toString(36)).join(''),
    pickItem<Item>(items: readonly Item[]): Item {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('pickItem needs a non-empty list');
      return item;
    },
  };
}

export type Random = ReturnType<typeof createRandom>;
