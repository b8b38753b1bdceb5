import {type ReactElement, useEffect} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {RecipePicture} from '../../components/Picture';
import type {RecipeSummary} from '../../domain/recipes/types';
import {useWheelColors} from '../../styles/themes';
import {wedge} from './WheelFace';

const RAY_COUNT = 12;
const RAYS = Array.from({length: RAY_COUNT}, (_, ray) => wedge(2 * ray, 2 * RAY_COUNT)).join('');
/** How far the rays reach, in picture sizes. */
const REACH = 2.6;
const POP = {damping: 11, stiffness: 150, mass: 0.9};

interface Props {
  recipe: RecipeSummary;
  slice: number;
  size: number;
  isRevealed: boolean;
  style: StyleProp<ViewStyle>;
}

/** The dish springs out of a sunburst in its slice's colour. Reduce Motion skips the spring. */
export const Spotlight = ({recipe, slice, size, isRevealed, style}: Props): ReactElement => {
  const {slices} = useWheelColors();
  const {dark} = useTheme();
  const progress = useSharedValue(isRevealed ? 0 : 1);
  useEffect(() => {
    progress.set(withSpring(1, POP));
  }, [progress]);

  const bursting = useAnimatedStyle(() => ({
    transform: [{rotate: `${progress.get() * 45}deg`}, {scale: 0.3 + 0.7 * progress.get()}],
  }));
  const popping = useAnimatedStyle(() => ({
    transform: [{rotate: `${(progress.get() - 1) * 50}deg`}, {scale: 0.35 + 0.65 * progress.get()}],
  }));

  return (
    <View style={[styles.frame, {backgroundColor: slices[slice]}, style]}>
      <Animated.View style={[styles.rays, bursting]}>
        <Svg aria-hidden width={size * REACH} height={size * REACH} viewBox="-100 -100 200 200">
          <Path d={RAYS} fill="white" fillOpacity={dark ? 0.09 : 0.32} />
        </Svg>
      </Animated.View>
      <Animated.View style={popping}>
        <RecipePicture recipe={recipe} size={size} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  rays: {position: 'absolute'},
});
