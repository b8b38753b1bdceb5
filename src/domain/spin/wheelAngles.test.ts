import * as fc from 'fast-check';

import {
  BUTTON_SPIN_SPEED,
  forkTilt,
  MIN_FLICK_SPEED,
  planSpin,
  restingRotation,
  rotationFor,
  sliceAt,
  sliceUnderFork,
  turnBetween,
  turningSpeed,
} from './wheelAngles';

const forAll = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), {seed: 5, numRuns: 2000});

/** In thousandths, since `fc.double` crowds its values around zero. */
const between = (min, max) => fc.integer({min: min * 1000, max: max * 1000}).map((n) => n / 1000);

const anyRotation = between(-100_000, 100_000);
const anySliceCount = fc.integer({min: 6, max: 8});
const anyPace = fc.oneof(
  fc.constantFrom(MIN_FLICK_SPEED, BUTTON_SPIN_SPEED),
  between(MIN_FLICK_SPEED, 1500),
  between(1500, 30_000),
);
const anySpin = fc
  .tuple(anyRotation, anyPace, fc.constantFrom(1, -1), anySliceCount, fc.nat(), between(0, 1))
  .map(([from, pace, direction, sliceCount, slice, aim]) => {
    const flick = {from, speed: pace * direction, sliceCount, slice: slice % sliceCount, aim};
    return {...flick, ...planSpin(flick)};
  });

/** How far the middle of a slice is from the fork, in slice widths: 0.5 is its border. */
const widthsFromFork = (slice, rotation, sliceCount) => {
  const middle = (rotation * Math.PI) / 180 + (2 * Math.PI * slice) / sliceCount;
  return (Math.acos(Math.cos(middle)) * sliceCount) / (2 * Math.PI);
};

const rotationAt = (ms, {from, to, durationMs, easingPower}) =>
  from + (to - from) * (1 - (1 - ms / durationMs) ** easingPower);

describe('for any slice count, start angle, speed and direction, a spin', () => {
  test('stops with the planned slice under the fork, well clear of its borders', () => {
    forAll(anySpin, ({to, slice, sliceCount}) => {
      expect(sliceUnderFork(to, sliceCount)).toBe(slice);
      expect(widthsFromFork(slice, to, sliceCount)).toBeLessThan(1 / 3);
    });
  });

  test('lasts from 2.5 to 3.5 seconds', () => {
    forAll(anySpin, ({durationMs}) => {
      expect(durationMs).toBeGreaterThanOrEqual(2500);
      expect(durationMs).toBeLessThanOrEqual(3500);
    });
  });

  test('starts at the speed of the flick', () => {
    forAll(anySpin, (spin) => {
      const firstMillisecond = rotationAt(1, spin) - spin.from;
      expect((firstMillisecond * 1000) / spin.speed).toBeCloseTo(1, 2);
    });
  });

  test('goes the way of the flick, and only ever slows', () => {
    forAll(anySpin, (spin) => {
      const at = (part) => rotationAt(spin.durationMs * (part / 20), spin);
      const moves = [...Array(20).keys()].map((part) => (at(part + 1) - at(part)) / spin.speed);
      expect(Math.min(...moves)).toBeGreaterThan(0);
      expect(moves).toEqual([...moves].sort((a, b) => b - a));
      expect(moves.at(-1)).toBeLessThan(moves[0] / 10);
    });
  });
});

test.each([
  [0, 0],
  [22, 0],
  [23, 7],
  [-23, 1],
  [180, 4],
  [-765, 1],
])('turned by %i°, a wheel of 8 has slice %i under the fork', (rotation, slice) => {
  expect(sliceUnderFork(rotation, 8)).toBe(slice);
});

test('a slow drag settles on the same slice, clear of its borders and with the fork straight', () => {
  forAll(fc.tuple(anyRotation, anySliceCount), ([rotation, sliceCount]) => {
    const rest = restingRotation(rotation, sliceCount);
    expect(widthsFromFork(sliceUnderFork(rotation, sliceCount), rest, sliceCount)).toBeLessThan(
      1 / 3,
    );
    expect(Math.abs(rest - rotation)).toBeLessThan(360 / sliceCount / 5);
    expect(forkTilt(rest, sliceCount, 1)).toBeCloseTo(0);
  });
});

test('a border pushes the fork aside, one way for each direction', () => {
  expect(forkTilt(22.5, 8, 1)).toBeCloseTo(-26);
  expect(forkTilt(22.5, 8, -1)).toBeCloseTo(26);
});

// As on the screen, y grows downwards.
const TOP = {x: 0, y: -100};
const RIGHT = {x: 100, y: 0};

test.each([
  ['from the top to the right', TOP, RIGHT, 90],
  ['from the right to the top', RIGHT, TOP, -90],
  ['upwards past the left', {x: -100, y: 100}, {x: -100, y: -100}, 90],
  ['straight outwards', RIGHT, {x: 150, y: 0}, 0],
])('the wheel follows a finger %s', (_, from, to, degrees) => {
  expect(turnBetween(from, to)).toBeCloseTo(degrees);
});

test.each([
  ['rightwards at the top is clockwise', TOP, {x: 100 * Math.PI, y: 0}, 180],
  ['upwards at the right is anticlockwise', RIGHT, {x: 0, y: -100 * Math.PI}, -180],
  ['straight outwards turns nothing', RIGHT, {x: 900, y: 0}, 0],
  ['beside the hub counts as at the least radius', {x: 0, y: -1}, {x: 50 * Math.PI, y: 0}, 180],
  ['on the hub turns nothing', {x: 0, y: 0}, {x: 900, y: 900}, 0],
])('a flick %s', (_, finger, velocity, speed) => {
  expect(turningSpeed(finger, velocity, 50)).toBeCloseTo(speed);
});

test('a tap on the right brings that slice under the fork, by a quarter turn or so back', () => {
  forAll(fc.tuple(anyRotation, anySliceCount), ([from, sliceCount]) => {
    const slice = sliceAt(RIGHT, from, sliceCount);
    const to = rotationFor(slice, from, sliceCount);
    expect(widthsFromFork(slice, to, sliceCount)).toBeCloseTo(0);
    expect(Math.abs(to - from + 90)).toBeLessThanOrEqual(180 / sliceCount + 0.001);
  });
});
