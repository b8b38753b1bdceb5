import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import type {Occasion} from '../../domain/cooking/cook';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {selectCookOfRecipe, selectHasProgress} from '../../redux/features/cooks/selectors';
import {cookChanged} from '../../redux/features/cooks/slice';
import {startCook} from '../../redux/features/cooks/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {useServings} from './servings';

interface Props {
  recipe: Recipe;
  occasion: Occasion;
}

/** Beside Resume, Start cooking begins another batch and keeps the first. */
export const StartCooking = ({recipe, occasion}: Props): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [servings] = useServings();
  const begunId = useAppSelector((state) => {
    const cook = selectCookOfRecipe(state, recipe.id);
    return cook && selectHasProgress(state, cook) ? cook.id : null;
  });

  const open = (id: string | null): void => {
    Keyboard.dismiss();
    if (id !== null) navigation.navigate('Cook', {id});
  };
  const resume = (id: string): void => {
    dispatch(cookChanged({id, servings}));
    open(id);
  };

  return (
    <>
      <ActionButton
        large
        look={begunId ? 'tonal' : 'filled'}
        label={t('recipe.startCooking')}
        onPress={() => open(dispatch(startCook(recipe, servings, occasion)))}
        style={layout.grow}
      />
      {begunId && (
        <ActionButton
          large
          label={t('cook.resume')}
          onPress={() => resume(begunId)}
          style={layout.grow}
        />
      )}
    </>
  );
};
