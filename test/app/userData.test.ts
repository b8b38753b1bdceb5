import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';

import {restoreDatabase} from '../databases/restore';
import {backend, record} from '../phone/backend';
import {disk} from '../phone/disk';
import {notifications} from '../phone/notifications';
import {SECOND} from '../phone/process';
import {sound} from '../phone/sound';
import {speech} from '../phone/speech';
import * as user from './user';
import {plainFunctionsCalledBy} from './worklets';

const IN_ENGLISH = "DELETE FROM settings WHERE key = 'language';";
const WITHOUT_TIMERS = "DELETE FROM kitchen WHERE key = 'timers';";
const meals = () => screen.queryAllByTestId('meal-entry').map(user.textOf);

test('removing a note and a favorite keeps the meals', async () => {
  restoreDatabase(1, IN_ENGLISH);
  await user.launch('meals');
  await user.press(/Tomato soup/);
  await user.type('Notes', '');
  await user.press('Remove from favorites');
  await user.relaunch('meals');

  expect(disk.count('notes')).toBe(0);
  expect(disk.column('SELECT recipeId FROM favorites')).toEqual(['online-beans']);
  expect(meals()).toEqual([expect.stringMatching(/^Bean pot/), expect.stringMatching(/^Tomato/)]);
});

describe('swiping a meal', () => {
  const firstSwipe = () => screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
  const swipe = (translationX) =>
    user.happen(() =>
      fireGestureHandler(firstSwipe(), [{state: State.ACTIVE}, {state: State.END, translationX}]),
    );

  beforeEach(() => restoreDatabase(1, IN_ENGLISH));

  test('deletes it only when it goes far enough and is confirmed', async () => {
    await user.launch('meals');
    await swipe(-30);
    expect(screen.queryByText('Delete this meal?')).toBeNull();

    await swipe(-150);
    await user.press('Cancel');
    expect(meals()).toHaveLength(2);

    await swipe(-150);
    await user.press('Delete');
    expect(meals()).toEqual([expect.stringMatching(/^Tomato soup/)]);
    expect(disk.column('SELECT id FROM mealLogs')).toEqual(['meal-1']);
    expect(disk.count('favorites')).toBe(2);
  });

  test('calls only worklets', async () => {
    await user.launch('meals');
    const {onUpdate, onEnd} = firstSwipe().handlers;
    expect([onUpdate, onEnd].flatMap(plainFunctionsCalledBy)).toEqual([]);
  });
});

describe.each([
  ['quotes, emoji, SQL and HTML', `'); DROP TABLE notes;-- <b>"é"</b> &amp; 🍝`],
  ['translation syntax', '{{count}} $t(home.spin) $& {{- label}} %s'],
])('%s stay text', (_, text) => {
  test('in an online title and a note', async () => {
    backend.replies.dinner = [record('odd', {title: text})];
    await user.launch();
    await user.relaunch('recipe/online-odd');
    await user.type('Notes', `${text}\n${text}`);
    await user.press('Start cooking');
    await user.relaunch('recipe/online-odd');
    expect(screen.getByText(text)).toBeVisible();
    expect(screen.getByLabelText('Notes').props.value).toBe(`${text}\n${text}`);

    await user.relaunch();
    expect(user.button(/Resume cooking/)).toHaveTextContent(text, {exact: false});
  });

  test('in a timer label, its notification and its announcement', async () => {
    await user.launch();
    await user.openTimers();
    await user.addTimer(text, {Seconds: 2});
    await user.relaunch();
    expect(user.button(`Timers: ${text}`)).toBeVisible();
    expect(notifications.pendingEnds()).toMatchObject([{content: {title: text}}]);

    await user.wait(2 * SECOND);
    expect(speech.saying()).toEqual([`${text}: time is up.`]);
  });
});

describe('Clear all my data', () => {
  const fileHolds = (text) => Buffer.from(disk.file).includes(text);

  beforeEach(() => {
    jest.spyOn(Image, 'clearDiskCache').mockClear().mockResolvedValue(true);
    jest.spyOn(Image, 'clearMemoryCache').mockClear().mockResolvedValue(true);
  });

  test('leaves no row, no note text, no image and no setting, and the wheel still spins', async () => {
    restoreDatabase(1, IN_ENGLISH);
    expect(fileHolds('More basil')).toBe(true);
    await user.launch('settings');
    await user.clearAllData();

    expect(screen.getByText('All your data has been cleared.')).toBeOnTheScreen();
    expect(disk.tables().filter((table) => disk.count(table) > 0)).toEqual([]);
    expect(['More basil', 'Soupe', 'Bean pot'].filter(fileHolds)).toEqual([]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(screen.getAllByRole('radio', {checked: true}).map(user.textOf)).toEqual([
      'English',
      'US',
      'System',
    ]);
    expect(screen.getByRole('switch')).not.toBeChecked();

    await user.openTab('My Meals');
    expect(screen.getByText('No meals yet — spin the fork')).toBeVisible();
    await user.openTab('Home');
    expect(screen.queryByText('Resume cooking')).toBeNull();
    await user.press('Spin');
    expect(screen.getAllByTestId('wheel-slice')).toHaveLength(8);
  });

  test('silences a ringing timer and cancels the notifications of the others', async () => {
    await user.launch('settings');
    await user.openTimers();
    await user.addTimer('Eggs', {Seconds: 1});
    await user.addTimer('Stock', {Hours: 1});
    await user.press('Close');
    await user.wait(2 * SECOND);
    expect(speech.saying()).toHaveLength(1);
    await user.clearAllData();

    expect([...speech.saying(), ...notifications.pending(), ...notifications.tray]).toEqual([]);
    expect([sound.chimes(), sound.vibrating]).toEqual([0, false]);
    expect(user.button('Timers')).toBeVisible();
  });

  test.each([
    ['succeeds', () => [record('late'), 'malformed']],
    ['fails', () => Promise.reject(new Error('Refused'))],
  ])('a fetch in flight that then %s stores nothing', async (_, outcome) => {
    const reply = backend.delay('dinner');
    await user.launch();
    await user.openTab('Settings');
    await user.clearAllData();
    await user.happen(() => reply(outcome()));

    expect([disk.count('onlineRecipes'), disk.count('errorLog')]).toEqual([0, 0]);
  });

  test('on a full disk says that it failed, and keeps showing what is still stored', async () => {
    restoreDatabase(1, IN_ENGLISH + WITHOUT_TIMERS);
    await user.launch('settings');
    disk.full = true;
    await user.clearAllData();
    expect(screen.getByText(/could not be fully cleared/)).toBeOnTheScreen();

    await user.openTab('My Meals');
    expect(meals()).toHaveLength(2);
  });
});
