import {useIsFocused} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useEffect} from 'react';

/** A browser gives the rows of a hidden screen no height, and the list would add rows without end. */
export const useIsLaidOut = <Item>(list: RefObject<FlashListRef<Item> | null>): boolean => {
  const focused = useIsFocused();

  // It also reports a hidden list as scrolled to the top, so the list is told where it really is.
  useEffect(() => {
    const scroller = list.current?.getScrollableNode() as HTMLElement | undefined;
    if (focused) scroller?.dispatchEvent(new Event('scroll'));
  }, [focused, list]);

  return focused;
};
