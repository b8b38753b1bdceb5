import type {ReactElement} from 'react';
import {StyleSheet, Text as Span} from 'react-native';

import {IconAction} from '../../components/IconAction';
import {type MealLog, RATINGS} from '../../domain/history/types';
import {localDate} from '../../i18n/dates';
import {useWords} from '../../i18n/useWords';
import {usePalette} from '../../styles/themes';
import {RecipeRow} from './RecipeRow';
import {SwipeToDelete} from './SwipeToDelete';

export interface MealActions {
  onRate: (meal: MealLog) => void;
  onDelete: (meal: MealLog) => void;
}

export const MealRow = ({meal, onRate, onDelete}: MealActions & {meal: MealLog}): ReactElement => {
  const {t, language} = useWords();
  const colors = usePalette();
  const {recipeId, mealType, cookedAt, servings, rating} = meal;
  const served = t('recipe.servings', {count: servings}).replace(' ', '\u00a0');

  return (
    <SwipeToDelete onSwipe={() => onDelete(meal)}>
      <RecipeRow
        link={{id: recipeId, mealType, servings}}
        description={
          <>
            {`${localDate(cookedAt, language)} · ${served}`}
            {rating !== null && '\n'}
            {rating !== null && (
              <Span
                role="img"
                aria-label={t('common.stars', {count: rating})}
                style={[styles.stars, {color: colors.tertiary}]}
              >
                {RATINGS.map((star) => (star <= rating ? '★' : '☆')).join('')}
              </Span>
            )}
          </>
        }
        actions={
          <>
            <IconAction
              icon="star-outline"
              label={t('meals.rate.button')}
              onPress={() => onRate(meal)}
            />
            <IconAction
              icon="delete-outline"
              label={t('meals.delete.button')}
              onPress={() => onDelete(meal)}
            />
          </>
        }
      />
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  stars: {fontSize: 16},
});
