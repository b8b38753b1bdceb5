import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

const watch = (notify: () => void): (() => void) => {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const subscriptions = events.map((event) => Keyboard.addListener(event, notify));
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** Never true in a browser, which makes room for its keyboard by itself. */
export const useKeyboardOpen = (): boolean =>
  useSyncExternalStore(watch, () => Keyboard.isVisible());
