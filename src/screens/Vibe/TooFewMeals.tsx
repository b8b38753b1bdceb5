import type {ReactElement} from 'react';

import {ActionButton} from '../../components/ActionButton';
import {EmptyState} from '../../components/EmptyState';
import {periodWithProfile} from '../../domain/taste/tasteProfile';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../redux/hooks';

interface Props {
  days: number | null;
  now: number;
  onChoosePeriod: (days: number | null) => void;
}

export const TooFewMeals = ({days, now, onChoosePeriod}: Props): ReactElement => {
  const {t} = useWords();
  const meals = useAppSelector((state) => state.history.meals);
  const longer = periodWithProfile(meals, now);

  return (
    <EmptyState
      icon="chart-box-outline"
      title={t('taste.empty')}
      explanation={
        longer === undefined ? undefined : t('taste.tooFewLately', {total: meals.length, days})
      }
    >
      {longer !== undefined && (
        <ActionButton
          label={longer === null ? t('taste.showAllTime') : t('taste.showDays', {days: longer})}
          onPress={() => onChoosePeriod(longer)}
        />
      )}
    </EmptyState>
  );
};
