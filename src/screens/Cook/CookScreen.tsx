import {type ReactElement, useEffect, useState} from 'react';

import {RecipeGate} from '../../components/RecipeGate';
import type {StackProps} from '../../navigation/routes';
import {selectCookOf} from '../../redux/features/cook/selectors';
import {useAppStore} from '../../redux/hooks';
import {CookMode} from './CookMode';

export const CookScreen = ({
  route: {params},
  navigation,
}: StackProps<'Cook'>): ReactElement | null => {
  const store = useAppStore();
  const [cook] = useState(() => selectCookOf(store.getState(), params.id));

  // A link to a recipe that nobody is cooking leads to the page where cooking starts.
  useEffect(() => {
    if (!cook) navigation.replace('Recipe', {id: params.id});
  }, [cook, navigation, params.id]);

  return (
    cook && (
      <RecipeGate id={params.id}>
        {(recipe) => <CookMode recipe={recipe} initial={cook} link={params} />}
      </RecipeGate>
    )
  );
};
