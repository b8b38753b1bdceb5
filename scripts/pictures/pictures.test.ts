import * as v from 'valibot';

import {drawPicture} from './drawPicture';
import {PARTS} from './registry';
import {ingredientProblem, layerSchema, pictureSchema, PLACEMENTS} from './schema';

const onPlate = (layer) => ({vessel: 'plate', layers: [layer]});

test('a picture depends on its data and its id alone', () => {
  const picture = v.parse(pictureSchema, onPlate({part: 'shrimp', n: 7}));
  expect(drawPicture('a', picture)).toBe(drawPicture('a', picture));
  expect(drawPicture('a', picture)).not.toBe(drawPicture('b', picture));
});

test('every part and placement draws with sound numbers and colours', () => {
  const pictures = [
    ...[...PARTS].map(([name, {kind}]) =>
      kind === 'vessel' ? {vessel: name, layers: [{part: 'sauce'}]} : onPlate({part: name}),
    ),
    ...PLACEMENTS.map((place) => onPlate({part: 'peas', n: 2, place, spread: 0})),
  ];
  const broken = pictures.filter((picture) =>
    /NaN|undefined|Infinity|~/.test(drawPicture('a', v.parse(pictureSchema, picture))),
  );
  expect(broken).toEqual([]);
});

test.each([
  [{part: 'unicorn'}, 'No part is named "unicorn"'],
  [{part: 'bowl'}, 'No part is named "bowl"'],
  [{part: 'sauce', colour: 'loud'}, 'neither a named colour'],
  [{part: 'peas', at: 'outside'}, 'Not [x, y]'],
  [{part: 'peas', count: 3}, 'count'],
])('%j is refused', (layer, message) => {
  expect(() => v.parse(pictureSchema, onPlate(layer))).toThrow(message);
});

test('a layer shows only what the recipe has', () => {
  const problem = (layer) => ingredientProblem(v.parse(layerSchema, layer), ['shrimp', 'mango']);
  expect(problem({part: 'shrimp'})).toBeUndefined();
  expect(problem({part: 'sauce'})).toBeUndefined();
  expect(problem({part: 'dice', of: 'mango'})).toBeUndefined();
  expect(problem({part: 'carrot'})).toMatch('lacks');
  expect(problem({part: 'dice', of: 'carrot'})).toMatch('lacks');
  expect(problem({part: 'dice'})).toMatch('"of"');
});
