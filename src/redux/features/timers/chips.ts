import {t} from 'i18next';

import {type Language, mapLanguages} from '../../../domain/language';
import type {StepRef, TimerRequest} from '../../../domain/timers/timer';
import type {AppThunk, RootState} from '../../store';
import {selectCook} from '../cooks/selectors';
import {selectCookRecipe} from '../recipes/useRecipe';
import {startTimer} from './thunks';

/** The recipe's own name for a step's timer, or else its dish and step. */
export const selectChipLabel = (
  state: RootState,
  {cookId, step, chip}: StepRef,
  lng: Language = state.settings.language,
): string => {
  const cook = selectCook(state, cookId);
  const recipe = cook && selectCookRecipe(state, cook, lng);
  return (
    recipe?.steps[step]?.timerNames[chip] ??
    t('cook.timerName', {lng, title: recipe?.shortTitle, step: step + 1})
  );
};

export const startChipTimer =
  (request: Omit<TimerRequest, 'label'> & {stepRef: StepRef}): AppThunk<boolean> =>
  (dispatch, getState) => {
    const label = mapLanguages((language) =>
      selectChipLabel(getState(), request.stepRef, language),
    );
    return dispatch(startTimer({...request, label}));
  };
