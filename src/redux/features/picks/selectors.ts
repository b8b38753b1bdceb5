import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {TIME_LIMITS, timeRule} from '../../../domain/household/rules';
import {eligibleRecipes, matchCounts, matching, ofMealType} from '../../../domain/spin/picks';
import {recentlyCooked} from '../../../domain/spin/preferences';
import {suggestRecipes} from '../../../domain/spin/suggestions';
import type {RootState} from '../../store';
import {selectHouseholdRules, selectRules} from '../household/selectors';
import {
  recipesWithIds,
  selectCatalog,
  selectListedRecipes,
  selectRecipesById,
} from '../recipes/summaries';

const select = createSelector.withTypes<RootState>();

/** So that Home is left alone by a history or a fetch that changes nothing on it. */
const KEEP_IF_SAME = {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}};

export const selectMealRecipes = select(
  [selectListedRecipes, (state) => state.picks.mealType],
  ofMealType,
);

export const selectEligibleRecipes = select([selectMealRecipes, selectRules], eligibleRecipes);

export const selectMatchCounts = select(
  [selectEligibleRecipes, (state) => state.picks],
  matchCounts,
  KEEP_IF_SAME,
);

/** How many recipes each time limit would give with the other picks. */
export const selectTimeLimitCounts = select(
  [selectMealRecipes, selectHouseholdRules, (state) => state.picks],
  (recipes, rules, picks) =>
    [...TIME_LIMITS, null].map((minutes) => {
      const eligible = eligibleRecipes(recipes, minutes ? [...rules, timeRule(minutes)] : rules);
      return {minutes, count: matching(eligible, picks).length};
    }),
);

/** From the catalog alone, so that a fetch cannot change them. */
export const selectSuggestions = select(
  [selectCatalog, (state) => state.picks.band, selectRules, (state) => state.history.meals],
  (catalog, band, rules, meals) =>
    suggestRecipes(catalog, band, rules, recentlyCooked(meals, band.dayStart)),
  KEEP_IF_SAME,
);

export const selectFavoriteRecipes = select(
  [selectRecipesById, (state) => state.history.favorites],
  (byId, favorites) =>
    recipesWithIds(
      byId,
      favorites.map(({recipeId}) => recipeId),
    ),
);
