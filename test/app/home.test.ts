import {screen} from '@testing-library/react-native';

import {backend, record} from '../phone/backend';
import {disk} from '../phone/disk';
import {HOUR, MINUTE} from '../phone/process';
import {system} from '../phone/system';
import * as user from './user';

const tile = (name) => screen.getByRole('radio', {name});

describe('the meal type', () => {
  test('is breakfast after a night in the background, whatever was chosen', async () => {
    await user.launch();
    expect(tile('Dinner, Now')).toBeChecked();
    await user.press('Dessert', 'radio');
    await user.stayAway(14 * HOUR);

    expect(tile('Breakfast, Now')).toBeChecked();
  });

  test('that was chosen stands while the time band lasts, and not a day later', async () => {
    await user.launch();
    await user.press('Dessert', 'radio');
    await user.stayAway(3 * HOUR);
    await user.openTab('Settings');
    await user.openTab('Home');
    expect(tile('Dessert')).toBeChecked();

    await user.stayAway(24 * HOUR);
    expect(tile('Dinner, Now')).toBeChecked();
  });
});

describe('the network', () => {
  test('is not probed to see whether the internet is reachable', async () => {
    const request = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    await user.launch();
    await user.happen(() => system.setConnected(false));
    await user.happen(() => system.setConnected(true));
    await user.wait(2 * MINUTE);
    await user.press('Spin');

    expect(request).not.toHaveBeenCalled();
    expect(screen.queryByText('Showing saved recipes')).toBeNull();
  });

  test.each([
    ['offline', () => (system.connected = false)],
    ['after a failed fetch', () => (backend.replies.dinner = new Error('Refused'))],
  ])('%s, the wheel is filled with saved recipes and says so', async (_, breakNetwork) => {
    breakNetwork();
    await user.launch();
    await user.press('Spin');

    expect(screen.getAllByTestId('wheel-slice')).toHaveLength(8);
    expect(screen.getByText('Showing saved recipes')).toBeVisible();
  });

  test("that failed for one meal type is not held against another's wheel", async () => {
    backend.replies.dinner = new Error('Refused');
    await user.launch();
    await user.press('Dessert', 'radio');
    await user.press('Spin');

    expect(screen.queryByText('Showing saved recipes')).toBeNull();
  });

  test('is asked for recipes once it is back', async () => {
    system.connected = false;
    await user.launch();
    backend.replies.dinner = [record('beans')];
    await user.happen(() => system.setConnected(true));

    expect(disk.column('SELECT id FROM onlineRecipes')).toEqual(['online-beans']);
  });
});
