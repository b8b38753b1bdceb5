import {screen} from '@testing-library/react-native';
import {isRunningInExpoGo} from 'expo';
import {AndroidAudioUsage, AndroidImportance} from 'expo-notifications';
import {Platform} from 'react-native';

import {textsIn} from '../../src/i18n/texts';
import {notifications} from '../phone/notifications';
import {MINUTE, running, SECOND, sleep, START} from '../phone/process';
import {sound} from '../phone/sound';
import {system} from '../phone/system';
import * as user from './user';

const BANNER = 'Notifications are off, so alerts only sound while the app is open.';
/** Ten minutes after the start, rounded up to a whole second. */
const SOUP_IS_READY = START + 10 * MINUTE + 750;

const startSoupTimer = async () => {
  await user.cook('tomato-soup', 3);
  await user.tapChip();
};

test('acceptance 7: a "10 minutes" chip notifies after 10 minutes in the background', async () => {
  await user.cook('tomato-soup', 3);
  expect(screen.getByTestId('step-text')).toHaveTextContent(/10 minutes/);
  await user.tapChip();
  await user.leaveApp();

  expect(notifications.pendingEnds()).toEqual([
    {
      identifier: expect.any(String),
      content: {
        title: 'Soup',
        body: 'Time is up.',
        categoryIdentifier: 'timer',
        sound: 'timer_alert.wav',
        priority: 'max',
        interruptionLevel: 'timeSensitive',
      },
      trigger: {type: 'date', date: SOUP_IS_READY, channelId: 'timers-v1'},
    },
  ]);
  const alarmChannel = {
    name: 'Timers',
    importance: AndroidImportance.MAX,
    sound: 'timer_alert.wav',
    audioAttributes: {usage: AndroidAudioUsage.ALARM},
    enableVibrate: true,
    vibrationPattern: [0, 500, 250, 500, 1000],
  };
  expect(Object.fromEntries(notifications.channels)).toEqual(
    Platform.select({
      android: {'timers-v1': alarmChannel, 'nudges-v1': expect.anything()},
      ios: {},
    }),
  );

  await sleep(10 * MINUTE - 1);
  expect(notifications.sounded).toEqual([]);
  await sleep(SECOND);
  expect(notifications.sounded).toMatchObject([{content: {title: 'Soup'}, at: SOUP_IS_READY}]);
});

test('a notification follows a change of language', async () => {
  await startSoupTimer();
  await user.relaunch('settings');
  await user.press('Français', 'radio');

  expect(notifications.pendingEnds()).toMatchObject([
    {
      content: {title: 'Soupe', body: textsIn('fr').timers.timeIsUp},
      trigger: {date: SOUP_IS_READY},
    },
  ]);
});

test('a relaunch keeps the time left, and sets again an alarm that a force-stop removed', async () => {
  await startSoupTimer();
  const before = notifications.pendingEnds();
  await user.kill();
  notifications.scheduled.clear();
  await sleep(4 * MINUTE);
  await user.launch();

  expect(user.button('Timers: Soup')).toHaveTextContent(/6:00/);
  expect(notifications.pendingEnds()).toEqual(before);
});

test('in Expo Go no custom sound is named, which would show a red error', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  await startSoupTimer();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);

  expect(notifications.pendingEnds()).toMatchObject([{content: {sound: true}}]);
  expect(notifications.errors).toEqual([]);
});

