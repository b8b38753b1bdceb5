import index from '../../generated/catalogIndex.json';
import type {Language} from '../domain/language';
import type {CatalogIndexEntry} from '../domain/recipes/catalogTypes';
import {summaryFromCatalog} from '../domain/recipes/summaryFromCatalog';
import type {RecipeSummary} from '../domain/recipes/types';

export const catalogEntries = index as CatalogIndexEntry[];

export const catalogSummaries = (language: Language): RecipeSummary[] =>
  catalogEntries.map((entry) => summaryFromCatalog(entry, language));
