import {scaledLines} from '../cooking/scaledLines';
import type {IngredientKind, LexiconEntry} from '../ingredients/types';
import type {MealType} from '../recipes/tags';
import type {Recipe} from '../recipes/types';
import {recipeFromRecord} from './recipeFromRecord';
import type {OnlineRecord} from './record';

const KINDS: Record<string, IngredientKind> = {leek: 'plant', butter: 'animal', cod: 'fish'};

const lookUp = (name: string): LexiconEntry | undefined => {
  const noun = {one: name, other: name};
  const kind = KINDS[name];
  return kind && {kind, contains: [], name: {en: noun, fr: noun, es: noun}, elides: false};
};

const listed = (...names: string[]): OnlineRecord['ingredients'] =>
  names.map((name) => ({name, measure: '1'}));

const read = (change: Partial<OnlineRecord>, mealTypes: MealType[] = ['dinner']): Recipe =>
  recipeFromRecord(
    {
      sourceId: 's1',
      title: 'Leek soup',
      category: null,
      area: null,
      image: null,
      tags: [],
      servings: null,
      instructions: 'Melt the butter.\r\nBoil the leeks 10 minutes, then rest the leeks 2 minutes.',
      ingredients: listed('leek', 'butter'),
      ...change,
    },
    {
      mealTypes,
      lookUp,
      imageOrigins: ['https://img.example', 'http://img.example', 'http://127.0.0.1:8080'],
      fetchedAt: 5,
    },
  );

test('a record is one recipe for all the meal types that it was served for', () => {
  expect(read({}, ['lunch', 'dinner'])).toMatchObject({
    id: 'online-s1',
    source: 'online',
    mealTypes: ['lunch', 'dinner'],
    language: 'en',
    fetchedAt: 5,
    steps: [
      {order: 0, durationSec: null, uses: [{order: 1, share: 1}]},
      {order: 1, durationSec: 600, uses: [{order: 0, share: 1}]},
    ],
  });
});

describe('base servings', () => {
  const gin = (measure: string): Partial<OnlineRecord> => ({ingredients: [{name: 'gin', measure}]});

  test.each<[string, Partial<OnlineRecord>, MealType, number, boolean]>([
    ["the record's own", {servings: 6}, 'drink', 6, false],
    ['a meal', gin('2 l'), 'dinner', 4, true],
    ['one glass', gin('2 oz'), 'drink', 1, true],
    ['a punch', gin('2 l'), 'drink', 6, true],
    ['two bottles', gin('2 bottles'), 'drink', 5, true],
    ['bottles of a stated size', gin('6 (330 ml) bottles'), 'drink', 6, true],
    ['"Makes 6 servings"', {instructions: 'Stir. Makes 6 servings.'}, 'drink', 6, false],
    ['"Serves two"', {instructions: 'Stir.\nServes two'}, 'dinner', 2, false],
    ['other yields', {instructions: 'Makes 24 cookies. Serve 2 each.'}, 'dinner', 4, true],
    ['a drink served at breakfast', {...gin('1 cup'), category: 'Smoothie'}, 'breakfast', 1, true],
  ])('%s', (_, change, mealType, baseServings, servingsEstimated) => {
    expect(read(change, [mealType])).toMatchObject({baseServings, servingsEstimated});
  });
});

test.each([
  [8, 5, 'easy'],
  [9, 5, 'medium'],
  [8, 6, 'medium'],
  [13, 10, 'medium'],
  [14, 1, 'project'],
  [1, 11, 'project'],
])('%i ingredients and %i steps are %s', (ingredients, steps, effort) => {
  const recipe = read({
    ingredients: listed(...Array<string>(ingredients).fill('leek')),
    instructions: 'STEP 1\nStir.\n\n'.repeat(steps),
  });
  expect(recipe.effort).toBe(effort);
});

test.each<[Partial<OnlineRecord>, string[]]>([
  [{category: 'DESSERT'}, ['indulgent']],
  [{category: 'Seafood', area: 'French'}, ['light', 'fresh']],
  [{category: 'vegetarian'}, ['light', 'fresh']],
  [{category: 'Pork', tags: ['Soups']}, ['comforting', 'cozy']],
  [{category: 'Beef', area: 'Kenyan'}, ['comforting', 'adventurous']],
  [{category: 'Miscellaneous', area: 'Unknown'}, ['comforting']],
  [{category: 'constructor'}, ['comforting']],
])('%j has the vibes %j', (change, vibes) => {
  expect(read(change).vibes).toEqual(vibes);
});

test.each([
  ['ITALIAN', 'italian'],
  ['Middle Eastern', 'middle-eastern'],
  ['Swiss', 'swiss'],
  ['Iranian', 'persian'],
  ['Kenyan', 'Kenyan'],
  ['Unknown', null],
])('the area %s is the cuisine %s', (area, cuisine) => {
  expect(read({area}).cuisine).toBe(cuisine);
});

test.each([
  [['leek'], ['pescatarian', 'vegetarian', 'vegan']],
  [['leek', 'cod'], ['pescatarian']],
  [['leek', 'mystery'], []],
])('%j fits %j, whatever the category says', (names, diets) => {
  expect(read({category: 'Vegan', ingredients: listed(...names)}).diets).toEqual(diets);
});

test.each([
  ['https://img.example/a.jpg', true],
  ['http://127.0.0.1:8080/a.jpg', true],
  ['http://img.example/a.jpg', false],
  ['https://img.example:8443/a.jpg', false],
  ['https://img.example.other.example/a.jpg', false],
  ['https://img.example@other.example/a.jpg', false],
  ['data:image/png;base64,AAAA', false],
  ['/a.jpg', false],
])('the image %s is allowed: %s', (image, isAllowed) => {
  expect(read({image}).imageUri).toBe(isAllowed ? image : null);
});

test.each([
  ['Leek soup', 'Leek soup'],
  ['Roast leeks and beans on toast', 'Roast leeks and beans'],
  ['Leek soup (the very quick one)', 'Leek soup'],
  ['Lauchcremesuppenschüsselchen', 'Lauchcremesuppenschüsse…'],
])('the short title of %s is %s', (title, shortTitle) => {
  expect(read({title}).shortTitle).toBe(shortTitle);
});

test.each([
  ['Chicken', 'poultry'],
  ['BEEF', 'meat'],
  ['Seafood', 'fish'],
  ['Soups', 'soup'],
  ['Coffee / Tea', 'coffee-tea'],
  ['Dessert', null],
  ['Miscellaneous', null],
  ['Tapas', 'Tapas'],
])('the category %s is %s', (category, own) => {
  expect(read({category}).category).toBe(own);
});

test.each([
  ['Melt the butter.\nAdd the leek.', [null, null]],
  ['Melt the butter.\nDot with butter.', ['total for the recipe', 'total for the recipe']],
  ['Melt half of the butter.\nAdd the leek.', ['total for the recipe', null]],
])('the lines for the steps of %j have the hints %j', (instructions, hints) => {
  const recipe = read({instructions});
  const lines = recipe.steps.flatMap(({uses}) =>
    scaledLines(recipe, {servings: 4, units: 'us'}, uses),
  );
  expect(lines.map(({hint}) => hint)).toEqual(hints);
});