describe('permission', () => {
  test('is asked at the first timer, not at launch and not again', async () => {
    await user.cook('tomato-soup');
    expect(notifications.prompts).toBe(0);

    await user.tapChip();
    expect(notifications.prompts).toBe(1);
    await user.press('Next');
    await user.tapChip();
    expect(notifications.prompts).toBe(1);
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test('is not asked again after a refusal, though Android would allow it', async () => {
    notifications.answer = 'denied';
    await startSoupTimer();
    await user.relaunch();
    await user.openTimers();
    await user.addTimer('Rice', {Minutes: 1});
    expect(notifications.prompts).toBe(1);
  });

  test('when denied, a banner leads to the settings, and goes once it is granted', async () => {
    notifications.answer = 'denied';
    await startSoupTimer();
    expect(screen.getByTestId('timer-chip')).toHaveTextContent(/10:00/);
    expect(screen.getAllByText(BANNER)[0]).toBeOnTheScreen();
    await user.wait(10 * SECOND);

    await user.openTimers();
    await user.tap(screen.getAllByText('Open system settings')[0]);
    expect(system.settingsOpened).toBe(1);
    await user.leaveApp();
    notifications.permission = 'granted';
    await user.returnToApp();
    expect(screen.queryByText(BANNER)).toBeNull();
    expect(notifications.pendingEnds()).toHaveLength(1);
  });

  test('when denied, a timer that ended in the background rings on return', async () => {
    notifications.answer = 'denied';
    await startSoupTimer();
    await user.stayAway(11 * MINUTE);

    expect(notifications.sounded).toEqual([]);
    expect(sound.chimes()).toBe(1);
  });

  test('a system that fails to schedule brings the banner, until it works again', async () => {
    notifications.failing = true;
    await startSoupTimer();
    await user.wait(10 * SECOND);
    await user.openTimers();
    expect(screen.getAllByText(BANNER)[0]).toBeOnTheScreen();

    notifications.failing = false;
    await user.stayAway(MINUTE);
    expect(screen.queryByText(BANNER)).toBeNull();
    expect(notifications.pendingEnds()).toMatchObject([{trigger: {date: SOUP_IS_READY}}]);
  });

  if (Platform.OS === 'android')
    test('turning off the Timers channel alone counts as denying it', async () => {
      await startSoupTimer();
      notifications.channels.get('timers-v1').importance = AndroidImportance.NONE;
      await user.stayAway(MINUTE);

      await user.openTimers();
      expect(screen.getAllByText('Open system settings')[0]).toBeOnTheScreen();
    });
});

describe('a tapped notification', () => {
  const tapWarm = async (buttonTitle) => {
    await user.leaveApp();
    await sleep(11 * MINUTE);
    await user.happen(() => notifications.tap('Soup', buttonTitle));
    await user.returnToApp();
  };
  const tapCold = async (buttonTitle) => {
    await user.kill();
    await sleep(11 * MINUTE);
    notifications.tap('Soup', buttonTitle);
    await user.launch();
  };

  describe.each([
    ['in the background', tapWarm],
    ['killed', tapCold],
  ])('with the app %s', (_, tapNotification) => {
    test('opens its step, where the timer shows as overdue and does not ring again', async () => {
      await startSoupTimer();
      await user.press('Next');
      await tapNotification();

      expect(screen.getByText('Step 3 of 5')).toBeVisible();
      expect(screen.getByTestId('alarm')).toHaveTextContent(/Soup.*Ended 1:00 ago/);
      expect(sound.chimes()).toBe(0);
    });

    test.each([
      ['Dismiss', 'Timers'],
      ['+1 minute', 'Timers: Soup'],
    ])('answers with %s, which clears the rest', async (buttonTitle, badge) => {
      await startSoupTimer();
      await user.relaunch();
      await tapNotification(buttonTitle);

      expect(user.button(badge)).toBeVisible();
      expect([screen.queryByTestId('alarm'), sound.chimes(), notifications.tray.size]).toEqual([
        null,
        0,
        0,
      ]);
      expect(
        notifications.pending().filter(({trigger}) => trigger.date < Date.now() + MINUTE),
      ).toEqual([]);
    });

    test("opens another recipe's step, and each dish keeps its place", async () => {
      await startSoupTimer();
      await user.relaunch('recipe/buttermilk-pancakes');
      await user.press('Start cooking');
      await user.press('Next');
      await tapNotification();
      expect(screen.getByTestId('step-text')).toHaveTextContent(/Simmer half covered/);

      await user.press('Next');
      await user.relaunch();
      expect(running.store.getState().cooks.map(({step}) => step)).toEqual([3, 1]);
    });
  });
});
