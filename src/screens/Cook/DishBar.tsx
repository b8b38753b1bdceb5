import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {shallowEqual} from 'react-redux';

import {RecipePicture} from '../../components/Picture';
import type {Recipe} from '../../domain/recipes/types';
import {selectTabIds} from '../../redux/features/cooks/selectors';
import {useAppSelector} from '../../redux/hooks';
import {layout, MIN_TOUCH} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {DishTab} from './DishTab';
import {useCookLayout} from './useCookLayout';

/** A tab with less room than this has its name under its picture. */
const ROOMY_TAB = 150;
/** What the rest of the tabs' row takes, under the app bar's title and beside it. */
const TAKEN = {below: 64, beside: 380};

interface Props {
  cookId: string;
  recipe: Recipe;
  big: boolean;
  onShowDish: (cookId: string) => void;
  /** A button at the end of the row. */
  children: ReactNode;
}

/** Names the dish, or with several has a tab for each. */
export const DishBar = ({cookId, recipe, big, onShowDish, children}: Props): ReactElement => {
  const colors = usePalette();
  const {width, low} = useCookLayout();
  const ids = useAppSelector((state) => selectTabIds(state, cookId), shallowEqual);
  const stacked = (width - (low ? TAKEN.beside : TAKEN.below)) / ids.length < ROOMY_TAB;

  return (
    <View style={[styles.bar, low ? styles.beside : styles.below, {backgroundColor: colors.bar}]}>
      {ids.length > 1 ? (
        <View role="tablist" style={styles.tabs}>
          {ids.map((id) => (
            <DishTab
              key={id}
              id={id}
              selected={id === cookId}
              stacked={stacked}
              showsTimer={id !== cookId && !big}
              onSelect={onShowDish}
            />
          ))}
        </View>
      ) : (
        <View style={[layout.row, styles.dish]}>
          <RecipePicture recipe={recipe} size={40} />
          <Text variant="titleSmall" style={[layout.shrink, {color: colors.onBar}]}>
            {recipe.title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
};

// In a browser, `minWidth: 'auto'` keeps the longest word whole.
const styles = StyleSheet.create({
  bar: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 4},
  below: {paddingHorizontal: 8, paddingBottom: 8},
  beside: {flex: 1, minWidth: 'auto', paddingHorizontal: 8},
  tabs: {flex: 1, minWidth: 'auto', flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  dish: {flex: 1, minWidth: 'auto', minHeight: MIN_TOUCH, paddingLeft: 4},
});
