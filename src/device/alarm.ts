import {createAudioPlayer} from 'expo-audio';
import {Vibration} from 'react-native';

import chime from '../../generated/sounds/timer_chime.wav';
import {ALARM_VIBRATION} from './alarmPattern';
import {allowSound} from './audioMode';

/** Rings and vibrates until the returned function is called. */
export const ringAlarm = (): (() => void) => {
  const player = createAudioPlayer(chime);
  let ringing = true;
  player.loop = true;
  void allowSound().then(() => {
    if (ringing) player.play();
  });
  Vibration.vibrate(ALARM_VIBRATION, true);

  return () => {
    ringing = false;
    Vibration.cancel();
    player.pause();
    player.remove();
    player.release();
  };
};
