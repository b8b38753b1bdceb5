import {rulesFor} from '../../../test/dealFixtures';
import {aRecipe, idsOf} from '../../../test/domainFixtures';
import {eligibleRecipes, matchCounts, matching, ofMealType} from './picks';

const RECIPES = [
  aRecipe('stew', {vibes: ['cozy', 'comforting'], effort: 'project'}),
  aRecipe('chowder', {diets: ['pescatarian']}),
  aRecipe('salad', {
    mealTypes: ['lunch', 'dinner'],
    vibes: ['fresh'],
    diets: ['pescatarian', 'vegetarian', 'vegan'],
  }),
];

test.each([
  ['dinner', null, ['stew', 'chowder', 'salad']],
  ['dinner', 'pescatarian', ['chowder', 'salad']],
  ['dinner', 'vegan', ['salad']],
  ['lunch', null, ['salad']],
  ['drink', null, []],
])('%s with the diet %s may be %j', (mealType, diet, ids) => {
  expect(idsOf(eligibleRecipes(ofMealType(RECIPES, mealType), rulesFor({diet})))).toEqual(ids);
});

test('of two recipes with one title, only the catalog has a slice', () => {
  const twins = [
    aRecipe('online-1', {title: 'Creme Brulee!', source: 'online'}),
    aRecipe('creme-brulee', {title: 'Crème brûlée'}),
  ];
  expect(idsOf(eligibleRecipes(twins, []))).toEqual(['creme-brulee']);
  expect(eligibleRecipes(twins, rulesFor({hiddenRecipeIds: ['creme-brulee']}, twins))).toEqual([]);
});

test('a withdrawn online recipe is on no wheel', () => {
  expect(eligibleRecipes([aRecipe('gone', {mealTypes: []})], [])).toEqual([]);
});

test.each([
  [null, null, ['stew', 'chowder', 'salad']],
  ['cozy', null, ['stew', 'chowder']],
  ['comforting', null, ['stew']],
  [null, 'easy', ['chowder', 'salad']],
  ['cozy', 'easy', ['chowder']],
  ['fresh', 'project', []],
])('the vibe %s and the effort %s match %j', (vibe, effort, ids) => {
  expect(idsOf(matching(RECIPES, {vibe, effort}))).toEqual(ids);
});

test('each vibe is counted with the picked effort, and each effort with the picked vibe', () => {
  expect(matchCounts(RECIPES, {vibe: 'cozy', effort: 'easy'})).toEqual({
    cozy: 1,
    light: 0,
    fresh: 1,
    indulgent: 0,
    adventurous: 0,
    comforting: 0,
    easy: 1,
    medium: 0,
    project: 1,
  });
});
