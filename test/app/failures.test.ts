import {screen} from '@testing-library/react-native';

import * as amounts from '../../src/domain/cooking/scaledLines';
import {restoreDatabase} from '../databases/restore';
import {disk} from '../phone/disk';
import {SECOND} from '../phone/process';
import {sound} from '../phone/sound';
import * as user from './user';

const SAVE_FAILED = 'That could not be saved. Check that the device has free space.';
const NOT_OPENED = 'Your data could not be opened';

describe('on a full disk', () => {
  test('a note stays as typed, also after leaving, and is saved by Retry', async () => {
    await user.launch('recipe/tomato-soup');
    await user.press('Add to favorites');
    disk.full = true;
    await user.type('Notes', 'More basil');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet')).toBeVisible();

    await user.press('Go back');
    await user.openTab('My Meals');
    await user.press('Favorites', 'radio');
    await user.press(/Tomato soup/);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('More basil');

    disk.full = false;
    await user.press('Retry');
    expect(screen.getByText('Saved')).toBeVisible();
    expect(disk.column('SELECT text FROM notes')).toEqual(['More basil']);
  });

  test('a favorite is not shown as saved', async () => {
    await user.launch('recipe/tomato-soup');
    disk.full = true;
    await user.press('Add to favorites');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(user.button('Add to favorites')).toBeVisible();
  });
});

describe('a database', () => {
  test('that will not open is explained, and opens whole on Retry', async () => {
    restoreDatabase(1, "DELETE FROM settings WHERE key = 'language'");
    disk.unreadable = true;
    await user.launch();
    expect(screen.getByText(NOT_OPENED)).toBeVisible();

    disk.unreadable = false;
    await user.press('Retry');
    expect(user.button(/Resume cooking/)).toBeVisible();
    await user.openTab('My Meals');
    expect(screen.getAllByTestId('meal-entry')).toHaveLength(2);
  });

  test.each([
    [
      'of a newer version',
      () => restoreDatabase(1, 'PRAGMA user_version = 99'),
      /saved by a newer version/,
    ],
    [
      'that is damaged',
      () => (disk.file = new Uint8Array(4096).fill(7)),
      /Nothing has been deleted/,
    ],
  ])('%s is untouched until its removal is confirmed twice', async (_, prepare, explanation) => {
    prepare();
    const before = Buffer.from(disk.file);
    await user.launch();
    await user.press('Retry');
    await user.press('Clear all my data');
    await user.press('Continue');
    await user.pressBackButton();
    expect(screen.getByText(explanation)).toBeVisible();
    expect(before.equals(disk.file)).toBe(true);

    await user.clearAllData();
    expect(user.button('Spin')).toBeVisible();
    expect(disk.count('notes')).toBe(0);
  });
});

test('a crash in a screen shows a way Home, and timers still ring', async () => {
  await user.cook('tomato-soup', 2);
  await user.tapChip();
  // React reports the error that its boundary catches.
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(amounts, 'scaledLines').mockImplementation(() => {
    throw new Error('A fault in cook mode');
  });
  await user.press('Next');
  [report, fault].forEach((spy) => spy.mockRestore());
  expect(screen.getByText('This screen ran into a problem')).toBeVisible();

  expect(disk.column('SELECT message FROM errorLog')).toContain(
    'A view crashed: Error: A fault in cook mode',
  );

  await user.wait(60 * SECOND);
  expect(sound.chimes()).toBe(1);
  await user.press('Go to Home');
  expect(user.button('Spin')).toBeVisible();
});
