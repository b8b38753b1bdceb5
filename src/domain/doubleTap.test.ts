import {createTapFilter} from './doubleTap';

// prettier-ignore
test.each([
  ['a second tap on another control in the same spot is a slip', [['next', 0], ['finish', 80]], [true, false]],
  ['so is a slow one, a little to the side', [['next', 0], ['finish', 330, 20]], [true, false]],
  ['quick taps on one control all count', [['plus', 0], ['plus', 80], ['plus', 160]], [true, true, true]],
  ['a run of taps never reaches the new control', [['next', 0], ['finish', 200], ['finish', 400], ['finish', 600]], [true, false, false, false]],
  ['after a pause it counts', [['next', 0], ['finish', 200], ['finish', 700]], [true, false, true]],
  ['a quick tap elsewhere counts', [['cozy', 0], ['easy', 100, 60]], [true, true]],
])('%s', (_, taps, expected) => {
  const counts = createTapFilter();
  expect(taps.map(([control, at, x = 0]) => counts({control, at, x, y: 0}))).toEqual(expected);
});
