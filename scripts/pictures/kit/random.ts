import {createHash} from 'node:crypto';

/** A number from `min` up to `max`, by default 0 to 1. */
export type Random = (min?: number, max?: number) => number;

export const hashOf = (text: string): string =>
  createHash('sha256').update(text).digest('hex').slice(0, 10);

export const seededRandom = (seed: string): Random => {
  let state = (parseInt(hashOf(seed), 16) % 2147483646) + 1;
  return (min = 0, max = 1) => {
    state = (state * 48271) % 2147483647;
    return min + (state / 2147483647) * (max - min);
  };
};

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({length: Math.round(count)}, (_, index) => make(index));

export const shuffled = <Item>(random: Random, items: Item[]): Item[] =>
  items
    .map((item) => ({item, rank: random()}))
    .sort((a, b) => a.rank - b.rank)
    .map(({item}) => item);
