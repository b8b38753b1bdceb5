import {AppState} from 'react-native';

/** iOS's "inactive", as under the control centre, still counts as in front. */
export const isInFront = (): boolean => AppState.currentState !== 'background';

export const watchInFront = (onChange: (inFront: boolean) => void): (() => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') onChange(state === 'active');
  });
  return () => subscription.remove();
};
