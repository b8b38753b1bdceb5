import {lookUpIngredient} from '../../dao/lexicon';
import type {Inflected, LexiconEntry} from '../ingredients/types';
import type {Language} from '../language';
import type {CatalogIngredient} from '../recipes/catalogTypes';
import {catalogLine, type IngredientLine, isCatalogAmount, nameForms} from './ingredientLine';
import {onlineLine} from './onlineLine';
import type {UnitSystem} from './types';
import {wordIngredient} from './wordIngredient';

const forms = (text: string): Inflected => {
  const [one = '', other = one] = text.split('/');
  return {one, other};
};

const entry = (
  en: string,
  fr: string,
  es: string,
  more: Partial<LexiconEntry> = {},
): LexiconEntry => ({
  kind: 'plant',
  name: {en: forms(en), fr: forms(fr), es: forms(es)},
  elides: false,
  ...more,
});

const LEXICON: Record<string, LexiconEntry> = {
  flour: entry('flour', 'farine', 'harina', {gramsPerCup: 125, scooped: true}),
  oil: entry('oil', 'huile', 'aceite', {liquid: true, elides: true}),
  butter: entry('butter', 'beurre', 'mantequilla', {gramsPerCup: 227, scooped: true}),
  peas: entry('peas', 'petits pois', 'guisantes', {gramsPerCup: 145}),
  bay: entry('bay leaf/bay leaves', 'feuille de laurier', 'hoja de laurel', {whole: true}),
  salt: entry('salt', 'sel', 'sal'),
  beef: entry('beef', 'bœuf', 'ternera'),
  egg: entry('egg/eggs', 'œuf/œufs', 'huevo/huevos', {elides: true, id: 'egg'}),
  onion: entry('onion/onions', 'oignon/oignons', 'cebolla/cebollas', {elides: true}),
  potato: entry('potato/potatoes', 'pomme de terre/pommes de terre', 'patata/patatas'),
  garlic: entry(
    'garlic clove/garlic cloves',
    "gousse d'ail/gousses d'ail",
    'diente de ajo/dientes de ajo',
  ),
};
const CHOPPED = {en: forms('chopped'), fr: forms('hachée/hachées'), es: forms('picado/picados')};

const fromCatalog = (ingredient: CatalogIngredient, language: Language): IngredientLine =>
  catalogLine({
    recipeId: 'r',
    order: 0,
    ingredient,
    entry: LEXICON[ingredient.item]!,
    language,
    isDrink: false,
  });

const fromOnline = (measure: string, name: string, isDrink = false): IngredientLine =>
  onlineLine({recipeId: 'r', order: 0, name, measure, lookUp: lookUpIngredient, isDrink});

const shown = (
  line: IngredientLine,
  factor: number,
  units: UnitSystem,
  language: Language = 'en',
): string => {
  const {text, hint} = wordIngredient(line, {factor, units, language});
  return hint ? `${text} [${hint}]` : text;
};

type Case = [amount: string, item: string, factor: number, units: UnitSystem, expected: string];

