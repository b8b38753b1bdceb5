import {appSource} from '../../test/appSource';
import {CATEGORIES, CUISINES, DIETS, EFFORTS, MEAL_TYPES, VIBES} from '../domain/recipes/tags';
import {textsIn} from './texts';

const [en, fr, es] = ['en', 'fr', 'es'].map(textsIn);

const entriesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );

const english = Object.fromEntries(entriesOf(en));
const PLACEHOLDER = /\{\{.*?\}\}/g;
const placeholdersOf = (entries) =>
  Object.fromEntries(entries.map(([key, text]) => [key, text.match(PLACEHOLDER)?.sort() ?? []]));

/** Words that these languages share with English. */
const SHARED_WORDS = {
  fr: 'h min s minute Minutes Notes Version US Auto Gluten Dessert Curry Pizza Sandwich Smoothie'.split(
    ' ',
  ),
  es: 'h min s Auto Gluten Alcohol Pasta Pizza'.split(' '),
};

test.each(Object.entries({en, fr, es}))('no %s text is empty or padded', (_, texts) => {
  expect(entriesOf(texts).filter(([, text]) => text === '' || text !== text.trim())).toEqual([]);
});

describe.each(Object.entries({fr, es}))('%s', (language, texts) => {
  test('has the keys of English, each with the same placeholders', () => {
    expect(placeholdersOf(entriesOf(texts))).toEqual(placeholdersOf(entriesOf(en)));
  });

  test('has no text left in English', () => {
    const untranslated = entriesOf(texts)
      .filter(([key, text]) => text === english[key])
      .flatMap(([, text]) => text.replace(PLACEHOLDER, '').match(/\p{L}+/gu) ?? [])
      .filter((word) => !SHARED_WORDS[language].includes(word));
    expect(untranslated).toEqual([]);
  });
});

test.each([
  ['mealType', MEAL_TYPES],
  ['vibe', VIBES],
  ['vibeMeaning', ['none', ...VIBES]],
  ['effort', EFFORTS],
  ['effortTime', EFFORTS],
  ['diet', ['title', 'anything', ...DIETS]],
  ['category', CATEGORIES],
  ['cuisine', CUISINES],
])('%s words each of its tags, and no other', (group, tags) => {
  expect(Object.keys(en[group]).sort()).toEqual([...tags].sort());
});

test('the app uses every key, written out or through a template', () => {
  const source = appSource();
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '([\\w-]+)')}$`),
  );
  const isKnownWord = (word) => new RegExp(`'${word}'|\\b${word}\\??:`).test(source);
  const isUsed = (key) =>
    source.includes(`'${key}'`) ||
    templates.some((template) => template.exec(key)?.slice(1).every(isKnownWord));

  const keys = Object.keys(english).map((key) => key.replace(/_(zero|one|other)$/, ''));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
