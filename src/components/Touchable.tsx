import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {TouchableRipple, type TouchableRippleProps} from 'react-native-paper';

import {MIN_TOUCH} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {useTap} from './useTap';

interface Props extends Omit<TouchableRippleProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Paper's ripple, big enough for a thumb and under the double-tap rule. */
export const Touchable = ({
  style,
  role = 'button',
  onPress,
  children,
  ...props
}: Props): ReactElement => (
  <TouchableRipple
    borderless
    role={role}
    rippleColor={usePalette().ripple}
    onPress={useTap(onPress)}
    style={[styles.target, style]}
    {...props}
  >
    <>{children}</>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH,
    minHeight: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
