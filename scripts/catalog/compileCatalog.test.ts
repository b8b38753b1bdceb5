import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, relative} from 'node:path';

import {MEAL_TYPES} from '../../src/domain/recipes/tags';
import {compileCatalog} from './compileCatalog';

const RECIPE = 'recipes/lunch/onion-soup.yaml';
const LEXICON = 'ingredients/all.yaml';
const PREPARATIONS = 'preparations.yaml';
const RELEASED = 'released-ids.txt';

const SOUND_CONTENT = {
  [RELEASED]: 'onion-soup\n',
  [PREPARATIONS]: `chopped: {en: chopped, fr: 'haché{|e}{s}', es: 'picad{o|a}{s}'}`,
  [LEXICON]: `
butter: {kind: animal, contains: [dairy], en: butter, fr: beurre (m), es: mantequilla (f)}
onion: {kind: plant, contains: [], en: onion/onions, fr: oignon/oignons (m), es: cebolla/cebollas (f)}
salt: {kind: plant, contains: [], en: salt, fr: sel (m), es: sal (f)}`,
  [RECIPE]: `
title: {en: Onion soup, fr: Soupe à l'oignon, es: Sopa de cebolla}
short: {en: Soup, fr: Gratinée, es: Sopa}
description: {en: Sweet and deep., fr: Douce et dorée., es: Dulce y dorada.}
cuisine: french
category: soup
vibes: [cozy]
effort: easy
servings: 4
minutes: {active: 5, total: 30}
needs: [oven]
ingredients:
  - {item: onion, amount: 3, prep: chopped}
  - {item: butter, amount: 40 g}
  - {item: salt, amount: to taste}
steps:
  - uses: [onion, butter 3/4, salt]
    timers: [{en: Onions, fr: Oignons, es: Cebollas}]
    en: Soften the onions in the butter for 10 minutes.
    fr: Faites fondre les oignons dans le beurre 10 minutes.
    es: Pocha las cebollas en la mantequilla 10 minutos.
  - en: Bake at 200 °C (400 °F).
    fr: Enfournez à 200 °C (400 °F).
    es: Hornea a 200 °C (400 °F).
  - uses: [butter 1/4, salt]
    en: Stir in the rest.
    fr: Ajoutez le reste.
    es: Añade el resto.`,
};

let root;
let contentDir;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'catalog-'));
  contentDir = join(root, 'content');
  for (const meal of MEAL_TYPES) mkdirSync(join(contentDir, 'recipes', meal), {recursive: true});
});
afterEach(() => rmSync(root, {recursive: true}));

const writeContent = (changes) => {
  for (const [file, text] of Object.entries({...SOUND_CONTENT, ...changes})) {
    mkdirSync(dirname(join(contentDir, file)), {recursive: true});
    writeFileSync(join(contentDir, file), text);
  }
};

const edit = (file, from, to) => ({[file]: SOUND_CONTENT[file].replace(from, to)});

const build = (changes = {}) => {
  writeContent(changes);
  const {recipes, problems} = compileCatalog(contentDir);
  const lines = problems.map((p) => `${relative(contentDir, p.file)}: ${p.field}: ${p.message}`);
  return {recipes, lines};
};

const expectRefusal = (changes, line) =>
  expect(build(changes).lines).toContainEqual(expect.stringContaining(line));

test('a sound recipe compiles, with its diets and shares worked out', () => {
  const [{entry, body}] = build().recipes;
  expect(entry).toMatchObject({
    id: 'onion-soup',
    mealTypes: ['lunch'],
    totalMinutes: 30,
    contains: ['dairy'],
    needs: ['oven'],
  });
  expect(entry.diets).toEqual(['pescatarian', 'vegetarian']);
  expect(body.ingredients[0].prep.es).toEqual({one: 'picada', other: 'picadas'});
  expect(body.steps[2].uses).toEqual([
    {order: 1, share: 1 / 4},
    {order: 2, share: 1},
  ]);
});

