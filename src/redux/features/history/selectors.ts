import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import {mealsWithin, tasteProfile} from '../../../domain/taste/tasteProfile';
import type {RootState} from '../../store';
import {selectRecipesById} from '../recipes/summaries';

export const selectTasteProfile = createSelector(
  [
    (state: RootState) => state.history.meals,
    selectRecipesById,
    (state: RootState) => state.picks.band.readAt,
    (_: RootState, days: number | null) => days,
  ],
  (meals, recipes, now, days) =>
    tasteProfile(mealsWithin(meals, days, now), (id) => recipes.get(id)?.cuisine ?? null),
  {memoize: lruMemoize},
);
