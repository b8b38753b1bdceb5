import type {Diet} from '../recipes/tags';
import {dietsOf} from './diets';
import type {IngredientKind} from './types';

test.each<[IngredientKind | undefined, Diet[]]>([
  ['plant', ['pescatarian', 'vegetarian', 'vegan']],
  ['animal', ['pescatarian', 'vegetarian']],
  ['fish', ['pescatarian']],
  ['meat', []],
  [undefined, []],
])('plants and one %s ingredient fit %j', (kind, diets) => {
  expect(dietsOf(['plant', kind, 'plant'])).toEqual(diets);
});
