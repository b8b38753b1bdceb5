import {Asset} from 'expo-asset';
import type {AudioPlayer} from 'expo-audio';
import {Vibration} from 'react-native';

import chime from '../../generated/sounds/timer_chime.wav';
import {ALARM_VIBRATION} from './alarmPattern';
import {watchInFront} from './appState';
import {createLoop, disposeOf, holdSound} from './audioMode';

/** A call or another app can refuse or pause the chime, so it is started again this often. */
const RETRY_MS = 2000;

const vibrate = (): void => Vibration.vibrate(ALARM_VIBRATION, true);

/** A release has the chime on the device. A development build fetches it from the computer. */
export const prepareAlarm = async (): Promise<void> => {
  await Asset.loadAsync(chime);
};

/** Rings and vibrates until the returned function is called. */
export const ringAlarm = (): (() => void) => {
  const hold = holdSound();
  let player: AudioPlayer | undefined;
  let ringing = true;

  const play = async (): Promise<void> => {
    if (player?.playing) return;
    await hold.ready;
    if (!ringing) return;
    player ??= createLoop(chime);
    player.play();
  };
  const tryToPlay = (): void => void play().catch(() => undefined);

  tryToPlay();
  const retry = setInterval(tryToPlay, RETRY_MS);
  vibrate();
  // Android ends a vibration when the screen goes off.
  const stopWatching = watchInFront((inFront) => inFront && vibrate());

  return () => {
    ringing = false;
    clearInterval(retry);
    stopWatching();
    Vibration.cancel();
    disposeOf(player);
    hold.release();
  };
};
