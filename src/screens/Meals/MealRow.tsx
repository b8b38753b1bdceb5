import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconAction} from '../../components/IconAction';
import {Text} from '../../components/Text';
import {Aside} from '../../components/Typography';
import {type MealLog, RATINGS} from '../../domain/history/types';
import {localDate} from '../../i18n/dates';
import {usePalette} from '../../styles/themes';
import {RecipeRow} from './RecipeRow';
import {SwipeToDelete} from './SwipeToDelete';

interface Props {
  meal: MealLog;
  onDelete: (id: string) => void;
}

export const MealRow = memo(function MealRow({meal, onDelete}: Props): ReactElement {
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
        <Aside>{`${localDate(cookedAt, i18n.language)} · ${t('recipe.servings', {count: servings})}`}</Aside>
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
});
