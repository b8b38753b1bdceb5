import {readFileSync} from 'node:fs';
import {basename} from 'node:path';

import {filesUnder} from './fingerprint';

// babel.config.js imports these libraries' own files with no allowance for CommonJS. A default
// import of a CommonJS file would be undefined, perhaps only on a phone.
const PLAIN_LIBRARIES = [
  'react-native-paper/src',
  'react-native-paper/lib/module',
  'react-native-web/dist',
  '@react-navigation',
  '@expo/vector-icons/build',
  '@gorhom/bottom-sheet/src',
  '@gorhom/portal/src',
];

test.each(PLAIN_LIBRARIES)('%s has no default import of a CommonJS file of its own', (folder) => {
  const sources = filesUnder(`node_modules/${folder}`)
    .filter((file) => /(?<!\.d)\.[jt]sx?$/.test(file) && !/[\\/]cjs[\\/]/.test(file))
    .map((file) => ({name: basename(file).split('.')[0], text: readFileSync(file, 'utf8')}));
  const commonJs = sources.filter(({text}) => /^module\.exports\b/m.test(text));
  const imported = sources.flatMap(({text}) =>
    [...text.matchAll(/(?:import \w+|\bdefault\b)[^;]*? from ['"](\.[^'"]+)['"]/g)].map(
      ([, path]) => basename(path).split('.')[0],
    ),
  );

  expect(imported).not.toEqual([]);
  expect(imported.filter((name) => commonJs.some((file) => file.name === name))).toEqual([]);
});
