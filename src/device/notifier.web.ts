import type {Notifier} from './notificationTypes';

/** A page cannot schedule a notification, so in a browser timers ring only in the app. */
export const notifier: Notifier = {
  soundsInFront: false,
  permission: () => Promise.resolve('denied'),
  askPermission: () => Promise.resolve(),
  match: () => Promise.resolve(),
  watchAnswers: () => () => undefined,
  openSettings: null,
};
