import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance} from 'react-native';

import type {Look} from './look';

/** Brings what the system draws, such as the navigation bar, in line with the app's theme. */
export const applyAppearance = ({choice, background}: Look): void => {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(background);
};
