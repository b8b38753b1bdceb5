import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Favorite, MealLog} from '../../domain/history/types';
import {layout} from '../../styles/layout';
import {type MealActions, MealRow} from './MealRow';
import {MIN_ROW_HEIGHT, RecipeRow} from './RecipeRow';
import {RowList} from './RowList';

// A list lays out every row that it is given, so years of meals come a page at a time.
const PAGE = 60;
/** Less than the app bar, the filter and the tabs take, so that the first rows overflow. */
const BARS_HEIGHT = 120;

export type Entry = MealLog | Favorite;

const keyOf = (entry: Entry): string => ('id' in entry ? entry.id : entry.recipeId);

interface Props extends MealActions {
  entries: Entry[];
}

export const EntryList = ({entries, onRate, onDelete}: Props): ReactElement => {
  const firstRows = Math.ceil((useWindowDimensions().height - BARS_HEIGHT) / MIN_ROW_HEIGHT);
  const [limit, setLimit] = useState(PAGE);

  return (
    <View style={[layout.column, styles.list]}>
      <RowList
        data={entries.slice(0, limit)}
        firstRows={firstRows}
        keyExtractor={keyOf}
        onEndReached={() => limit < entries.length && setLimit(limit + PAGE)}
        onEndReachedThreshold={2}
        renderItem={({item}) =>
          'id' in item ? (
            <MealRow meal={item} onRate={onRate} onDelete={onDelete} />
          ) : (
            <RecipeRow link={{id: item.recipeId}} />
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flex: 1, padding: 0},
});
