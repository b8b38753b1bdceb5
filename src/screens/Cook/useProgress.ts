import {useCallback, useEffect, useState} from 'react';

import type {CookInProgress} from '../../domain/cooking/cook';
import {saveProgress} from '../../redux/features/cook/thunks';
import {useAppDispatch} from '../../redux/hooks';

interface Progress {
  step: number;
  ticked: number[];
  goTo: (step: number) => void;
  toggleTick: (order: number) => void;
}

/** `link` is a new object each time that a timer's notification leads here. */
export const useProgress = (
  initial: CookInProgress,
  stepCount: number,
  link: {step?: number},
): Progress => {
  const dispatch = useAppDispatch();
  const [wantedStep, goTo] = useState(link.step ?? initial.step);
  const [ticked, setTicked] = useState(initial.ticked);
  // An online recipe may have come back from the backend with fewer steps.
  const step = Math.max(0, Math.min(wantedStep, stepCount - 1));

  const [followedLink, setFollowedLink] = useState(link);
  if (link !== followedLink) {
    setFollowedLink(link);
    if (link.step !== undefined) goTo(link.step);
  }

  useEffect(() => {
    void dispatch(saveProgress(initial.id, {step, ticked}));
  }, [dispatch, initial.id, step, ticked]);

  const toggleTick = useCallback(
    (order: number) =>
      setTicked((orders) =>
        orders.includes(order) ? orders.filter((one) => one !== order) : [...orders, order],
      ),
    [],
  );

  return {step, ticked, goTo, toggleTick};
};
