import type {RecipeSummary} from '../domain/recipes/types';

/** A phone has every drawing in its bundle. */
export const preloadPictures: (recipes: RecipeSummary[]) => void = () => undefined;
