import type {RecipeSummary} from '../recipes/types';
import {plainWords} from '../search/words';

const keys = new WeakMap<RecipeSummary, string>();

/** The same for two titles that differ only in case, accents or punctuation. */
export const titleKey = (recipe: RecipeSummary): string => {
  const key = keys.get(recipe) ?? (plainWords(recipe.title).join(' ') || recipe.title);
  keys.set(recipe, key);
  return key;
};

/** Of recipes with one title, keeps the catalog's, or else the first. */
export const withoutTwins = (recipes: RecipeSummary[]): RecipeSummary[] => {
  const kept = new Map<string, RecipeSummary>();
  for (const recipe of recipes) {
    const twin = kept.get(titleKey(recipe));
    if (!twin || (twin.source === 'online' && recipe.source === 'catalog'))
      kept.set(titleKey(recipe), recipe);
  }
  return [...kept.values()];
};
