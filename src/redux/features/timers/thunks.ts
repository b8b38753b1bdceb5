import {randomUUID} from 'expo-crypto';

import {saveDocument} from '../../../dao/documents';
import {alertTime} from '../../../device/alertTime';
import {createSerialQueue} from '../../../domain/serialQueue';
import {
  isDue,
  settle,
  start,
  type Timer,
  type TimerRequest,
  type Transition,
} from '../../../domain/timers/timer';
import {applyTransition, exceedsLimit, timerOfChip} from '../../../domain/timers/timerList';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {messageChanged} from '../app/slice';
import {askForAlerts, syncNotifications} from './notifications';
import {frontChanged, timersChanged} from './slice';

// Each change starts from the result of the one before, so a double tap cannot make two timers.
const enqueue = createSerialQueue();

type Change = (timers: Timer[]) => {list: Timer[]; startRinging?: string[]};

/** Resolves to false if the change would pass the limit. */
const changeTimers =
  (change: Change): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    enqueue(async () => {
      const {list, startRinging = []} = change(getState().timers.list);
      if (exceedsLimit(list)) {
        dispatch(messageChanged('timerLimit'));
        return false;
      }
      // A timer that cannot be written still runs and rings.
      await dispatch(persist(saveDocument('kitchen', 'timers', list)));
      dispatch(timersChanged({list, startRinging}));
      return true;
    });

export const startTimer =
  (request: TimerRequest): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const timer = start(randomUUID(), request, Date.now());
    const started = await dispatch(
      changeTimers((timers) => ({
        list: request.stepRef && timerOfChip(timers, request.stepRef) ? timers : [...timers, timer],
      })),
    );
    // Scheduled before the prompt as well, which the user may leave unanswered.
    if (started) void dispatch(syncNotifications()).then(() => dispatch(askForAlerts()));
    return started;
  };

export const changeTimer =
  (id: string, transition: Transition): AppThunk =>
  async (dispatch) => {
    const now = Date.now();
    await dispatch(
      changeTimers((timers) => ({list: applyTransition(timers, id, transition, now)})),
    );
    await dispatch(syncNotifications());
  };

export const cancelAllTimers = (): AppThunk => async (dispatch) => {
  await dispatch(changeTimers(() => ({list: []})));
  await dispatch(syncNotifications());
};

/** Ends the timers that are due, and rings those of which the system has not told the user. */
export const settleTimers = (): AppThunk => async (dispatch, getState) => {
  const {list, inFrontSince, systemAlerts} = getState().timers;
  const now = Date.now();
  const leftToSystem = (timer: Timer): boolean =>
    systemAlerts === 'on' &&
    (inFrontSince === null || alertTime(timer.endsAt ?? 0) <= inFrontSince);
  // Until the first pass, it is not known whether the system has told the user.
  if (systemAlerts === 'unknown' || !list.some((timer) => isDue(timer, now))) return;

  await dispatch(
    changeTimers((timers) => ({
      list: timers.map((timer) => settle(timer, now)),
      startRinging: timers
        .filter((timer) => isDue(timer, now) && !leftToSystem(timer))
        .map(({id}) => id),
    })),
  );
};

/** At launch, and whenever the app comes to the front or leaves it. */
export const reviewTimers =
  (inFront: boolean): AppThunk =>
  async (dispatch, getState) => {
    dispatch(frontChanged(inFront ? Date.now() : null));
    // A pass that succeeds now would hide that the system had not been told of these timers.
    if (getState().timers.systemAlerts !== 'on') await dispatch(settleTimers());
    await dispatch(syncNotifications());
    await dispatch(settleTimers());
  };
