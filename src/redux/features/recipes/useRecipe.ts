import {lruMemoize} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {catalogRecipe} from '../../../dao/catalogRecipes';
import {recipeFromStored} from '../../../dao/recordReader';
import type {Cook} from '../../../domain/cooking/cook';
import type {Language} from '../../../domain/language';
import type {OnlineRecord} from '../../../domain/online/record';
import type {MealType} from '../../../domain/recipes/tags';
import type {Recipe} from '../../../domain/recipes/types';
import {useAppDispatch, useAppSelector} from '../../hooks';
import type {RootState} from '../../store';
import {loadOnlineRecipe} from '../online/thunks';

// The wheel, the recipe page and cook mode ask for the same few recipes in turn.
const KEPT = {maxSize: 16};
const fromCatalog = lruMemoize(catalogRecipe, KEPT);
const fromStored = lruMemoize(recipeFromStored, KEPT);
const fromRecord = lruMemoize(
  (record: OnlineRecord, mealType: MealType) =>
    recipeFromStored({record, mealTypes: [mealType], fetchedAt: 0}),
  KEPT,
);

/** Undefined while an online recipe is being read, and null if there is no such recipe. */
export const selectRecipe = (state: RootState, id: string): Recipe | null | undefined => {
  const stored = state.online.records.find((one) => one.id === id)?.stored;
  return fromCatalog(id, state.settings.language) ?? (stored && fromStored(stored));
};

/** An online recipe is read from the cook's own copy. */
export const selectCookRecipe = (
  state: RootState,
  {record, recipeId, mealType}: Cook,
  language: Language = state.settings.language,
): Recipe | undefined => (record ? fromRecord(record, mealType) : fromCatalog(recipeId, language));

export const useRecipe = (id: string): Recipe | null | undefined => {
  const dispatch = useAppDispatch();
  const recipe = useAppSelector((state) => selectRecipe(state, id));
  const isOnline = recipe?.source !== 'catalog';

  // Read on each opening, as a fetch may have updated it.
  useEffect(() => {
    if (isOnline) void dispatch(loadOnlineRecipe(id));
  }, [dispatch, id, isOnline]);

  return recipe;
};
