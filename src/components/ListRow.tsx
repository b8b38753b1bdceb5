import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {List} from 'react-native-paper';

import {MIN_TOUCH} from '../styles/layout';
import {useTap} from './useTap';

const ANY_NUMBER = 0;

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
export const ListRow = ({left, onPress, style, ...props}: Props): ReactElement => (
  <List.Item
    role="button"
    left={() => left}
    titleNumberOfLines={ANY_NUMBER}
    descriptionNumberOfLines={ANY_NUMBER}
    onPress={useTap(onPress)}
    style={[styles.row, style]}
    containerStyle={styles.parts}
    contentStyle={styles.texts}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH, justifyContent: 'center', paddingRight: 0},
  parts: {alignItems: 'center', gap: 12, marginVertical: 0},
  texts: {flexBasis: 0, paddingLeft: 0, gap: 2},
});
