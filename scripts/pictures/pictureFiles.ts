import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

import type {MealType} from '../../src/domain/recipes/tags';
import {generatedPath} from '../generatedFiles';

export const PICTURES_FOLDER = 'pictures';

export const pictureName = (id: string, hash: string): string => `${id}-${hash}.webp`;

export const builtPictureNames = (): string[] =>
  existsSync(generatedPath(PICTURES_FOLDER)) ? readdirSync(generatedPath(PICTURES_FOLDER)) : [];

/** The built file, from the project's root, that a recipe shows: its own, or else its meal type's. */
export const picturePath = (id: string, mealType: MealType): string => {
  const names = builtPictureNames();
  const nameOf = (key: string): string | undefined =>
    names.find((name) => name.replace(/-\w+\.webp$/, '') === key);
  const name = nameOf(id) ?? nameOf(`meal-${mealType}`);
  if (!name) throw new Error(`No picture has been built for ${id}`);
  return generatedPath(join(PICTURES_FOLDER, name));
};
