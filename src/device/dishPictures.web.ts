import {Asset} from 'expo-asset';
import {Image} from 'expo-image';

import {pictures} from '../../generated/pictures';
import type {RecipeSummary} from '../domain/recipes/types';

/** Drawings only: asking for a photograph would tell the backend of a wheel that was never spun. */
export const preloadPictures = (recipes: RecipeSummary[]): void => {
  const drawings = recipes.flatMap(({id}) => pictures.get(id)?.() ?? []);
  void Image.prefetch(drawings.map((drawing) => Asset.fromModule(drawing).uri));
};
