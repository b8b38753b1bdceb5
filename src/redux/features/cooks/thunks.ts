import {randomUUID} from 'expo-crypto';
import {t} from 'i18next';

import {saveDocument} from '../../../dao/documents';
import {insertMeal} from '../../../dao/history';
import {
  beginCook,
  type Cook,
  isStale,
  MAX_DISHES,
  mealFrom,
  type Occasion,
} from '../../../domain/cooking/cook';
import type {RecipeSummary} from '../../../domain/recipes/types';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {messageChanged} from '../app/slice';
import {mealLogged} from '../history/slice';
import {settingsChanged} from '../settings/slice';
import {
  selectCook,
  selectCookOfRecipe,
  selectCooksUnderWay,
  selectDishName,
  selectHasProgress,
} from './selectors';
import {cookBegan, cookDiscarded, cookRestored, cooksDropped} from './slice';

/** Keeps every other dish, and any earlier batch of this one. Gives the id, or null at the limit. */
export const startCook =
  (recipe: RecipeSummary, servings: number, occasion: Occasion): AppThunk<string | null> =>
  (dispatch, getState) => {
    // A cook that was only looked at is no batch.
    const earlier = selectCookOfRecipe(getState(), recipe.id);
    if (earlier && !selectHasProgress(getState(), earlier)) dispatch(cooksDropped([earlier.id]));

    const state = getState();
    if (selectCooksUnderWay(state).length >= MAX_DISHES) {
      dispatch(messageChanged({text: t('message.dishLimit', {limit: MAX_DISHES})}));
      return null;
    }
    const id = randomUUID();
    const record = state.online.records.find((one) => one.id === recipe.id)?.stored?.record ?? null;
    const {autoRead} = state.settings;
    dispatch(
      cookBegan(
        beginCook(recipe, occasion, {id, servings, autoRead, record, updatedAt: Date.now()}),
      ),
    );
    return id;
  };

export const discardCook =
  (cook: Cook): AppThunk<void> =>
  (dispatch, getState) => {
    const text = t('message.discarded', {dish: selectDishName(getState(), cook)});
    dispatch(cookDiscarded({id: cook.id}));
    dispatch(messageChanged({text, undo: cookRestored({id: cook.id})}));
  };

export const dropStaleCooks = (): AppThunk<void> => (dispatch, getState) => {
  const {cooks, timers} = getState();
  const stale = cooks.filter(
    (cook) =>
      isStale(cook, Date.now()) && !timers.list.some(({stepRef}) => stepRef?.cookId === cook.id),
  );
  if (stale.length > 0) dispatch(cooksDropped(stale.map(({id}) => id)));
};

/** Resolves to whether the meal is logged. */
export const finishCook =
  (id: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const cook = selectCook(getState(), id);
    if (!cook || cook.stage === 'finished') return false;
    const meal = mealFrom(cook, Date.now());
    return dispatch(persist(insertMeal(meal), mealLogged(meal)));
  };

/** Unlike other settings it does not wait for the disk, which when full would lock the view. */
export const setBigView =
  (bigView: boolean): AppThunk<void> =>
  (dispatch) => {
    dispatch(settingsChanged({bigView}));
    void dispatch(persist(saveDocument('settings', 'bigView', bigView)));
  };
