import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {SupportingText} from '../../components/Typography';
import type {RecipeSummary} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {hideRecipe} from '../../redux/features/household/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';

/** Follows Not this one. */
export const HideOffer = ({recipe}: {recipe: RecipeSummary}): ReactElement | null => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector((state) => state.settings.hiddenRecipeIds.includes(recipe.id));
  if (isHidden) return null;

  return (
    <View style={[styles.offer, {backgroundColor: colors.elevation.level2}]}>
      <SupportingText variant="bodySmall" style={styles.question}>
        {t('wheel.hideOffer', {title: recipe.shortTitle})}
      </SupportingText>
      <ActionButton
        look="text"
        icon="eye-off-outline"
        label={t('wheel.hide')}
        onPress={() => void dispatch(hideRecipe(recipe.id))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: 6,
    borderRadius: 12,
    paddingLeft: 12,
    paddingRight: 4,
  },
  question: {flexGrow: 1, flexBasis: 130, fontSize: 13, letterSpacing: 0},
});
