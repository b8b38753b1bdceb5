import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {IconAction} from '../../components/IconAction';
import {RecipePicture} from '../../components/Picture';
import {Touchable} from '../../components/Touchable';
import type {Cook} from '../../domain/cooking/cook';
import {selectCooksUnderWay} from '../../redux/features/cooks/selectors';
import {discardCook} from '../../redux/features/cooks/thunks';
import {selectRecipesById} from '../../redux/features/recipes/summaries';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {CARD_RADIUS, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

const ResumeCard = ({cook}: {cook: Cook}): ReactElement | null => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const recipe = useAppSelector((state) => selectRecipesById(state).get(cook.recipeId));
  if (!recipe) return null;

  const ink = {color: colors.onTertiaryContainer};
  return (
    <View style={[styles.card, {backgroundColor: colors.tertiaryContainer}]}>
      <Touchable onPress={() => navigation.navigate('Cook', {id: cook.id})} style={styles.resume}>
        <RecipePicture recipe={recipe} size={36} />
        <View style={layout.fill}>
          <Text variant="titleSmall" style={[layout.bold, ink]}>
            {t('cook.resume')}
          </Text>
          <Text variant="bodyMedium" style={ink}>
            {recipe.title}
          </Text>
        </View>
      </Touchable>
      <IconAction
        icon="close"
        label={t('home.discard')}
        color={ink.color}
        onPress={() => dispatch(discardCook(cook))}
      />
    </View>
  );
};

export const ResumeCards = (): ReactElement[] =>
  useAppSelector(selectCooksUnderWay).map((cook) => <ResumeCard key={cook.id} cook={cook} />);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 4,
    borderRadius: CARD_RADIUS,
    paddingRight: 4,
  },
  resume: {flex: 1, flexDirection: 'row', gap: 12, paddingLeft: 12, paddingVertical: 8},
});
