import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {Animated, type GestureResponderEvent, StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {usePalette} from '../../styles/themes';

const SIDEWAYS = 16;
const SCROLLING = 12;
const FAR_ENOUGH = 72;
const RETURN_MS = 200;
/** Leaves a sideways drag to the row. React Native has no type for it. */
const VERTICAL_SCROLL_ONLY = {touchAction: 'pan-y'};

interface Props {
  onSwipe: () => void;
  children: ReactNode;
}

/**
 * On React Native's own responder, which costs a row next to nothing until it is touched. It
 * slides back on release, so a recycled row has no swipe left over.
 */
export const SwipeToDelete = ({onSwipe, children}: Props): ReactElement => {
  const colors = usePalette();
  const [offset] = useState(() => new Animated.Value(0));
  const [sliding, setSliding] = useState(false);
  const start = useRef({x: 0, y: 0});

  const distance = ({nativeEvent}: GestureResponderEvent): number =>
    start.current.x - nativeEvent.pageX;

  const slideBack = (): void =>
    Animated.timing(offset, {toValue: 0, duration: RETURN_MS, useNativeDriver: false}).start(
      ({finished}) => finished && setSliding(false),
    );

  return (
    <View
      style={styles.frame}
      onStartShouldSetResponderCapture={({nativeEvent: {pageX, pageY}}) => {
        start.current = {x: pageX, y: pageY};
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        distance(event) > SIDEWAYS &&
        Math.abs(event.nativeEvent.pageY - start.current.y) < SCROLLING
      }
      onResponderGrant={() => {
        setSliding(true);
        // Keeps Android's list from taking the touch over.
        return true;
      }}
      onResponderMove={(event) => offset.setValue(-Math.max(0, distance(event)))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={slideBack}
      onResponderRelease={(event) => {
        if (distance(event) > FAR_ENOUGH) onSwipe();
        slideBack();
      }}
    >
      {sliding && (
        <View style={[styles.under, {backgroundColor: colors.error}]}>
          <Icon name="delete-outline" color={colors.onError} />
        </View>
      )}
      <Animated.View style={[{transform: [{translateX: offset}]}, sliding && styles.untouchable]}>
        {children}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', ...VERTICAL_SCROLL_ONLY},
  under: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
  },
  // Letting go of a mouse would otherwise click the row.
  untouchable: {pointerEvents: 'none'},
});
