import {t} from 'i18next';

import type {Language} from '../../../domain/language';
import type {Nudge} from '../../../domain/timers/nudges';
import type {Timer} from '../../../domain/timers/timer';
import type {RootState} from '../../store';
import {selectCook, selectDishName} from '../cooks/selectors';

const isOnlyDish = ({cooks, timers}: RootState, id: string): boolean =>
  cooks.every(
    (cook) =>
      cook.id === id ||
      (cook.stage !== 'cooking' && !timers.list.some(({stepRef}) => stepRef?.cookId === cook.id)),
  );

/** "Rest", or "Rest (Lasagna)" while there is more than one dish. */
export const selectTimerName = (
  state: RootState,
  timer: Timer,
  language: Language = state.settings.language,
): string => {
  const label = timer.label[language];
  const cook = selectCook(state, timer.stepRef?.cookId);
  const dish = cook && !isOnlyDish(state, cook.id) ? selectDishName(state, cook) : '';
  return label.toLowerCase().includes(dish.toLowerCase()) ? label : `${label} (${dish})`;
};

/** "Wings: turn". */
export const selectNudgeText = (
  state: RootState,
  timer: Timer,
  {kind}: Nudge,
  lng: Language = state.settings.language,
): string => t(`timers.nudge.${kind}`, {lng, label: selectTimerName(state, timer, lng)});

/** Away from the app, the system alerts if it can. */
export const selectAlertsInApp = ({app, timers}: RootState): boolean =>
  timers.systemAlerts !== 'unknown' && (app.inFrontSince !== null || timers.systemAlerts !== 'on');
