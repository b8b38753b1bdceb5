import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {ConfirmDialog, Dialog} from '../../components/Dialog';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {SupportingText} from '../../components/Typography';
import {type MealLog, type Rating, RATINGS} from '../../domain/history/types';
import {localDate} from '../../i18n/dates';
import {useWords} from '../../i18n/useWords';
import {deleteMeal, rateMeal} from '../../redux/features/history/thunks';
import {selectRecipesById} from '../../redux/features/recipes/summaries';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface Props {
  meal: MealLog;
  onDone: () => void;
}

const useMealName = ({recipeId, cookedAt}: MealLog): string => {
  const {language} = useWords();
  const title = useAppSelector((state) => selectRecipesById(state).get(recipeId)?.title);
  return [title, localDate(cookedAt, language)].filter(Boolean).join(' · ');
};

export const DeleteMealDialog = ({meal, onDone}: Props): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      title={t('meals.delete.title')}
      explanation={`${useMealName(meal)}\n\n${t('meals.delete.explanation')}`}
      confirmLabel={t('meals.delete.confirm')}
      onConfirm={() => {
        void dispatch(deleteMeal(meal.id));
        onDone();
      }}
      onDismiss={onDone}
    />
  );
};

export const RateMealDialog = ({meal, onDone}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();

  const rate = async (rating: Rating): Promise<void> => {
    if (await dispatch(rateMeal(meal.id, rating))) onDone();
  };

  return (
    <Dialog title={t('meals.rate.title')} onDismiss={onDone}>
      <SupportingText variant="bodyLarge">{useMealName(meal)}</SupportingText>
      <View role="radiogroup" aria-label={t('meals.rate.title')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === meal.rating}
            aria-label={t('common.stars', {count: rating})}
            onPress={() => void rate(rating)}
            style={layout.fill}
          >
            <Icon
              name={rating <= (meal.rating ?? 0) ? 'star' : 'star-outline'}
              color={colors.tertiary}
              size={42}
            />
          </Touchable>
        ))}
      </View>
      <ActionButton look="text" label={t('common.cancel')} onPress={onDone} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', minHeight: 56},
});
