import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {useHouseholdWording} from '../../components/useHouseholdWording';
import type {RecipeSummary} from '../../domain/recipes/types';
import {objectionTo} from '../../i18n/householdPhrases';
import {selectHouseholdRules} from '../../redux/features/household/selectors';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

/** For a recipe that no wheel would offer, which a link or a search can still open. */
export const HouseholdWarning = ({recipe}: {recipe: RecipeSummary}): ReactElement | null => {
  const wording = useHouseholdWording();
  const colors = usePalette();
  const objection = objectionTo(wording, recipe, useAppSelector(selectHouseholdRules));
  if (!objection) return null;

  const {isGrave, text} = objection;
  const color = isGrave ? colors.onErrorContainer : colors.onTertiaryContainer;
  const backgroundColor = isGrave ? colors.errorContainer : colors.tertiaryContainer;
  return (
    <View role="alert" style={[styles.warning, {backgroundColor}]}>
      <Icon name="alert" color={color} />
      <View style={layout.fill}>
        <Text variant="titleSmall" style={[layout.bold, {color}]}>
          {wording.t(isGrave ? 'recipe.unsuited' : 'recipe.unchecked')}
        </Text>
        <Text variant="bodyMedium" style={{color}}>
          {text}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: 4,
    borderRadius: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
