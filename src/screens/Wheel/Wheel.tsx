import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import type {RecipeSummary} from '../../domain/recipes/types';
import {sliceName} from '../../domain/spin/sliceNames';
import {forkTilt, sliceAt, turnBetween, turningSpeed} from '../../domain/spin/wheelAngles';
import {useWords} from '../../i18n/useWords';
import {Fork, FORK_SIZE} from './Fork';
import {SliceLabel} from './SliceLabel';
import type {WheelMotion} from './useWheelMotion';
import {WheelFace} from './WheelFace';

/** How far the fork stands above the wheel. */
export const FORK_RISE = 32;
/** How far a finger may slip and still be tapping. */
const TAP_SLOP = 8;

interface Props {
  slices: RecipeSummary[];
  size: number;
  winner: number | null;
  /** The rotation that it rests at, or is heading for. */
  rest: number;
  motion: WheelMotion;
}

export const Wheel = ({slices, size, winner, rest, motion}: Props): ReactElement => {
  const {t} = useWords();
  const {rotation, direction, opacity, turnBy, turnTo, release} = motion;
  const sliceCount = slices.length;
  const finger = useSharedValue({x: 0, y: 0});

  const fromHub = ({x, y}: {x: number; y: number}): {x: number; y: number} => {
    'worklet';
    return {x: x - size / 2, y: y - size / 2};
  };
  const drag = Gesture.Pan()
    .withTestId('wheel-drag')
    .minDistance(TAP_SLOP)
    .maxPointers(1)
    .onBegin((event) => finger.set(fromHub(event)))
    .onUpdate((event) => {
      turnBy(turnBetween(finger.get(), fromHub(event)));
      finger.set(fromHub(event));
    })
    .onEnd((event, completed) => {
      const velocity = {x: event.velocityX, y: event.velocityY};
      release(completed ? turningSpeed(fromHub(event), velocity, size / 6) : 0);
    });
  const tap = Gesture.Tap()
    .withTestId('wheel-tap')
    .onEnd((event, completed) => {
      if (completed) turnTo(sliceAt(fromHub(event), rotation.get(), sliceCount));
    });

  const turning = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{rotate: `${rotation.get()}deg`}],
  }));
  const flicking = useAnimatedStyle(() => ({
    transform: [{rotate: `${forkTilt(rotation.get(), sliceCount, direction.get())}deg`}],
  }));

  const disc = {width: size, height: size, borderRadius: size / 2};
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View collapsable={false} style={[disc, styles.shadow]}>
          {/* The view turns and its SVG stays still, which would otherwise be redrawn each frame. */}
          <Animated.View
            testID="wheel"
            renderToHardwareTextureAndroid
            style={[disc, styles.layer, turning]}
          >
            <WheelFace size={size} sliceCount={sliceCount} winner={winner} />
            <View role="list" aria-label={t('wheel.candidates')} style={StyleSheet.absoluteFill}>
              {slices.map((recipe, index) => (
                <SliceLabel
                  key={index}
                  recipe={recipe}
                  name={sliceName(recipe, slices)}
                  index={index}
                  rest={rest}
                  onChoose={() => scheduleOnUI(turnTo, index)}
                  sliceCount={sliceCount}
                  size={size}
                  repeated={slices.indexOf(recipe) < index}
                />
              ))}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.fork, styles.layer, flicking]}>
        <Fork />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', alignItems: 'center', paddingTop: FORK_RISE},
  // Clipped, or the corners of the turning square would widen a scrolling page.
  shadow: {overflow: 'hidden', boxShadow: '0 6px 18px rgba(15, 30, 5, 0.3)'},
  // Gives a browser reason to keep it on its own layer.
  layer: {backfaceVisibility: 'hidden'},
  fork: {
    ...FORK_SIZE,
    position: 'absolute',
    top: 0,
    transformOrigin: '50% 15%',
    pointerEvents: 'none',
  },
});
