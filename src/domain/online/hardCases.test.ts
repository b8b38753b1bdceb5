import {lookUpIngredient as lookUp} from '../../dao/lexicon';
import {scaledLines} from '../cooking/scaledLines';
import {shownStep} from '../cooking/shownStep';
import {findDurations} from '../steps/durations';
import {recipeFromRecord} from './recipeFromRecord';
import {readRecord} from './record';

// Model-written inputs, after bug reports on other recipe readers. Each recipe serves 4.

const read = (instructions, ingredient) => {
  const {record} = readRecord({
    id: 1,
    title: 'Dish',
    servings: 4,
    instructions,
    ingredients: [ingredient],
  });
  return recipeFromRecord(record, {mealTypes: ['dinner'], lookUp, imageOrigins: [], fetchedAt: 0});
};

test.each([
  ['1 per person', 'eggs', 8, 'metric', '1 eggs, per person'],
  ['75 g per person', 'pasta', 8, 'metric', '75 g pasta, per person'],
  ['1 200 g', 'potatoes', 8, 'metric', '2.4 kg potatoes'],
  ['1.200 g', 'potatoes', 8, 'metric', '2.4 kg potatoes'],
  ['1 tsp', '(3 g) yeast', 8, 'us', '2 tsp yeast'],
  ['1 cup', 'oats (90 g)', 8, 'us', '2 cups oats (180 g)'],
  ['2 tbsp', 'honey (or 3 tbsp sugar)', 8, 'us', '¼ cup honey (or 6 tbsp sugar)'],
  ['1 cup', 'plus 4 tablespoons milk', 8, 'metric', '600 ml milk'],
  [
    '1 cup',
    'grated cheddar + ¼ cup for the top',
    8,
    'us',
    '2 cups grated cheddar + ½ cup for the top',
  ],
  ['4', 'large or 6 small carrots', 8, 'metric', '8 large or 12 small carrots'],
  ['2', 'leeks, sliced, about 3 cups', 8, 'us', '4 leeks, sliced, about 6 cups'],
  ['1', 'lamb shoulder, about 2 kg', 8, 'metric', '2 lamb shoulders, about 2 kg each'],
  ['1 &frac12; cups', 'rice', 8, 'us', '3 cups rice'],
  ['1 <sup>1</sup>/<sub>2</sub> cups', 'rice', 8, 'metric', '720 ml rice'],
  ['0.3333333 g', 'saffron', 12, 'metric', '1 g saffron'],
  ['0.66666668653488 cup', 'sugar', 8, 'us', '1⅓ cups sugar'],
  ['0.33333 cup', 'oil', 12, 'us', '1 cup oil'],
  ['', '2 cups rice', 8, 'metric', '960 ml rice'],
  ['', '3 eggs', 8, 'metric', '6 eggs'],
  ['', 'Juice of 1 lime', 8, 'metric', 'juice of 2 limes'],
  ['1³⁄₄ cups', 'rice', 8, 'us', '3½ cups rice'],
  ['¹/₂ cup', 'ketchup', 8, 'us', '1 cup ketchup'],
  ['1\u200b½ cups', 'rice', 8, 'metric', '720 ml rice'],
  ['1&frac12; cups', 'rice', 8, 'us', '3 cups rice'],
  ['&frac12; cup', 'rice', 8, 'us', '1 cup rice'],
  ['1&#189; cups', 'rice', 8, 'us', '3 cups rice'],
  ['&#189; cup', 'rice', 8, 'us', '1 cup rice'],
  ['2&nbsp;cups', 'rice', 8, 'metric', '960 ml rice'],
  ['2&ndash;3 tbsp', 'oil', 8, 'metric', '60–90 ml oil'],
  ['<b>2</b> cups', 'rice', 8, 'metric', '960 ml rice'],
  ['1 tsp', 'salt &amp; pepper', 8, 'metric', '2 tsp salt & pepper'],
  ['1 stick', 'butter', 8, 'metric', '226.8 g butter'],
  ['1 can', 'chickpeas (15 oz)', 8, 'metric', '2 cans chickpeas (425.3 g)'],
  ['1 can (12 oz)', 'evaporated milk', 8, 'metric', '2 cans (340.2 g) evaporated milk'],
  ['3', 'pears cold', 8, 'metric', '6 pears cold'],
  ['1 (14 oz)', 'box brownie mix', 8, 'us', '2 (14 oz) boxes brownie mix'],
  ['1', 'dash black pepper', 8, 'metric', '2 dashes black pepper'],
  ['1', 'small clove garlic', 8, 'metric', '2 small cloves garlic'],
  ['1 cup', 'cocoa (I like Dutch)', 8, 'us', '2 cups cocoa (I like Dutch)'],
  ['4 (1.5 lb total)', 'chicken thighs', 8, 'us', '8 (3 lb total) chicken thighs'],
  ['3 (600g)', 'potatoes', 8, 'us', '6 (2⅔ lb) potatoes'],
  ['400g (1 tin)', 'tomatoes', 8, 'us', '1¾ lb tomatoes (2 tins)'],
  ['2 1/4 tsp (1 packet)', 'yeast', 8, 'us', '1½ tbsp yeast (2 packets)'],
  ['1 cup (2 sticks/226g)', 'butter', 8, 'us', '2 cups butter (4 sticks/452 g)'],
  ['2 large, plus 1 yolk', 'eggs', 8, 'us', '4 large eggs, plus 2 yolks'],
  ['Zest of 1, juice of 2', 'lemons', 8, 'us', 'zest of 2 lemons, juice of 4'],
  ['a cup', 'flour', 8, 'us', '2 cups flour'],
  ['8 oz', 'milk', 8, 'us', '16 fl oz milk'],
  ['1 dozen', 'eggs', 2, 'us', '½ dozen eggs'],
  ['1/6 glass', 'rum', 4, 'us', '1/6 glass rum'],
  ['400ml can', 'coconut milk', 4, 'us', '13½ fl oz can coconut milk'],
  ['2', 'Tomatoes on the vine', 4, 'us', '2 tomatoes on the vine'],
])('%j of %j for %i in %s is %j', (measure, name, servings, units, text) => {
  expect(scaledLines(read('Cook.', {measure, name}), {servings, units})[0].text).toBe(text);
});

