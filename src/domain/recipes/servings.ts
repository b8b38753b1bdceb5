import type {Recipe} from './types';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

export const clampServings = (servings: number): number =>
  Math.min(MAX_SERVINGS, Math.max(MIN_SERVINGS, servings));

interface Wishes {
  /** The household's number, if it has one. */
  people: number | null;
  /** The servings of the logged meal that the recipe is opened from. */
  logged?: number;
}

export const openingServings = (
  {baseServings, smallest, pan}: Pick<Recipe, 'baseServings' | 'smallest' | 'pan'>,
  {people, logged}: Wishes,
): number => {
  const isMadeToATin = pan?.kind === 'tin' || pan?.kind === 'loaf';
  const usual =
    people === null || isMadeToATin ? baseServings : Math.max(people, smallest?.servings ?? 0);
  return clampServings(logged ?? usual);
};
