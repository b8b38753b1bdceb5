import type {RecipeSummary} from '../recipes/types';
import {drawOrder, type Random} from './random';

const MIN_SLICES = 6;
export const MAX_SLICES = 8;

/** Two to five candidates repeat to fill the wheel, never side by side. One makes no wheel. */
export const arrangeSlices = (candidates: RecipeSummary[], random: Random): RecipeSummary[] => {
  const shuffled = drawOrder(candidates, random);
  if (shuffled.length < 2 || shuffled.length >= MIN_SLICES) return shuffled;
  if (shuffled.length === 2) return [...shuffled, ...shuffled, ...shuffled];
  if (shuffled.length * 2 <= MAX_SLICES) return [...shuffled, ...shuffled];
  return [...shuffled, ...shuffled.slice(2, 3)];
};

/** The index of the winning slice. All have equal odds, bar those to skip while another is left. */
export const drawSlice = (
  slices: RecipeSummary[],
  skippedIds: string[],
  random: Random,
): number => {
  const open = slices.flatMap((slice, index) => (skippedIds.includes(slice.id) ? [] : [index]));
  if (open.length === 0 && skippedIds.length > 0)
    return drawSlice(slices, skippedIds.slice(0, -1), random);
  return open[Math.floor(random() * open.length)] ?? 0;
};
