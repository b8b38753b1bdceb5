import {useMemo} from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';

import {sliceTick} from '../../device/haptics';
import {
  BUTTON_SPIN_SPEED,
  MIN_FLICK_SPEED,
  planSpin,
  restingRotation,
  sliceUnderFork,
} from '../../domain/spin/wheelAngles';

const FADE = {duration: 160, reduceMotion: ReduceMotion.Never};

interface Target {
  slice: number;
  aim: number;
}

const aimAt = (slice: number): Target => ({slice, aim: Math.random()});

interface Options {
  sliceCount: number;
  onStart: () => void;
  onLand: (slice: number) => void;
  /** A finger has turned another slice under the fork. */
  onTurn: () => void;
}

export interface WheelMotion {
  rotation: SharedValue<number>;
  /** 1 for clockwise, −1 for anticlockwise. */
  direction: SharedValue<number>;
  opacity: SharedValue<number>;
  spinTo: (slice: number) => void;
  /** Sets the next winner. The wheel answers nothing until it has one. */
  load: (slice: number) => void;
  spin: () => void;
  /** Worklets, for the gesture. */
  turnBy: (degrees: number) => void;
  release: (speed: number) => void;
}

/** The winner is known beforehand, so a flick becomes a spin on the UI thread with no pause. */
export const useWheelMotion = ({sliceCount, onStart, onLand, onTurn}: Options): WheelMotion => {
  const reduceMotion = useReducedMotion();
  const rotation = useSharedValue(0);
  const direction = useSharedValue(1);
  const opacity = useSharedValue(1);
  const loaded = useSharedValue<Target | null>(null);

  useAnimatedReaction(
    () => sliceUnderFork(rotation.get(), sliceCount),
    (slice, before) => {
      if (before !== null && slice !== before) scheduleOnRN(sliceTick);
    },
    [sliceCount],
  );

  return useMemo(() => {
    const throwAt = (next: Target, speed: number): void => {
      'worklet';
      loaded.set(null);
      direction.set(Math.sign(speed));
      scheduleOnRN(onStart);

      const {to, durationMs, easingPower} = planSpin({
        ...next,
        from: rotation.get(),
        speed,
        sliceCount,
      });
      const land = (finished?: boolean): void => {
        'worklet';
        if (finished) scheduleOnRN(onLand, next.slice);
      };
      const easing = (time: number): number => {
        'worklet';
        return 1 - (1 - time) ** easingPower;
      };
      const reappear = (finished?: boolean): void => {
        'worklet';
        if (!finished) return;
        rotation.set(to);
        opacity.set(withTiming(1, FADE, land));
      };
      if (reduceMotion) opacity.set(withTiming(0, FADE, reappear));
      else rotation.set(withTiming(to, {duration: durationMs, easing}, land));
    };

    const launch = (speed: number): void => {
      'worklet';
      const next = loaded.get();
      if (next) throwAt(next, speed);
    };

    const turnBy = (degrees: number): void => {
      'worklet';
      if (!loaded.get() || degrees === 0) return;
      const from = rotation.get();
      direction.set(Math.sign(degrees));
      rotation.set(from + degrees);
      if (sliceUnderFork(from, sliceCount) !== sliceUnderFork(from + degrees, sliceCount))
        scheduleOnRN(onTurn);
    };

    const release = (speed: number): void => {
      'worklet';
      if (Math.abs(speed) >= MIN_FLICK_SPEED) launch(speed);
      else if (loaded.get()) rotation.set(withTiming(restingRotation(rotation.get(), sliceCount)));
    };

    return {
      rotation,
      direction,
      opacity,
      turnBy,
      release,
      spinTo: (slice) => throwAt(aimAt(slice), BUTTON_SPIN_SPEED),
      load: (slice) => loaded.set(aimAt(slice)),
      spin: () => scheduleOnUI(launch, BUTTON_SPIN_SPEED),
    };
  }, [direction, loaded, onLand, onStart, onTurn, opacity, reduceMotion, rotation, sliceCount]);
};
