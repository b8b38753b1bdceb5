import {type RefObject, useEffect, useRef} from 'react';

/** Moves the keyboard's focus to an element as it appears, and back when it goes. */
export const useTakeFocus = (): RefObject<HTMLElement | null> => {
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    const before = document.activeElement;
    ref.current?.focus({preventScroll: true});
    return () => {
      if (before instanceof HTMLElement) before.focus({preventScroll: true});
    };
  }, []);
  return ref;
};
