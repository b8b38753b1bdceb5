import {lruMemoize} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {catalogRecipe} from '../../../dao/catalogRecipes';
import {recipeFromCached} from '../../../dao/recordReader';
import type {Language} from '../../../domain/language';
import type {Recipe} from '../../../domain/recipes/types';
import {useAppDispatch, useAppSelector} from '../../hooks';
import type {RootState} from '../../store';
import {loadOnlineRecipe} from '../online/thunks';

// The wheel, the recipe page and cook mode ask for the same few recipes in turn.
const fromCatalog = lruMemoize(catalogRecipe, {maxSize: 8});
const fromCache = lruMemoize(recipeFromCached, {maxSize: 8});

/** Undefined while an online recipe is being read, and null if there is no such recipe. */
export const selectRecipe = (
  state: RootState,
  id: string,
  language: Language = state.settings.language,
): Recipe | null | undefined => {
  const cached = Object.hasOwn(state.online.bodies, id) ? state.online.bodies[id] : undefined;
  return fromCatalog(id, language) ?? (cached && fromCache(cached));
};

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
