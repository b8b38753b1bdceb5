import {useEffect} from 'react';

import {isInFront, watchInFront} from '../../device/appState';
import {nextEnd} from '../../domain/timers/timerList';
import {reviewTimers, settleTimers} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

/** The wall clock is read this often, since a timeout drifts from it when the device sleeps. */
const LONGEST_NAP_MS = 1000;

export const useTimerClock = (): void => {
  const dispatch = useAppDispatch();
  const endsAt = useAppSelector((state) => nextEnd(state.timers.list));
  const language = useAppSelector((state) => state.settings.language);

  // Also on a change of language, which the notifications are written in.
  useEffect(() => {
    void dispatch(reviewTimers(isInFront()));
    return watchInFront((inFront) => void dispatch(reviewTimers(inFront)));
  }, [dispatch, language]);

  useEffect(() => {
    if (endsAt === null) return undefined;
    let timeout: ReturnType<typeof setTimeout>;
    const watch = (): void => {
      const left = endsAt - Date.now();
      if (left <= 0) void dispatch(settleTimers());
      timeout = setTimeout(watch, left > 0 ? Math.min(left, LONGEST_NAP_MS) : LONGEST_NAP_MS);
    };
    watch();
    return () => clearTimeout(timeout);
  }, [dispatch, endsAt]);
};