const CATALOG_CASES: Record<Language, Case[]> = {
  en: [
    ['2 cups', 'flour', 1 / 2, 'us', '1 cup flour'],
    ['2 cups', 'flour', 1 / 2, 'metric', '240 ml flour [≈ 125 g]'],
    ['1/8 cup', 'oil', 1, 'us', '2 tbsp oil'],
    ['48 tsp', 'oil', 1, 'us', '1 cup oil'],
    ['1 cup', 'oil', 7 / 8, 'us', '¾ cup + 2 tbsp oil'],
    ['1/4 cup', 'oil', 3 / 2, 'us', '6 tbsp oil'],
    ['7 tsp', 'oil', 1, 'us', '2 tbsp + 1 tsp oil'],
    ['1 tsp', 'oil', 4, 'us', '4 tsp oil'],
    ['2 l', 'oil', 3, 'us', '6½ quarts oil'],
    ['1/4 tsp', 'salt', 1 / 2, 'us', '⅛ tsp salt'],
    ['1/4 tsp', 'salt', 1 / 4, 'us', 'a pinch of salt'],
    ['500 g', 'beef', 1, 'us', '1 lb 2 oz beef'],
    ['250 g', 'flour', 1, 'us', '2 cups flour [≈ 9 oz]'],
    ['5 g', 'flour', 1, 'us', '2 tsp flour [≈ 5 g]'],
    ['30 g', 'butter', 1, 'us', '2 tbsp butter [≈ 1 oz]'],
    ['30 g', 'butter', 2, 'us', '¼ cup butter [≈ 2 oz]'],
    ['300 g', 'peas', 1, 'us', '10½ oz peas [≈ 2 cups]'],
    ['10 g', 'peas', 1, 'us', '3½ tsp peas [≈ 10 g]'],
    ['2 g', 'beef', 1, 'us', '2 g beef'],
    ['113 ml', 'oil', 1, 'us', '7½ tbsp oil'],
    ['2 tbsp', 'flour', 1, 'metric', '2 tbsp flour [≈ 30 ml]'],
    ['2 tbsp', 'flour', 2, 'metric', '4 tbsp flour [≈ 60 ml]'],
    ['2 tbsp', 'flour', 3, 'metric', '47 g flour [≈ 90 ml]'],
    ['2 tbsp', 'salt', 4, 'metric', '8 tbsp salt [≈ 120 ml]'],
    ['2 tbsp', 'oil', 1, 'metric', '30 ml oil [≈ 2 tbsp]'],
    ['1/2 tsp', 'oil', 1, 'metric', '½ tsp oil [≈ 2.5 ml]'],
    ['1', 'bay', 1 / 3, 'us', '1 bay leaf'],
    ['3', 'bay', 3 / 2, 'us', '5 bay leaves'],
    ['1', 'egg', 1 / 12, 'us', '⅛ egg [≈ 1¼ tsp beaten egg]'],
    ['100 g', 'beef', 1 / 3, 'metric', '33.3 g beef'],
    ['500 g', 'beef', 2, 'metric', '1 kg beef'],
    ['500 g', 'beef', 5 / 2, 'metric', '1250 g beef'],
    ['0.1 g', 'salt', 1 / 12, 'metric', '0.1 g salt'],
    ['1', 'onion', 1 / 2, 'metric', '½ onion'],
    ['1', 'onion', 3 / 2, 'us', '1½ onions'],
    ['1', 'onion', 1 / 12, 'us', '⅛ onion'],
    ['2', 'egg', 1 / 2, 'us', '1 egg'],
    ['1', 'egg', 1 / 2, 'us', '½ egg [≈ 1½ tbsp beaten egg]'],
    ['2', 'egg', 2 / 3, 'us', '1⅓ eggs [≈ 1 egg + 1 tbsp beaten egg]'],
    ['2-3 tbsp', 'oil', 2, 'us', '4–6 tbsp oil'],
    ['2-3 tbsp', 'oil', 2, 'metric', '60–90 ml oil'],
    ['1-2', 'onion', 1 / 2, 'us', '½–1 onion'],
    ['to taste', 'salt', 3, 'us', 'salt to taste'],
    ['pinch', 'salt', 3, 'metric', 'a pinch of salt'],
  ],
  fr: [
    ['1 cup', 'flour', 1, 'metric', '240 ml de farine [≈ 125 g]'],
    ['2 tbsp', 'oil', 1, 'us', "2 c. à s. d'huile"],
    ['1 cup', 'oil', 2, 'us', "2 tasses d'huile"],
    ['1', 'onion', 3 / 2, 'us', '1½ oignon'],
    ['1', 'onion', 1 / 4, 'us', "¼ d'oignon"],
    ['1', 'onion', 1 / 2, 'us', '½ oignon'],
    ['1', 'garlic', 3 / 4, 'us', "¾ de gousse d'ail"],
    ['for frying', 'oil', 1, 'us', 'huile pour frire'],
    ['1', 'egg', 1 / 3, 'metric', "⅓ d'œuf [≈ 1 c. à s. d'œuf battu]"],
    ['pinch', 'salt', 2, 'us', 'une pincée de sel'],
  ],
  es: [
    ['1 kg', 'potato', 3 / 2, 'metric', '1,5 kg de patatas'],
    ['1', 'garlic', 2, 'metric', '2 dientes de ajo'],
    ['1', 'onion', 3 / 2, 'us', '1½ cebollas'],
    ['1', 'onion', 1 / 3, 'us', '⅓ de cebolla'],
    ['1-2', 'onion', 1 / 4, 'us', '¼–½ cebolla'],
    ['to taste', 'salt', 2, 'us', 'sal al gusto'],
  ],
};

