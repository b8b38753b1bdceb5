import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import {readFileSync} from 'node:fs';
import subsetFont from 'subset-font';

import {filesUnder} from '../fingerprint';
import {writeGenerated} from '../generatedFiles';

const FULL_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

/** Every icon name that a view quotes. A few are ordinary words, which cost a glyph each. */
const quotedNames = (): (keyof typeof allGlyphs)[] => {
  const source = ['src/components', 'src/navigation', 'src/screens', 'src/styles']
    .flatMap(filesUnder)
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const quoted = new Set(source.match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g));
  return [...quoted]
    .filter((name): name is keyof typeof allGlyphs => Object.hasOwn(allGlyphs, name))
    .sort();
};

/** The full font and its table weigh 1.5 MB, and would be read at every start. */
export const writeIconFont = async (): Promise<void> => {
  const glyphs = Object.fromEntries(quotedNames().map((name) => [name, allGlyphs[name]]));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  const font = await subsetFont(readFileSync(require.resolve(FULL_FONT)), characters, {
    targetFormat: 'sfnt',
  });
  writeGenerated('icons.json', JSON.stringify(glyphs));
  writeGenerated('icons.ttf', font);
};
