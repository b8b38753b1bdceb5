import type {Translated} from '../language';
import type {Nudge} from './nudges';

export const MAX_TIMER_SECONDS = 12 * 60 * 60;
export const MAX_LABEL_LENGTH = 60;
const EXTRA_SECONDS = 60;

/** The chip that started a timer. */
export interface StepRef {
  cookId: string;
  step: number;
  chip: number;
}

export interface Timer {
  id: string;
  label: Translated;
  totalSec: number;
  /** As of the last change. While the timer runs, `secondsLeft` has the present figure. */
  remainingSec: number;
  /** A done timer stays until it is dismissed, which cancels it. */
  state: 'running' | 'paused' | 'done' | 'cancelled';
  /** Epoch milliseconds, or null while paused. */
  endsAt: number | null;
  /** It is done, and the user has yet to answer it. */
  ringing: boolean;
  /** For a range such as "8–10 minutes": the last seconds, in which the food may be ready. */
  checkSec: number;
  /** Those still to come. */
  nudges: Nudge[];
  stepRef: StepRef | null;
}

export type TimerRequest = Pick<Timer, 'label' | 'totalSec' | 'nudges' | 'stepRef'>;
export type Transition = (timer: Timer, now: number) => Timer;

/** Negative once the timer is overdue. */
export const secondsLeft = (timer: Timer, now: number): number =>
  timer.endsAt === null ? timer.remainingSec : (timer.endsAt - now) / 1000;

export const nudgeTime = ({endsAt}: Timer, {leftSec}: Nudge): number =>
  (endsAt ?? Infinity) - leftSec * 1000;

const runFor = (
  timer: Omit<Timer, 'remainingSec' | 'state' | 'endsAt' | 'ringing'>,
  seconds: number,
  now: number,
): Timer => ({
  ...timer,
  state: 'running',
  ringing: false,
  remainingSec: seconds,
  endsAt: now + Math.round(seconds * 1000),
});

export const start = (id: string, request: TimerRequest, now: number): Timer => {
  const checkSec = request.nudges.find(({kind}) => kind === 'check')?.leftSec ?? 0;
  return runFor({id, checkSec, ...request}, request.totalSec, now);
};

export const isDue = (timer: Timer, now: number): boolean =>
  timer.state === 'running' && secondsLeft(timer, now) <= 0;

/** Brings a running timer up to date with the clock. */
export const settle: Transition = (timer, now) => {
  if (timer.state !== 'running') return timer;
  if (isDue(timer, now))
    return {...timer, state: 'done', remainingSec: 0, nudges: [], ringing: true};
  const nudges = timer.nudges.filter((nudge) => nudgeTime(timer, nudge) > now);
  return {...timer, remainingSec: secondsLeft(timer, now), nudges};
};

/** The user knows that it has ended: it stays in view, and is silent. */
export const answer: Transition = (timer, now) => ({...settle(timer, now), ringing: false});

export const pause: Transition = (timer, now) =>
  timer.state === 'running' && !isDue(timer, now)
    ? {...timer, remainingSec: secondsLeft(timer, now), state: 'paused', endsAt: null}
    : timer;

export const resume: Transition = (timer, now) =>
  timer.state === 'paused' ? runFor(timer, timer.remainingSec, now) : timer;

/** A timer that has ended gets its minute from now. The nudges keep their moments. */
export const addMinute: Transition = (timer, now) => {
  const left = timer.state === 'done' ? 0 : Math.max(0, secondsLeft(timer, now));
  const extra = Math.max(0, Math.min(EXTRA_SECONDS, MAX_TIMER_SECONDS - left));
  const longer = {
    ...timer,
    totalSec: timer.totalSec + extra,
    checkSec: timer.checkSec && timer.checkSec + extra,
    nudges:
      left > 0 ? timer.nudges.map((nudge) => ({...nudge, leftSec: nudge.leftSec + extra})) : [],
  };
  return timer.state === 'paused'
    ? {...longer, remainingSec: left + extra}
    : runFor(longer, left + extra, now);
};

export const cancel: Transition = (timer) => ({...timer, state: 'cancelled', endsAt: null});
