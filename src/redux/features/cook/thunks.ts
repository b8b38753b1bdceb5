import {saveDocument} from '../../../dao/documents';
import {insertMeal} from '../../../dao/history';
import {type Cook, type CookInProgress, isResumable, mealFrom} from '../../../domain/cooking/cook';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {mealLogged} from '../history/slice';
import {cookChanged} from './slice';

/** The store is told first: neither a slow nor a full disk may hold up the cooking. */
export const setCook =
  (cook: CookInProgress | null): AppThunk =>
  async (dispatch) => {
    dispatch(cookChanged(cook));
    await dispatch(persist(saveDocument('kitchen', 'cook', cook)));
  };

/** A cook that was reopened from a timer leaves the one in progress as it is. */
export const saveProgress =
  (id: string, progress: Pick<CookInProgress, 'step' | 'ticked'>): AppThunk =>
  async (dispatch, getState) => {
    const {cook} = getState();
    if (cook?.id !== id || (cook.step === progress.step && cook.ticked === progress.ticked)) return;
    await dispatch(setCook({...cook, ...progress, updatedAt: Date.now()}));
  };

export const dropStaleCook = (): AppThunk => async (dispatch, getState) => {
  const {cook} = getState();
  if (cook && !isResumable(cook, Date.now())) await dispatch(setCook(null));
};

/** Resolves to whether the meal is logged. */
export const finishCook =
  (cook: Cook): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const meal = mealFrom(cook, Date.now());
    const logged = await dispatch(persist(insertMeal(meal), mealLogged(meal)));
    if (logged && getState().cook?.id === cook.id) await dispatch(setCook(null));
    return logged;
  };
