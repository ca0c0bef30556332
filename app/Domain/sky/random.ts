/** Returns the next pseudorandom number from `min` up to, but excluding, `max`. */
export type RandomGenerator = (min: number, max: number) => number;

/** Creates a Mulberry32 generator, which yields the same sequence for the same `seed`. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return (min, max) => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return min + (((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}

export function pickRandomItem<Item>(items: readonly Item[], getRandom: RandomGenerator): Item {
  return items[Math.floor(getRandom(0, items.length))]!;
}
