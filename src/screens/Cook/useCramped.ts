import {useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

const LEAST_HEIGHT = 160;
const WORTH_A_RETRY = 40;

/**
 * Tells when large text or alarms leave the step too little height, so that what is around it must
 * make way. `onLayout` goes on the view that holds the step.
 */
export const useCramped = (
  canMakeWay: boolean,
): {cramped: boolean; onLayout: (event: LayoutChangeEvent) => void} => {
  const [cramped, setCramped] = useState(false);
  // Making way gives height too, so only growth beyond that can end it.
  const heightGained = useRef<number>(null);

  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent): void => {
    // A screen that is hidden has no width.
    if (layout.width === 0) return;
    heightGained.current = cramped ? (heightGained.current ?? layout.height) : null;
    const least =
      heightGained.current === null ? LEAST_HEIGHT : heightGained.current + WORTH_A_RETRY;
    setCramped(canMakeWay && layout.height < least);
  };
  return {cramped: canMakeWay && cramped, onLayout};
};
