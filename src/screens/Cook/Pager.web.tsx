import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import {type GestureResponderEvent, View} from 'react-native';

import {layout} from '../../styles/layout';
import type {PagerProps} from './pagerProps';

const MIN_SWIPE = 60;
const KEY_TURNS: Record<string, number> = {ArrowLeft: -1, ArrowRight: 1};

const touchOf = ({nativeEvent}: GestureResponderEvent): {x: number; y: number} => ({
  x: nativeEvent.changedTouches[0]?.pageX ?? 0,
  y: nativeEvent.changedTouches[0]?.pageY ?? 0,
});

/** react-native-pager-view has no web code. This one also answers the arrow keys. */
export const Pager = ({count, current, enabled, onTurn, children}: PagerProps): ReactElement => {
  const touchStart = useRef({x: 0, y: 0});

  const turnBy = (pages: number): void => {
    const page = current + pages;
    if (enabled && page >= 0 && page < count) onTurn(page);
  };

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const pages = KEY_TURNS[event.key];
    const inDialog = event.target instanceof Element && event.target.closest('[aria-modal]');
    if (pages && !inDialog && !event.altKey && !event.metaKey) turnBy(pages);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  const onTouchEnd = (event: GestureResponderEvent): void => {
    const {x, y} = touchOf(event);
    const across = x - touchStart.current.x;
    if (Math.abs(across) >= Math.max(MIN_SWIPE, 1.5 * Math.abs(y - touchStart.current.y)))
      turnBy(-Math.sign(across));
  };

  return (
    <View
      style={layout.fill}
      onTouchStart={(event) => (touchStart.current = touchOf(event))}
      onTouchEnd={onTouchEnd}
    >
      {children(current)}
    </View>
  );
};
