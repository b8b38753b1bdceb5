import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {readWinnerIds} from '../../../dao/spinSessions';
import type {RecipeSummary} from '../../../domain/recipes/types';
import {useAppSelector} from '../../hooks';
import {recipesWithIds, selectRecipesById} from '../recipes/summaries';

const MOST = {winners: 8, cooked: 5};
const MEALS_LOOKED_AT = 50;

/** The latest first, each recipe once and none that is hidden. Null while they are being read. */
export const useRecentRecipes = (): Record<keyof typeof MOST, RecipeSummary[]> | null => {
  const byId = useAppSelector(selectRecipesById);
  const meals = useAppSelector((state) => state.history.meals);
  const hiddenIds = useAppSelector((state) => state.settings.hiddenRecipeIds);
  const inView = useIsFocused();
  const [winnerIds, setWinnerIds] = useState<string[] | null>(null);

  useEffect(() => {
    if (inView) readWinnerIds().then(setWinnerIds, () => setWinnerIds([]));
  }, [inView]);

  if (!winnerIds) return null;
  const shown = (ids: string[]): RecipeSummary[] =>
    recipesWithIds(byId, new Set(ids)).filter(({id}) => !hiddenIds.includes(id));
  const winners = shown(winnerIds).slice(0, MOST.winners);
  const cooked = shown(meals.slice(0, MEALS_LOOKED_AT).map(({recipeId}) => recipeId));
  return {winners, cooked: cooked.filter((one) => !winners.includes(one)).slice(0, MOST.cooked)};
};
