import 'react-native-gesture-handler/jestSetup';

import {UIManager} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import mockSafeArea from 'react-native-safe-area-context/jest/mock';

import {system as mockSystem} from './system';

// Nothing is laid out under Jest, so whatever measures itself is told a size.

jest.mock('react-native-safe-area-context', () => mockSafeArea);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(80),
  };
});

jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({findNodeHandle: () => 1}));

jest.mock('react-native-reanimated/lib/module/hook/useReducedMotion', () => ({
  useReducedMotion: () => mockSystem.reduceMotion,
}));

// react-native-screens looks for its native view in this way.
jest.mocked(UIManager.getViewManagerConfig).mockReturnValue({Commands: {}, Constants: {}});

setUpTests();
