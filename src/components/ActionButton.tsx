import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Text} from 'react-native-paper';

import type {IconName} from '../styles/iconNames';
import {layout} from '../styles/layout';
import {type Palette, type Tone, usePalette} from '../styles/themes';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Look = 'filled' | 'accent' | 'tonal' | 'text' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: IconName;
  /** For a screen's main actions, which wet hands must hit. */
  large?: boolean;
  disabled?: boolean;
  /** A fuller name, where several buttons share a label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const toneOf = (look: Look, colors: Palette): Tone =>
  ({
    filled: {fill: colors.primary, ink: colors.onPrimary},
    accent: {fill: colors.accent, ink: colors.onAccent},
    tonal: {fill: colors.secondaryContainer, ink: colors.onSecondaryContainer},
    text: {fill: 'transparent', ink: colors.primary},
    danger: {fill: colors.error, ink: colors.onError},
  })[look];

/** Unlike Paper's button, it wraps a long label and is never under 44 points high. */
export const ActionButton = (props: Props): ReactElement => {
  const {label, onPress, look = 'filled', icon, large, disabled, spokenLabel, style} = props;
  const colors = usePalette();
  const {fill, ink} = disabled
    ? {
        fill: look === 'text' ? 'transparent' : colors.surfaceDisabled,
        ink: colors.onSurfaceDisabled,
      }
    : toneOf(look, colors);

  return (
    <Touchable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        large && styles.large,
        look === 'text' && styles.bare,
        {backgroundColor: fill},
        style,
      ]}
    >
      {icon && <Icon name={icon} color={ink} size={large ? 22 : 18} />}
      <Text
        variant={large ? 'titleMedium' : 'labelLarge'}
        style={[styles.label, large && layout.bold, {color: ink}]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 28,
  },
  large: {minHeight: 56},
  bare: {paddingHorizontal: 8},
  label: {flexShrink: 1, textAlign: 'center'},
});
