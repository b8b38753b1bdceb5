import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import {readFileSync} from 'node:fs';
import subsetFont from 'subset-font';

import {ICON_NAMES} from '../../src/styles/iconNames';
import {writeGenerated} from '../generatedFiles';

const FULL_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

/** The full font and its table weigh 1.5 MB, and would be read at every start. */
export const writeIconFont = async (): Promise<void> => {
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  const font = await subsetFont(readFileSync(require.resolve(FULL_FONT)), characters, {
    targetFormat: 'sfnt',
  });
  writeGenerated('icons.json', JSON.stringify(glyphs));
  writeGenerated('icons.ttf', font);
};
