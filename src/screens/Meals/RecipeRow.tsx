import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import {Touchable} from '../../components/Touchable';
import type {MealType} from '../../domain/recipes/tags';
import {selectRecipesById} from '../../redux/features/recipes/summaries';
import {useAppSelector} from '../../redux/hooks';
import {GUTTER, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface Props {
  recipeId: string;
  mealType?: MealType;
  /** Under the title. */
  children?: ReactNode;
  action?: ReactNode;
}

export const RecipeRow = ({recipeId, mealType, children, action}: Props): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const navigation = useNavigation();
  const recipe = useAppSelector((state) => selectRecipesById(state).get(recipeId));

  return (
    <View
      testID="meal-entry"
      style={[styles.row, {backgroundColor: colors.background, borderColor: colors.outlineVariant}]}
    >
      <Touchable
        onPress={() => navigation.navigate('Recipe', {id: recipeId, ...(mealType && {mealType})})}
        style={styles.link}
      >
        {recipe && <RecipePicture recipe={recipe} size={44} />}
        <View style={layout.fill}>
          <Text variant="titleMedium">{recipe?.title ?? t('recipe.notFound')}</Text>
          {children}
        </View>
      </Touchable>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    paddingRight: 8,
  },
  link: {flex: 1, flexDirection: 'row', gap: GUTTER, paddingLeft: GUTTER, paddingVertical: 12},
});
