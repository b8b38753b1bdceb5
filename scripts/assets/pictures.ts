import {existsSync, readFileSync} from 'node:fs';
import sharp from 'sharp';

import {ONLINE_PICTURES} from '../../src/domain/online/pictures';
import type {CatalogIndexEntry} from '../../src/domain/recipes/catalogTypes';
import {MEAL_PICTURES} from '../../src/styles/artwork';
import {generatedPath, lazyRequireModule, writeGenerated} from '../generatedFiles';
import {pictureSvg} from './noto';

const SIZE = 320;

/** Rasterized, since iOS draws the arcs of a minified SVG wrongly. Only those in use are bundled. */
export const writePictures = async (): Promise<void> => {
  const catalog = JSON.parse(
    readFileSync(generatedPath('catalogIndex.json'), 'utf8'),
  ) as CatalogIndexEntry[];
  const used = [
    ...catalog.flatMap(({picture}) => picture ?? []),
    ...Object.values(MEAL_PICTURES),
    ...ONLINE_PICTURES,
  ];
  const names = [...new Set(used)].sort();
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