test.each([
  ['Rotate the pan in the oven 180°.', 'us', ['Rotate the pan in the oven 180°.']],
  [
    'Heat the oven to 200 degrees to hold the pancakes warm.',
    'us',
    ['Heat the oven to 200 degrees to hold the pancakes warm.'],
  ],
  ['Chill the dough to 40 degrees.', 'us', ['Chill the dough to 40 degrees.']],
  ['Hold the knife at 45 degrees.', 'us', ['Hold the knife at 45 degrees.']],
  ['Dry the clean jars in a 200° oven.', 'us', ['Dry the clean jars in a 200° oven.']],
  ['Bake for 1 hour 10-15 minutes.', 'metric', ['Bake for 1 hour 10-15 minutes. [4500]']],
  ['Stir in the 5-minute rice.', 'metric', ['Stir in the 5-minute rice.']],
  [
    'Rest for 10 minutes. After 10 minutes, slice.',
    'metric',
    ['Rest for 10 minutes. After 10 minutes, slice. [600]'],
  ],
  [
    '<p>Chop the leeks.</p><p>Fry for 5 minutes.</p>',
    'metric',
    ['Chop the leeks.', 'Fry for 5 minutes. [300]'],
  ],
  ['Bake at 350&deg;F.', 'metric', ['Bake at 175 °C.']],
  ['Bake at 350&#176;F.', 'metric', ['Bake at 175 °C.']],
  ['Bake for 20&nbsp;minutes.', 'metric', ['Bake for 20 minutes. [1200]']],
  ['Stew for 1&frac12; hours.', 'metric', ['Stew for 1½ hours. [5400]']],
  ['Stew for 1&#189; hours.', 'metric', ['Stew for 1½ hours. [5400]']],
  ['Bake for 20&ndash;25 minutes.', 'metric', ['Bake for 20–25 minutes. [1500]']],
  ['Don&#39;t stir.', 'metric', ["Don't stir."]],
  ['Bake for <b>20</b> minutes.', 'metric', ['Bake for 20 minutes. [1200]']],
  [
    '1. Rinse the rice. 2. Boil it for 12 minutes. 3. Fluff and serve.',
    'metric',
    ['Rinse the rice.', 'Boil it for 12 minutes. [720]', 'Fluff and serve.'],
  ],
  [
    '1. Pat the fish dry with paper towel and season it well on both sides with salt and pepper.2. Warm the oil in a wide pan over a medium flame and fry the fish for 4 minutes on each side.3. Lift it out, add the butter and the capers to the same pan and let them foam for a moment.4. Spoon the sauce over the fish and serve at once.',
    'metric',
    [
      'Pat the fish dry with paper towel and season it well on both sides with salt and pepper.',
      'Warm the oil in a wide pan over a medium flame and fry the fish for 4 minutes on each side. [240]',
      'Lift it out, add the butter and the capers to the same pan and let them foam for a moment.',
      'Spoon the sauce over the fish and serve at once.',
    ],
  ],
  [
    'Sauce:\nWhisk the eggs.\nVegan version\nUse silken tofu',
    'metric',
    ['Sauce: Whisk the eggs.', 'Vegan version: Use silken tofu'],
  ],
  [['Chop the leeks.', 'Fry them.'], 'metric', ['Chop the leeks.', 'Fry them.']],
])('%j in %s has its steps and their timers', (instructions, units, steps) => {
  const recipe = read(instructions, {name: 'salt'});
  const shown = recipe.steps.map((step) => {
    const timers = findDurations(step.text, 'en').map(({seconds}) => seconds);
    return shownStep(recipe, step, {servings: 8, units}).text + (timers[0] ? ` [${timers}]` : '');
  });
  expect(shown).toEqual(steps);
});
