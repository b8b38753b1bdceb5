import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Fact} from '../../components/Fact';
import {RecipePicture} from '../../components/Picture';
import {Touchable} from '../../components/Touchable';
import {SupportingText} from '../../components/Typography';
import {useHouseholdWording} from '../../components/useHouseholdWording';
import type {RecipeSummary} from '../../domain/recipes/types';
import {otherName} from '../../domain/spin/sliceNames';
import {objectionTo} from '../../i18n/householdPhrases';
import {cuisineName, lengthOfTime} from '../../i18n/phrases';
import {selectRules} from '../../redux/features/household/selectors';
import {useAppSelector} from '../../redux/hooks';
import {CARD_RADIUS, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

const PICTURE_SIZE = 72;
const PADDING = 6;
/** The least that a row takes. */
export const ROW_HEIGHT = PICTURE_SIZE + 2 * PADDING;

export const ResultRow = ({recipe}: {recipe: RecipeSummary}): ReactElement => {
  const wording = useHouseholdWording();
  const {t} = wording;
  const colors = usePalette();
  const navigation = useNavigation();
  const objection = objectionTo(wording, recipe, useAppSelector(selectRules));
  const {id, title, cuisine, totalMinutes, effort} = recipe;
  const details = [
    otherName(recipe),
    totalMinutes !== null && lengthOfTime(t, totalMinutes * 60),
    t(`effort.${effort}`),
    cuisine && cuisineName(t, cuisine),
  ];

  const open = (): void => {
    Keyboard.dismiss();
    navigation.navigate('Recipe', {id});
  };

  return (
    <Touchable testID="search-result" onPress={open} style={styles.row}>
      <RecipePicture recipe={recipe} size={PICTURE_SIZE} />
      <View style={styles.text}>
        <Text variant="titleMedium" style={[layout.bold, styles.title]}>
          {title}
        </Text>
        <SupportingText style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </SupportingText>
        {objection && (
          <Fact
            icon="alert"
            color={objection.isGrave ? colors.error : colors.tertiary}
            text={objection.text}
          />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    columnGap: 12,
    marginHorizontal: -PADDING,
    borderRadius: CARD_RADIUS,
    padding: PADDING,
  },
  text: {flex: 1, minWidth: 'auto', gap: 2},
  title: {lineHeight: 20, letterSpacing: 0},
  details: {fontSize: 13, lineHeight: 17, letterSpacing: 0},
});
