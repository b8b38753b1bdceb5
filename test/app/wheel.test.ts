import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';

import {backend, record} from '../phone/backend';
import {disk} from '../phone/disk';
import {SECOND} from '../phone/process';
import {sound} from '../phone/sound';
import {system} from '../phone/system';
import * as user from './user';
import {plainFunctionsCalledBy} from './worklets';

const LONGEST_SPIN = 3.6 * SECOND;

const rotation = () =>
  parseFloat(getAnimatedStyle(screen.getByTestId('wheel')).transform[0].rotate);
const slices = () =>
  screen
    .getAllByTestId('wheel-slice', {includeHiddenElements: true})
    .map(({props}) => props['aria-label']);
const underFork = () =>
  slices().at(-Math.round((rotation() * slices().length) / 360) % slices().length);
const winner = () => screen.queryAllByTestId('wheel-result').map(user.textOf)[0];
const results = () => disk.column('SELECT resultId FROM spinSessions ORDER BY createdAt');
const haptics = (wanted) => sound.haptics.filter(({style}) => style === wanted);

const startSpin = async () => {
  await user.launch();
  await user.press('Spin');
};

const spin = async () => {
  await startSpin();
  await user.wait(LONGEST_SPIN);
};

/** Drags from the top of the wheel towards its right, and lets go at a speed in points a second. */
const drag = (velocityX) => {
  const hub = StyleSheet.flatten(screen.getByTestId('wheel').props.style).width / 2;
  const [from, to] = [
    {x: hub - 100, y: hub - 100},
    {x: hub + 100, y: hub - 100},
  ];
  return user.happen(() =>
    fireGestureHandler(getByGestureTestId('wheel-drag'), [
      {state: State.BEGAN, ...from},
      {state: State.ACTIVE, ...from},
      to,
      {state: State.END, ...to, velocityX, velocityY: 0},
    ]),
  );
};

test('it spins for about 3 s with no render, and stores the winner under the fork', async () => {
  await startSpin();
  await user.wait(300);
  user.onCommit.mockClear();
  const angles = new Set();
  for (let look = 0; look < 20; look++) {
    await user.wait(100);
    angles.add(rotation());
  }
  expect(angles.size).toBe(20);
  expect(user.onCommit).not.toHaveBeenCalled();
  expect(results()).toEqual([null]);

  await user.wait(LONGEST_SPIN - 2300);
  expect(winner()).toBe(underFork());
  const [session] = disk.rows('SELECT * FROM spinSessions');
  expect(session).toMatchObject({mealType: 'dinner', vibe: null, effort: null});
  expect(JSON.parse(session.candidateIds)).toHaveLength(8);
  expect(JSON.parse(session.candidateIds)).toContain(session.resultId);
});

test('passing slices tick lightly at a limited rate, and the landing once, firmly', async () => {
  await spin();
  const times = haptics('light').map(({at}) => at);

  expect(times.length).toBeGreaterThan(10);
  expect(times.slice(1).filter((at, index) => at - times[index] < 70)).toEqual([]);
  expect(haptics('heavy')).toEqual([sound.haptics.at(-1)]);
});

test.each([
  ['clockwise', 1],
  ['anticlockwise', -1],
])('a flick spins it %s to another winner', async (_, direction) => {
  await spin();
  const [first, from] = [winner(), rotation()];
  await drag(direction * 3000);
  await user.wait(LONGEST_SPIN);

  expect(direction * (rotation() - from)).toBeGreaterThan(360);
  expect(winner()).toBe(underFork());
  expect(winner()).not.toBe(first);
});

test('a slow drag shows the slice that it brings under the fork, with no spin', async () => {
  await spin();
  const from = rotation();
  await drag(100);
  await user.wait(LONGEST_SPIN);

  expect(rotation() - from).toBeCloseTo(90, 0);
  expect(winner()).toBe(underFork());
  expect(results()).toHaveLength(1);
});

test('a screen reader can choose a slice, which counts as the result once it is opened', async () => {
  await spin();
  const [won] = results();
  const other = screen
    .getAllByTestId('wheel-slice')
    .find(({props}) => props['aria-label'] !== winner());
  await user.happen(() => fireEvent(other, 'accessibilityAction'));
  await user.wait(SECOND);
  expect([winner(), underFork()]).toEqual(Array(2).fill(other.props['aria-label']));

  await user.press('View recipe');
  expect(results()).toEqual([expect.not.stringMatching(`^${won}$`)]);
});

test('under Reduce Motion it fades to a result of the same kind', async () => {
  system.reduceMotion = true;
  await startSpin();
  await user.wait(100);
  expect(rotation()).toBe(0);

  await user.wait(400);
  expect(winner()).toBe(underFork());
  expect(getAnimatedStyle(screen.getByTestId('wheel')).opacity).toBe(1);
});

test('taps, a flick, a fetch and the background during a spin change nothing', async () => {
  const reply = backend.delay('dinner');
  await startSpin();
  const dealt = slices();
  await user.wait(SECOND);
  await user.press('Spin again');
  await user.press('View recipe');
  await drag(-3000);
  await user.happen(() => reply([record('a'), record('b')]));
  await user.stayAway(SECOND);
  await user.wait(2 * LONGEST_SPIN);

  expect(disk.count('onlineRecipes')).toBe(2);
  expect(slices()).toEqual(dealt);
  expect(winner()).toBe(underFork());
  expect(results()).toEqual([expect.any(String)]);
  expect(haptics('heavy')).toHaveLength(1);
});

test('leaving during a spin gives no result', async () => {
  await startSpin();
  await user.wait(SECOND);
  await user.press('Go back');
  await user.wait(LONGEST_SPIN);

  expect(results()).toEqual([null]);
  expect(haptics('heavy')).toEqual([]);
});

test('coming back from the recipe shows the wheel as it was', async () => {
  await spin();
  const before = [slices(), rotation(), winner()];
  await user.press('View recipe');
  expect(screen.getByRole('heading', {name: before[2]})).toBeVisible();
  await user.press('Go back');
  await user.wait(SECOND);

  expect([slices(), rotation(), winner()]).toEqual(before);
  expect(results()).toHaveLength(1);
});

test('the drag and the tap call only worklets, as anything else would crash the UI thread', async () => {
  await startSpin();
  const {onBegin, onUpdate, onEnd} = getByGestureTestId('wheel-drag').handlers;
  const onTap = getByGestureTestId('wheel-tap').handlers.onEnd;
  expect([onBegin, onUpdate, onEnd, onTap].flatMap(plainFunctionsCalledBy)).toEqual([]);
});
