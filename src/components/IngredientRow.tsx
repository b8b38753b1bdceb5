import type {ReactElement} from 'react';
import {StyleSheet, Text as Span, View} from 'react-native';
import {Text} from 'react-native-paper';

import type {WordedIngredient} from '../domain/amounts/wordIngredient';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {SupportingText} from './Typography';

interface Props extends Omit<WordedIngredient, 'text'> {
  large?: boolean;
  struck?: boolean;
  testID?: string;
}

export const IngredientRow = ({
  amount,
  rest,
  hint,
  large,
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
        style={[layout.shrink, large && styles.large, dimmed]}
      >
        {amount !== '' && (
          <Span style={[layout.bold, !struck && {color: colors.primary}]}>{amount} </Span>
        )}
        {rest}
      </Text>
      {hint && <SupportingText>{hint}</SupportingText>}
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
  large: {fontSize: 20, lineHeight: 28},
  struck: {textDecorationLine: 'line-through'},
});
