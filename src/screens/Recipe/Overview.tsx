import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tag, VibeTag} from '../../components/Tag';
import {SupportingText, Heading} from '../../components/Typography';
import {DIETS, type MealType} from '../../domain/recipes/tags';
import type {Recipe} from '../../domain/recipes/types';
import {categoryName, cuisineName, lengthOfTime} from '../../i18n/phrases';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';
import {Hero} from './Hero';
import {HouseholdWarning} from './HouseholdWarning';
import {Requirements} from './Requirements';

interface Props {
  recipe: Recipe;
  mealType: MealType;
}

export const Overview = ({recipe, mealType}: Props): ReactElement => {
  const {t} = useWords();
  const {category, cuisine, totalMinutes, activeMinutes, vibes} = recipe;
  const strictestDiet = DIETS.filter((diet) => recipe.diets.includes(diet)).pop();
  const [total, active] = [totalMinutes, activeMinutes].map((minutes) =>
    minutes === null ? null : lengthOfTime(t, minutes * 60),
  );
  const kinds = [
    t(`mealType.${mealType}`),
    category && categoryName(t, category),
    cuisine && cuisineName(t, cuisine),
  ];

  return (
    <>
      <Hero recipe={recipe} />
      <View style={[layout.column, styles.text]}>
        <SupportingText variant="labelLarge">{kinds.filter(Boolean).join(' · ')}</SupportingText>
        <Heading variant="headlineSmall">{recipe.title}</Heading>
        <HouseholdWarning recipe={recipe} />
        {recipe.description && (
          <SupportingText variant="bodyLarge" style={styles.description}>
            {recipe.description}
          </SupportingText>
        )}
        <View style={[layout.wrap, styles.tags]}>
          <Tag icon="chef-hat" label={t(`effort.${recipe.effort}`)} />
          {total && <Tag icon="clock-outline" label={total} />}
          {active && active !== total && <Tag label={t('recipe.active', {active})} />}
          {vibes.map((vibe) => (
            <VibeTag key={vibe} vibe={vibe} />
          ))}
          {strictestDiet && <Tag icon="sprout" label={t(`diet.${strictestDiet}`)} />}
          {recipe.source === 'online' && (
            <Tag icon="translate" label={t('recipe.originalLanguage')} />
          )}
        </View>
        <Requirements recipe={recipe} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  text: {gap: 4, paddingBottom: 0},
  description: {letterSpacing: 0},
  tags: {gap: 6, marginTop: 6},
});
