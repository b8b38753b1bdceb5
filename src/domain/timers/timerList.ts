import {nudgeTime, secondsLeft, type StepRef, type Timer, type Transition} from './timer';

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

export const timerOfChip = (timers: Timer[], {cookId, step, chip}: StepRef): Timer | undefined =>
  timers.find(
    ({stepRef}) => stepRef?.cookId === cookId && stepRef.step === step && stepRef.chip === chip,
  );

/** Ended timers first, then running ones by when they end, then paused ones. */
export const bySoonest = (timers: Timer[]): Timer[] =>
  [...timers].sort(
    (a, b) =>
      Number(a.state === 'paused') - Number(b.state === 'paused') ||
      secondsLeft(a, 0) - secondsLeft(b, 0),
  );

/** When a timer next ends or nudges. Infinity if none is running. */
export const nextMoment = (timers: Timer[]): number =>
  Math.min(
    ...timers
      .filter((timer) => timer.state === 'running')
      .flatMap((timer) => [
        timer.endsAt ?? Infinity,
        ...timer.nudges.map((nudge) => nudgeTime(timer, nudge)),
      ]),
  );
