/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** The same sequence for the same seed (FNV-1a into Mulberry32). */
export const seededRandom = (seed: string): Random => {
  let state = 0x811c9dc5;
  for (const character of seed) state = Math.imul(state ^ character.charCodeAt(0), 0x01000193);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
};

/** Orders items as if drawn one by one without replacement, each with odds of its weight. */
export const drawOrder = <T>(
  items: T[],
  random: Random,
  weightOf: (item: T) => number = () => 1,
): T[] =>
  items
    .map((item) => ({item, key: -Math.log(1 - random()) / weightOf(item)}))
    .sort((a, b) => a.key - b.key)
    .map(({item}) => item);
