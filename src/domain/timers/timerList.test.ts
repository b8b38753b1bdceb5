import {HOUR, idsOf, MINUTE, NOW} from '../../../test/domainFixtures';
import {addMinute, cancel, pause, settle, start} from './timer';
import {applyTransition, bySoonest, exceedsLimit, nextMoment, timerOfChip} from './timerList';

const running = (id, minutes = 10, stepRef = null) =>
  start(id, {label: id, totalSec: minutes * 60, nudges: [], stepRef}, NOW);
const paused = (id, minutes = 10) => pause(running(id, minutes), NOW);
const done = (id) => settle(running(id, 1), NOW + HOUR);
const several = (count, make) => Array.from({length: count}, (_, index) => make(`timer${index}`));

test.each([
  ['10 running timers', several(10, running), false],
  ['11 running timers', several(11, running), true],
  ['10 running and 1 paused', [...several(10, running), paused('rice')], true],
  ['10 running and 1 done', [...several(10, running), done('rice')], false],
  [
    '10 running and a minute more on a done one',
    applyTransition([...several(10, running), done('rice')], 'rice', addMinute, NOW + HOUR),
    true,
  ],
])('the limit with %s', (_, timers, isExceeded) => {
  expect(exceedsLimit(timers)).toBe(isExceeded);
});

test.each([
  ['a pause changes only its own timer', 'rice', pause, [paused('rice'), running('eggs')]],
  ['a cancelled timer leaves the list', 'rice', cancel, [running('eggs')]],
  ['a timer that has gone changes nothing', 'tea', cancel, [running('rice'), running('eggs')]],
])('%s', (_, id, transition, expected) => {
  expect(applyTransition([running('rice'), running('eggs')], id, transition, NOW)).toEqual(
    expected,
  );
});

describe('a chip', () => {
  const chip = {cookId: 'first', step: 2, chip: 0};
  const timers = [running('custom'), running('simmer', 10, chip)];

  test.each([
    ['finds the timer that it started', {}, 'simmer'],
    ['beside it finds none', {chip: 1}, undefined],
    ['of another step finds none', {step: 3}, undefined],
    ['of a second batch finds none', {cookId: 'second'}, undefined],
  ])('%s', (_, difference, id) => {
    expect(timerOfChip(timers, {...chip, ...difference})?.id).toBe(id);
  });
});

describe('among timers in every state', () => {
  const timers = Object.freeze([
    paused('dough', 30),
    running('roast', 90),
    paused('tea', 2),
    running('rice', 70),
    done('eggs'),
  ]);

  test('ended ones come first, then running ones, then paused ones, each by time left', () => {
    expect(idsOf(bySoonest(timers))).toEqual(['eggs', 'rice', 'roast', 'tea', 'dough']);
  });

  test('the next end is that of a running one', () => {
    expect(nextMoment(timers)).toBe(NOW + 70 * MINUTE);
    expect(nextMoment([paused('tea'), done('eggs')])).toBe(Infinity);
  });
});
