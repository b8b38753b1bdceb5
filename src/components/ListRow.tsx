import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle} from 'react-native';
import {List} from 'react-native-paper';

import {MIN_TOUCH} from '../styles/layout';
import {useTap} from './useTap';

const ANY_NUMBER = 0;
const LONGEST_WORD_WIDTH = 100;

interface Props {
  title: string;
  description?: ReactNode;
  /** A picture or an icon. */
  left?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Paper's list item, with text that wraps and under the double-tap rule. */
export const ListRow = ({left, onPress, style, ...props}: Props): ReactElement => {
  // Large text moves below the picture, where its longest word stays whole.
  const flexBasis = LONGEST_WORD_WIDTH * useWindowDimensions().fontScale;
  return (
    <List.Item
      role="button"
      left={() => left}
      titleNumberOfLines={ANY_NUMBER}
      descriptionNumberOfLines={ANY_NUMBER}
      onPress={useTap(onPress)}
      style={[styles.row, style]}
      containerStyle={styles.parts}
      contentStyle={[styles.texts, {flexBasis}]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH, justifyContent: 'center', paddingRight: 0},
  parts: {flexWrap: 'wrap', alignItems: 'center', gap: 12, marginVertical: 0},
  // In a browser, 'auto' keeps the longest word whole.
  texts: {minWidth: 'auto', maxWidth: '100%', paddingLeft: 0, gap: 2},
});
