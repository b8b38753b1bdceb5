import {type ReactElement, useEffect} from 'react';

import type {StackProps} from '../../navigation/routes';
import {selectCook} from '../../redux/features/cooks/selectors';
import {selectCookRecipe} from '../../redux/features/recipes/useRecipe';
import {useAppSelector} from '../../redux/hooks';
import {CookMode} from './CookMode';

export const CookScreen = ({
  route: {params},
  navigation,
}: StackProps<'Cook'>): ReactElement | null => {
  const cook = useAppSelector((state) => selectCook(state, params.id));
  const recipe = useAppSelector((state) => cook && selectCookRecipe(state, cook));
  const recipeId = cook?.recipeId ?? params.id;

  // With nothing to cook, the recipe's page is where cooking starts, or says that there is none.
  useEffect(() => {
    if (!recipe) navigation.replace('Recipe', {id: recipeId});
  }, [navigation, recipe, recipeId]);

  const showDish = (id: string): void => navigation.setParams({id});
  return cook && recipe ? <CookMode recipe={recipe} cook={cook} onShowDish={showDish} /> : null;
};
