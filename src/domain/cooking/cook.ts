import dayjs from 'dayjs';

import type {MealLog} from '../history/types';
import type {OnlineRecord} from '../online/record';
import type {Effort, MealType, Vibe} from '../recipes/tags';
import type {RecipeSummary} from '../recipes/types';

const RESUMABLE_HOURS = 72;
export const MAX_DISHES = 4;

/** One cooking of a recipe. Its id becomes the meal's, so that it is logged once at most. */
export interface Cook {
  id: string;
  recipeId: string;
  servings: number;
  mealType: MealType;
  vibe: Vibe;
  effort: Effort;
  step: number;
  /** The `order` of each ingredient that has been ticked off. */
  ticked: number[];
  autoRead: boolean;
  /** Finished and discarded cooks stay for a while, so that their timers still lead to a step. */
  stage: 'cooking' | 'finished' | 'discarded';
  /** The text that an online recipe had at the start, which a later fetch must not change. */
  record: OnlineRecord | null;
  updatedAt: number;
}

/** What the recipe was spun for, if it came from the wheel. */
export interface Occasion {
  mealType?: MealType;
  vibe?: Vibe;
}

const preferring = <T>(own: T[], wanted: T | undefined): T | undefined =>
  own.find((value) => value === wanted) ?? own[0];

/** An online recipe that the backend has withdrawn has no meal type of its own. */
export const mealTypeFor = (recipe: RecipeSummary, {mealType}: Occasion): MealType =>
  preferring(recipe.mealTypes, mealType) ?? mealType ?? 'dinner';

export const beginCook = (
  recipe: RecipeSummary,
  occasion: Occasion,
  start: Pick<Cook, 'id' | 'servings' | 'autoRead' | 'record' | 'updatedAt'>,
): Cook => ({
  ...start,
  recipeId: recipe.id,
  mealType: mealTypeFor(recipe, occasion),
  vibe: preferring(recipe.vibes, occasion.vibe) ?? 'comforting',
  effort: recipe.effort,
  step: 0,
  ticked: [],
  stage: 'cooking',
});

export const isUnderWay = (cook: Cook): boolean => cook.stage === 'cooking';

export const isStale = (cook: Cook, now: number): boolean =>
  dayjs(now).diff(cook.updatedAt, 'hour') >= RESUMABLE_HOURS;

export const mealFrom = (
  {id, recipeId, servings, mealType, vibe, effort}: Cook,
  now: number,
): MealLog => ({id, recipeId, servings, mealType, vibe, effort, cookedAt: now, rating: null});
