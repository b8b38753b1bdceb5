import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A Material 3 switch whose label is part of the target. */
export const Toggle = ({label, on, onChange, style}: Props): ReactElement => {
  const colors = usePalette();
  const track = on
    ? {
        backgroundColor: colors.primary,
        borderColor: colors.primary,
        alignItems: 'flex-end' as const,
      }
    : {backgroundColor: colors.surfaceVariant, borderColor: colors.outline};
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.row, style]}
    >
      <Text variant="bodyLarge" style={layout.shrink}>
        {label}
      </Text>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, {backgroundColor: on ? colors.onPrimary : colors.outline}]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: 8, maxWidth: '100%'},
  track: {width: 48, borderWidth: 2, borderRadius: 14, padding: 3},
  thumb: {width: 18, height: 18, borderRadius: 9},
});
