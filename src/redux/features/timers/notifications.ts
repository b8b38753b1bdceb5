import {t} from 'i18next';

import {saveDocument} from '../../../dao/documents';
import type {AlertNames, TimerNotification} from '../../../device/notificationTypes';
import {notifier} from '../../../device/notifier';
import {createSerialQueue} from '../../../domain/serialQueue';
import {type Alert, planAlerts, timerIdOf} from '../../../domain/timers/alerts';
import type {AppThunk, RootState} from '../../store';
import {messageChanged} from '../app/slice';
import {selectNudgeText, selectTimerName} from './selectors';
import {alertsAskedFor, systemAlertsChanged} from './slice';

const enqueue = createSerialQueue();

const alertNames = (): AlertNames => ({
  alarm: t('timers.title'),
  nudge: t('timers.nudges'),
  dismiss: t('timers.dismiss'),
  addMinute: t('timers.addMinute'),
});

const notificationFor = (state: RootState, {id, at, timer, nudge}: Alert): TimerNotification =>
  nudge
    ? {
        id,
        at,
        kind: 'nudge',
        title: selectNudgeText(state, timer, nudge),
        body: t('timers.stillRunning'),
      }
    : {id, at, kind: 'alarm', title: selectTimerName(state, timer), body: t('timers.timeIsUp')};

const matchNotifications = (state: RootState): Promise<void> => {
  const inFront = state.app.inFrontSince !== null;
  // In front, the app rings by itself.
  const timers = state.timers.list.filter(
    ({ringing}) => !ringing || !inFront || notifier.soundsInFront,
  );
  const isAlerting = (id: string): boolean =>
    timers.some((timer) => timer.id === timerIdOf(id) && (timer.ringing || !inFront));
  const wanted = planAlerts(timers, Date.now()).map((alert) => notificationFor(state, alert));
  return notifier.match(wanted, isAlerting, alertNames());
};

/** Makes the system's notifications match the timers. Every change to either goes through here. */
export const syncNotifications = (): AppThunk => (dispatch, getState) =>
  enqueue(async () => {
    const [permission, matched] = await Promise.allSettled([
      notifier.permission(),
      matchNotifications(getState()),
    ]);
    if (permission.status === 'fulfilled' && permission.value !== 'granted')
      dispatch(systemAlertsChanged('denied'));
    else
      dispatch(
        systemAlertsChanged(
          permission.status === 'fulfilled' && matched.status === 'fulfilled' ? 'on' : 'failed',
        ),
      );
  });

/** Asked with the first timer, when the reason is plain, and never at launch or again. */
export const askForAlerts = (): AppThunk => async (dispatch, getState) => {
  if (getState().timers.askedForAlerts) return;
  dispatch(alertsAskedFor());
  try {
    if ((await notifier.permission()) === 'unasked') await notifier.askPermission(alertNames());
    await saveDocument('kitchen', 'askedForAlerts', true);
  } catch {
    // The pass below finds out what came of it.
  }
  await dispatch(syncNotifications());
  if (getState().timers.systemAlerts !== 'on')
    dispatch(messageChanged({text: t('timers.onlyWhileOpen')}));
};
