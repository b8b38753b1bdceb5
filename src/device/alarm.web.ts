import {Asset} from 'expo-asset';

import chime from '../../generated/sounds/timer_chime.wav';
import {ALARM_VIBRATION} from './alarmPattern';

const RETRY_MS = 2500;

let source = Asset.fromModule(chime).uri;

/** Keeps the chime in memory, since the network may be gone by the time that a timer ends. */
export const prepareAlarm = async (): Promise<void> => {
  source = URL.createObjectURL(await (await fetch(source)).blob());
};

/** Rings and vibrates until the returned function is called. */
export const ringAlarm = (): (() => void) => {
  const audio = Object.assign(new Audio(source), {loop: true});
  // A page may make no sound until it has been touched, so it keeps trying.
  const ring = (): void => {
    audio.play().catch(() => undefined);
    if ('vibrate' in navigator) navigator.vibrate(ALARM_VIBRATION.slice(1));
  };
  ring();
  const interval = setInterval(ring, RETRY_MS);

  return () => {
    clearInterval(interval);
    audio.pause();
  };
};
