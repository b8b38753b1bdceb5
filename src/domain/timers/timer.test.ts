import {NOW} from '../../../test/domainFixtures';
import {addMinute, cancel, isDue, pause, resume, secondsLeft, settle, start} from './timer';

const at = (seconds) => NOW + seconds * 1000;
const pasta = start('id', {label: 'Pasta', totalSec: 600, nudges: [], stepRef: null}, NOW);

/** Each event is a transition and the second at which it happens. */
const after = (events) =>
  events.reduce((timer, [change, second]) => change(timer, at(second)), pasta);

const running = (remainingSec, endSecond) => ({
  state: 'running',
  remainingSec,
  endsAt: at(endSecond),
});
const paused = (remainingSec) => ({state: 'paused', remainingSec, endsAt: null});
const DONE = {state: 'done', remainingSec: 0, endsAt: at(600)};

// prettier-ignore
test.each([
  ['runs from the start', [], running(600, 600)],
  ['catches up with the clock after a relaunch', [[settle, 450]], running(150, 600)],
  ['is done at its end', [[settle, 600]], DONE],
  ['remembers when it ended, a day later', [[settle, 86_400]], DONE],
  ['keeps what is left when paused', [[pause, 100.5]], paused(499.5)],
  ['never ends while paused', [[pause, 100], [settle, 9000]], paused(500)],
  ['ignores a second pause', [[pause, 100], [pause, 200]], paused(500)],
  ['resumes with what was left', [[pause, 100], [resume, 1000]], running(500, 1500)],
  ['ignores a resume while running', [[resume, 100]], running(600, 600)],
  ['cannot be silenced by a pause once due', [[pause, 600], [settle, 601]], DONE],
  ['cannot be resumed once done', [[settle, 600], [resume, 700]], DONE],
  ['takes a minute more', [[addMinute, 100]], {...running(560, 660), totalSec: 660}],
  ['takes a minute more and stays paused', [[pause, 100], [addMinute, 200]], paused(560)],
  ['takes a minute from now once done', [[settle, 600], [addMinute, 900]], running(60, 960)],
  ['does so after the clock was set back', [[settle, 600], [addMinute, 0]], running(60, 60)],
  ['never ends once cancelled', [[cancel, 100], [settle, 900]], {state: 'cancelled', endsAt: null}],
])('a 10-minute timer %s', (_, events, expected) => {
  expect(after(events)).toMatchObject(expected);
});

test('+1 minute stops at 12 hours', () => {
  const stock = start('id', {totalSec: 43_200, nudges: []}, NOW);
  expect(addMinute(stock, at(20))).toMatchObject(running(43_200, 43_220));
});

test.each([
  ['just before its end', pasta, 599.5, 0.5, false],
  ['at its end', pasta, 600, 0, true],
  ['overdue', pasta, 630, -30, true],
  ['done', after([[settle, 600]]), 630, -30, false],
  ['paused', after([[pause, 100]]), 630, 500, false],
])(
  'the time left and whether it must ring, for a timer that is %s',
  (_, timer, second, left, due) => {
    expect(secondsLeft(timer, at(second))).toBe(left);
    expect(isDue(timer, at(second))).toBe(due);
  },
);
