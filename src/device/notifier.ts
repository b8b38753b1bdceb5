import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';

import {ALARM_VIBRATION} from './alarmPattern';
import {alertTime} from './alertTime';
import {isInFront} from './appState';
import type {Notifier, StepLink, TimerNotification} from './notificationTypes';

// Android fixes a channel's sound and importance once it exists, so a change needs a new id.
const CHANNEL_ID = 'timers-v1';
const SOUND = 'timer_alert.wav';

const createChannel = async (name: string): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND,
    audioAttributes: {usage: Notifications.AndroidAudioUsage.ALARM},
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION,
  });
};

const isChannelOff = async (): Promise<boolean> => {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
};

const schedule = ({id, title, body, endsAt, link}: TimerNotification): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: link ? {link} : {},
      sound: SOUND,
      priority: Notifications.AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alertTime(endsAt),
      channelId: CHANNEL_ID,
    },
  });

const cancelOthers = async (keptIds: string[]): Promise<void> => {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const stale = scheduled.map(({identifier}) => identifier).filter((id) => !keptIds.includes(id));
  await settleAll(stale.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
};

const dismissOthers = async (keptIds: string[]): Promise<void> => {
  const shown = await Notifications.getPresentedNotificationsAsync();
  const stale = shown.map(({request}) => request.identifier).filter((id) => !keptIds.includes(id));
  await settleAll(stale.map((id) => Notifications.dismissNotificationAsync(id)));
};

/** Like `Promise.all`, but lets every call end first, so that none overtakes the next pass. */
const settleAll = async (calls: Promise<unknown>[]): Promise<void> => {
  await Promise.allSettled(calls);
  await Promise.all(calls);
};

export const notifier: Notifier = {
  permission: async () => {
    // On Android, `granted` stays true where notifications are off but the permission is held.
    const {status, canAskAgain} = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED)
      return (await isChannelOff()) ? 'denied' : 'granted';
    // Android 13 says "denied" before it has asked.
    return canAskAgain ? 'unasked' : 'denied';
  },

  askPermission: async (channelName) => {
    // Android shows no prompt until a channel exists.
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}});
  },

  // Each is scheduled again under its id, as a force-stop cancels alarms that are still listed.
  match: async (wanted, endedIds, channelName) => {
    await settleAll([
      // Android looks for the channel only when it alerts, and has a fallback should this fail.
      ...(wanted.length > 0 ? [createChannel(channelName)] : []),
      ...wanted.map(schedule),
      cancelOthers([...wanted.map(({id}) => id), ...endedIds]),
      dismissOthers(endedIds),
    ]);
  },

  watchTaps: (onTap) => {
    // In front, the app rings by itself.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: !isInFront(),
          shouldPlaySound: !isInFront(),
          shouldShowList: true,
          shouldSetBadge: false,
        }),
    });

    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap((response.notification.request.content.data?.link as StepLink | undefined) ?? null);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  openSettings: () => void Linking.openSettings(),
};
