import type {Diet, Effort, MealType, Vibe} from '../recipes/tags';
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
