import {randomUUID} from 'expo-crypto';

import {upsertSpinSession} from '../../../dao/spinSessions';
import type {MealType} from '../../../domain/recipes/tags';
import type {RecipeSummary} from '../../../domain/recipes/types';
import {type Deal, firstDeal} from '../../../domain/spin/deal';
import {eligibleRecipes} from '../../../domain/spin/picks';
import {preferencesFrom} from '../../../domain/spin/preferences';
import {seededRandom} from '../../../domain/spin/random';
import type {SpinSession} from '../../../domain/spin/spinSession';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {selectRules} from '../household/selectors';
import {selectEligibleRecipes} from './selectors';

/**
 * Deals from what is stored at this moment, so that a later fetch cannot change the wheel. A list
 * of the user's own takes the place of Home's meal type, vibe and effort.
 */
export const dealWheel =
  (ownList?: RecipeSummary[]): AppThunk<Deal> =>
  (_, getState) => {
    const state = getState();
    const {vibe, effort, seed, homeVisits} = state.picks;
    const preferences = preferencesFrom(state.history.meals, state.history.favorites, Date.now());
    return firstDeal(
      ownList
        ? {
            picks: {vibe: null, effort: null},
            recipes: eligibleRecipes(ownList, selectRules(state)),
            preferences,
            random: Math.random,
          }
        : {
            picks: {vibe, effort},
            recipes: selectEligibleRecipes(state),
            preferences,
            random: seededRandom(`${seed} ${homeVisits}`),
          },
    );
  };

export const newSession = ({setup, candidates}: Deal, mealType: MealType): SpinSession => ({
  ...setup.picks,
  mealType,
  id: randomUUID(),
  candidateIds: candidates.map(({id}) => id),
  resultId: null,
  createdAt: Date.now(),
});

export const recordSpin = (session: SpinSession): AppThunk<Promise<boolean>> =>
  persist(upsertSpinSession(session));
