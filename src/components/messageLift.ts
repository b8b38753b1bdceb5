import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import type {LayoutChangeEvent} from 'react-native';

let lift = 0;
const watchers = new Set<() => void>();

const raise = (points: number): void => {
  lift += points;
  watchers.forEach((notify) => notify());
};

const watch = (notify: () => void): (() => void) => {
  watchers.add(notify);
  return () => watchers.delete(notify);
};

/** Gives the `onLayout` of what is pinned above or below a screen's buttons, which messages must clear too. */
export const useLiftsMessages = (isPinned: boolean): ((event: LayoutChangeEvent) => void) => {
  const [height, setHeight] = useState(0);
  const points = useIsFocused() && isPinned ? height : 0;
  useEffect(() => {
    raise(points);
    return () => raise(-points);
  }, [points]);
  return ({nativeEvent}) => setHeight(nativeEvent.layout.height);
};

export const useMessageLift = (): number => useSyncExternalStore(watch, () => lift);
