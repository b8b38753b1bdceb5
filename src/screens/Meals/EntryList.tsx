import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {Activity, type ReactElement, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Favorite, MealLog} from '../../domain/history/types';
import {layout} from '../../styles/layout';
import {MealRow} from './MealRow';
import {RecipeRow} from './RecipeRow';
import {useIsLaidOut} from './useIsLaidOut';

// The list lays out every row that it is given, so years of meals come a page at a time.
const PAGE = 60;
const FIRST_SCREEN = {initialDrawBatchSize: 8};
// Keeping the position would hide a newly logged meal above the top.
const FOLLOW_TOP = {disabled: true};

export type Entry = MealLog | Favorite;

const keyOf = (entry: Entry): string => ('id' in entry ? entry.id : entry.recipeId);

interface Props {
  entries: Entry[];
  onDelete: (mealId: string) => void;
}

export const EntryList = ({entries, onDelete}: Props): ReactElement => {
  const [limit, setLimit] = useState(PAGE);
  const listed = entries.slice(0, limit);
  const list = useRef<FlashListRef<Entry>>(null);
  const laidOut = useIsLaidOut(list);

  return (
    <View style={[layout.column, styles.list]}>
      <Activity mode={laidOut ? 'visible' : 'hidden'}>
        <FlashList
          ref={list}
          data={listed}
          keyExtractor={keyOf}
          onEndReached={() => limit < entries.length && setLimit(limit + PAGE)}
          onEndReachedThreshold={2}
          overrideProps={FIRST_SCREEN}
          maintainVisibleContentPosition={FOLLOW_TOP}
          renderItem={({item}) =>
            'id' in item ? (
              <MealRow meal={item} onDelete={onDelete} />
            ) : (
              <RecipeRow recipeId={item.recipeId} />
            )
          }
        />
      </Activity>
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flex: 1, padding: 0},
});
