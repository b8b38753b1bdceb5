import {fireEvent, screen} from '@testing-library/react-native';

import {restoreDatabase} from '../databases/restore';
import {disk} from '../phone/disk';
import {SECOND} from '../phone/process';
import * as user from './user';

/** The second half of a double tap, on whatever has come under the finger. */
const slipOnto = (name) => user.tap(user.button(name), 150);
const stored = (key) => disk.column(`SELECT value FROM settings WHERE key = '${key}'`);

test('a slip skips no step and finishes no dish, and quick taps on Next all count', async () => {
  await user.cook('tomato-soup');
  await slipOnto('Next');
  expect(screen.getByText('Step 1 of 5')).toBeVisible();

  await user.press('Next');
  for (let taps = 0; taps < 3; taps++) await slipOnto('Next');
  await slipOnto('Finish');
  expect(screen.getByText('Step 5 of 5')).toBeVisible();
  expect(disk.count('mealLogs')).toBe(0);
});

test('a slip starts, cancels and dismisses no second timer', async () => {
  await user.launch();
  await user.openTimers();
  for (const label of ['Eggs', 'Rice', 'Toast']) await user.addTimer(label, {Seconds: 5});
  await slipOnto('Start timer');
  expect(screen.queryByRole('alert')).toBeNull();

  await user.press('Cancel, Eggs');
  await slipOnto('Cancel, Rice');
  await user.press('Close');
  await user.wait(5 * SECOND);
  await user.press('Dismiss, Rice');
  await slipOnto('Dismiss, Toast');
  expect(screen.getAllByTestId('alarm').map(user.textOf)).toEqual([
    expect.stringContaining('Toast'),
  ]);
});

test("a slip on a meal's bin neither deletes it nor closes the question", async () => {
  restoreDatabase(1, "DELETE FROM settings WHERE key = 'language'; DELETE FROM kitchen;");
  await user.launch('meals');
  await user.tap(screen.getAllByRole('button', {name: /^Delete meal/})[0]);
  await slipOnto('Delete');
  await user.tap(screen.getByTestId('modal-backdrop', {includeHiddenElements: true}), 150);

  expect(disk.count('mealLogs')).toBe(2);
  expect(user.button('Delete')).toBeOnTheScreen();
});

describe('on a slow disk', () => {
  test('two quick taps on the speech rate both count', async () => {
    await user.launch('settings');
    disk.latencyMs = 200;
    await user.press('Faster');
    await slipOnto('Faster');
    await user.wait(200);
    await user.wait(200);
    expect(stored('speechRate')).toEqual(['1.2']);
  });

  test('a quickly typed note is whole after two writes, and so survives a restart', async () => {
    const note = 'More basil, less salt, and blend it for longer';
    await user.launch('recipe/tomato-soup');
    disk.latencyMs = 50;
    for (let length = 1; length <= note.length; length++)
      await user.happen(() =>
        fireEvent.changeText(screen.getByLabelText('Notes'), note.slice(0, length)),
      );
    await user.wait(50);
    await user.wait(50);
    await user.kill();
    expect(disk.column('SELECT text FROM notes')).toEqual([note]);
  });
});
