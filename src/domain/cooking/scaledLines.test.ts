import {catalogRecipe} from '../../dao/catalogRecipes';
import {scaledLines} from './scaledLines';

const linesOf = (id, servings, units) =>
  scaledLines(catalogRecipe(id, 'en'), {servings, units}).map(({text}) => text);

test('acceptance 4: "2 cups flour" for 4 reads "1 cup flour" for 2', () => {
  expect(linesOf('buttermilk-pancakes', 4, 'us')).toContain('2 cups flour');
  expect(linesOf('buttermilk-pancakes', 2, 'us')).toContain('1 cup flour');
});

test('acceptance 5: in metric that line reads "240 ml flour"', () => {
  expect(linesOf('buttermilk-pancakes', 2, 'metric')).toContain('240 ml flour');
});

test.each([1, 4, 12])('acceptance 6: "salt to taste" is unchanged for %i', (servings) => {
  expect(linesOf('tomato-soup', servings, 'us')).toContain('salt to taste');
});

test('a step shows only what it uses, and its share of a divided ingredient', () => {
  const pancakes = catalogRecipe('buttermilk-pancakes', 'en');
  const lines = scaledLines(pancakes, {servings: 8, units: 'metric'}, pancakes.steps[1].uses);
  expect(lines.map(({text}) => text)).toEqual([
    '960 ml buttermilk',
    '4 eggs',
    '90 g unsalted butter, melted',
  ]);
});

test('the shares of what nobody divides add up to the list', () => {
  const pie = catalogRecipe('spanakopita', 'en');
  const sheetsIn = (uses) =>
    scaledLines(pie, {servings: 3, units: 'us'}, uses)
      .filter(({rest}) => rest.includes('phyllo'))
      .map(({amount}) => amount);
  expect([sheetsIn(), pie.steps.flatMap(({uses}) => sheetsIn(uses))]).toEqual([['5'], ['3', '2']]);
});
