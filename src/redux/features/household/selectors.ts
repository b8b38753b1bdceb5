import {createSelector} from '@reduxjs/toolkit';

import {fitsAll, householdRules, timeRule} from '../../../domain/household/rules';
import type {RootState} from '../../store';
import {recipesWithIds, selectListedRecipes, selectRecipesById} from '../recipes/summaries';
import {ingredientForms} from './ingredients';

const select = createSelector.withTypes<RootState>();

export const selectHiddenRecipes = select(
  [selectRecipesById, (state) => state.settings.hiddenRecipeIds],
  recipesWithIds,
);

export const selectHouseholdRules = select(
  [
    (state) => state.settings.diet,
    (state) => state.settings.leftOutGroups,
    (state) => state.settings.leftOutIngredients,
    (state) => state.settings.missingEquipment,
    selectHiddenRecipes,
  ],
  (diet, leftOutGroups, leftOutIngredients, missingEquipment, hidden) =>
    householdRules(
      {diet, leftOutGroups, leftOutIngredients, missingEquipment},
      hidden,
      ingredientForms,
    ),
);

/** Everything that no wheel relaxes. */
export const selectRules = select(
  [selectHouseholdRules, (state) => state.picks.timeLimit],
  (rules, minutes) => (minutes ? [...rules, timeRule(minutes)] : rules),
);

export const selectSuitedCount = select(
  [selectListedRecipes, selectHouseholdRules],
  (recipes, rules) => ({
    count: recipes.filter((recipe) => fitsAll(recipe, rules)).length,
    total: recipes.length,
  }),
);
