import {rmSync} from 'node:fs';

import type {Problem} from '../catalog/problems';
import {generatedPath, lazyRequireModule, writeGenerated} from '../generatedFiles';
import {drawPicture} from '../pictures/drawPicture';
import {encode, WEBP} from '../pictures/encode';
import {hashOf} from '../pictures/kit/random';
import {builtPictureNames, pictureName, PICTURES_FOLDER} from '../pictures/pictureFiles';
import {
  failOn,
  MEAL_PICTURES_FILE,
  readLooseDishes,
  readRecipeDish,
  recipeFiles,
} from '../pictures/readPictures';

/** A file is named by the hash of its drawing, so only a picture that has changed is encoded. */
export const writePictures = async (): Promise<void> => {
  const problems: Problem[] = [];
  const dishes = [
    ...readLooseDishes(MEAL_PICTURES_FILE, problems),
    ...recipeFiles().flatMap((file) => readRecipeDish(file, problems)),
  ];
  failOn(problems);

  const stale = new Set(builtPictureNames());
  const paths = await Promise.all(
    dishes.map(async ({id, picture}): Promise<[string, string]> => {
      const svg = drawPicture(id, picture);
      const name = pictureName(id, hashOf(svg + JSON.stringify(WEBP)));
      if (!stale.delete(name)) writeGenerated(`${PICTURES_FOLDER}/${name}`, await encode(svg));
      return [id, `./${PICTURES_FOLDER}/${name}`];
    }),
  );
  writeGenerated('pictures.ts', lazyRequireModule({name: 'pictures', type: 'number'}, paths));
  for (const name of stale) rmSync(generatedPath(`${PICTURES_FOLDER}/${name}`));
};
