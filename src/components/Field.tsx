import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TextInput, type TextInputProps, useTheme} from 'react-native-paper';

export type FieldProps = TextInputProps & {label: string};

export const Field = ({style, ...props}: FieldProps): ReactElement => {
  const {colors, dark} = useTheme();
  return (
    <TextInput
      mode="outlined"
      aria-label={props.label}
      keyboardAppearance={dark ? 'dark' : 'light'}
      outlineStyle={styles.outline}
      style={[{backgroundColor: colors.surface}, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  outline: {borderRadius: 12},
});
