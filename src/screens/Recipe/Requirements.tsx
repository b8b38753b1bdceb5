import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {SupportingText} from '../../components/Typography';
import type {Recipe} from '../../domain/recipes/types';
import {equipmentNames, groupNames} from '../../i18n/householdPhrases';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';

/** What the dish contains, what it is made with, and what must be at hand. */
export const Requirements = ({recipe}: {recipe: Recipe}): ReactElement => {
  const {t} = useWords();
  const {contains, needs, ahead, allIngredientsKnown} = recipe;
  const caveat = allIngredientsKnown ? '' : `${t('household.unknown.ingredients')}. `;
  const lines = [
    {label: t('recipe.contains'), text: groupNames(t, contains)},
    {label: t('recipe.needs'), text: equipmentNames(t, needs ?? [])},
    {label: t('recipe.haveReady'), text: ahead},
  ];

  return (
    <View style={styles.lines}>
      {lines
        .filter(({text}) => text)
        .map(({label, text}) => (
          <Text key={label} variant="bodyMedium" style={styles.tight}>
            <Text style={layout.bold}>{label}</Text> {text}
          </Text>
        ))}
      <SupportingText variant="bodySmall" style={styles.tight}>
        {caveat + t('recipe.checkLabels')}
      </SupportingText>
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {gap: 2, marginTop: 8},
  tight: {letterSpacing: 0},
});
