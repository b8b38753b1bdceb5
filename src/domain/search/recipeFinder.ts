import type {Lexicon} from '../ingredients/types';
import type {Language} from '../language';
import type {RecipeSummary} from '../recipes/types';
import {CUISINE_WORDS} from './cuisineWords';
import {createFinder, type Finder} from './finder';

interface Wording {
  language: Language;
  lexicon: Lexicon;
  cuisineName: (cuisine: string) => string;
}

/** Finds by dish, cuisine or ingredient. An online recipe's ingredients are found in any language. */
export const recipeFinder = (
  recipes: RecipeSummary[],
  {language, lexicon, cuisineName}: Wording,
): Finder<RecipeSummary> => {
  const cuisines = new Set(recipes.map(({cuisine}) => cuisine));
  const wordsFor = (key: string): string[] => [
    cuisineName(key),
    CUISINE_WORDS.get(key)?.[language] ?? '',
  ];
  const origins = new Map([...cuisines].map((key) => [key, key ? wordsFor(key) : []]));
  return createFinder(recipes, ({title, shortTitle, cuisine, ingredientIds}) => ({
    name: [`${title} ${shortTitle}`],
    origin: origins.get(cuisine) ?? [],
    details: ingredientIds.map((id) => lexicon[id]?.name[language].one ?? ''),
  }));
};
