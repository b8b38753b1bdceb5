import type {RecipeSummary} from '../recipes/types';
import {drawOrder, type Random} from './random';

const MIN_SLICES = 6;
export const MAX_SLICES = 8;

/** Three to five candidates repeat to fill the wheel, never side by side. */
export const arrangeSlices = (candidates: RecipeSummary[], random: Random): RecipeSummary[] => {
  const shuffled = drawOrder(candidates, random);
  if (shuffled.length >= MIN_SLICES) return shuffled;
  if (shuffled.length * 2 <= MAX_SLICES) return [...shuffled, ...shuffled];
  return [...shuffled, ...shuffled.slice(2, 3)];
};

/** The index of the winning slice. All have equal odds, bar those of the last winner. */
export const drawSlice = (
  slices: RecipeSummary[],
  lastWinnerId: string | null,
  random: Random,
): number => {
  const open = slices.flatMap((slice, index) => (slice.id === lastWinnerId ? [] : [index]));
  return open[Math.floor(random() * open.length)] ?? 0;
};
