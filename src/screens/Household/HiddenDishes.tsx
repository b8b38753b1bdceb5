import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {ActionButton} from '../../components/ActionButton';
import {RecipePicture} from '../../components/Picture';
import {SupportingText} from '../../components/Typography';
import {useWords} from '../../i18n/useWords';
import {selectHiddenRecipes} from '../../redux/features/household/selectors';
import {setListed} from '../../redux/features/household/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';

export const HiddenDishes = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const hidden = useAppSelector(selectHiddenRecipes);
  if (hidden.length === 0) return <SupportingText>{t('household.noneHidden')}</SupportingText>;

  return (
    <>
      {hidden.map((recipe) => (
        <View key={recipe.id} style={layout.wrap}>
          <RecipePicture recipe={recipe} size={48} />
          <Text variant="bodyLarge" style={styles.title}>
            {recipe.title}
          </Text>
          <ActionButton
            look="text"
            label={t('household.restore')}
            spokenLabel={t('household.restoreDish', {title: recipe.title})}
            onPress={() => void dispatch(setListed('hiddenRecipeIds', recipe.id, false))}
          />
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: 'auto', letterSpacing: 0},
});
