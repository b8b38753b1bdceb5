import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Recipe} from '../domain/recipes/types';
import {useWords} from '../i18n/useWords';
import {goHome} from '../navigation/routes';
import {useRecipe} from '../redux/features/recipes/useRecipe';
import {ActionButton} from './ActionButton';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface Props {
  id: string;
  children: (recipe: Recipe) => ReactElement;
}

/** Shows its screen once the recipe is read, or says that there is none. */
export const RecipeGate = ({id, children}: Props): ReactElement => {
  const {t} = useWords();
  const navigation = useNavigation();
  const recipe = useRecipe(id);
  if (recipe) return children(recipe);

  return (
    <Screen stacked title={t('recipe.title')}>
      {recipe === null && (
        <EmptyState icon="silverware-fork" title={t('recipe.notFound')}>
          <ActionButton label={t('common.goHome')} onPress={() => goHome(navigation)} />
        </EmptyState>
      )}
    </Screen>
  );
};
