import {screen, within} from '@testing-library/react-native';

import {notifications} from '../phone/notifications';
import {HOUR, MINUTE, SECOND, START} from '../phone/process';
import * as user from './user';

const timesLeft = () =>
  screen.queryAllByTestId('timer-row').map((row) => user.textOf(within(row).getByRole('timer')));
/** When each notification is due, from the start of the test. */
const dueAfter = () => notifications.pendingEnds().map(({trigger}) => trigger.date - 750 - START);

const openSheet = async () => {
  await user.launch();
  await user.openTimers();
};

const addTimers = async (count) => {
  for (let pan = 1; pan <= count; pan++) await user.addTimer(`Pan ${pan}`, {Minutes: pan});
};

test('pause, resume, +1 minute and cancel each leave one notification or none', async () => {
  await openSheet();
  await user.addTimer('Rice', {Minutes: 2});
  await user.wait(10 * SECOND);
  expect([timesLeft(), dueAfter()]).toEqual([['1:50'], [2 * MINUTE]]);

  await user.press('Pause, Rice');
  await user.wait(5 * MINUTE);
  expect([timesLeft(), dueAfter()]).toEqual([['1:50 paused'], []]);

  await user.press('Resume, Rice');
  expect([timesLeft(), dueAfter()]).toEqual([['1:50'], [7 * MINUTE]]);

  await user.press('+1 minute, Rice');
  expect([timesLeft(), dueAfter()]).toEqual([['2:50'], [8 * MINUTE]]);

  await user.press('Cancel, Rice');
  expect([timesLeft(), dueAfter()]).toEqual([[], []]);
  expect(screen.getByText('No timer is running.')).toBeOnTheScreen();

  await user.wait(2 * SECOND);
  await user.press('Undo');
  expect([timesLeft(), dueAfter()]).toEqual([['2:48'], [8 * MINUTE]]);
});

test('a custom timer runs from 1 second to 12 hours, and anything else is explained', async () => {
  const OUT_OF_RANGE = 'A timer runs from 1 second to 12 hours.';
  await openSheet();
  for (const [length, message] of [
    [{}, OUT_OF_RANGE],
    [{Hours: 12, Seconds: 1}, OUT_OF_RANGE],
    [{Hours: '', Seconds: '-5'}, 'Use only digits for hours, minutes and seconds.'],
    [{Seconds: 0}, OUT_OF_RANGE],
  ]) {
    await user.addTimer('Stock', length);
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Stock');

  await user.addTimer('Stock', {Hours: 12});
  await user.addTimer('', {Seconds: 1});
  expect(dueAfter()).toEqual([12 * HOUR, SECOND]);
  expect(notifications.pendingEnds().map(({content}) => content.title)).toEqual([
    'Stock',
    '1 s timer',
  ]);
  expect(screen.queryByText(OUT_OF_RANGE)).toBeNull();
});

test('an eleventh timer is refused, paused ones counting, and what was typed stays', async () => {
  await openSheet();
  await addTimers(10);
  await user.press('Pause, Pan 1');
  await user.addTimer('One too many', {Minutes: 1});

  expect(screen.getByText(/10 timers at most/)).toBeOnTheScreen();
  expect(timesLeft()).toHaveLength(10);
  expect(notifications.pendingEnds()).toHaveLength(9);
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('One too many');
});

test('the back button closes the sheet and leaves the screen under it', async () => {
  await user.cook('tomato-soup');
  await user.openTimers();
  await user.pressBackButton();

  expect(screen.queryByText('Custom timer')).toBeNull();
  expect(screen.getByText('Step 1 of 5')).toBeVisible();
});

test('with 10 timers running, nothing but the countdowns renders each second', async () => {
  await user.cook('tomato-soup');
  await user.openTimers();
  await addTimers(10);
  await user.wait(2 * SECOND);

  // An element has new props whenever the component that made it has rendered.
  const everything = () => screen.UNSAFE_root.findAll(() => true);
  const before = new Map(everything().map((node) => [node, node.props]));
  await user.wait(3 * SECOND);
  const rendered = everything().filter((node) => before.get(node) !== node.props);

  const isInCountdown = (node) =>
    node && (node.type.name === 'Countdown' || isInCountdown(node.parent));
  expect(timesLeft()[0]).toBe('0:55');
  expect(rendered.length).toBeGreaterThan(0);
  expect(rendered.filter((node) => !isInCountdown(node)).map(({type}) => type)).toEqual([]);
});
