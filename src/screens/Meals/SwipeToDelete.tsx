import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {Icon} from '../../components/Icon';
import {usePalette} from '../../styles/themes';

const FAR_ENOUGH = 72;

interface Props {
  onSwipe: () => void;
  children: ReactNode;
}

/** Springs back on release, so a recycled row has no swipe left over. */
export const SwipeToDelete = ({onSwipe, children}: Props): ReactElement => {
  const colors = usePalette();
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

  const swipe = Gesture.Pan()
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onUpdate(({translationX}) => offset.set(Math.min(0, translationX)))
    .onEnd(({translationX}, completed) => {
      if (completed && translationX < -FAR_ENOUGH) scheduleOnRN(onSwipe);
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        <View style={[styles.under, {backgroundColor: colors.error}]}>
          <Icon name="delete-outline" color={colors.onError} />
        </View>
        <Animated.View style={sliding}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  under: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 1,
    right: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
  },
});
