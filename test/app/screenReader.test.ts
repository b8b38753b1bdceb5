import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {MINUTE} from '../phone/process';
import * as user from './user';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const announced = () => announce.mock.calls.map(([text]) => text);
beforeEach(() => announce.mockClear());

/** The testing library also honours `aria-modal`, which phones do not. */
const isHidden = (node) => node !== null && (node.props['aria-hidden'] || isHidden(node.parent));
const reachable = (name) => !isHidden(screen.getAllByText(name, {includeHiddenElements: true})[0]);

test('a dialog hides the screen behind it, and not a ringing timer', async () => {
  await user.launch('settings');
  await user.openTimers();
  await user.addTimer('Eggs', {Minutes: 1});
  await user.press('Close');
  await user.press('Clear all my data');
  await user.wait(MINUTE);
  expect(['Clear all my data', 'Continue', 'Dismiss'].map(reachable)).toEqual([false, true, true]);

  await user.press('Cancel');
  expect(reachable('Clear all my data')).toBe(true);
});

test('a sheet hides the screen behind it', async () => {
  await user.launch('settings');
  await user.openTimers();
  expect(['Clear all my data', 'Start timer'].map(reachable)).toEqual([false, true]);
});

test('new servings and an error are announced', async () => {
  await user.launch('recipe/tomato-soup');
  expect(announced()).toEqual([]);
  await user.press('More servings');
  expect(announced()).toEqual([expect.stringMatching(/^\d+.servings$/)]);

  await user.openTimers();
  await user.addTimer('Eggs', {Minutes: 'x'});
  expect(announced()[1]).toBe(user.textOf(screen.getByRole('alert')));
});
