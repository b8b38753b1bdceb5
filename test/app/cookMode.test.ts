import {fireEvent, screen} from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';

import {disk} from '../phone/disk';
import {notifications} from '../phone/notifications';
import {HOUR, SECOND, sleep} from '../phone/process';
import {speech} from '../phone/speech';
import {system} from '../phone/system';
import * as user from './user';

const doubleTap = (element) => user.happen(() => [1, 2].forEach(() => fireEvent.press(element)));
const resumeOffer = () => screen.queryByRole('button', {name: /Resume cooking/});

test('a swipe turns the page, and Next and Back move the pager', async () => {
  await user.cook('tomato-soup');
  const turn = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPageWithoutAnimation');

  await user.happen(() =>
    fireEvent(screen.getByTestId('step-pager'), 'pageSelected', {nativeEvent: {position: 1}}),
  );
  expect(screen.getByText('Step 2 of 5')).toBeVisible();
  expect(screen.getByTestId('step-text')).toHaveTextContent(/^Add the garlic/);
  expect(turn).not.toHaveBeenCalled();

  await user.press('Next');
  await user.press('Back');
  expect(turn.mock.calls).toEqual([[2], [1]]);
});

test('the screen stays awake only while cook mode is in front', async () => {
  await user.launch('recipe/tomato-soup');
  expect(system.isAwake()).toBe(false);
  await user.press('Start cooking');
  expect(system.isAwake()).toBe(true);
  await user.press('Go back');
  expect(system.isAwake()).toBe(false);
});

test('a chip tapped twice is one timer, and counts down after leaving its step', async () => {
  await user.cook('tomato-soup', 3);
  await doubleTap(screen.getByTestId('timer-chip'));
  await user.press('Next');
  await user.wait(3 * SECOND);
  await user.tap(screen.getByTestId('running-timer'));

  expect(screen.getByTestId('timer-chip')).toHaveTextContent(/9:57/);
  expect(screen.getAllByRole('timer')).toHaveLength(1);
  expect(notifications.pendingEnds()).toHaveLength(1);

  await user.tapChip();
  await user.press('Pause, Soup');
  expect(screen.getByTestId('timer-chip')).toHaveTextContent(/9:57 paused/);
});

test('the first step has the note and the equipment, and the note stays a tap away', async () => {
  const note = `Skip the sugar. ${'Stir well. '.repeat(20)}Serve cold.`;
  await user.launch('recipe/tomato-soup');
  await user.type('Notes', note);
  await user.press('Start cooking');
  expect(screen.getByText(/^Skip the sugar\..*…$/)).toBeVisible();
  expect(screen.getByText('Equipment: Blender')).toBeVisible();

  await user.press('Next');
  await user.press('Your note');
  expect(screen.getByText(note)).toBeOnTheScreen();
});

test.each([
  [/no voice to read with/, {voices: []}],
  [/could not be read aloud/, {}],
])('speech that never starts says %s', async (notice, engine) => {
  Object.assign(speech, {starting: true, ...engine});
  await user.cook('tomato-soup');
  await user.press('Auto-read', 'switch');
  for (let waits = 0; waits < 5; waits++) await user.wait(4 * SECOND);
  expect(screen.getByText(notice)).toBeVisible();
});

test('the big view can be left on a full disk', async () => {
  await user.cook('tomato-soup');
  await user.press('Big view');
  expect(screen.queryByRole('checkbox')).toBeNull();
  disk.full = true;
  await user.press('Leave big view');
  expect(user.button('Big view')).toBeVisible();
});

