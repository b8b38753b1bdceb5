import {isRunningInExpoGo} from 'expo';
import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';

import {ALARM_VIBRATION} from './alarmPattern';
import {isInFront} from './appState';
import type {AlertNames, Notifier, TimerNotification} from './notificationTypes';

// Android fixes a channel's sound and importance once it exists, so a change needs a new id.
const CHANNELS = {alarm: 'timers-v1', nudge: 'nudges-v1'};
const ALARM_BUTTONS = 'timer';
const BUTTONS = ['dismiss', 'addMinute'] as const;

/** Expo Go lacks the app's sound, and logs an error if it is named. */
const alarmSound = (): string | undefined => (isRunningInExpoGo() ? undefined : 'timer_alert.wav');

const createChannels = async (names: AlertNames): Promise<void> => {
  if (Platform.OS !== 'android') return;
  const audioAttributes = {usage: Notifications.AndroidAudioUsage.ALARM};
  const sound = alarmSound();
  await Notifications.setNotificationChannelAsync(CHANNELS.alarm, {
    name: names.alarm,
    importance: Notifications.AndroidImportance.MAX,
    ...(sound && {sound}),
    audioAttributes,
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION,
  });
  await Notifications.setNotificationChannelAsync(CHANNELS.nudge, {
    name: names.nudge,
    importance: Notifications.AndroidImportance.HIGH,
    audioAttributes,
    enableVibrate: true,
  });
};

/** Each opens the app, since a button that did not would be lost on an app that is not running. */
const createButtons = (names: AlertNames): Promise<unknown> =>
  Notifications.setNotificationCategoryAsync(
    ALARM_BUTTONS,
    BUTTONS.map((identifier) => ({
      identifier,
      buttonTitle: names[identifier],
      options: {opensAppToForeground: true},
    })),
  );

const isChannelOff = async (): Promise<boolean> => {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNELS.alarm);
  return channel?.importance === Notifications.AndroidImportance.NONE;
};

const schedule = ({id, title, body, at, kind}: TimerNotification): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: (kind === 'alarm' && alarmSound()) || true,
      ...(kind === 'alarm' && {categoryIdentifier: ALARM_BUTTONS}),
      priority: Notifications.AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNELS[kind],
    },
  });

/** Like `Promise.all`, but lets every call end first, so that none overtakes the next pass. */
const settleAll = async (calls: Promise<unknown>[]): Promise<void> => {
  await Promise.allSettled(calls);
  await Promise.all(calls);
};

const cancelOthers = async (wanted: TimerNotification[]): Promise<void> => {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const stale = scheduled.filter(({identifier}) => !wanted.some(({id}) => id === identifier));
  await settleAll(
    stale.map(({identifier}) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
};

/** Each is scheduled again under its id, as a force-stop cancels alarms that are still listed. */
const replaceScheduled = (wanted: TimerNotification[]): Promise<void> =>
  // The stale ones go first, or iOS would count them against its limit.
  cancelOthers(wanted).finally(() =>
    settleAll(wanted.filter(({at}) => at > Date.now()).map(schedule)),
  );

const dismissShown = async (keep: (id: string) => boolean): Promise<void> => {
  const shown = await Notifications.getPresentedNotificationsAsync();
  const stale = shown.map(({request}) => request.identifier).filter((id) => !keep(id));
  await settleAll(stale.map((id) => Notifications.dismissNotificationAsync(id)));
};

export const notifier: Notifier = {
  soundsInFront: Platform.OS === 'android',

  permission: async () => {
    // On Android, `granted` stays true where notifications are off but the permission is held.
    const {status, canAskAgain} = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED)
      return (await isChannelOff()) ? 'denied' : 'granted';
    // Android 13 says "denied" before it has asked.
    return canAskAgain ? 'unasked' : 'denied';
  },

  askPermission: async (names) => {
    // Android shows no prompt until a channel exists.
    await createChannels(names);
    await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}});
  },

  match: (wanted, keep, names) =>
    settleAll([
      // Android looks for the channel only when it alerts, and has a fallback should this fail.
      ...(wanted.length > 0 ? [createChannels(names), createButtons(names)] : []),
      replaceScheduled(wanted),
      dismissShown(keep),
    ]),

  watchAnswers: (onAnswer) => {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: !isInFront(),
          shouldPlaySound: !isInFront() || notifier.soundsInFront,
          shouldShowList: true,
          shouldSetBadge: false,
        }),
    });

    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const answer = BUTTONS.find((button) => button === response.actionIdentifier) ?? 'open';
      onAnswer(response.notification.request.identifier, answer);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  openSettings: () => void Linking.openSettings(),
};
