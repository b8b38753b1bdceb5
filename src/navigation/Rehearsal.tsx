import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, startTransition, useEffect, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  ScrollView,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';

const Motion = (): ReactElement => {
  const opacity = useSharedValue(1);
  return <Animated.View style={useAnimatedStyle(() => ({opacity: opacity.get()}))} />;
};

const Drawing = (): ReactElement => (
  <Svg>
    <Circle r={1} />
    <Path d="M0 0" />
  </Svg>
);

const Gestures = (): ReactElement => (
  <GestureHandlerRootView>
    <GestureDetector gesture={Gesture.Pan()}>
      <View collapsable={false} />
    </GestureDetector>
    <ScrollView />
  </GestureHandlerRootView>
);

const Sheet = (): ReactElement => (
  <GestureHandlerRootView>
    <BottomSheet index={-1} snapPoints={[1]} enableDynamicSizing={false}>
      <BottomSheetScrollView>
        <TextInput />
      </BottomSheetScrollView>
    </BottomSheet>
  </GestureHandlerRootView>
);

const List = (): ReactElement => <FlashList data={[]} renderItem={() => null} />;

const PARTS = [Motion, Drawing, Gestures, Sheet, List];

/**
 * A library loads and sets itself up on its first use, which takes longer than a tap may. This uses
 * each heavy one once, unseen and in turn, while Home rests.
 */
export const Rehearsal = (): ReactElement | null => {
  const [turn, setTurn] = useState(-1);
  useEffect(() => {
    if (turn === PARTS.length) return undefined;
    // After a frame, so that the result of a tap is always painted first.
    const frame = requestAnimationFrame(() => startTransition(() => setTurn(turn + 1)));
    return () => cancelAnimationFrame(frame);
  }, [turn]);

  const Part = PARTS[turn];
  return Part ? (
    <View style={styles.unseen}>
      <Part />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  unseen: {display: 'none'},
});
