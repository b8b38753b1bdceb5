import {existsSync} from 'node:fs';
import sharp from 'sharp';

import {MEAL_PICTURES} from '../../src/styles/artwork';
import {generatedPath, lazyRequireModule, writeGenerated} from '../generatedFiles';
import {pictureSvg} from './noto';

const SIZE = 320;

/** Rasterized, since iOS draws the arcs of a minified SVG wrongly. Only those in use are bundled. */
export const writePictures = async (): Promise<void> => {
  const names = Object.values(MEAL_PICTURES);
  const fileOf = (name: string): string => `pictures/${name}-${SIZE}.webp`;

  await Promise.all(
    names
      .filter((name) => !existsSync(generatedPath(fileOf(name))))
      .map(async (name) => {
        const image = sharp(pictureSvg(name, SIZE)).webp({
          quality: 70,
          alphaQuality: 60,
          effort: 6,
        });
        writeGenerated(fileOf(name), await image.toBuffer());
      }),
  );
  writeGenerated(
    'pictures.ts',
    lazyRequireModule(
      {name: 'pictures', type: 'number'},
      names.map((name) => [name, `./${fileOf(name)}`]),
    ),
  );
};
