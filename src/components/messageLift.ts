import {useFocusEffect} from '@react-navigation/native';
import {type RefObject, useCallback, useRef, useSyncExternalStore} from 'react';
import type {LayoutChangeEvent} from 'react-native';

const pinnedHeights = new Set<RefObject<number>>();
const watchers = new Set<() => void>();

const notifyAll = (): void => watchers.forEach((notify) => notify());

const watch = (notify: () => void): (() => void) => {
  watchers.add(notify);
  return () => watchers.delete(notify);
};

/** Gives the `onLayout` of a bar at the foot of the screen, which messages must stand above. */
export const useLiftsMessages = (isPinned = true): ((event: LayoutChangeEvent) => void) => {
  const height = useRef(0);
  useFocusEffect(
    useCallback(() => {
      if (isPinned) pinnedHeights.add(height);
      notifyAll();
      return () => {
        pinnedHeights.delete(height);
        notifyAll();
      };
    }, [isPinned]),
  );
  return ({nativeEvent}) => {
    height.current = nativeEvent.layout.height;
    notifyAll();
  };
};

export const useMessageLift = (): number =>
  useSyncExternalStore(watch, () =>
    [...pinnedHeights].reduce((sum, {current}) => sum + current, 0),
  );
