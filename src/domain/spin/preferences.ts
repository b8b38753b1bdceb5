import dayjs from 'dayjs';

import type {Favorite, MealLog} from '../history/types';
import type {RecipeSummary} from '../recipes/types';
import {topVibe} from '../taste/tasteProfile';

const FAVORITE_WEIGHT = 1.5;
const TOP_VIBE_WEIGHT = 1.2;
const REST_HOURS = 72;

/** What the user's history says about who gets on the wheel. */
export interface Preferences {
  recentIds: Set<string>;
  weightOf: (recipe: RecipeSummary) => number;
}

export const recentlyCooked = (meals: MealLog[], now: number): Set<string> => {
  const since = dayjs(now).subtract(REST_HOURS, 'hour').valueOf();
  return new Set(meals.filter((meal) => meal.cookedAt > since).map((meal) => meal.recipeId));
};

export const preferencesFrom = (
  meals: MealLog[],
  favorites: Favorite[],
  now: number,
): Preferences => {
  const favoriteIds = new Set(favorites.map((favorite) => favorite.recipeId));
  const vibe = topVibe(meals);
  return {
    recentIds: recentlyCooked(meals, now),
    weightOf: (recipe) =>
      (favoriteIds.has(recipe.id) ? FAVORITE_WEIGHT : 1) *
      (vibe && recipe.vibes.includes(vibe) ? TOP_VIBE_WEIGHT : 1),
  };
};
