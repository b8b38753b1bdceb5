import {pansFor} from '../recipes/batch';
import {shownStep} from './shownStep';

const shown = (texts, servings, units, recipe = {}) => {
  const steps = texts.map((text, order) => ({text, order, durationSec: order * 600}));
  const pan = {kind: 'skillet', cm: [30]};
  const whole = {
    source: 'catalog',
    language: 'en',
    baseServings: 4,
    pan,
    steps,
    ingredients: [],
    ...recipe,
  };
  return steps.map((step) => shownStep(whole, step, {servings, units}));
};

test.each([
  ['en', 'Heat a {pan} skillet.', 4, 'Heat a 30 cm skillet.', 'Heat a 12-inch skillet.'],
  ['en', 'Heat a {pan} skillet.', 2, 'Heat a 20 cm skillet.', 'Heat an 8-inch skillet.'],
  ['fr', 'Une poêle de {pan}.', 3, 'Une poêle de 26 cm.', 'Une poêle de 10 po.'],
  ['es', 'Una sartén de {pan}.', 4, 'Una sartén de 30 cm.', 'Una sartén de 12 pulgadas.'],
  ['en', 'Cut an 8 cm (3-inch) round.', 2, 'Cut an 8 cm round.', 'Cut a 3-inch round.'],
  ['en', 'Roll to 20 × 30 cm (8 × 12 inches).', 4, 'Roll to 20 × 30 cm.', 'Roll to 8 × 12 inches.'],
  ['es', 'Dados de 1,5 cm (⅔ de pulgada).', 4, 'Dados de 1,5 cm.', 'Dados de ⅔ de pulgada.'],
  ['fr', 'Sur 5 mm (¼ po), à 200 °C (400 °F).', 4, 'Sur 5 mm, à 200 °C.', 'Sur ¼ po, à 400 °F.'],
])('%s: %s for %i', (language, text, servings, metric, us) => {
  const textIn = (units) => shown([text], servings, units, {language})[0].text;
  expect([textIn('metric'), textIn('us')]).toEqual([metric, us]);
});

test.each([
  ['skillet', [30], 3, {count: 3, cm: [30]}],
  ['skillet', [30], 1.5, {count: 2, cm: [26]}],
  ['dish', [20, 20], 2, {count: 1, cm: [23, 33]}],
  ['tin', [23], 0.5, {count: 1, cm: [18]}],
  ['loaf', [23], 2, {count: 2, cm: [23]}],
])('a %s of %j cm, times %d', (kind, cm, factor, pans) => {
  expect(pansFor({kind, cm}, factor)).toEqual(pans);
});

test.each([
  [4, [[], [], []]],
  [2, [['goByCue'], [], ['goByCue']]],
  [6, [['severalPans', 'goByCue'], [], ['goByCue']]],
  [8, [['severalPans'], [], []]],
])('the notes for %i servings', (servings, kinds) => {
  const steps = shown(['Oil a {pan} skillet.', 'Whisk.', 'Bake until set.'], servings, 'us');
  expect(steps.map(({notes}) => notes.map(({kind}) => kind))).toEqual(kinds);
});

test('an online step with an amount says for how many it is written', () => {
  const notesFor = (servings) =>
    shown(['Add 2 cups of rice.', 'Stir.'], servings, 'us', {source: 'online'}).map(
      ({notes}) => notes,
    );
  expect(notesFor(4)).toEqual([[], []]);
  expect(notesFor(2)).toEqual([[{kind: 'writtenFor', servings: 4}], []]);
});
