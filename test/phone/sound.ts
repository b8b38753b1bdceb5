const fresh = () => ({
  mode: null,
  players: [],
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
      ? sound.players.filter(({playing, loop}) => playing && loop).length
      : 0,

  reset: () => void Object.assign(sound, fresh()),
};

const createAudioPlayer = () => {
  if (sound.broken) throw new Error('The current activity is no longer available');
  const whileHeld = (method) => () => {
    if (!sound.players.includes(player)) throw new Error('The shared object has been released');
    method();
  };
  const player = {
    loop: false,
    playing: false,
    play: whileHeld(() => {
      if (sound.inCall) throw new Error('Session activation failed');
      player.playing = true;
    }),
    pause: whileHeld(() => (player.playing = false)),
    remove: whileHeld(() => {}),
    release: () => (sound.players = sound.players.filter((other) => other !== player)),
  };
  sound.players.push(player);
  return player;
};

export const expoAudio = {
  createAudioPlayer,
  setAudioModeAsync: async (mode) => void (sound.mode = mode),
};

export const vibration = {
  vibrate: (_pattern, repeat) => void (sound.vibrating = repeat),
  cancel: () => void (sound.vibrating = false),
};

export const expoHaptics = {
  ImpactFeedbackStyle: {Light: 'light', Medium: 'medium', Heavy: 'heavy'},
  impactAsync: async (style) => void sound.haptics.push({style, at: Date.now()}),
};