describe.each(Object.entries(CATALOG_CASES) as [Language, Case[]][])(
  'a catalog line in %s',
  (language, cases) => {
    test.each(cases)('%s %s × %d in %s is "%s"', (amount, item, factor, units, expected) => {
      expect(shown(fromCatalog({item, amount}, language), factor, units, language)).toBe(expected);
    });
  },
);

test('a preparation agrees with the scaled amount, which is a part of its own', () => {
  const line = fromCatalog({item: 'garlic', amount: '1', prep: CHOPPED}, 'fr');
  expect(wordIngredient(line, {factor: 2, units: 'us', language: 'fr'})).toEqual({
    amount: '2',
    rest: "gousses d'ail, hachées",
    text: "2 gousses d'ail, hachées",
    hint: null,
  });
  expect(shown(line, 1, 'us', 'fr')).toBe("1 gousse d'ail, hachée");
});

test('an egg that is cooked whole stays whole', () => {
  expect(shown(fromCatalog({item: 'egg', amount: '2', whole: true}, 'en'), 1 / 4, 'us')).toBe(
    '1 egg',
  );
});

test.each([
  ['en', '240 ml oil, lukewarm'],
  ['fr', "240 ml d'huile tiède"],
  ['es', '240 ml de aceite tibio'],
])('a plain state in %s is "%s"', (language, expected) => {
  const prep = {en: forms('lukewarm'), fr: forms('tiède'), es: forms('tibio')};
  const line = fromCatalog({item: 'oil', amount: '1 cup', prep, prepIsState: true}, language);
  expect(shown(line, 1, 'metric', language)).toBe(expected);
});

