import {useId} from 'react';
import type {GestureResponderEvent} from 'react-native';

import {createTapFilter} from '../domain/doubleTap';

const counts = createTapFilter();

/**
 * Puts a press handler under the double-tap rule. A control is one mounted component, so one that
 * takes another's place needs a `key` of its own. A key or a screen reader has no finger to slip.
 */
export const useTap = (onPress: () => void): ((event?: GestureResponderEvent) => void) => {
  const control = useId();
  return (event) => {
    const {pageX: x = 0, pageY: y = 0} = event?.nativeEvent ?? {};
    if (!event || x + y === 0 || counts({control, at: event.timeStamp, x, y})) onPress();
  };
};
