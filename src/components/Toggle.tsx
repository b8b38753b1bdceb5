import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Switch, Text} from 'react-native-paper';

import {layout} from '../styles/layout';
import {Touchable} from './Touchable';

/** Keeps a browser's keyboard off the switch itself. React Native has no type for it. */
const INERT = {inert: true};

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** Paper's switch, in a row that makes its label part of the target. */
export const Toggle = ({label, on, onChange, style}: Props): ReactElement => (
  <Touchable
    role="switch"
    aria-checked={on}
    onPress={() => onChange(!on)}
    style={[styles.row, style]}
  >
    <Text variant="bodyLarge" style={layout.shrink}>
      {label}
    </Text>
    <View aria-hidden style={styles.picture} {...INERT}>
      <Switch value={on} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: 8, maxWidth: '100%'},
  picture: {pointerEvents: 'none', paddingRight: 2},
});