describe('an online line', () => {
  test.each<Case>([
    ['12 oz', 'Beef', 2, 'us', '1½ lb beef'],
    ['1 lb', 'Beef', 1, 'metric', '453.6 g beef'],
    ['1 pint', 'Cream', 2, 'us', '2 pints cream'],
    ['225g/8oz', 'Beef', 2, 'metric', '450 g beef'],
    ['2 cups (480 ml) warm', 'Milk', 1 / 2, 'us', '1 cup warm milk'],
    ['3 Tbsp Snipped', 'Chives', 1, 'us', '3 tbsp snipped chives'],
    ['2 heaped tsp', 'Dijon Mustard', 1, 'us', '2 tsp Dijon mustard (heaped)'],
    ['2', 'Bay Leaves', 1 / 2, 'us', '1 bay leaf'],
    ['1 Large Diced', 'Tomato', 2, 'us', '2 large tomatoes, diced'],
    ['1 green seeded and halved', 'Chilli', 2, 'us', '2 green chillies, seeded and halved'],
    ['2 cloves grated', 'Garlic', 1 / 2, 'us', '1 clove garlic, grated'],
    ['4 cloves', 'Garlic Cloves', 1 / 2, 'us', '2 garlic cloves'],
    ['1 fat wedge', 'Limes', 3, 'us', '3 fat lime wedges'],
    ['Rind of 1/2', 'Lemon', 4, 'us', 'Rind of 2 lemons'],
    ['900g cut into 4cm chunks', 'Beef', 1 / 2, 'metric', '450 g beef, cut into 4cm chunks'],
    ['2 (400 g) cans', 'beans', 1 / 2, 'metric', '1 (400 g) can beans'],
    ['2 (400 g) cans', 'beans', 2, 'us', '4 (14 oz) cans beans'],
    ['1 x 28oz tin', 'plums', 2, 'us', '2 (28 oz) tins plums'],
    ['1 to 2 lb/450 g to 900 g', 'Beef', 2, 'us', '2–4 lb beef'],
    ['680g jar', 'Passata', 1, 'metric', '680 g jar passata'],
    ['680g jar', 'Passata', 2, 'metric', '1360 g passata (680 g jars)'],
    ['2 sticks (200g)', 'Butter', 2, 'metric', '4 sticks butter (400 g)'],
    ['1 tbsp, plus 1 tsp to finish', 'Oil', 2, 'us', '2 tbsp oil, plus 2 tsp to finish'],
    ['2 inch piece', 'Ginger', 1, 'us', '2 inch piece of ginger'],
    ['2 in piece', 'Ginger', 3 / 2, 'metric', '2 in piece of ginger [× 1½]'],
    ['to taste', 'Salt', 2, 'us', 'salt to taste'],
    ['Big Pinch', 'Salt', 2, 'us', 'big pinch of salt'],
    ['Finish with', 'Oil', 2, 'us', 'Finish with oil'],
    [' ', 'Salt', 2, 'us', 'salt'],
    ['4 (6 oz)', 'salmon fillets', 2, 'us', '8 (6 oz) salmon fillets'],
    ['2 (150g)', 'chicken breasts', 2, 'metric', '2 (150 g) chicken breasts [× 2]'],
    ['2 500 g', 'flour', 2, 'metric', '2 500 g flour [× 2]'],
    ['1,250 kg', 'beef', 2, 'metric', '2.5 kg beef'],
    ['50 g', 'rice per person', 2, 'metric', '50 g rice per person'],
    ['4', 'buns, one per person', 2, 'us', '8 buns, 1 per person'],
    ['400 g', 'beans (one 400g tin)', 2, 'metric', '800 g beans (2 x 400 g tins)'],
    ['1 lb', 'ground beef (80/20)', 2, 'us', '2 lb ground beef (80/20)'],
    ['1', 'onion, cut into 8 wedges', 2, 'us', '2 onions, cut into 8 wedges'],
    ['2 cups', 'water at 110°F', 2, 'us', '4 cups water at 110°F'],
    ['1 tsp', 'Old Bay Seasoning', 2, 'us', '2 tsp Old Bay Seasoning'],
    ['3', 'hard-boiled eggs', 1 / 2, 'us', '2 hard-boiled eggs'],
    ['2', 'cups of flour', 1 / 2, 'us', '1 cup flour'],
    ['1', 'pound cake', 2, 'us', '2 pound cakes'],
    ['1 large or 2 small', 'onions', 1, 'us', '1 large or 2 small onions'],
    ['1', 'large onion or 2 small', 2, 'us', '2 large onions or 4 small'],
    ['3', 'pak choi', 2, 'us', '6 pak choi'],
    ['4 tbsp', 'oil', 1, 'us', '4 tbsp oil'],
  ])('%s %s × %d in %s is "%s"', (measure, name, factor, units, expected) => {
    expect(shown(fromOnline(measure, name), factor, units)).toBe(expected);
  });

  test('ounces in a drink are fluid, unless the ingredient is known to be dry', () => {
    const gin = fromOnline('1 1/2 oz', 'gin', true);
    expect([shown(gin, 1, 'us'), shown(gin, 1, 'metric')]).toEqual(['1½ oz gin', '45 ml gin']);

    const salt = fromOnline('2 oz', 'salt', true);
    expect(shown(salt, 1, 'metric')).toBe('56.7 g salt');
  });

  test('has both forms of its name', () => {
    expect(nameForms(fromOnline('3', 'Peaches'))).toEqual(['peach', 'peaches']);
  });
});

test('the catalog takes only its own grammar of amounts', () => {
  const taken = ['2', '1/2', '1 1/2 cups', '2-3', '1.5 kg', '1 cup', 'pinch', 'for dusting'];
  const refused = ['', '0', '3-2', '1/0', '2 oz', '2 gs', '2g', '2 cloves', 'some'];
  expect([...taken, ...refused].filter(isCatalogAmount)).toEqual(taken);
});
