import type {IngredientLine} from '../amounts/ingredientLine';
import {onlineLine} from '../amounts/onlineLine';
import type {Language} from '../language';
import {findMentions} from './mentions';
import {showTemperatures} from './showTemperatures';
import {stepSpans} from './stepSpans';

const linesOf = (names: string): IngredientLine[] =>
  names.split(', ').map((name, order) => ({
    ...onlineLine({
      recipeId: 'r',
      order,
      name,
      measure: '',
      lookUp: () => undefined,
      isDrink: false,
    }),
    noun: {one: name, other: name},
  }));

test.each<[name: string, language: Language, names: string, text: string, found: string[]]>([
  ['whole words only', 'en', 'oil', 'Boil in foil', []],
  ['any case', 'en', 'Olive Oil', 'Warm the olive oil', ['olive oil 0']],
  [
    'plurals',
    'en',
    'tomato, bay leaves, chilli',
    'Tomatoes, a bay leaf, chilies',
    ['Tomatoes 0', 'bay leaf 1', 'chilies 2'],
  ],
  ['the main noun', 'en', 'red wine vinegar', 'Add wine, then vinegar', ['vinegar 0']],
  [
    'the noun behind a cut',
    'en',
    'chicken stock, chicken thighs',
    'Brown the chicken, add the stock',
    ['chicken 1', 'stock 0'],
  ],
  [
    'the longest name',
    'en',
    'chicken, chicken stock',
    'Add the chicken stock',
    ['chicken stock 1'],
  ],
  ['another product', 'en', 'chicken thighs', 'Add chicken broth', []],
  [
    'a general word',
    'en',
    'soy sauce, baking powder',
    'Add soy to the sauce in a baking dish',
    ['soy 0'],
  ],
  [
    'the everyday one',
    'en',
    'red pepper, black pepper',
    'Fry the peppers with pepper',
    ['peppers 0', 'pepper 1'],
  ],
  [
    'the one named in full',
    'en',
    'olive oil, sesame oil',
    'Heat sesame oil until the oil smokes',
    ['sesame oil 1', 'oil 1'],
  ],
  ['an even match', 'en', 'red onion, white onion', 'Slice the onions', ['onions 0', 'onions 1']],
  [
    'the main noun',
    'fr',
    "farine complète, gousse d'ail",
    "Mêlez la farine et l'ail",
    ['farine 0', 'ail 1'],
  ],
  ['another product', 'fr', 'blanc de poulet', 'Versez le bouillon de poulet', []],
  ['accents', 'fr', 'maïs, pâtes', 'Étalez la pâte, mais sans le maïs', ['maïs 0']],
  [
    'plurals',
    'es',
    'limón, nuez, pechuga de pollo',
    'Limones, nueces y pollo',
    ['Limones 0', 'nueces 1', 'pollo 2'],
  ],
  ['a verb', 'es', 'sal', 'Si sale humo', []],
])('%s (%s)', (_, language, names, text, found) => {
  const mentions = findMentions(text, linesOf(names), language);
  expect(mentions.map(({start, end, order}) => `${text.slice(start, end)} ${order}`)).toEqual(
    found,
  );
});

test('a step is cut into highlights that join to the shown text', () => {
  const recipe = {ingredients: linesOf('red onion, white onion'), language: 'en'} as const;
  const step = {text: 'Roast the onions at 200 °C (400 °F) for 20–25 minutes'};
  expect(stepSpans(recipe, showTemperatures(step.text, 'en', 'us'))).toEqual([
    {text: 'Roast the ', kind: 'plain'},
    {text: 'onions', kind: 'ingredient'},
    {text: ' at ', kind: 'plain'},
    {text: '400 °F', kind: 'temperature'},
    {text: ' for ', kind: 'plain'},
    {text: '20–25 minutes', kind: 'time'},
  ]);
});
