import {t} from 'i18next';

import type {TimerNotification} from '../../../device/notificationTypes';
import {notifier} from '../../../device/notifier';
import {createSerialQueue} from '../../../domain/serialQueue';
import {isDue, type Timer} from '../../../domain/timers/timer';
import type {AppThunk} from '../../store';
import {systemAlertsChanged} from './slice';

const enqueue = createSerialQueue();

const notificationsFor = ({id, label, endsAt, stepRef}: Timer): TimerNotification[] => {
  if (endsAt === null) return [];
  const link = stepRef && {recipeId: stepRef.cook.recipeId, step: stepRef.step};
  return [{id, title: label, body: t('timers.timeIsUp'), endsAt, link}];
};

/** Makes the system's notifications match the timers. Every change to either goes through here. */
export const syncNotifications = (): AppThunk => (dispatch, getState) =>
  enqueue(async () => {
    const permission = await notifier.permission().catch(() => null);
    const timers = getState().timers.list;
    const now = Date.now();
    const ended = timers.filter((timer) => timer.state === 'done' || isDue(timer, now));
    const matched = await notifier
      .match(
        timers.filter((timer) => !ended.includes(timer)).flatMap(notificationsFor),
        ended.map(({id}) => id),
        t('timers.title'),
      )
      .then(
        () => true,
        () => false,
      );

    if (permission === 'granted' && matched) dispatch(systemAlertsChanged('on'));
    else
      dispatch(systemAlertsChanged(permission && permission !== 'granted' ? 'denied' : 'failed'));
  });

/** Asked with a timer, when the reason is plain, and never at launch. */
export const askForAlerts = (): AppThunk => async (dispatch) => {
  try {
    if ((await notifier.permission()) === 'unasked')
      await notifier.askPermission(t('timers.title'));
  } catch {
    // The pass below finds out what came of it, and the banner says so.
  }
  await dispatch(syncNotifications());
};
