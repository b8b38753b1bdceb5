import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import {Touchable} from '../../components/Touchable';
import {Heading} from '../../components/Typography';
import type {RecipeSummary} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {selectSuggestions} from '../../redux/features/picks/selectors';
import {useAppSelector} from '../../redux/hooks';
import {CARD_RADIUS, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

const LONGEST_WORD_WIDTH = 84;

/** It starts with the name on the card, which is what someone who taps by voice will say. */
const spokenName = ({title, shortTitle}: RecipeSummary): string =>
  title.startsWith(shortTitle) ? title : `${shortTitle}, ${title}`;

export const Suggestions = (): ReactElement | null => {
  const {t} = useWords();
  const colors = usePalette();
  const navigation = useNavigation();
  // Large text takes more rows. A browser works out by itself how wide the longest word is.
  const {fontScale} = useWindowDimensions();
  const minWidth = fontScale > 1 ? LONGEST_WORD_WIDTH * fontScale : 'auto';
  const suggestions = useAppSelector(selectSuggestions);
  const mealType = useAppSelector((state) => state.picks.band.mealType);
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.section}>
      <Heading>{t('home.suggestions')}</Heading>
      <View style={styles.cards}>
        {suggestions.map((recipe) => (
          <View key={recipe.id} style={[layout.fill, {minWidth}]}>
            <Touchable
              testID="suggestion"
              aria-label={spokenName(recipe)}
              onPress={() => navigation.navigate('Recipe', {id: recipe.id, mealType})}
              style={[
                styles.card,
                {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
              ]}
            >
              <RecipePicture recipe={recipe} size={56} />
              <Text variant="labelMedium" style={styles.title}>
                {recipe.shortTitle}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: 4, marginTop: 8},
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  card: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    paddingTop: 2,
    paddingBottom: 4,
    paddingHorizontal: 4,
  },
  title: {maxWidth: '100%', lineHeight: 14, letterSpacing: 0, textAlign: 'center'},
});
