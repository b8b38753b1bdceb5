import {StyleSheet} from 'react-native';

export const MAX_COLUMN_WIDTH = 800;
export const GUTTER = 16;
export const CARD_RADIUS = 16;
export const MIN_TOUCH = 44;

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
    gap: GUTTER,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wrap: {flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8},
  /** Items at both ends of a row, which moves the last one down when text is large. */
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    gap: 8,
  },
  stack: {gap: 8},
  grow: {flexGrow: 1},
  centeredText: {textAlign: 'center'},
  bold: {fontWeight: '700'},
  digits: {fontWeight: '700', fontVariant: ['tabular-nums']},
});
