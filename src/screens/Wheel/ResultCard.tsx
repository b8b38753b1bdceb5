import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {RecipePicture} from '../../components/Picture';
import {Tag, VibeTag} from '../../components/Tag';
import {SupportingText, Heading} from '../../components/Typography';
import type {RecipeSummary} from '../../domain/recipes/types';
import type {Picks} from '../../domain/spin/picks';
import {lengthOfTime} from '../../i18n/phrases';
import {useRecipe} from '../../redux/features/recipes/useRecipe';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface Props {
  recipe: RecipeSummary;
  picks: Picks;
}

/** A tick marks each pick that the winner matches. */
export const ResultCard = ({recipe, picks}: Props): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const description = useRecipe(recipe.id)?.description;
  const matched = {
    icon: 'check',
    tone: {fill: colors.primaryContainer, ink: colors.onPrimaryContainer},
  } as const;

  useEffect(() => {
    // Android and browsers announce the live region around this card.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(t('wheel.winner', {title: recipe.title}));
  }, [recipe.title, t]);

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <RecipePicture recipe={recipe} size={64} />
        <View style={layout.fill}>
          <Heading testID="wheel-result" style={styles.title}>
            {recipe.title}
          </Heading>
          {description && <SupportingText style={styles.description}>{description}</SupportingText>}
        </View>
      </View>
      <View style={[layout.wrap, styles.tags]}>
        {recipe.totalMinutes !== null && (
          <Tag icon="clock-outline" label={lengthOfTime(t, recipe.totalMinutes * 60)} />
        )}
        <Tag
          label={t(`effort.${recipe.effort}`)}
          icon="chef-hat"
          {...(picks.effort === recipe.effort && matched)}
        />
        {picks.vibe && recipe.vibes.includes(picks.vibe) ? (
          <VibeTag vibe={picks.vibe} icon="check" />
        ) : (
          recipe.vibes.slice(0, 1).map((vibe) => <VibeTag key={vibe} vibe={vibe} />)
        )}
        {recipe.source === 'online' && (
          <Tag icon="translate" label={t('recipe.originalLanguage')} />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 12, gap: 10},
  top: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {fontSize: 19, lineHeight: 24, letterSpacing: 0},
  description: {letterSpacing: 0},
  tags: {gap: 6},
});
