import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ActionButton} from '../../components/ActionButton';
import {ConfirmDialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import type {Favorite, MealLog} from '../../domain/history/types';
import {goHome} from '../../navigation/routes';
import {deleteMeal} from '../../redux/features/history/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {MealRow} from './MealRow';
import {RecipeRow} from './RecipeRow';

const FILTERS = ['all', 'favorites'] as const;
// Keeping the position would hide a newly logged meal above the top.
const FOLLOW_TOP = {disabled: true};

// The list lays out every row that it is given, so years of meals come a page at a time.
const PAGE = 60;
const FIRST_SCREEN = {initialDrawBatchSize: 8};

const keyOf = (entry: MealLog | Favorite): string => ('id' in entry ? entry.id : entry.recipeId);

export const MealsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const entries = useAppSelector(({history}): (MealLog | Favorite)[] =>
    filter === 'all' ? history.meals : history.favorites,
  );
  const [limit, setLimit] = useState(PAGE);
  const listed = useMemo(() => entries.slice(0, limit), [entries, limit]);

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
        <GestureHandlerRootView style={[layout.column, styles.list]}>
          <FlashList
            key={filter}
            data={listed}
            onEndReached={() => limit < entries.length && setLimit(limit + PAGE)}
            onEndReachedThreshold={2}
            overrideProps={FIRST_SCREEN}
            keyExtractor={keyOf}
            maintainVisibleContentPosition={FOLLOW_TOP}
            renderItem={({item}) =>
              'id' in item ? (
                <MealRow meal={item} onDelete={setDoomedId} />
              ) : (
                <RecipeRow recipeId={item.recipeId} />
              )
            }
          />
        </GestureHandlerRootView>
      )}
      {doomedId !== null && (
        <ConfirmDialog
          title={t('meals.delete.title')}
          explanation={t('meals.delete.explanation')}
          confirmLabel={t('meals.delete.confirm')}
          onConfirm={() => {
            void dispatch(deleteMeal(doomedId));
            setDoomedId(null);
          }}
          onDismiss={() => setDoomedId(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: {paddingBottom: 8},
  list: {flex: 1, padding: 0},
});
