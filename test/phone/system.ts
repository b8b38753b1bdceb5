import {createHash, randomUUID} from 'node:crypto';

import {Platform} from 'react-native';

const fresh = () => ({
  locale: 'en-US',
  connected: true,
  reduceMotion: false,
  /** The link that the app is launched with. */
  link: null,
  awakeTags: new Set(),
  settingsOpened: 0,
});

const networkListeners = new Set();
const backHandlers = [];

// Only Android tells whether the internet is reachable; elsewhere NetInfo would probe for it.
const networkState = () => ({
  type: system.connected ? 'wifi' : 'none',
  isConnected: system.connected,
  ...(Platform.OS === 'android' && {isInternetReachable: system.connected}),
});

export const system = {
  ...fresh(),

  isAwake: () => system.awakeTags.size > 0,

  setConnected(connected) {
    system.connected = connected;
    networkListeners.forEach((listener) => listener(networkState()));
  },

  /** The latest handler is asked first. */
  pressBack: () => backHandlers.toReversed().some((handler) => handler()),

  reset: () => void Object.assign(system, fresh()),
};

export const expoLocalization = {
  getLocales: () => {
    const [languageCode, regionCode] = system.locale.split('-');
    return [{languageCode, regionCode}];
  },
};

export const nativeKeepAwake = {
  activate: async (tag) => void system.awakeTags.add(tag),
  deactivate: async (tag) => void system.awakeTags.delete(tag),
};

export const nativeNetInfo = {
  configure: () => {},
  getCurrentState: async () => networkState(),
  eventEmitter: {
    addListener: (_event, listener) => {
      networkListeners.add(listener);
      return {remove: () => networkListeners.delete(listener)};
    },
  },
};

export const backHandler = {
  addEventListener: (_event, handler) => {
    backHandlers.push(handler);
    return {remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1)};
  },
};

export const linking = {
  getInitialURL: async () => system.link,
  addEventListener: () => ({remove: () => {}}),
  openSettings: async () => void system.settingsOpened++,
};

export const expoCrypto = {
  randomUUID,
  CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
};
