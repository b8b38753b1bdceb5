import {fitsAll, type Rule} from '../household/rules';
import {withoutTwins} from '../household/titles';
import {type Effort, EFFORTS, type MealType, type Vibe, VIBES} from '../recipes/tags';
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

export const ofMealType = (recipes: RecipeSummary[], mealType: MealType): RecipeSummary[] =>
  recipes.filter((recipe) => recipe.mealTypes.includes(mealType));

/** Those that may be on a wheel, however far its filters are relaxed. */
export const eligibleRecipes = (recipes: RecipeSummary[], rules: Rule[]): RecipeSummary[] =>
  withoutTwins(recipes.filter((recipe) => recipe.mealTypes.length > 0 && fitsAll(recipe, rules)));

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
