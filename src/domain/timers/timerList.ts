import {secondsLeft, type StepRef, type Timer, type Transition} from './timer';

const MAX_TIMERS = 10;

export const isActive = (timer: Timer): boolean =>
  timer.state === 'running' || timer.state === 'paused';

export const exceedsLimit = (timers: Timer[]): boolean =>
  timers.filter(isActive).length > MAX_TIMERS;

export const applyTransition = (
  timers: Timer[],
  id: string,
  transition: Transition,
  now: number,
): Timer[] =>
  timers
    .map((timer) => (timer.id === id ? transition(timer, now) : timer))
    .filter((timer) => timer.state !== 'cancelled');

export const timerOfChip = (timers: Timer[], {cook, step, chip}: StepRef): Timer | undefined =>
  timers.find(
    ({stepRef}) =>
      stepRef?.cook.recipeId === cook.recipeId && stepRef.step === step && stepRef.chip === chip,
  );

/** Ended timers first, then running ones by when they end, then paused ones. */
export const bySoonest = (timers: Timer[]): Timer[] =>
  [...timers].sort(
    (a, b) =>
      Number(a.state === 'paused') - Number(b.state === 'paused') ||
      secondsLeft(a, 0) - secondsLeft(b, 0),
  );

export const nextEnd = (timers: Timer[]): number | null =>
  bySoonest(timers).find((timer) => timer.state === 'running')?.endsAt ?? null;
