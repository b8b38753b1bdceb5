import {useSyncExternalStore} from 'react';

let lift = 0;
const watchers = new Set<() => void>();

const setLift = (points: number): void => {
  lift = points;
  watchers.forEach((notify) => notify());
};

const watch = (notify: () => void): (() => void) => {
  watchers.add(notify);
  return () => watchers.delete(notify);
};

/** Keeps the message bar off something that is pinned above a screen's buttons, until undone. */
export const liftMessages = (points: number): (() => void) => {
  setLift(points);
  return () => setLift(0);
};

export const useMessageLift = (): number => useSyncExternalStore(watch, () => lift);
