import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {LiveText} from '../../components/LiveText';
import {SearchField} from '../../components/SearchField';
import {SupportingText} from '../../components/Typography';
import {useHouseholdWording} from '../../components/useHouseholdWording';
import {FOOD_GROUPS, type FoodGroup} from '../../domain/recipes/tags';
import {capitalized} from '../../i18n/householdPhrases';
import {ingredientForms} from '../../redux/features/household/ingredients';
import {selectFoodFinder} from '../../redux/features/search/selectors';
import {useAppSelector} from '../../redux/hooks';
import {SheetInput} from '../Timers/SheetInput';
import {CheckChip, CheckChips} from './CheckChip';
import {GROUP_ICONS} from './icons';

const MOST_FORMS_NAMED = 6;

/** The groups and the chosen ingredients, which give way to matches while a name is typed. */
export const LeftOutFoods = (): ReactElement => {
  const {t, ingredientName} = useHouseholdWording();
  const leftOutIngredients = useAppSelector((state) => state.settings.leftOutIngredients);
  const [query, setQuery] = useState('');
  const found = useAppSelector((state) => (query.trim() ? selectFoodFinder(state) : null))?.(query);

  const groupChip = (group: FoodGroup): ReactElement => (
    <CheckChip
      key={group}
      label={t(`household.group.${group}`)}
      icon={GROUP_ICONS[group]}
      list="leftOutGroups"
      item={group}
      onChange={() => setQuery('')}
    />
  );
  const ingredientChip = (id: string): ReactElement => (
    <CheckChip
      key={id}
      label={capitalized(ingredientName(id))}
      icon="plus"
      list="leftOutIngredients"
      item={id}
      onChange={() => setQuery('')}
    />
  );
  const chosenRow = (id: string): ReactElement => {
    const [, ...forms] = ingredientForms(id);
    const names = forms.slice(0, MOST_FORMS_NAMED).map(ingredientName).join(', ');
    return (
      <View key={id} style={styles.chosen}>
        {ingredientChip(id)}
        {forms.length > 0 && (
          <SupportingText variant="bodySmall" style={styles.forms}>
            {t('household.alsoForms', {
              forms: forms.length > MOST_FORMS_NAMED ? `${names}…` : names,
            })}
          </SupportingText>
        )}
      </View>
    );
  };

  return (
    <>
      <SearchField
        label={t('household.findIngredient')}
        query={query}
        onChange={setQuery}
        Input={SheetInput}
      />
      {!found && leftOutIngredients.map(chosenRow)}
      <CheckChips>
        {(found?.groups ?? FOOD_GROUPS).map(groupChip)}
        {found?.ingredientIds.map(ingredientChip)}
      </CheckChips>
      {found?.groups.length === 0 && found.ingredientIds.length === 0 && (
        <LiveText atOnce>{t('household.noIngredient')}</LiveText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chosen: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  forms: {flexGrow: 1, flexBasis: 160, letterSpacing: 0},
});
