import type {Notifier} from './notificationTypes';

/** A page cannot schedule a notification, so in a browser timers ring only in the app. */
export const notifier: Notifier = {
  permission: () => Promise.resolve('denied'),
  askPermission: () => Promise.resolve(),
  match: () => Promise.resolve(),
  watchTaps: () => () => undefined,
  openSettings: null,
};
