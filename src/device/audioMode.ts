import {setAudioModeAsync} from 'expo-audio';

/** Lets speech and the alarm through the iOS silent switch, over any music. */
export const allowSound = (): Promise<void> =>
  setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'duckOthers'}).catch(
    () => undefined,
  );
