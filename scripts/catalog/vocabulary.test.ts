import {join} from 'node:path';

import {inflectPreparation, readVocabulary} from './vocabulary';

const {ingredients, preparations} = readVocabulary(join(__dirname, '../../content'), []);

test.each([
  ['onion', 'en', 'chopped', 'chopped'],
  ['onion', 'fr', 'haché', 'hachés'],
  ['onion', 'es', 'picada', 'picadas'],
  ['tomato', 'fr', 'hachée', 'hachées'],
  ['tomato', 'es', 'picado', 'picados'],
  ['butter', 'fr', 'haché', 'haché'],
  ['butter', 'es', 'picada', 'picada'],
  ['oats', 'fr', 'hachés', 'hachés'],
  ['oats', 'es', 'picados', 'picados'],
])('a preparation agrees with %s in %s: one is %s, more are %s', (id, language, one, other) => {
  const inflected = inflectPreparation(preparations.get('chopped'), ingredients.get(id));
  expect(inflected[language]).toEqual({one, other});
});

test('every preparation inflects with no marker left over', () => {
  const forms = [...preparations.values()]
    .flatMap((pattern) => Object.values(inflectPreparation(pattern, ingredients.get('onion'))))
    .flatMap(({one, other}) => [one, other]);
  expect(forms.filter((form) => /[{|}]/.test(form))).toEqual([]);
});

test.each([
  ['onion', true],
  ['olive-oil', true],
  ['egg', true],
  ['butter', false],
  ['green-beans', false],
])('French elides "de" before %s: %s', (id, elides) => {
  expect(ingredients.get(id).entry.elides).toBe(elides);
});
