import type {ReactElement} from 'react';
import {StyleSheet, Text as Span, type TextStyle, View} from 'react-native';
import {Text} from 'react-native-paper';

import type {WordedIngredient} from '../domain/amounts/wordIngredient';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {SupportingText} from './Typography';

interface Props extends Omit<WordedIngredient, 'text'> {
  /** Of the text, where it is read from further off. */
  size?: number;
  struck?: boolean;
  testID?: string;
}

const sized = (fontSize: number): TextStyle => ({fontSize, lineHeight: fontSize + 8});

export const IngredientRow = ({
  amount,
  rest,
  hint,
  size,
  struck,
  testID = 'ingredient-line',
}: Props): ReactElement => {
  const colors = usePalette();
  const dimmed = struck && [styles.struck, {color: colors.onSurfaceVariant}];
  return (
    <View style={styles.row}>
      <Text
        testID={testID}
        variant="bodyLarge"
        style={[layout.shrink, size !== undefined && sized(size), dimmed]}
      >
        {amount !== '' && (
          <Span style={[layout.bold, !struck && {color: colors.primary}]}>{amount} </Span>
        )}
        {rest}
      </Text>
      {hint && (
        <SupportingText style={size !== undefined && sized(size * 0.7)}>{hint}</SupportingText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingVertical: 6,
  },
  struck: {textDecorationLine: 'line-through'},
});
