import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {MealPicture} from '../../components/Picture';
import {Touchable} from '../../components/Touchable';
import {MEAL_TYPES, type MealType} from '../../domain/recipes/tags';
import {useWords} from '../../i18n/useWords';
import {mealTypePicked} from '../../redux/features/picks/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {CARD_RADIUS, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {HouseholdHeading} from './HouseholdHeading';
import {ThreeColumns} from './ThreeColumns';

const MealTile = ({mealType}: {mealType: MealType}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const checked = useAppSelector((state) => state.picks.mealType === mealType);
  const isNow = useAppSelector((state) => state.picks.band.mealType === mealType);
  const name = t(`mealType.${mealType}`);

  return (
    <>
      <Touchable
        role="radio"
        aria-checked={checked}
        aria-label={isNow ? `${name}, ${t('home.now')}` : name}
        onPress={() => dispatch(mealTypePicked(mealType))}
        style={[
          styles.tile,
          checked
            ? {backgroundColor: colors.primaryContainer, borderColor: colors.primary}
            : {backgroundColor: colors.surface, borderColor: colors.surfaceVariant},
        ]}
      >
        <MealPicture mealType={mealType} size={44} />
        <Text variant="labelLarge" style={[styles.name, checked && layout.bold]}>
          {name}
        </Text>
      </Touchable>
      {/* Outside the tile, which clips what crosses its border. */}
      {isNow && (
        <Text
          aria-hidden
          variant="labelSmall"
          maxFontSizeMultiplier={1.3}
          style={[styles.now, {backgroundColor: colors.accent, color: colors.onAccent}]}
        >
          {t('home.now')}
        </Text>
      )}
    </>
  );
};

export const MealPicker = (): ReactElement => {
  const {t} = useWords();
  return (
    <View>
      <HouseholdHeading />
      <ThreeColumns role="radiogroup" aria-label={t('home.meal')}>
        {MEAL_TYPES.map((mealType) => (
          <MealTile key={mealType} mealType={mealType} />
        ))}
      </ThreeColumns>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {flexGrow: 1, borderWidth: 2, borderRadius: CARD_RADIUS, paddingTop: 2, paddingBottom: 1},
  name: {fontSize: 13, lineHeight: 17, letterSpacing: 0, textAlign: 'center'},
  now: {
    position: 'absolute',
    top: -3,
    right: 0,
    pointerEvents: 'none',
    overflow: 'hidden',
    borderRadius: 9,
    paddingHorizontal: 6,
    letterSpacing: 0,
    fontWeight: '700',
  },
});
