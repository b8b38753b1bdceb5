import {useNavigation} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {ConfirmDialog} from '../../components/Dialog';
import {
  beginCook,
  type CookInProgress,
  isResumable,
  type Occasion,
} from '../../domain/cooking/cook';
import type {Recipe} from '../../domain/recipes/types';
import {setCook} from '../../redux/features/cook/thunks';
import {selectRecipesById} from '../../redux/features/recipes/summaries';
import {useAppSelector, useAppStore} from '../../redux/hooks';
import {layout} from '../../styles/layout';

interface Props {
  recipe: Recipe;
  getServings: () => number;
  occasion: Occasion;
}

export const StartCooking = ({
  recipe,
  getServings,
  occasion: {mealType, vibe},
}: Props): ReactElement => {
  const {t} = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const underWay = useAppSelector(
    ({cook}) => cook?.recipeId === recipe.id && (cook.step > 0 || cook.ticked.length > 0),
  );
  const [otherTitle, setOtherTitle] = useState<string | null>(null);

  const open = (cook: CookInProgress): void => {
    Keyboard.dismiss();
    setOtherTitle(null);
    void store.dispatch(setCook(cook));
    navigation.navigate('Cook', {id: recipe.id});
  };
  const begin = (): void =>
    open(
      beginCook(recipe, {
        id: randomUUID(),
        servings: getServings(),
        mealType,
        vibe,
        now: Date.now(),
      }),
    );

  const resume = (): void => {
    const {cook} = store.getState();
    if (cook) open({...cook, servings: getServings(), updatedAt: Date.now()});
  };

  const askOrBegin = (): void => {
    const state = store.getState();
    const {cook} = state;
    const other =
      cook &&
      cook.recipeId !== recipe.id &&
      isResumable(cook, Date.now()) &&
      selectRecipesById(state).get(cook.recipeId);
    if (other) setOtherTitle(other.title);
    else begin();
  };

  return (
    <>
      <ActionButton
        large
        look={underWay ? 'tonal' : 'filled'}
        label={t('recipe.startCooking')}
        onPress={askOrBegin}
        style={layout.grow}
      />
      {underWay && (
        <ActionButton large label={t('cook.resume')} onPress={resume} style={layout.grow} />
      )}
      {otherTitle !== null && (
        <ConfirmDialog
          title={t('recipe.replace.title')}
          explanation={t('recipe.replace.explanation', {title: otherTitle})}
          confirmLabel={t('recipe.replace.confirm')}
          onConfirm={begin}
          onDismiss={() => setOtherTitle(null)}
        />
      )}
    </>
  );
};
