import type {CookInProgress} from '../../../domain/cooking/cook';
import type {RootState} from '../../store';

/** The cook in progress if it is of this recipe, or else an earlier one that still has a timer. */
export const selectCookOf = (
  {cook, timers}: RootState,
  recipeId: string,
): CookInProgress | null => {
  if (cook?.recipeId === recipeId) return cook;
  const earlier = timers.list.find(({stepRef}) => stepRef?.cook.recipeId === recipeId)?.stepRef;
  return earlier ? {...earlier.cook, step: earlier.step, ticked: [], updatedAt: 0} : null;
};
