import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Takes Android's back button for as long as the caller is mounted. */
export const useDismissKey = (onDismiss: () => void): void =>
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
