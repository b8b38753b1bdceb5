import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {SupportingText} from '../../components/Typography';
import {useWords} from '../../i18n/useWords';
import {hideRecipe} from '../../redux/features/household/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';

interface Props {
  recipeId: string;
  onDone: () => void;
}

/** Follows a poor rating. */
export const HideOffer = ({recipeId, onDone}: Props): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const hide = (): void => {
    void dispatch(hideRecipe(recipeId));
    onDone();
  };

  return (
    <>
      <SupportingText variant="bodyLarge">{t('cook.rating.hide.explanation')}</SupportingText>
      <View style={layout.stack}>
        <ActionButton icon="eye-off-outline" label={t('cook.rating.hide.confirm')} onPress={hide} />
        <ActionButton look="text" label={t('cook.rating.hide.decline')} onPress={onDone} />
      </View>
    </>
  );
};
