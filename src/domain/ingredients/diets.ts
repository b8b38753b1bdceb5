import {type Diet, DIETS} from '../recipes/tags';
import type {IngredientKind} from './types';

const KINDS_EATEN: Record<Diet, (IngredientKind | undefined)[]> = {
  pescatarian: ['plant', 'animal', 'fish'],
  vegetarian: ['plant', 'animal'],
  vegan: ['plant'],
};

/** The diets that every ingredient is known to fit. An unknown ingredient fits none. */
export const dietsOf = (kinds: (IngredientKind | undefined)[]): Diet[] =>
  DIETS.filter((diet) => kinds.every((kind) => KINDS_EATEN[diet].includes(kind)));
