import type {Language} from '../language';
import type {CatalogIndexEntry} from './catalogTypes';
import type {RecipeSummary} from './types';

export const summaryFromCatalog = (
  entry: CatalogIndexEntry,
  language: Language,
): RecipeSummary => ({
  id: entry.id,
  source: 'catalog',
  title: entry.title[language],
  shortTitle: entry.shortTitle[language],
  mealTypes: entry.mealTypes,
  cuisine: entry.cuisine,
  vibes: entry.vibes,
  effort: entry.effort,
  diets: entry.diets,
  ingredientIds: entry.ingredientIds,
  allIngredientsKnown: true,
  contains: entry.contains,
  needs: entry.needs,
  imageUri: null,
  totalMinutes: entry.totalMinutes,
});
