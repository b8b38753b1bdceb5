import {upsertSpinSession} from '../../../dao/spinSessions';
import {type Deal, firstDeal} from '../../../domain/spin/deal';
import {preferencesFrom} from '../../../domain/spin/preferences';
import type {SpinSession} from '../../../domain/spin/spinSession';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {selectEligibleRecipes} from '../recipes/summaries';

/** Deals from what is stored at this moment, so that a later fetch cannot change the wheel. */
export const dealWheel = (): AppThunk<Deal> => (_, getState) => {
  const state = getState();
  const {mealType, vibe, effort} = state.picks;
  return firstDeal({
    picks: {mealType, vibe, effort},
    recipes: selectEligibleRecipes(state),
    preferences: preferencesFrom(state.history.meals, state.history.favorites, Date.now()),
    random: Math.random,
  });
};

export const recordSpin = (session: SpinSession): AppThunk<Promise<boolean>> =>
  persist(upsertSpinSession(session));
