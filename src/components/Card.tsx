import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {Card as PaperCard} from 'react-native-paper';

import {CARD_RADIUS, GUTTER} from '../styles/layout';
import {usePalette} from '../styles/themes';

/** Paper's card, with the app's corners and hairline. `style` is for the face that holds the children. */
export const Card = ({style, children, ...props}: ViewProps): ReactElement => {
  const colors = usePalette();
  return (
    <PaperCard mode="contained" style={styles.card}>
      <PaperCard.Content
        style={[
          styles.face,
          {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
          style,
        ]}
        {...props}
      >
        {children}
      </PaperCard.Content>
    </PaperCard>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS},
  face: {
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    paddingHorizontal: GUTTER,
    paddingVertical: GUTTER,
    gap: 12,
  },
});
