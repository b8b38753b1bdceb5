import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {SwipeToDelete} from '../../src/screens/Meals/SwipeToDelete';
import {restoreDatabase} from '../databases/restore';
import {backend, record} from '../phone/backend';
import {disk} from '../phone/disk';
import {files} from '../phone/files';
import {notifications} from '../phone/notifications';
import {HOUR, SECOND, sleep} from '../phone/process';
import {sound} from '../phone/sound';
import {speech} from '../phone/speech';
import * as user from './user';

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

test('a meal is rated later, and its rating changed', async () => {
  restoreDatabase(1, IN_ENGLISH);
  await user.launch('meals');
  for (const stars of ['5 stars', '3 stars']) {
    await user.tap(screen.getAllByRole('button', {name: 'Rate meal'})[0]);
    await user.press(stars, 'radio');
  }
  await user.relaunch('meals');
  expect(meals()[0]).toMatch(/^Bean pot.*6\u00a0servings\n★★★☆☆/);
});

test('a meal opens at its logged servings, and shares the ingredients for them', async () => {
  restoreDatabase(1, IN_ENGLISH);
  await user.launch('meals');
  await user.press(/Bean pot/);
  await user.press('US', 'radio');
  await user.press('Share the ingredients');
  expect(files.shared).toEqual([{text: 'Bean pot\n6 servings\n\n- 3 cups beans'}]);
});

test('My Vibe points to the period that holds enough meals', async () => {
  restoreDatabase(
    1,
    `${IN_ENGLISH}${WITHOUT_TIMERS}
     INSERT INTO mealLogs VALUES ('meal-3', 'shakshuka', 1798905000000, 2, 4, 'lunch', 'cozy', 'easy');`,
  );
  await sleep(40 * 24 * HOUR);
  await user.launch('vibe');
  expect(screen.getByText(/^You have 3 meals in all/)).toBeVisible();
  await user.press('Show 90 days');
  expect(screen.getByText('Top vibes')).toBeVisible();
});

test.each(['__proto__', 'constructor'])('a link to the recipe %s finds none', async (id) => {
  await user.launch(`recipe/${id}`);
  expect(user.button('Go to Home')).toBeVisible();
  expect(disk.count('errorLog')).toBe(0);
});

test('a swipe deletes a meal only when it goes sideways, far enough, and is confirmed', async () => {
  const at = (pageX, pageY = 300) => ({nativeEvent: {pageX, pageY}});
  const swipe = (...end) =>
    user.happen(() => {
      const {props} = screen.UNSAFE_getAllByType(SwipeToDelete)[0].children[0];
      props.onStartShouldSetResponderCapture(at(300));
      if (!props.onMoveShouldSetResponderCapture(at(...end))) return;
      props.onResponderGrant();
      props.onResponderRelease(at(...end));
    });
  restoreDatabase(1, IN_ENGLISH);
  await user.launch('meals');
  await swipe(270);
  await swipe(150, 400);
  expect(screen.queryByText('Delete this meal?')).toBeNull();

  await swipe(150);
  expect(screen.getByText(/^Bean pot · Jan 2, 2027/)).toBeOnTheScreen();
  await user.press('Cancel');
  expect(meals()).toHaveLength(2);

  await swipe(150);
  await user.press('Delete');
  expect(meals()).toEqual([expect.stringMatching(/^Tomato soup/)]);
  expect(disk.column('SELECT id FROM mealLogs')).toEqual(['meal-1']);
  expect(disk.count('favorites')).toBe(2);
});

describe.each([
  ['quotes, emoji, SQL and HTML', `'); DROP TABLE notes;-- <b>"é"</b> &amp; 🍝`],
  ['translation syntax', '{{count}} $t(home.spin) $& {{- label}} %s'],
])('%s stay text', (_, text) => {
  test('in an online title and a note', async () => {
    // A record's tags are dropped and its entities read, so this is how it holds them as text.
    const title = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    backend.replies.dinner = [record('odd', {title})];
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
