import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {SpinFavoritesButton} from '../../components/SpinFavoritesButton';
import type {MealLog} from '../../domain/history/types';
import {useWords} from '../../i18n/useWords';
import {goHome} from '../../navigation/routes';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {type Entry, EntryList} from './EntryList';
import {DeleteMealDialog, RateMealDialog} from './MealDialogs';

const FILTERS = ['all', 'favorites'] as const;

export const MealsScreen = (): ReactElement => {
  const {t} = useWords();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [mealToRate, setMealToRate] = useState<MealLog | null>(null);
  const [mealToDelete, setMealToDelete] = useState<MealLog | null>(null);
  const entries = useAppSelector(({history}): Entry[] =>
    filter === 'all' ? history.meals : history.favorites,
  );

  return (
    <Screen title={t('meals.title')}>
      <View style={[layout.column, styles.filter]}>
        <Segments
          label={t('meals.filter')}
          segments={FILTERS.map((value) => ({value, label: t(`meals.${value}`)}))}
          selected={filter}
          onSelect={setFilter}
        />
        {filter === 'favorites' && entries.length > 0 && <SpinFavoritesButton />}
      </View>
      {entries.length === 0 ? (
        <EmptyState
          icon={filter === 'all' ? 'silverware-fork' : 'heart-outline'}
          title={t(`meals.empty.${filter}`)}
        >
          <ActionButton label={t('common.goHome')} onPress={() => goHome(navigation)} />
        </EmptyState>
      ) : (
        <EntryList
          key={filter}
          entries={entries}
          onRate={setMealToRate}
          onDelete={setMealToDelete}
        />
      )}
      {mealToRate && <RateMealDialog meal={mealToRate} onDone={() => setMealToRate(null)} />}
      {mealToDelete && (
        <DeleteMealDialog meal={mealToDelete} onDone={() => setMealToDelete(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: {paddingBottom: 8},
});
