import {act} from '@testing-library/react-native';

import {appState as mockAppState} from './phone/appState';
import {backend, recipeSource as mockSource} from './phone/backend';
import {disk, expoSqlite as mockSqlite, loadSqlite} from './phone/disk';
import * as mockFiles from './phone/files';
import {expoNotifications as mockNotifications, notifications} from './phone/notifications';
import {endProcess, settle, START} from './phone/process';
import * as mockSound from './phone/sound';
import {expoSpeech as mockSpeech, speech} from './phone/speech';
import * as mockSystem from './phone/system';
import './phone/views';

// What is native, or on the network, is replaced by the stand-ins of ./phone. The rest is real.

const mockDefault = (value) => ({__esModule: true, default: value});

jest.mock('expo/src/environment/ExpoGo', () => ({isRunningInExpoGo: jest.fn()}));
jest.mock('expo-sqlite', () => mockSqlite);
jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-file-system', () => mockFiles.expoFileSystem);
jest.mock('expo-sharing', () => mockFiles.expoSharing);
jest.mock('expo-speech', () => mockSpeech);
jest.mock('expo-audio', () => mockSound.expoAudio);
jest.mock('expo-haptics', () => mockSound.expoHaptics);
jest.mock('expo-localization', () => mockSystem.expoLocalization);
jest.mock('expo-crypto', () => mockSystem.expoCrypto);
jest.mock('../node_modules/expo-keep-awake/src/ExpoKeepAwake', () =>
  mockDefault(mockSystem.nativeKeepAwake),
);
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () =>
  mockDefault(mockSystem.nativeNetInfo),
);
jest.mock('react-native/Libraries/AppState/AppState', () => mockDefault(mockAppState));
jest.mock('react-native/Libraries/Linking/Linking', () => mockDefault(mockSystem.linking));
jest.mock('react-native/Libraries/Share/Share', () => mockDefault(mockFiles.share));
jest.mock('react-native/Libraries/Vibration/Vibration', () => mockDefault(mockSound.vibration));
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  mockDefault(mockSystem.backHandler),
);
jest.mock('../src/dao/recipeSource/standInSource', () => ({standInSource: mockSource}));

jest.useFakeTimers({now: START});

beforeAll(loadSqlite);

beforeEach(() => {
  jest.setSystemTime(START);
  for (const part of [backend, disk, notifications, speech, mockSound.sound, mockSystem.system])
    part.reset();
  mockFiles.files.reset();
  mockAppState.currentState = 'active';
});

afterEach(async () => {
  await act(settle);
  await endProcess();
  jest.clearAllTimers();
});
