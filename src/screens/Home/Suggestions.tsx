import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import {Touchable} from '../../components/Touchable';
import {Heading} from '../../components/Typography';
import {selectSuggestions} from '../../redux/features/recipes/summaries';
import {useAppSelector} from '../../redux/hooks';
import {CARD_RADIUS} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

const LONGEST_WORD_WIDTH = 84;

export const Suggestions = (): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const navigation = useNavigation();
  // Large text takes more rows. A browser works out by itself how wide the longest word is.
  const {fontScale} = useWindowDimensions();
  const minWidth = fontScale > 1 ? LONGEST_WORD_WIDTH * fontScale : 'auto';
  const suggestions = useAppSelector(selectSuggestions);

  return (
    <View style={styles.section}>
      <Heading>{t('home.suggestions')}</Heading>
      <View style={styles.cards}>
        {suggestions.map((recipe) => (
          <Touchable
            key={recipe.id}
            testID="suggestion"
            aria-label={recipe.title}
            onPress={() => navigation.navigate('Recipe', {id: recipe.id})}
            style={[
              styles.card,
              {minWidth, backgroundColor: colors.surface, borderColor: colors.outlineVariant},
            ]}
          >
            <RecipePicture recipe={recipe} size={36} />
            <Text variant="labelMedium" style={styles.title}>
              {recipe.shortTitle}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: 6},
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  card: {
    flex: 1,
    gap: 2,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    paddingVertical: 6,
    paddingHorizontal: 4,
  },
  title: {maxWidth: '100%', letterSpacing: 0, textAlign: 'center'},
});
