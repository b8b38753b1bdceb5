import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import {mealsWithin, tasteProfile} from '../../../domain/taste/tasteProfile';
import type {RootState} from '../../store';
import {selectRecipesById} from '../recipes/summaries';

export const selectTasteProfile = createSelector(
  [
    (state: RootState) => state.history.meals,
    selectRecipesById,
    (_: RootState, days: number | null) => days,
    (_: RootState, __: number | null, now: number) => now,
  ],
  (meals, recipes, days, now) =>
    tasteProfile(mealsWithin(meals, days, now), (id) => recipes.get(id)?.cuisine ?? null),
  {memoize: lruMemoize},
);
