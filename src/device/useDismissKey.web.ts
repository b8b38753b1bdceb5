import {useEffect} from 'react';

/** Takes the Escape key for as long as the caller is mounted. */
export const useDismissKey = (onDismiss: () => void): void =>
  useEffect(() => {
    const listener = ({key}: KeyboardEvent): void => {
      if (key === 'Escape') onDismiss();
    };
    document.addEventListener('keyup', listener);
    return () => document.removeEventListener('keyup', listener);
  }, [onDismiss]);
