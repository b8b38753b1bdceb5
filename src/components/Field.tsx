import type {ComponentType, ReactElement} from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Aside} from './Typography';

interface Props extends TextInputProps {
  label: string;
  /** For an input that must be of a special kind, as inside a sheet. */
  Input?: ComponentType<TextInputProps>;
  frameStyle?: StyleProp<ViewStyle>;
}

export const Field = ({
  label,
  Input = TextInput,
  frameStyle,
  style,
  ...props
}: Props): ReactElement => {
  const {colors, fonts, dark} = useTheme();
  return (
    <View style={[styles.frame, frameStyle]}>
      <Aside aria-hidden>{label}</Aside>
      <Input
        aria-label={label}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[
          styles.input,
          {
            fontFamily: fonts.bodyLarge.fontFamily,
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: colors.outline,
          },
          style,
        ]}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {gap: 4},
  input: {minHeight: 48, borderWidth: 1, borderRadius: 12, padding: 12, fontSize: 16},
});
