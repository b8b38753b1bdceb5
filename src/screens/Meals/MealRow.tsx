import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {IconAction} from '../../components/IconAction';
import {SupportingText} from '../../components/Typography';
import {type MealLog, RATINGS} from '../../domain/history/types';
import {localDate} from '../../i18n/dates';
import {usePalette} from '../../styles/themes';
import {RecipeRow} from './RecipeRow';
import {SwipeToDelete} from './SwipeToDelete';

interface Props {
  meal: MealLog;
  onDelete: (id: string) => void;
}

export const MealRow = ({meal, onDelete}: Props): ReactElement => {
  const {t, i18n} = useTranslation();
  const colors = usePalette();
  const {id, recipeId, mealType, cookedAt, servings, rating} = meal;

  return (
    <SwipeToDelete onSwipe={() => onDelete(id)}>
      <RecipeRow
        recipeId={recipeId}
        mealType={mealType}
        action={
          <IconAction
            icon="delete-outline"
            label={t('meals.delete.button')}
            onPress={() => onDelete(id)}
          />
        }
      >
        <SupportingText>{`${localDate(cookedAt, i18n.language)} · ${t('recipe.servings', {count: servings})}`}</SupportingText>
        {rating !== null && (
          <Text
            role="img"
            aria-label={t('common.stars', {count: rating})}
            variant="bodyLarge"
            style={{color: colors.tertiary}}
          >
            {RATINGS.map((star) => (star <= rating ? '★' : '☆')).join('')}
          </Text>
        )}
      </RecipeRow>
    </SwipeToDelete>
  );
};
