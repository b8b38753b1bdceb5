import {createSelector} from '@reduxjs/toolkit';

import {catalogSummaries} from '../../../dao/catalogIndex';
import type {RecipeSummary} from '../../../domain/recipes/types';
import type {RootState} from '../../store';

const select = createSelector.withTypes<RootState>();

export const selectCatalog = select([(state) => state.settings.language], catalogSummaries);

const selectAllRecipes = select(
  [selectCatalog, (state) => state.online.summaries],
  (catalog, online) => catalog.concat(online),
);

export const selectRecipesById = select(
  [selectAllRecipes],
  (recipes) => new Map(recipes.map((recipe) => [recipe.id, recipe])),
);

/** All but the online recipes that have been withdrawn. */
export const selectListedRecipes = select([selectAllRecipes], (recipes) =>
  recipes.filter(({mealTypes}) => mealTypes.length > 0),
);

/** Those that are on this device, in the order of the ids. */
export const recipesWithIds = (
  byId: Map<string, RecipeSummary>,
  ids: Iterable<string>,
): RecipeSummary[] => [...ids].flatMap((id) => byId.get(id) ?? []);
