import type {Diet} from '../recipes/tags';
import type {RecipeSummary} from '../recipes/types';
import {eligibleRecipes} from './picks';
import {drawOrder, seededRandom} from './random';
import type {TimeBand} from './timeBand';

const SUGGESTION_COUNT = 3;

/** The same three for the whole band, and only what can be on the table within it. */
export const suggestRecipes = (
  catalog: RecipeSummary[],
  band: TimeBand,
  diet: Diet | null,
): RecipeSummary[] => {
  const soonReady = eligibleRecipes(catalog, band.mealType, diet).filter(
    (recipe) => recipe.effort !== 'project',
  );
  return drawOrder(soonReady, seededRandom(band.key)).slice(0, SUGGESTION_COUNT);
};
