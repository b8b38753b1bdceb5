import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

const CRAMPED_BELOW = 140;
/** Higher by more than the rows that make way, or the answer would flip to and fro. */
const FREE_FROM = 430;

/**
 * Tells when large text or alarms leave the step too little height, so that the dishes and markers
 * must scroll with it. `onLayout` goes on the view that holds the step.
 */
export const useCramped = (
  canMakeWay: boolean,
): {cramped: boolean; onLayout: (event: LayoutChangeEvent) => void} => {
  const [cramped, setCramped] = useState(false);
  return {
    cramped: canMakeWay && cramped,
    onLayout: ({nativeEvent: {layout}}) => {
      // A screen that is hidden has no width.
      if (layout.width > 0)
        setCramped(canMakeWay && layout.height < (cramped ? FREE_FROM : CRAMPED_BELOW));
    },
  };
};
