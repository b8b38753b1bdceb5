import {catalogRecipe} from '../../dao/catalogRecipes';
import {stepTimers} from './stepTimers';

const timersOf = (text) =>
  stepTimers({language: 'en'}, {text}).map(({seconds, halfway}) => `${seconds} ${halfway}`);

test.each([
  ['Bake for 12–15 minutes, turning halfway, until golden.', ['900 turn']],
  ['Chill for 30 minutes, stirring once, until cold.', ['1800 stir']],
  ['Broil for 8 minutes, tossing halfway.', ['480 stir']],
  ['Roast for 20 minutes, basting once.', ['1200 baste']],
  ['Fry for 10 mins. shaking the basket half way through', ['600 shake']],
  ['Bake for 20 minutes, swapping the pans halfway.', ['1200 swap']],
  ['Cook, flipping once, until brown, about 6 minutes.', ['360 turn']],
  ['Fry for 2 minutes a side, then rest for 5 minutes.', ['240 turn', '300 null']],
  ['Grill 3 mins per side.', ['360 turn']],
  ['Cook on each side for 1 minute.', ['120 turn']],
  ['Boil for 5 minutes, stirring once, then rest for 1 minute.', ['300 stir', '60 null']],
  ['Boil for 5 minutes, then roast for 20 minutes, turning once.', ['300 null', '1200 turn']],
  ['Simmer for 5 minutes. Turn the fish once.', ['300 null']],
  ['Simmer for 5 minutes, stirring once or twice.', ['300 null']],
  ['Simmer for 5 minutes and stir once it thickens.', ['300 null']],
  ['Steam for 5 minutes with water halfway up the cups.', ['300 null']],
])('%s', (text, timers) => {
  expect(timersOf(text)).toEqual(timers);
});

test('a range for each side doubles at both ends, also in a translation', () => {
  const step = {text: 'Dorez 2 à 3 minutes par face.', englishText: 'Fry for 2–3 minutes a side.'};
  expect(stepTimers({language: 'fr'}, step)).toEqual([
    {seconds: 360, fromSeconds: 240, halfway: 'turn'},
  ]);
});

test('a catalog step keeps its English text', () => {
  const [english, spanish] = ['en', 'es'].map((language) => catalogRecipe('tomato-soup', language));
  expect(spanish.steps[0].englishText).toBe(english.steps[0].text);
});
