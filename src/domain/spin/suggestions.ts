import {fitsAll, type Rule} from '../household/rules';
import type {RecipeSummary} from '../recipes/types';
import {ofMealType} from './picks';
import {drawOrder, seededRandom} from './random';
import type {TimeBand} from './timeBand';

const SUGGESTION_COUNT = 3;

/** Drawn before they are filtered, so that a new rule replaces only the dishes that break it. */
export const suggestRecipes = (
  catalog: RecipeSummary[],
  band: TimeBand,
  rules: Rule[],
  recentIds: ReadonlySet<string>,
): RecipeSummary[] =>
  drawOrder(ofMealType(catalog, band.mealType), seededRandom(band.key))
    .filter((recipe) => recipe.effort !== 'project' && !recentIds.has(recipe.id))
    .filter((recipe) => fitsAll(recipe, rules))
    .slice(0, SUGGESTION_COUNT);
