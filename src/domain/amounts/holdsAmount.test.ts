import type {Language} from '../language';
import {holdsAmount} from './holdsAmount';

test.each<[Language, string, boolean]>([
  ['en', 'Stir in 150ml of the stock.', true],
  ['en', 'Add ½ tsp baking powder.', true],
  ['en', 'Whisk in two heaped tablespoons.', true],
  ['en', 'Save a cup of the water.', true],
  ['en', 'Pour into a cup.', false],
  ['en', 'Butter a 3-quart baking dish.', false],
  ['en', 'Line a 900g/2lb loaf tin.', false],
  ['en', 'Bake in a 23 cm pan at 180 C for 20 minutes.', false],
  ['en', 'Add 2 large eggs and 1 lemon.', false],
  ['fr', 'Versez 20 cl de lait.', true],
  ['fr', "Ajoutez une cuillère à soupe d'huile.", true],
  ['fr', 'Beurrez un moule à cake de 1,5 l.', false],
  ['fr', "Laissez 1 quart d'heure.", false],
  ['es', 'Añade 2 cdas. de aceite.', true],
  ['es', 'Vierte medio litro de caldo.', true],
  ['es', 'Usa una olla de 4 litros.', false],
])('in %s, "%s" holds an amount: %s', (language, text, holds) => {
  expect(holdsAmount(text, language)).toBe(holds);
});
