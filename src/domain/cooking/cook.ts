import dayjs from 'dayjs';

import type {MealLog} from '../history/types';
import type {Effort, MealType, Vibe} from '../recipes/tags';
import type {RecipeSummary} from '../recipes/types';

const RESUMABLE_HOURS = 72;

/** One cooking of a recipe. Its id becomes the meal's, so that it is logged once at most. */
export interface Cook {
  id: string;
  recipeId: string;
  servings: number;
  mealType: MealType;
  vibe: Vibe;
  effort: Effort;
}

export interface CookInProgress extends Cook {
  step: number;
  /** The `order` of each ingredient that has been ticked off. */
  ticked: number[];
  updatedAt: number;
}

/** What the recipe was spun for, if it came from the wheel. */
export interface Occasion {
  mealType?: MealType;
  vibe?: Vibe;
}

const preferring = <T>(own: T[], wanted: T | undefined): T => {
  const chosen = own.find((value) => value === wanted) ?? own[0];
  if (chosen === undefined) throw new Error('A recipe has at least one meal type and one vibe');
  return chosen;
};

export const mealTypeFor = (recipe: RecipeSummary, occasion: Occasion): MealType =>
  preferring(recipe.mealTypes, occasion.mealType);

export const beginCook = (
  recipe: RecipeSummary,
  {id, servings, now, ...occasion}: Occasion & {id: string; servings: number; now: number},
): CookInProgress => ({
  id,
  recipeId: recipe.id,
  servings,
  mealType: mealTypeFor(recipe, occasion),
  vibe: preferring(recipe.vibes, occasion.vibe),
  effort: recipe.effort,
  step: 0,
  ticked: [],
  updatedAt: now,
});

export const isResumable = (cook: CookInProgress, now: number): boolean =>
  dayjs(now).diff(cook.updatedAt, 'hour') < RESUMABLE_HOURS;

/** Leaves out any progress. */
export const cookOf = ({id, recipeId, servings, mealType, vibe, effort}: Cook): Cook => ({
  id,
  recipeId,
  servings,
  mealType,
  vibe,
  effort,
});

export const mealFrom = (cook: Cook, now: number): MealLog => ({
  ...cookOf(cook),
  cookedAt: now,
  rating: null,
});
