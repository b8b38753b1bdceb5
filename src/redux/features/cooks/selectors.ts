import {createSelector} from '@reduxjs/toolkit';

import {type Cook, isUnderWay} from '../../../domain/cooking/cook';
import {shortTitleOf} from '../../../domain/online/shortTitle';
import type {Timer} from '../../../domain/timers/timer';
import {bySoonest, isActive} from '../../../domain/timers/timerList';
import type {RootState} from '../../store';
import {selectRecipesById} from '../recipes/summaries';

export const selectCook = ({cooks}: RootState, id: string | undefined): Cook | undefined =>
  cooks.find((cook) => cook.id === id);

export const selectCooksUnderWay = createSelector([(state: RootState) => state.cooks], (cooks) =>
  cooks.filter(isUnderWay),
);

/** The latest batch of this recipe that is under way. */
export const selectCookOfRecipe = (state: RootState, recipeId: string): Cook | undefined =>
  selectCooksUnderWay(state).findLast((cook) => cook.recipeId === recipeId);

export const selectHasProgress = ({timers}: RootState, {id, step, ticked}: Cook): boolean =>
  step > 0 || ticked.length > 0 || timers.list.some(({stepRef}) => stepRef?.cookId === id);

/** The short name, with a number where several batches of the recipe are under way. */
export const selectDishName = (state: RootState, cook: Cook): string => {
  const name = cook.record
    ? shortTitleOf(cook.record.title)
    : (selectRecipesById(state).get(cook.recipeId)?.shortTitle ?? '');
  const batches = selectCooksUnderWay(state).filter(({recipeId}) => recipeId === cook.recipeId);
  const batch = batches.findIndex(({id}) => id === cook.id);
  return batch > 0 ? `${name} ${batch + 1}` : name;
};

/** The dishes under way, and among them the open one even if it is finished. */
export const selectTabIds = ({cooks}: RootState, openId: string): string[] =>
  cooks.filter((cook) => isUnderWay(cook) || cook.id === openId).map(({id}) => id);

/** The dish under way that follows this one, going round. */
export const selectNextCookId = (state: RootState, id: string): string | undefined => {
  const ids = selectTabIds(state, id);
  return ids.length > 1 ? ids[(ids.indexOf(id) + 1) % ids.length] : undefined;
};

export const selectSoonestTimer = ({timers}: RootState, cookId: string): Timer | undefined =>
  bySoonest(timers.list).find((timer) => isActive(timer) && timer.stepRef?.cookId === cookId);
