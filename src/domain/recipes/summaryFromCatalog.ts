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
  mealTypes: [entry.mealType],
  cuisine: entry.cuisine,
  vibes: entry.vibes,
  effort: entry.effort,
  diets: entry.diets,
  picture: entry.picture,
  imageUri: null,
  totalMinutes: entry.totalMinutes,
});
