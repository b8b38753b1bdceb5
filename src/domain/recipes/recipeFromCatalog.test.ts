import {catalogEntries} from '../../dao/catalogIndex';
import {catalogRecipe} from '../../dao/catalogRecipes';
import {LANGUAGES} from '../language';
import {findDurations} from '../steps/durations';
import {findMentions} from '../steps/mentions';

test.each([
  ['en', 'Buttermilk pancakes', 'Batter'],
  ['fr', 'Pancakes au lait fermenté', 'Repos de la pâte'],
  ['es', 'Tortitas americanas', 'Reposo de la masa'],
])('in %s a recipe has its own words, and the same facts', (language, title, timerName) => {
  const recipe = catalogRecipe('buttermilk-pancakes', language);
  expect(recipe).toMatchObject({title, language, mealTypes: ['breakfast'], baseServings: 4});
  expect(recipe.diets).toEqual(['pescatarian', 'vegetarian']);
  expect(recipe.steps.map(({durationSec}) => durationSec)).toEqual([
    null,
    null,
    300,
    180,
    120,
    null,
  ]);
  expect(recipe.steps[2].timerNames).toEqual([timerName]);
});

describe.each(LANGUAGES)('in %s', (language) => {
  const recipes = catalogEntries.map(({id}) => catalogRecipe(id, language));
  const steps = recipes.flatMap((recipe) => recipe.steps.map((step) => ({...step, recipe})));

  test('every recipe opens, with a name for each of its timers', () => {
    expect(recipes.filter((r) => r.title && r.description && r.ingredients[0])).toEqual(recipes);
    const misnamed = steps.filter(
      ({text, timerNames}) => timerNames.length !== findDurations(text, language).length,
    );
    expect(misnamed.map(({text}) => text)).toEqual([]);
  });

  test('9 in 10 of the ingredients that steps use are highlighted in their text', () => {
    const highlighted = steps.flatMap(({text, uses, recipe}) => {
      const mentions = findMentions(text, recipe.ingredients, language);
      return uses.map(({order}) => mentions.some((mention) => mention.order === order));
    });
    expect(highlighted.filter(Boolean).length / highlighted.length).toBeGreaterThan(0.9);
  });
});
