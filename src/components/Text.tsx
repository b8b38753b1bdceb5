import type {ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {configureFonts} from 'react-native-paper';

import {usePalette} from '../styles/themes';

interface Props extends TextProps {
  variant?: `${keyof typeof styles}`;
}

/** Paper's type scale as ready-made styles, which Paper's own Text works out on every render. */
export const Text = ({variant = 'bodyMedium', style, ...props}: Props): ReactElement => (
  <NativeText style={[styles[variant], {color: usePalette().onSurface}, style]} {...props} />
);

const styles = StyleSheet.create(configureFonts({isV3: true}));
