import type {FlashListRef} from '@shopify/flash-list';
import type {RefObject} from 'react';

/** A phone keeps the layout of a screen that is out of view. */
export const useIsLaidOut: <Item>(list: RefObject<FlashListRef<Item> | null>) => boolean = () =>
  true;
