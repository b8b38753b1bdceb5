import type {TFunction} from 'i18next';

import {CATEGORIES, CUISINES} from '../domain/recipes/tags';
import {clockParts} from '../domain/timers/clockFace';

/** "45 s", "10 min" or "1 h 30 min". */
export const lengthOfTime = (t: TFunction, seconds: number): string => {
  const parts = clockParts(Math.round(seconds));
  return (['hours', 'minutes', 'seconds'] as const)
    .filter((unit) => parts[unit] > 0)
    .map((unit) => t(`length.${unit}`, {value: parts[unit]}))
    .join(' ');
};

// An online recipe may bring a word of its own, which is shown as it came.

export const cuisineName = (t: TFunction, cuisine: string): string => {
  const known = CUISINES.find((key) => key === cuisine);
  return known ? t(`cuisine.${known}`) : cuisine;
};

export const categoryName = (t: TFunction, category: string): string => {
  const known = CATEGORIES.find((key) => key === category);
  return known ? t(`category.${known}`) : category;
};
