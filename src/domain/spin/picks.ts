import {type Diet, type Effort, EFFORTS, type MealType, type Vibe, VIBES} from '../recipes/tags';
import type {RecipeSummary} from '../recipes/types';

export interface Filters {
  vibe: Vibe | null;
  effort: Effort | null;
}

export interface Picks extends Filters {
  mealType: MealType;
}

/** Fewer matches than this relax a filter. */
export const MIN_CANDIDATES = 3;

/** The meal type and the diet are never relaxed. */
export const eligibleRecipes = (
  recipes: RecipeSummary[],
  mealType: MealType,
  diet: Diet | null,
): RecipeSummary[] =>
  recipes.filter(
    (recipe) => recipe.mealTypes.includes(mealType) && (!diet || recipe.diets.includes(diet)),
  );

export const matching = (recipes: RecipeSummary[], {vibe, effort}: Filters): RecipeSummary[] =>
  recipes.filter(
    (recipe) => (!vibe || recipe.vibes.includes(vibe)) && (!effort || recipe.effort === effort),
  );

/** How many recipes each vibe would give with the picked effort, and each effort with the picked vibe. */
export const matchCounts = (
  recipes: RecipeSummary[],
  picked: Filters,
): Record<Vibe | Effort, number> =>
  Object.fromEntries([
    ...VIBES.map((vibe) => [vibe, matching(recipes, {...picked, vibe}).length]),
    ...EFFORTS.map((effort) => [effort, matching(recipes, {...picked, effort}).length]),
  ]) as Record<Vibe | Effort, number>;
