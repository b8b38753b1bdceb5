import {Platform} from 'react-native';

// Jest gives every asset the same number.
jest.mock('../../assets/silence.wav', () => 'silence');

const fresh = () => ({
  mode: null,
  players: [],
  /** Speech or a player starts iOS's session, and it lasts until it is ended. */
  sessionActive: false,
  /** What ending the session does on Android: no player plays again. */
  disabled: false,
  /** During a call iOS refuses to play, and throws. */
  inCall: false,
  /** No player can be made at all. */
  broken: false,
  vibrating: false,
  /** The style and time of each haptic. */
  haptics: [],
});

export const sound = {
  ...fresh(),

  /** How many looping players would be heard with the silent switch on. */
  chimes: () =>
    sound.mode?.playsInSilentMode
      ? sound.players.filter(({playing, loop, audible}) => playing && loop && audible).length
      : 0,

  /** On Android only a player that plays has the audio focus. */
  ducksMusic: () =>
    Platform.OS === 'ios' ? sound.sessionActive : sound.players.some(({playing}) => playing),

  reset: () => void Object.assign(sound, fresh()),
};

const createAudioPlayer = (source) => {
  if (sound.broken) throw new Error('The current activity is no longer available');
  let released = false;
  const whileHeld = (method) => () => {
    if (released) throw new Error('The shared object has been released');
    method();
  };
  const player = {
    audible: source !== 'silence',
    loop: false,
    playing: false,
    play: whileHeld(() => {
      if (sound.inCall) throw new Error('Session activation failed');
      sound.sessionActive = true;
      player.playing = !sound.disabled;
    }),
    pause: whileHeld(() => (player.playing = false)),
    remove: whileHeld(() => {}),
    release: () => {
      released = true;
      sound.players = sound.players.filter((other) => other !== player);
    },
  };
  sound.players.push(player);
  return player;
};

export const expoAudio = {
  createAudioPlayer,
  setAudioModeAsync: async (mode) => void (sound.mode = mode),
  setIsAudioActiveAsync: async (active) => {
    sound.sessionActive = active;
    sound.disabled = Platform.OS === 'android' && !active;
    if (!active) sound.players.forEach((player) => player.pause());
  },
};

export const vibration = {
  vibrate: (_pattern, repeat) => void (sound.vibrating = repeat),
  cancel: () => void (sound.vibrating = false),
};

export const expoHaptics = {
  ImpactFeedbackStyle: {Light: 'light', Medium: 'medium', Heavy: 'heavy'},
  impactAsync: async (style) => void sound.haptics.push({style, at: Date.now()}),
};
