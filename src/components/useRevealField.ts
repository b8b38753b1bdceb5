import {type RefObject, useEffect, useEffectEvent} from 'react';
import {Keyboard, type ScrollView, TextInput, type View} from 'react-native';

/** Room above a field for its label. */
export const FIELD_MARGIN = 12;

/**
 * Scrolls the field being typed in to the top, so that it and what follows clear the keyboard.
 * Call the result when the scroll view or its `content` changes size.
 */
export const useRevealField = (
  scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  content: RefObject<View | null>,
): (() => void) => {
  const reveal = (): void => {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top) => scroller.current?.scrollTo({y: Math.max(0, top - FIELD_MARGIN)}),
      // The field is in another view.
      () => undefined,
    );
  };

  const onKeyboard = useEffectEvent(reveal);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onKeyboard());
    return () => subscription.remove();
  }, []);

  return reveal;
};