describe('the cook in progress', () => {
  test('keeps its step, servings and ticks in a killed app, for just under 3 days', async () => {
    await user.launch('recipe/tomato-soup');
    await user.press('More servings');
    await user.press('Start cooking');
    await user.press('Next');
    await user.press(/carrot/, 'checkbox');
    await user.kill();
    await sleep(72 * HOUR - SECOND);
    await user.launch();
    await user.tap(resumeOffer());

    expect(screen.getByText('Step 2 of 5')).toBeVisible();
    expect(screen.getByText('All ingredients, for 5 servings')).toBeVisible();
    expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(/carrot/);
  });

  test.each([
    ['after 3 days', () => user.stayAway(72 * HOUR)],
    ['at a launch after 3 days', () => sleep(72 * HOUR).then(() => user.relaunch())],
    ['once discarded', () => user.press('Discard')],
  ])('is no longer offered %s', async (_, lapse) => {
    await user.cook('tomato-soup', 2);
    await user.relaunch();
    expect(resumeOffer()).toHaveTextContent(/Tomato soup/);

    await lapse();
    expect(resumeOffer()).toBeNull();
    await user.relaunch();
    expect(resumeOffer()).toBeNull();
  });

  test('comes back with Undo after it was discarded', async () => {
    await user.cook('tomato-soup', 2);
    await user.relaunch();
    await user.press(/^Discard/);
    await user.press('Undo');
    await user.tap(resumeOffer());
    expect(screen.getByText('Step 2 of 5')).toBeVisible();
  });

  test('keeps its place and its timer when a second batch is begun', async () => {
    await user.cook('tomato-soup', 3);
    await user.tapChip();
    await user.press('Go back');
    await user.press('Start cooking');
    await user.press('Step 3', 'tab');
    expect(user.button(/^Start timer/)).toBeVisible();

    await user.relaunch();
    await user.tap(screen.getAllByRole('button', {name: /Resume cooking/})[0]);
    expect(screen.getByTestId('timer-chip')).not.toHaveAccessibleName(/^Start timer/);
  });
});

describe('Finish', () => {
  test('tapped twice logs one meal, takes the rating, and leaves timers running', async () => {
    await user.cook('tomato-soup', 3);
    await user.tapChip();
    await user.press('Step 5', 'tab');
    await doubleTap(user.button('Finish'));
    await user.press('4 stars');

    expect(disk.rows('SELECT recipeId, rating FROM mealLogs')).toEqual([
      {recipeId: 'tomato-soup', rating: 4},
    ]);
    expect(resumeOffer()).toBeNull();
    expect(system.isAwake()).toBe(false);
    expect(notifications.pendingEnds()).toHaveLength(1);
    await user.openTab('My Meals');
    expect(screen.getAllByTestId('meal-entry')).toHaveLength(1);
  });

  test('takes a note, and after a poor rating offers to hide the dish', async () => {
    await user.cook('tomato-soup', 5);
    await user.press('Finish');
    await user.press('Add a note');
    await user.type('Notes', 'Too sweet');
    await user.press('2 stars');
    await user.press('Keep it off the wheel');

    expect(user.button('Spin')).toBeVisible();
    expect(disk.column('SELECT text FROM notes')).toEqual(['Too sweet']);
    expect(disk.column('SELECT rating FROM mealLogs')).toEqual([2]);
    expect(disk.column("SELECT value FROM settings WHERE key = 'hiddenRecipeIds'")).toEqual([
      '["tomato-soup"]',
    ]);
  });

  test('is not offered again where a timer leads back to the dish', async () => {
    await user.cook('tomato-soup', 3);
    await user.tapChip();
    await user.press('Step 5', 'tab');
    await user.press('Finish');
    await user.press('4 stars');
    await user.openTimers();
    await user.press(/^Soup/);
    expect(screen.getByText('Step 3 of 5')).toBeVisible();

    await user.press('Step 5', 'tab');
    expect(screen.queryByRole('button', {name: 'Finish'})).toBeNull();
    await user.press('Go to Home');
    expect(user.button('Spin')).toBeVisible();
  });

  test('then the back button skips the rating and leads Home', async () => {
    await user.cook('tomato-soup', 5);
    await user.press('Finish');
    await user.pressBackButton();

    expect(user.button('Spin')).toBeVisible();
    expect(disk.column('SELECT rating FROM mealLogs')).toEqual([null]);
  });

  test('on a full disk says so, and can be pressed again', async () => {
    await user.cook('tomato-soup', 5);
    disk.full = true;
    await user.press('Finish');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.queryByText('How was it?')).toBeNull();

    disk.full = false;
    await user.press('Finish');
    expect(disk.count('mealLogs')).toBe(1);
  });
});