test('no sound file is refused, and files that are not YAML are left alone', () => {
  const {lines} = build({'ingredients/.DS_Store': 'x', 'recipes/lunch/.DS_Store': 'x'});
  expect(lines.filter((line) => !/^recipes(\/\w+)?: /.test(line))).toEqual([]);
});

// prettier-ignore
test.each([
  ['a missing title', ', es: Sopa de cebolla', '', 'title.es'],
  ['a missing step translation', '    fr: Ajoutez le reste.\n', '', 'steps.2.fr'],
  ['a blank translation', 'Douce et dorée.', "' '", 'description.fr'],
  ['a missing timer translation', ', fr: Oignons', '', 'steps.0.timers.0.fr'],
  ['an unknown ingredient', 'item: salt', 'item: slat', 'ingredients.2.item: Unknown'],
  ['an ingredient listed twice', 'item: salt', 'item: onion', 'ingredients.2.item: "onion" is listed twice'],
  ['an unused ingredient', '[onion, ', '[', 'ingredients.0: "onion" is unused'],
  ['shares that fall short', 'butter 3/4', 'butter 1/2', 'ingredients.1: "butter" is unused'],
  ['an over-used ingredient', 'butter 1/4', 'butter 1/2', 'ingredients.1: "butter" is over-used'],
  ['a step that uses what is not listed', '[onion, ', '[onion, leek, ', 'steps.0.uses: "leek"'],
  ['a share that is no fraction', 'butter 3/4', 'butter 0.75', 'steps.0.uses.1: Not'],
  ['an unreadable amount', '40 g', 'a knob', 'ingredients.1.amount: Cannot read'],
  ['a count of what has no plural', '40 g', '2', 'ingredients.1.amount: "butter" has no plural'],
  ['an unknown preparation', 'prep: chopped', 'prep: shaved', 'ingredients.0.prep: Unknown'],
  ['a time that differs', '10 minutos', '12 minutos', 'steps.0.es: Times and temperatures'],
  ['a time left out', 'beurre 10 minutes', 'beurre', 'steps.0.fr: Times and temperatures'],
  ['a temperature with no sign', 'à 200 °C (400 °F)', 'à 200 C (400 F)', 'steps.1.fr: A temperature needs'],
  ['a temperature that differs', 'à 200 °C', 'à 180 °C', 'steps.1.fr: Times and temperatures'],
  ['an amount in English', 'the rest', '10 g butter', 'steps.2.en: Step text holds an amount'],
  ['an amount in French', 'le reste', '10 g de beurre', 'steps.2.fr: Step text holds an amount'],
  ['an amount in Spanish', 'el resto', '2 cucharadas', 'steps.2.es: Step text holds an amount'],
  ['a time with no timer name', /.*timers.*\n/, '', 'steps.0.timers: Needs 1'],
  ['a step over 300 characters', 'Stir in the rest.', 'Stir. '.repeat(51), 'steps.2.en'],
  ['a short title over 20 characters', 'en: Soup', 'en: A soup of sweet onions', 'short.en'],
  ['a word too long for a slice', 'Gratinée', 'Bouillabaisse', 'short.fr: A word over 12'],
  ['a total shorter than a timer', 'total: 30', 'total: 9', 'minutes.total: Shorter'],
  ['an easy recipe over 35 minutes', 'total: 30', 'total: 36', 'effort: Over 35'],
  ['13 servings', 'servings: 4', 'servings: 13', 'servings'],
  ['an unknown cuisine', 'french', 'martian', 'cuisine'],
  ['no vibe', '[cozy]', '[]', 'vibes'],
  ['four vibes', '[cozy]', '[cozy, light, fresh, indulgent]', 'vibes'],
  ['the same vibe twice', '[cozy]', '[cozy, cozy]', 'vibes'],
  ['no ingredient', /ingredients:[^]*(?=steps:)/, 'ingredients: []\n', 'ingredients: '],
  ['a misspelt field', 'cuisine:', 'cusine:', 'cusine'],
  ['no word on equipment', 'needs: [oven]\n', '', 'needs'],
  ['equipment that is not listed', 'Stir in', 'Blend in', 'needs: A step calls for "blender"'],
  ['a solid by volume', '40 g', '40 ml', 'ingredients.1: "butter" is a solid'],
  ['a share that is not round', '40 g', '75 g', 'ingredients.1: A share of "butter" is 56.25'],
  ['a smallest batch above its servings', 'needs:', 'smallest: {servings: 6, because: tin}\nneeds:', 'smallest: Is more'],
  ['a pan that no step names', 'needs:', 'pan: {kind: dish, cm: [28]}\nneeds:', 'pan: No step'],
  ['a pan in one language', 'Bake at', 'Bake in a {pan} dish at', 'steps.1: {pan} needs'],
  ['two timers of one name', '[{en: Onions', '[{en: Rest, fr: Oignons, es: Reposo}, {en: Onions', 'steps: Two timers are named "oignons" in fr'],
  ['broken YAML', '[cozy]', '[cozy', 'YAML'],
])('a recipe with %s is refused', (_, from, to, field) => {
  expectRefusal(edit(RECIPE, from, to), `${RECIPE}: ${field}`);
});

