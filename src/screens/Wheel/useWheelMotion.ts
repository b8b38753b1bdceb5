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
  rotationFor,
  sliceUnderFork,
  type Target,
} from '../../domain/spin/wheelAngles';

const FADE = {duration: 160, reduceMotion: ReduceMotion.Never};
const TURN_TO_SLICE = {duration: 360};

interface Options {
  sliceCount: number;
  onStart: (target: Target) => void;
  onLand: (slice: number) => void;
  /** A finger has brought another slice under the fork. */
  onTurn: (slice: number) => void;
  /** A finger has left the wheel, which will rest at this rotation. */
  onSettle: (rotation: number) => void;
}

export interface WheelMotion {
  rotation: SharedValue<number>;
  /** 1 for clockwise, −1 for anticlockwise. */
  direction: SharedValue<number>;
  opacity: SharedValue<number>;
  /** Spins whatever the wheel was doing. */
  start: (target: Target) => void;
  /** Spins if the wheel is at rest. */
  spin: (target: Target) => void;
  /** Sets where a flick will land. The wheel answers nothing until it knows. */
  load: (target: Target) => void;
  /** Worklets, for the gestures. */
  turnBy: (degrees: number) => void;
  turnTo: (slice: number) => void;
  release: (speed: number) => void;
}

/** The winner is known beforehand, so a flick becomes a spin on the UI thread with no pause. */
export const useWheelMotion = (options: Options): WheelMotion => {
  const {sliceCount, onStart, onLand, onTurn, onSettle} = options;
  const reduceMotion = useReducedMotion();
  const rotation = useSharedValue(0);
  const direction = useSharedValue(1);
  const opacity = useSharedValue(1);
  const loaded = useSharedValue<Target | null>(null);

  useAnimatedReaction(
    () => sliceUnderFork(rotation.get(), sliceCount),
    (slice, before) => {
      if (before === null || slice === before) return;
      scheduleOnRN(sliceTick);
      if (loaded.get()) scheduleOnRN(onTurn, slice);
    },
    [sliceCount, onTurn],
  );

  // A new one would start the wheel again.
  return useMemo(() => {
    const throwAt = (next: Target, speed: number): void => {
      'worklet';
      loaded.set(null);
      direction.set(Math.sign(speed));
      scheduleOnRN(onStart, next);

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
        // A browser's first frame can be dated just before the release.
        return 1 - (1 - Math.max(0, time)) ** easingPower;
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

    const throwIfResting = (next: Target): void => {
      'worklet';
      if (loaded.get()) throwAt(next, BUTTON_SPIN_SPEED);
    };

    const settleAt = (to: number): void => {
      'worklet';
      scheduleOnRN(onSettle, to);
      rotation.set(withTiming(to, TURN_TO_SLICE));
    };

    const turnBy = (degrees: number): void => {
      'worklet';
      if (!loaded.get() || degrees === 0) return;
      direction.set(Math.sign(degrees));
      rotation.set(rotation.get() + degrees);
    };

    const turnTo = (slice: number): void => {
      'worklet';
      if (!loaded.get()) return;
      const to = rotationFor(slice, rotation.get(), sliceCount);
      direction.set(Math.sign(to - rotation.get()));
      settleAt(to);
    };

    const release = (speed: number): void => {
      'worklet';
      const next = loaded.get();
      if (!next) return;
      if (Math.abs(speed) >= MIN_FLICK_SPEED) throwAt(next, speed);
      else settleAt(restingRotation(rotation.get(), sliceCount));
    };

    return {
      rotation,
      direction,
      opacity,
      turnBy,
      turnTo,
      release,
      start: (target) => throwAt(target, BUTTON_SPIN_SPEED),
      spin: (target) => scheduleOnUI(throwIfResting, target),
      load: (target) => loaded.set(target),
    };
  }, [direction, loaded, onLand, onSettle, onStart, opacity, reduceMotion, rotation, sliceCount]);
};
