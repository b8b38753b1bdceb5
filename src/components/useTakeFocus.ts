import {type RefObject, useEffect, useRef} from 'react';
import {AccessibilityInfo, type View} from 'react-native';

/** Moves the screen reader to a view as it appears. */
export const useTakeFocus = (): RefObject<View | null> => {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, []);
  return ref;
};
