const listeners = new Set();

/** React Native's AppState, with a way to change it. */
export const appState = {
  currentState: 'active',

  addEventListener(type, listener) {
    if (type === 'change') listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },

  become(state) {
    appState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
};
