import dayjs from 'dayjs';

import type {MealLog} from '../history/types';
import {type Effort, EFFORTS, type MealType, type Vibe} from '../recipes/tags';

export const MIN_MEALS_FOR_PROFILE = 3;

/** In days, the shortest first. Null is all time. */
export const PERIODS = [30, 90, null];

export interface Tally<Key> {
  key: Key;
  count: number;
}

/** Each list has the most frequent first. */
export interface TasteProfile {
  mealCount: number;
  mealTypes: Tally<MealType>[];
  vibes: Tally<Vibe>[];
  cuisines: Tally<string>[];
  efforts: Tally<Effort>[];
  /** Easy is 1, Medium 2 and Project 3. */
  averageEffort: number | null;
  averageRating: number | null;
}

const tally = <Key>(meals: MealLog[], keyOf: (meal: MealLog) => Key | null): Tally<Key>[] => {
  const counts = new Map<Key, number>();
  for (const meal of meals) {
    const key = keyOf(meal);
    if (key !== null) counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return [...counts].map(([key, count]) => ({key, count})).sort((a, b) => b.count - a.count);
};

const average = <Key>(tallies: Tally<Key>[], valueOf: (key: Key) => number): number | null => {
  const count = tallies.reduce((sum, entry) => sum + entry.count, 0);
  const total = tallies.reduce((sum, entry) => sum + entry.count * valueOf(entry.key), 0);
  return count === 0 ? null : total / count;
};

/** There is none without a meal, or when two vibes tie. */
export const topVibe = (meals: MealLog[]): Vibe | null => {
  const [first, second] = tally(meals, (meal) => meal.vibe);
  return first && first.count !== second?.count ? first.key : null;
};

export const mealsWithin = (meals: MealLog[], days: number | null, now: number): MealLog[] => {
  if (days === null) return meals;
  const since = dayjs(now).subtract(days, 'day').valueOf();
  return meals.filter((meal) => meal.cookedAt >= since);
};

/** The shortest that holds enough meals for a profile, if any does. */
export const periodWithProfile = (meals: MealLog[], now: number): number | null | undefined =>
  PERIODS.find((days) => mealsWithin(meals, days, now).length >= MIN_MEALS_FOR_PROFILE);

/** The first few, and those beyond them that tie with the last. */
export const topWithTies = <Key>(
  tallies: Tally<Key>[],
  size: number,
): {top: Tally<Key>[]; tied: Tally<Key>[]} => ({
  top: tallies.slice(0, size),
  tied: tallies.slice(size).filter(({count}) => count === tallies[size - 1]?.count),
});

export const tasteProfile = (
  meals: MealLog[],
  cuisineOf: (recipeId: string) => string | null,
): TasteProfile => {
  const efforts = tally(meals, (meal) => meal.effort);
  return {
    mealCount: meals.length,
    mealTypes: tally(meals, (meal) => meal.mealType),
    vibes: tally(meals, (meal) => meal.vibe),
    cuisines: tally(meals, (meal) => cuisineOf(meal.recipeId)),
    efforts,
    averageEffort: average(efforts, (effort) => EFFORTS.indexOf(effort) + 1),
    averageRating: average(
      tally(meals, (meal) => meal.rating),
      (rating) => rating,
    ),
  };
};