// prettier-ignore
test.each([
  ['an ingredient with no Spanish name', edit(LEXICON, ', es: sal (f)', ''), `${LEXICON}: salt.es`],
  ['an ingredient with a blank name', edit(LEXICON, 'en: salt', "en: ''"), `${LEXICON}: salt.en`],
  ['an ingredient with no food groups', edit(LEXICON, 'contains: [dairy], ', ''), `${LEXICON}: butter.contains`],
  ['a form of an unknown ingredient', edit(LEXICON, '[dairy], ', '[dairy], from: [milk], '), 'ingredients: butter.from: Unknown'],
  ['too few quick dinners', {}, 'recipes/dinner: in 20 minutes, any: Has 0, needs 30'],
  ['too few quick dinners for a household', {}, 'recipes/dinner: in 30 minutes, no gluten: Has 0, needs 16'],
  ['a French name with no gender', edit(LEXICON, 'sel (m)', 'sel'), `${LEXICON}: salt.fr`],
  ['an ingredient in two files', {'ingredients/more.yaml': SOUND_CONTENT[LEXICON]}, 'ingredients/more.yaml: salt: Another'],
  ['a blank preparation', edit(PREPARATIONS, 'haché{|e}{s}', ''), `${PREPARATIONS}: chopped.fr`],
  ['a released id that has gone', {[RELEASED]: 'onion-soup\nleek-pie\n'}, `${RELEASED}: leek-pie: This recipe has disappeared`],
  ['an id under two meal types', {'recipes/dinner/onion-soup.yaml': SOUND_CONTENT[RECIPE]}, 'recipes/dinner/onion-soup.yaml: id: Another'],
  ['an id with capitals', {'recipes/lunch/Soup.yaml': SOUND_CONTENT[RECIPE]}, 'recipes/lunch/Soup.yaml: id: Use a-z'],
  ['an id like an online one', {'recipes/lunch/online-soup.yaml': SOUND_CONTENT[RECIPE]}, 'recipes/lunch/online-soup.yaml: id: "online-"'],
  ['a gap in one meal type', {}, 'recipes/lunch: recipes: Has 1, needs 60'],
  ['a gap in the whole catalog', {}, 'recipes: cuisines: Has 1, needs 25'],
])('%s is refused', (_, changes, line) => {
  expectRefusal(changes, line);
});

test('the command prints the file and field of a problem, and fails', () => {
  writeContent(edit(RECIPE, 'prep: chopped', 'prep: shaved'));
  const file = join('content', RECIPE);
  const command = [
    '--require',
    require.resolve('tsx/cjs'),
    require.resolve('../buildCatalog'),
    file,
  ];
  const {status, stderr} = spawnSync(process.execPath, command, {cwd: root, encoding: 'utf8'});
  expect(stderr).toContain(`${file}: ingredients.0.prep: Unknown preparation "shaved"\n`);
  expect(status).toBe(1);
});
