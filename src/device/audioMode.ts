import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import {Platform} from 'react-native';

import silence from '../../assets/silence.wav';

/** Music stays down from one step to the next, and iOS has time to finish with its synthesizer. */
const LINGER_MS = 500;

export interface SoundHold {
  /** Sound now passes the iOS silent switch, over any music. */
  ready: Promise<void>;
  release: () => void;
}

let holds = 0;
let lingering: ReturnType<typeof setTimeout> | undefined;
let focusPlayer: AudioPlayer | undefined;

/** The session is ours to end: a player that ended it would cut off speech. */
export const createLoop = (sound: number): AudioPlayer => {
  const player = createAudioPlayer(sound, {keepAudioSessionActive: true});
  player.loop = true;
  return player;
};

export const disposeOf = (player: AudioPlayer | undefined): void => {
  player?.pause();
  player?.remove();
  player?.release();
};

const restoreMusic = (): void => {
  // On Android this call would disable all later playback.
  if (Platform.OS === 'ios') setIsAudioActiveAsync(false).catch(() => undefined);
  disposeOf(focusPlayer);
  focusPlayer = undefined;
};

/** Other apps' music is lowered until every hold has been released. */
export const holdSound = (): SoundHold => {
  holds++;
  clearTimeout(lingering);
  return {
    ready: setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'duckOthers'}).catch(
      () => undefined,
    ),
    release: () => {
      if (--holds === 0) lingering = setTimeout(restoreMusic, LINGER_MS);
    },
  };
};

/** Android's speech asks for no audio focus, so a player of silence asks for it. */
export const holdSpeechFocus = (): SoundHold => {
  const hold = holdSound();
  if (Platform.OS !== 'android') return hold;
  const ready = hold.ready
    .then(() => (focusPlayer ??= createLoop(silence)).play())
    .catch(() => undefined);
  return {...hold, ready};
};
