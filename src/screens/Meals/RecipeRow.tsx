import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {RecipePicture} from '../../components/Picture';
import {useWords} from '../../i18n/useWords';
import type {StackRoutes} from '../../navigation/routes';
import {selectRecipesById} from '../../redux/features/recipes/summaries';
import {useAppSelector} from '../../redux/hooks';
import {GUTTER} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

const PICTURE_SIZE = 76;
export const MIN_ROW_HEIGHT = 96;

interface Props {
  link: StackRoutes['Recipe'];
  description?: ReactNode;
  actions?: ReactNode;
}

export const RecipeRow = ({link, description, actions}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const navigation = useNavigation();
  const recipe = useAppSelector((state) => selectRecipesById(state).get(link.id));

  return (
    <View
      testID="meal-entry"
      style={[styles.row, {backgroundColor: colors.background, borderColor: colors.outlineVariant}]}
    >
      <ListRow
        title={recipe?.title ?? t('recipe.notFound')}
        description={description}
        left={recipe && <RecipePicture recipe={recipe} size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('Recipe', link)}
        style={styles.link}
      />
      <View style={styles.actions}>{actions}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: MIN_ROW_HEIGHT,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  link: {flex: 1, paddingLeft: GUTTER},
  actions: {justifyContent: 'center', paddingHorizontal: 4},
});
