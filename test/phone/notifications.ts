import {isRunningInExpoGo} from 'expo';
import * as channelTypes from 'expo-notifications/build/NotificationChannelManager.types';
import * as notificationTypes from 'expo-notifications/build/Notifications.types';
import {Platform} from 'react-native';

import {appState} from './appState';

// Follows the Kotlin and Swift of expo-notifications, where the two systems differ too.

const isAndroid = Platform.OS === 'android';
const tapListeners = new Set();
let handler = null;
let lastResponse = null;

const fresh = () => ({
  permission: 'unasked',
  /** What the user will say to the prompt. */
  answer: 'granted',
  prompts: 0,
  /** Makes every call that schedules or cancels reject. */
  failing: false,
  channels: new Map(),
  categories: new Map(),
  /** What Expo Go would have shown in red. */
  errors: [],
  scheduled: new Map(),
  tray: new Map(),
  /** Every request that the system has sounded, with when it did. */
  sounded: [],
});

const firesAt = ({trigger}) => (isAndroid ? trigger.date : trigger.date - (trigger.date % 1000));

const isBlocked = ({trigger}) =>
  notifications.permission !== 'granted' ||
  notifications.channels.get(trigger.channelId)?.importance === channelTypes.AndroidImportance.NONE;

const deliver = async (request) => {
  notifications.scheduled.delete(request.identifier);
  if (isBlocked(request)) return;
  // In front, a notification is dropped unless the app's handler asks for it.
  const behavior =
    appState.currentState === 'background'
      ? {shouldShowList: true, shouldPlaySound: true}
      : await handler?.handleNotification({request});
  if (behavior?.shouldShowList) notifications.tray.set(request.identifier, request);
  if (behavior?.shouldPlaySound) notifications.sounded.push({...request, at: firesAt(request)});
};

export const notifications = {
  ...fresh(),

  pending: () => [...notifications.scheduled.values()],
  /** Without the follow-ups and nudges. */
  pendingEnds: () => notifications.pending().filter(({identifier}) => !identifier.includes('/')),
  nextDueAt: () => Math.min(...notifications.pending().map(firesAt)),

  async deliverDue() {
    for (const request of notifications.pending())
      if (firesAt(request) <= Date.now()) await deliver(request);
  },

  /** On the notification, or on the button with this title. */
  tap(title, buttonTitle?) {
    const request = [...notifications.tray.values()].find(({content}) =>
      content.title.startsWith(title),
    );
    if (!request) throw new Error(`No notification is called "${title}"`);
    notifications.tray.delete(request.identifier);
    const buttons = notifications.categories.get(request.content.categoryIdentifier) ?? [];
    const actionIdentifier = buttonTitle
      ? buttons.find((button) => button.buttonTitle === buttonTitle).identifier
      : 'expo.modules.notifications.actions.DEFAULT';
    const response = {notification: {request}, actionIdentifier};
    lastResponse = response;
    tapListeners.forEach((listener) => listener(response));
  },

  forgetProcess() {
    handler = null;
    lastResponse = null;
  },

  reset: () => void Object.assign(notifications, fresh()),
};

const getPermissionsAsync = async () => {
  const {permission} = notifications;
  // Android 13 says "denied" before it has asked.
  const unasked = isAndroid ? 'denied' : 'undetermined';
  return {
    status: permission === 'unasked' ? unasked : permission,
    granted: permission === 'granted',
    // Android makes only a second refusal final.
    canAskAgain: permission !== 'denied' || (isAndroid && notifications.prompts === 1),
  };
};

const mayFail = () => {
  if (notifications.failing) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
};

const checkSound = (sound) => {
  if (isRunningInExpoGo() && typeof sound === 'string')
    notifications.errors.push(`Custom sound '${sound}' not found`);
};

export const expoNotifications = {
  ...channelTypes,
  ...notificationTypes,
  getPermissionsAsync,

  requestPermissionsAsync: async () => {
    const mayPrompt = !isAndroid || notifications.channels.size > 0;
    if (
      notifications.permission !== 'granted' &&
      mayPrompt &&
      (await getPermissionsAsync()).canAskAgain
    ) {
      notifications.prompts++;
      notifications.permission = notifications.answer;
    }
    return getPermissionsAsync();
  },

  // Only the name of a channel can be changed once it exists.
  setNotificationChannelAsync: async (id, channel) => {
    checkSound(channel.sound);
    notifications.channels.set(id, {
      ...(notifications.channels.get(id) ?? channel),
      name: channel.name,
    });
  },
  setNotificationCategoryAsync: async (id, buttons) =>
    void notifications.categories.set(id, buttons),
  getNotificationChannelAsync: async (id) => notifications.channels.get(id) ?? null,

  scheduleNotificationAsync: async (request) => {
    mayFail();
    checkSound(request.content.sound);
    if (firesAt(request) > Date.now())
      notifications.scheduled.set(request.identifier, JSON.parse(JSON.stringify(request)));
    else if (isAndroid) notifications.scheduled.delete(request.identifier);
    else throw new Error('time interval must be greater than 0');
    // iOS keeps the soonest 64, and says nothing.
    if (!isAndroid)
      for (const {identifier} of notifications
        .pending()
        .sort((a, b) => firesAt(a) - firesAt(b))
        .slice(64))
        notifications.scheduled.delete(identifier);
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (id) => {
    mayFail();
    notifications.scheduled.delete(id);
  },
  getAllScheduledNotificationsAsync: async () => notifications.pending(),
  getPresentedNotificationsAsync: async () =>
    [...notifications.tray.values()].map((request) => ({request})),
  dismissNotificationAsync: async (id) => void notifications.tray.delete(id),

  setNotificationHandler: (next) => void (handler = next),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    tapListeners.add(listener);
    return {remove: () => tapListeners.delete(listener)};
  },
};
