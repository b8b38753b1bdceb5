import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {ConfirmDialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {goHome} from '../../navigation/routes';
import {deleteMeal} from '../../redux/features/history/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {type Entry, EntryList} from './EntryList';

const FILTERS = ['all', 'favorites'] as const;

export const MealsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [mealIdToDelete, setMealIdToDelete] = useState<string | null>(null);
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
      </View>
      {entries.length === 0 ? (
        <EmptyState
          icon={filter === 'all' ? 'silverware-fork' : 'heart-outline'}
          title={t(`meals.empty.${filter}`)}
        >
          <ActionButton label={t('common.goHome')} onPress={() => goHome(navigation)} />
        </EmptyState>
      ) : (
        <EntryList key={filter} entries={entries} onDelete={setMealIdToDelete} />
      )}
      {mealIdToDelete !== null && (
        <ConfirmDialog
          title={t('meals.delete.title')}
          explanation={t('meals.delete.explanation')}
          confirmLabel={t('meals.delete.confirm')}
          onConfirm={() => {
            void dispatch(deleteMeal(mealIdToDelete));
            setMealIdToDelete(null);
          }}
          onDismiss={() => setMealIdToDelete(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: {paddingBottom: 8},
});
