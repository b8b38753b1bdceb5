import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {IngredientRow} from '../../components/IngredientRow';
import {Touchable} from '../../components/Touchable';
import {Heading} from '../../components/Typography';
import {type Portioning, scaledLines} from '../../domain/cooking/scaledLines';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {usePalette} from '../../styles/themes';

interface Props extends Portioning {
  recipe: Recipe;
  ticked: number[];
  onTick: (order: number) => void;
}

export const Checklist = ({recipe, servings, units, ticked, onTick}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();

  return (
    <View>
      <Heading variant="titleSmall">{t('cook.allIngredients', {count: servings})}</Heading>
      {scaledLines(recipe, {servings, units}).map(({order, amount, rest, hint}) => {
        const checked = ticked.includes(order);
        return (
          <Touchable
            key={order}
            role="checkbox"
            aria-checked={checked}
            onPress={() => onTick(order)}
            style={styles.row}
          >
            <Icon
              name={checked ? 'check-circle' : 'checkbox-blank-circle-outline'}
              color={checked ? colors.primary : colors.outline}
            />
            <IngredientRow amount={amount} rest={rest} hint={hint} struck={checked} />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
});
