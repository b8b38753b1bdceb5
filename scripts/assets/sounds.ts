import {writeGenerated} from '../generatedFiles';
import {encodeWav} from './wav';

const SAMPLE_RATE = 16_000;
const LOOP_SECONDS = 2.6;
const ALERT_REPEATS = 3;
const PEAK = 0.89;

/** A rising C major triad, twice. It is pitched where a phone's speaker is loud and a fan is not. */
const STRIKES = [
  {at: 0, hertz: 1046.5},
  {at: 0.15, hertz: 1318.5},
  {at: 0.3, hertz: 1568},
  {at: 0.75, hertz: 1318.5},
  {at: 0.9, hertz: 1568},
  {at: 1.05, hertz: 2093},
];

/** The overtones of a struck bar die sooner than its note. All stay under half the sample rate. */
const OVERTONES = [
  {ratio: 1, gain: 1, decaySeconds: 0.34},
  {ratio: 2, gain: 0.22, decaySeconds: 0.16},
  {ratio: 2.76, gain: 0.14, decaySeconds: 0.07},
];

const ATTACK_SECONDS = 0.004;
const RING_SECONDS = 1.1;
const RELEASE_SECONDS = 0.4;

const ramp = (progress: number): number =>
  (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;

/** Rises from silence and returns to it, so that neither a strike nor the loop clicks. */
const bell = (hertz: number, age: number): number =>
  ramp(age / ATTACK_SECONDS) *
  ramp((RING_SECONDS - age) / RELEASE_SECONDS) *
  OVERTONES.reduce(
    (sum, {ratio, gain, decaySeconds}) =>
      sum + gain * Math.exp(-age / decaySeconds) * Math.sin(2 * Math.PI * hertz * ratio * age),
    0,
  );

const chime = (): number[] => {
  const samples = Array.from({length: Math.round(LOOP_SECONDS * SAMPLE_RATE)}, (_, index) =>
    STRIKES.reduce((sum, {at, hertz}) => sum + bell(hertz, index / SAMPLE_RATE - at), 0),
  );
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * PEAK) / loudest);
};

/** The app loops the chime. A notification plays its sound once, so the alert repeats it. */
export const writeSounds = (): void => {
  const loop = chime();
  const alert = Array.from({length: ALERT_REPEATS}, () => loop).flat();
  writeGenerated('sounds/timer_chime.wav', encodeWav(loop, SAMPLE_RATE));
  writeGenerated('sounds/timer_alert.wav', encodeWav(alert, SAMPLE_RATE));
};
