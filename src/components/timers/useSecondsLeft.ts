import {useSyncExternalStore} from 'react';

import {watchInFront} from '../../device/appState';
import {secondsLeft, type Timer} from '../../domain/timers/timer';

/** Whole seconds, negative once overdue. Only the calling component renders as they pass. */
export const useSecondsLeft = (timer: Timer, still = false): number => {
  const {endsAt} = timer;
  const subscribe = (onTick: () => void): (() => void) => {
    if (endsAt === null || still) return () => undefined;
    let timeout: ReturnType<typeof setTimeout>;
    const awaitNextSecond = (): void => {
      const intoSecond = (((Date.now() - endsAt) % 1000) + 1000) % 1000;
      timeout = setTimeout(() => {
        onTick();
        awaitNextSecond();
      }, 1000 - intoSecond);
    };
    awaitNextSecond();
    const stopWatching = watchInFront(onTick);
    return () => {
      clearTimeout(timeout);
      stopWatching();
    };
  };
  return useSyncExternalStore(subscribe, () => Math.ceil(secondsLeft(timer, Date.now())));
};
