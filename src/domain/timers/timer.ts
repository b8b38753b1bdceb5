import type {Cook} from '../cooking/cook';

export const MAX_TIMER_SECONDS = 12 * 60 * 60;
export const MAX_LABEL_LENGTH = 60;
const EXTRA_SECONDS = 60;

/** The chip that started a timer, with enough of its cook to open that step again. */
export interface StepRef {
  cook: Cook;
  step: number;
  chip: number;
}

export interface Timer {
  id: string;
  label: string;
  totalSec: number;
  /** As of the last change. While the timer runs, `secondsLeft` has the present figure. */
  remainingSec: number;
  /** A done timer stays until it is dismissed, which cancels it. */
  state: 'running' | 'paused' | 'done' | 'cancelled';
  /** Epoch milliseconds, or null while paused. */
  endsAt: number | null;
  /** For a range such as "8–10 minutes": the last seconds, in which the food may be ready. */
  checkSec: number;
  stepRef: StepRef | null;
}

export type TimerRequest = Pick<Timer, 'label' | 'totalSec' | 'checkSec' | 'stepRef'>;
export type Transition = (timer: Timer, now: number) => Timer;

/** Negative once the timer is overdue. */
export const secondsLeft = (timer: Timer, now: number): number =>
  timer.endsAt === null ? timer.remainingSec : (timer.endsAt - now) / 1000;

const runFor = (
  timer: Omit<Timer, 'remainingSec' | 'state' | 'endsAt'>,
  seconds: number,
  now: number,
): Timer => ({
  ...timer,
  state: 'running',
  remainingSec: seconds,
  endsAt: now + Math.round(seconds * 1000),
});

export const start = (id: string, request: TimerRequest, now: number): Timer =>
  runFor({id, ...request}, request.totalSec, now);

export const isDue = (timer: Timer, now: number): boolean =>
  timer.state === 'running' && secondsLeft(timer, now) <= 0;

/** Brings a running timer up to date with the clock. */
export const settle: Transition = (timer, now) => {
  if (timer.state !== 'running') return timer;
  if (isDue(timer, now)) return {...timer, state: 'done', remainingSec: 0};
  return {...timer, remainingSec: secondsLeft(timer, now)};
};

export const pause: Transition = (timer, now) =>
  timer.state === 'running' && !isDue(timer, now)
    ? {...settle(timer, now), state: 'paused', endsAt: null}
    : timer;

export const resume: Transition = (timer, now) =>
  timer.state === 'paused' ? runFor(timer, timer.remainingSec, now) : timer;

/** A timer that has ended gets its minute from now. */
export const addMinute: Transition = (timer, now) => {
  const left = timer.state === 'done' ? 0 : Math.max(0, secondsLeft(timer, now));
  const seconds = left + EXTRA_SECONDS;
  const longer = {...timer, totalSec: timer.totalSec + EXTRA_SECONDS};
  return timer.state === 'paused'
    ? {...longer, remainingSec: seconds}
    : runFor(longer, seconds, now);
};

export const cancel: Transition = (timer) => ({...timer, state: 'cancelled', endsAt: null});
