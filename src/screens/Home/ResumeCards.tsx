import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {IconAction} from '../../components/IconAction';
import {RecipePicture} from '../../components/Picture';
import {Touchable} from '../../components/Touchable';
import {Heading} from '../../components/Typography';
import type {Cook} from '../../domain/cooking/cook';
import {useWords} from '../../i18n/useWords';
import {selectCooksUnderWay, selectDishName} from '../../redux/features/cooks/selectors';
import {discardCook} from '../../redux/features/cooks/thunks';
import {selectRecipesById} from '../../redux/features/recipes/summaries';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {CARD_RADIUS, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

const Dish = ({cook, alone}: {cook: Cook; alone: boolean}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const recipe = useAppSelector((state) => selectRecipesById(state).get(cook.recipeId));
  const name = useAppSelector((state) => selectDishName(state, cook));
  const step = t('cook.step', {step: cook.step + 1});
  const ink = {color: colors.onTertiaryContainer};

  return (
    <View style={styles.dish}>
      <Touchable
        aria-label={alone ? undefined : `${t('cook.resume')}, ${name}, ${step}`}
        onPress={() => navigation.navigate('Cook', {id: cook.id})}
        style={[styles.resume, alone && styles.alone]}
      >
        {recipe && <RecipePicture recipe={recipe} size={alone ? 40 : 32} />}
        <View style={layout.fill}>
          <Text variant="titleSmall" style={[alone && layout.bold, ink]}>
            {alone ? t('cook.resume') : name}
          </Text>
          <Text variant={alone ? 'bodyMedium' : 'bodySmall'} style={ink}>
            {alone ? (recipe?.title ?? name) : step}
          </Text>
        </View>
      </Touchable>
      <IconAction
        icon="close"
        label={alone ? t('home.discard') : `${t('home.discard')}, ${name}`}
        color={ink.color}
        onPress={() => dispatch(discardCook(cook))}
      />
    </View>
  );
};

/** One card for all the dishes under way, two abreast where they fit. */
export const ResumeCards = (): ReactElement | null => {
  const {t} = useWords();
  const colors = usePalette();
  const cooks = useAppSelector(selectCooksUnderWay);
  if (cooks.length === 0) return null;

  const alone = cooks.length === 1;
  return (
    <View style={[styles.card, {backgroundColor: colors.tertiaryContainer}]}>
      {!alone && (
        <Heading variant="titleSmall" style={[styles.heading, {color: colors.onTertiaryContainer}]}>
          {t('cook.resume')}
        </Heading>
      )}
      {cooks.map((cook) => (
        <Dish key={cook.id} cook={cook} alone={alone} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', marginTop: 4, borderRadius: CARD_RADIUS},
  heading: {width: '100%', paddingHorizontal: 12, paddingTop: 8},
  // In a browser, 'auto' keeps the longest word whole.
  dish: {flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 176, minWidth: 'auto'},
  resume: {flex: 1, flexDirection: 'row', gap: 8, paddingLeft: 10, paddingVertical: 4},
  alone: {gap: 12, paddingVertical: 8},
});
