import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useState,
} from 'react';

import {openingServings} from '../../domain/recipes/servings';
import type {Recipe} from '../../domain/recipes/types';
import {selectCookOfRecipe} from '../../redux/features/cooks/selectors';
import {useAppStore} from '../../redux/hooks';

type ServingsState = [servings: number, setServings: Dispatch<SetStateAction<number>>];

const Servings = createContext<ServingsState>([1, () => undefined]);

interface Props {
  recipe: Recipe;
  /** Those of the meal that the page was opened from. */
  logged: number | undefined;
  children: ReactNode;
}

/** Holds the page's servings, so that a change renders only the parts that show them. */
export const ServingsProvider = ({recipe, logged, children}: Props): ReactElement => {
  const store = useAppStore();
  const servings = useState(() => {
    const state = store.getState();
    return openingServings(recipe, {
      people: state.settings.people,
      logged: logged ?? selectCookOfRecipe(state, recipe.id)?.servings,
    });
  });
  return <Servings value={servings}>{children}</Servings>;
};

export const useServings = (): ServingsState => use(Servings);
