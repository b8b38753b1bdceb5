import type {CatalogIndexEntry} from '../../src/domain/recipes/catalogTypes';
import {FOOD_GROUPS, type FoodGroup} from '../../src/domain/recipes/tags';
import type {Report} from './problems';

const TWO_WHEELS = 16;

type Fits = (dinner: CatalogIndexEntry) => boolean;

const without =
  (...groups: FoodGroup[]): Fits =>
  ({contains}) =>
    !groups.some((group) => contains.includes(group));

const HOUSEHOLDS: [name: string, fits: Fits][] = [
  ...FOOD_GROUPS.map((group): [string, Fits] => [`no ${group}`, without(group)]),
  ['vegan', ({diets}) => diets.includes('vegan')],
  [
    'vegetarian, no oven',
    ({diets, needs}) => diets.includes('vegetarian') && !needs.includes('oven'),
  ],
  ['no dairy or egg', without('dairy', 'egg')],
  ['no peanut, tree nut or mushroom', without('peanut', 'tree-nut', 'mushroom')],
];

/** A tired cook finds quick dinners, whoever is eating. */
export const checkWeeknights = (index: CatalogIndexEntry[], report: Report): void => {
  const expectAtLeast = (least: number, minutes: number, name: string, fits: Fits): void => {
    const found = index.filter(
      (entry) => entry.mealTypes.includes('dinner') && entry.totalMinutes <= minutes && fits(entry),
    ).length;
    if (found < least) report(`in ${minutes} minutes, ${name}`, `Has ${found}, needs ${least}`);
  };
  expectAtLeast(30, 20, 'any', () => true);
  expectAtLeast(15, 20, 'meat or fish', ({diets}) => !diets.includes('vegetarian'));
  expectAtLeast(75, 30, 'any', () => true);
  for (const [name, fits] of HOUSEHOLDS) expectAtLeast(TWO_WHEELS, 30, name, fits);
};
