import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {TextInput, type TextInputProps, useTheme} from 'react-native-paper';

import {SupportingText} from './Typography';

export type FieldProps = TextInputProps & {label: string; frameStyle?: StyleProp<ViewStyle>};

/** Paper's field, with the label above it, where it can wrap. */
export const Field = ({label, frameStyle, style, ...props}: FieldProps): ReactElement => {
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
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {gap: 4},
  outline: {borderRadius: 12},
});
