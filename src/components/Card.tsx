import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {CARD_RADIUS, GUTTER} from '../styles/layout';
import {usePalette} from '../styles/themes';

export const Card = ({style, ...props}: ViewProps): ReactElement => {
  const colors = usePalette();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS, borderWidth: 1, padding: GUTTER, gap: 12},
});
