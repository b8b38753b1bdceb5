import {rulesFor} from '../../../test/dealFixtures';
import {aRecipe} from '../../../test/domainFixtures';
import {formsOf} from './forms';
import {strictestRule, timeRule} from './rules';

const LEXICON = {
  ketchup: {id: 'ketchup', madeFrom: ['paste']},
  paste: {id: 'paste', madeFrom: ['tomato']},
  tomato: {id: 'tomato'},
};
const UNSURE = {allIngredientsKnown: false, needs: null, totalMinutes: null};

test.each([
  [{diet: 'vegan'}, {diets: ['vegan']}, 'fits'],
  [{diet: 'vegan'}, {diets: ['vegetarian']}, 'breaks'],
  [{diet: 'vegan'}, UNSURE, 'unknown'],
  [{leftOutGroups: ['peanut']}, {contains: ['soy']}, 'fits'],
  [{leftOutGroups: ['peanut']}, {...UNSURE, contains: ['peanut']}, 'breaks'],
  [{leftOutGroups: ['peanut']}, UNSURE, 'unknown'],
  [{leftOutIngredients: ['tomato']}, {ingredientIds: ['ketchup']}, 'breaks'],
  [{leftOutIngredients: ['ketchup']}, {ingredientIds: ['tomato']}, 'fits'],
  [{leftOutIngredients: ['tomato']}, UNSURE, 'unknown'],
  [{missingEquipment: ['oven']}, {needs: ['oven']}, 'breaks'],
  [{missingEquipment: ['oven']}, UNSURE, 'unknown'],
])('with %j, a recipe with %j %s', (choices, traits, verdict) => {
  const [rule] = rulesFor(choices, [], (id) => formsOf(id, LEXICON));
  expect(rule.judge(aRecipe('dish', traits))).toBe(verdict);
});

test.each([
  [20, 'fits'],
  [21, 'breaks'],
  [null, 'unknown'],
])('within 20 minutes, a recipe of %s %s', (totalMinutes, verdict) => {
  expect(timeRule(20).judge(aRecipe('dish', {totalMinutes}))).toBe(verdict);
});

test('the strictest rule is the one that turns most recipes away', () => {
  const recipes = [aRecipe('a', {contains: ['egg', 'soy']}), aRecipe('b', {contains: ['soy']})];
  const rules = rulesFor({leftOutGroups: ['egg', 'soy', 'pork']});
  expect(strictestRule(recipes, rules)).toMatchObject({group: 'soy'});
  expect(strictestRule([], rules)).toBeUndefined();
});
