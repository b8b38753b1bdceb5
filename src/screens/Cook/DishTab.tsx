import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import {Countdown} from '../../components/timers/Countdown';
import {Touchable} from '../../components/Touchable';
import {selectCook, selectDishName, selectSoonestTimer} from '../../redux/features/cooks/selectors';
import {selectCookRecipe} from '../../redux/features/recipes/useRecipe';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {BAR_INSET} from './barInset';

const NARROWEST = 56;

interface Props {
  id: string;
  selected: boolean;
  stacked: boolean;
  /** False where the timer shows below, since a countdown shows once. */
  showsTimer: boolean;
  onSelect: (cookId: string) => void;
}

export const DishTab = ({id, selected, stacked, showsTimer, onSelect}: Props): ReactElement => {
  const colors = usePalette();
  const {fontScale} = useWindowDimensions();
  const cook = useAppSelector((state) => selectCook(state, id));
  const recipe = useAppSelector((state) => cook && selectCookRecipe(state, cook));
  const dish = useAppSelector((state) => cook && selectDishName(state, cook));
  const timer = useAppSelector((state) => (showsTimer ? selectSoonestTimer(state, id) : undefined));

  const picture = recipe && <RecipePicture recipe={recipe} size={stacked ? 26 : 36} />;
  const time = timer && (
    <Countdown brief timer={timer} style={[styles.time, {color: colors.accent}]} />
  );
  const name = (
    <Text
      variant={stacked ? 'labelMedium' : 'labelLarge'}
      style={[
        styles.name,
        selected && layout.bold,
        stacked && layout.centeredText,
        {color: selected ? colors.bar : colors.onBar},
      ]}
    >
      {dish}
    </Text>
  );

  return (
    <View style={[styles.place, {flexBasis: NARROWEST * fontScale}]}>
      <Touchable
        testID="cook-tab"
        role="tab"
        aria-selected={selected}
        onPress={() => onSelect(id)}
        style={[
          styles.tab,
          !stacked && styles.abreast,
          {backgroundColor: selected ? colors.onBar : BAR_INSET},
        ]}
      >
        <View style={styles.top}>
          {picture}
          {stacked && time}
        </View>
        <View style={styles.words}>
          {name}
          {!stacked && time}
        </View>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  // In a browser, 'auto' keeps the longest word whole.
  place: {flexGrow: 1, minWidth: 'auto'},
  tab: {flexGrow: 1, borderRadius: 14, paddingHorizontal: 3, paddingVertical: 3},
  abreast: {flexDirection: 'row', gap: 8, paddingHorizontal: 8},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
  },
  words: {flexShrink: 1, maxWidth: '100%'},
  name: {letterSpacing: 0, lineHeight: 16},
  time: {letterSpacing: 0, lineHeight: 20},
});
