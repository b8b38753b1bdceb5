import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Field} from '../../components/Field';
import {SupportingText} from '../../components/Typography';
import {useHouseholdWording} from '../../components/useHouseholdWording';
import {capitalized} from '../../i18n/householdPhrases';
import {ingredientForms} from '../../redux/features/household/ingredients';
import {setListed} from '../../redux/features/household/thunks';
import {selectIngredientFinder} from '../../redux/features/search/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {SheetInput} from '../Timers/SheetInput';
import {CheckChip} from './CheckChip';

const MOST_FOUND = 6;
const MOST_FORMS_NAMED = 6;

/** Those that are left out, then those that the typed name finds. */
export const LeftOutIngredients = (): ReactElement => {
  const {t, ingredientName} = useHouseholdWording();
  const dispatch = useAppDispatch();
  const leftOut = useAppSelector((state) => state.settings.leftOutIngredients);
  const [query, setQuery] = useState('');
  const find = useAppSelector((state) => (query.trim() ? selectIngredientFinder(state) : null));
  const found = find?.(query)
    .slice(0, MOST_FOUND)
    .map(({id}) => id);

  const chip = (id: string): ReactElement => (
    <CheckChip
      key={id}
      label={capitalized(ingredientName(id))}
      icon="plus"
      checked={leftOut.includes(id)}
      onChange={(checked) => {
        setQuery('');
        void dispatch(setListed('leftOutIngredients', id, checked));
      }}
    />
  );
  const formNames = (id: string): string => {
    const [, ...forms] = ingredientForms(id);
    const names = forms.slice(0, MOST_FORMS_NAMED).map(ingredientName).join(', ');
    return forms.length > MOST_FORMS_NAMED ? `${names}…` : names;
  };

  return (
    <>
      {leftOut
        .filter((id) => !found?.includes(id))
        .map((id) => (
          <View key={id} style={styles.chosen}>
            {chip(id)}
            {formNames(id) !== '' && (
              <SupportingText variant="bodySmall" style={styles.forms}>
                {t('household.alsoForms', {forms: formNames(id)})}
              </SupportingText>
            )}
          </View>
        ))}
      <Field
        label={t('household.findIngredient')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={60}
        render={({ref, ...props}) => (
          <SheetInput ref={(input) => ref?.(input ?? null)} {...props} />
        )}
      />
      <View aria-live="polite" style={styles.found}>
        {found?.map(chip)}
        {found?.length === 0 && <SupportingText>{t('household.noIngredient')}</SupportingText>}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  chosen: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  forms: {flexGrow: 1, flexBasis: 160, letterSpacing: 0},
  found: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
