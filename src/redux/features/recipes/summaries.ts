import {createSelector} from '@reduxjs/toolkit';

import {catalogSummaries} from '../../../dao/catalogIndex';
import {eligibleRecipes, matchCounts} from '../../../domain/spin/picks';
import {suggestRecipes} from '../../../domain/spin/suggestions';
import type {RootState} from '../../store';

const select = createSelector.withTypes<RootState>();

const selectCatalog = select([(state) => state.settings.language], catalogSummaries);

const selectAllRecipes = select(
  [selectCatalog, (state) => state.online.summaries],
  (catalog, online) => catalog.concat(online),
);

export const selectRecipesById = select(
  [selectAllRecipes],
  (recipes) => new Map(recipes.map((recipe) => [recipe.id, recipe])),
);

export const selectEligibleRecipes = select(
  [selectAllRecipes, (state) => state.picks.mealType, (state) => state.settings.diet],
  eligibleRecipes,
);

export const selectMatchCounts = select(
  [selectEligibleRecipes, (state) => state.picks],
  matchCounts,
);

/** From the catalog alone, so that a fetch cannot change them. */
export const selectSuggestions = select(
  [selectCatalog, (state) => state.picks.band, (state) => state.settings.diet],
  suggestRecipes,
);
