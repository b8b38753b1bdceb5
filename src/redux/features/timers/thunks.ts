import {randomUUID} from 'expo-crypto';
import {t} from 'i18next';

import {landingTick} from '../../../device/haptics';
import type {Answer} from '../../../device/notificationTypes';
import {announce} from '../../../device/speech';
import {alertTime} from '../../../domain/timers/alerts';
import {
  addMinute,
  answer,
  cancel,
  isDue,
  nudgeTime,
  secondsLeft,
  settle,
  start,
  type Timer,
  type TimerRequest,
  type Transition,
} from '../../../domain/timers/timer';
import {
  applyTransition,
  exceedsLimit,
  nextMoment,
  timerOfChip,
} from '../../../domain/timers/timerList';
import type {AppThunk} from '../../store';
import {cookWanted, messageChanged} from '../app/slice';
import {selectCook} from '../cooks/selectors';
import {cookChanged} from '../cooks/slice';
import {askForAlerts} from './notifications';
import {selectAlertsInApp, selectNudgeText, selectTimerName} from './selectors';
import {timerRestored, timersChanged} from './slice';

/** A timer that the system announced longer ago than this shows as overdue, and is silent. */
const RINGS_ON_RETURN_SEC = 10 * 60;

/** Gives false if the change would pass the limit. */
const setTimers =
  (list: Timer[]): AppThunk<boolean> =>
  (dispatch) => {
    const refused = exceedsLimit(list);
    dispatch(refused ? messageChanged({text: t('message.timerLimit')}) : timersChanged(list));
    return !refused;
  };

export const startTimer =
  (request: TimerRequest): AppThunk<boolean> =>
  (dispatch, getState) => {
    const {list} = getState().timers;
    if (request.stepRef && timerOfChip(list, request.stepRef)) return false;
    const started = dispatch(setTimers([...list, start(randomUUID(), request, Date.now())]));
    if (started) void dispatch(askForAlerts());
    return started;
  };

export const changeTimer =
  (id: string, transition: Transition): AppThunk<boolean> =>
  (dispatch, getState) =>
    dispatch(setTimers(applyTransition(getState().timers.list, id, transition, Date.now())));

export const cancelWithUndo =
  (timer: Timer): AppThunk<void> =>
  (dispatch, getState) => {
    const text = t('message.timerCancelled', {label: selectTimerName(getState(), timer)});
    dispatch(changeTimer(timer.id, cancel));
    dispatch(messageChanged({text, undo: timerRestored(timer)}));
  };

/** Leads to the step that started the timer, if one did. */
export const showTimerStep =
  ({stepRef}: Timer): AppThunk<void> =>
  (dispatch, getState) => {
    if (!stepRef || !selectCook(getState(), stepRef.cookId)) return;
    dispatch(cookChanged({id: stepRef.cookId, step: stepRef.step}));
    dispatch(cookWanted(stepRef.cookId));
  };

const ANSWERS: Record<Answer, Transition> = {open: answer, dismiss: cancel, addMinute};

export const answerNotification =
  (timerId: string, how: Answer): AppThunk<void> =>
  (dispatch, getState) => {
    const timer = getState().timers.list.find(({id}) => id === timerId);
    if (!timer) return;
    dispatch(changeTimer(timerId, ANSWERS[how]));
    if (how === 'open') dispatch(showTimerStep(timer));
  };

/** Says the nudges that are due, unless the system said them while the app was away. */
const sayNudges =
  (now: number): AppThunk<void> =>
  (dispatch, getState) => {
    const state = getState();
    const saidUntil = state.timers.systemAlerts === 'on' ? (state.app.inFrontSince ?? now) : 0;
    const due = state.timers.list
      .filter((timer) => !isDue(timer, now))
      .flatMap((timer) =>
        timer.nudges.map((nudge) => ({timer, nudge, at: nudgeTime(timer, nudge)})),
      )
      .filter(({at}) => at <= now && alertTime(at) > saidUntil);
    if (due.length === 0) return;

    const {language, speechRate: rate} = state.settings;
    const textIn = (spoken = language): string =>
      due.map(({timer, nudge}) => selectNudgeText(state, timer, nudge, spoken)).join('. ');
    dispatch(messageChanged({text: textIn()}));
    landingTick();
    void announce({language, rate, textIn});
  };

/** Ends the timers that are due, and passes their nudges. */
export const settleTimers = (): AppThunk<void> => (dispatch, getState) => {
  const now = Date.now();
  const {list, systemAlerts} = getState().timers;
  if (!selectAlertsInApp(getState()) || nextMoment(list) > now) return;

  const returnedAt = getState().app.inFrontSince ?? now;
  const isLongOver = (timer: Timer): boolean =>
    systemAlerts === 'on' &&
    isDue(timer, now) &&
    -secondsLeft(timer, returnedAt) > RINGS_ON_RETURN_SEC;
  dispatch(sayNudges(now));
  dispatch(timersChanged(list.map((timer) => (isLongOver(timer) ? answer : settle)(timer, now))));
};
