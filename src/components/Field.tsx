import type {ElementType, ReactElement} from 'react';
import {
  TextInput as NativeInput,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {TextInput, type TextInputProps, useTheme} from 'react-native-paper';

import {SupportingText} from './Typography';

export interface FieldProps extends TextInputProps {
  label: string;
  frameStyle?: StyleProp<ViewStyle>;
  /** In place of React Native's own. */
  input?: ElementType;
}

/** Paper's field, with the label above it, where it can wrap. */
export const Field = ({
  label,
  placeholder,
  input: Input = NativeInput,
  frameStyle,
  style,
  ...props
}: FieldProps): ReactElement => {
  const {colors, dark} = useTheme();
  return (
    <View style={[styles.frame, frameStyle]}>
      <SupportingText aria-hidden>{label}</SupportingText>
      <TextInput
        mode="outlined"
        aria-label={label}
        keyboardAppearance={dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={[{backgroundColor: colors.surface}, style]}
        // For the sake of a floating label, Paper would render again to measure the input, and
        // once more to show the placeholder late.
        render={(inputProps) => (
          <Input
            {...inputProps}
            onLayout={undefined}
            placeholder={placeholder}
            placeholderTextColor={colors.onSurfaceVariant}
          />
        )}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {gap: 4},
  outline: {borderRadius: 12},
});
