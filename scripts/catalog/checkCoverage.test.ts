import {catalogEntries} from '../../src/dao/catalogIndex';
import {checkCoverage} from './checkCoverage';

const gapsIn = (entries) => {
  const gaps = [];
  checkCoverage(entries, (meal = 'all') => (field, message) => {
    gaps.push(`${meal}: ${field}: ${message}`);
  });
  return gaps;
};

/** The catalog with only `count` of the recipes that have all these tags. */
const keeping = (count, ...tags) => {
  const tagged = catalogEntries.filter(({mealTypes, effort, vibes, diets}) =>
    tags.every((tag) => [...mealTypes, effort, ...vibes, ...diets].includes(tag)),
  );
  return catalogEntries.filter((entry) => !tagged.slice(count).includes(entry));
};

const changing = (change) =>
  catalogEntries.map((entry, index) => ({...entry, ...change(entry, index)}));

test('the catalog has no gap', () => {
  expect(gapsIn(catalogEntries)).toEqual([]);
});

test.each([
  [78, ['dinner'], 'recipes'],
  [60, ['lunch'], 'recipes'],
  [45, ['breakfast'], 'recipes'],
  [42, ['dessert'], 'recipes'],
  [39, ['snack'], 'recipes'],
  [36, ['drink'], 'recipes'],
  [3, ['snack', 'light', 'easy'], 'snack + light + easy'],
  [3, ['drink', 'cozy', 'medium'], 'drink + cozy + medium'],
  [8, ['dinner', 'fresh', 'medium'], 'dinner + fresh + medium'],
  [12, ['lunch', 'vegetarian'], 'vegetarian'],
  [6, ['dessert', 'vegan'], 'vegan'],
  [6, ['dinner', 'vegetarian', 'cozy'], 'vegetarian + cozy'],
])('it takes %i recipes that are %j', (least, tags, field) => {
  const place = `${tags[0]}: ${field}: `;
  expect(gapsIn(keeping(least - 1, ...tags))).toContain(`${place}Has ${least - 1}, needs ${least}`);
  expect(gapsIn(keeping(least, ...tags)).filter((gap) => gap.startsWith(place))).toEqual([]);
});

test.each([
  ['all: picks with 3 matches: Has 72, needs 90', keeping(0, 'project')],
  ['drink: drink + adventurous + project: Has 0, needs exactly 1', keeping(0, 'drink', 'project')],
  [
    'drink: drink + adventurous + project: Has 2, needs exactly 1',
    [...catalogEntries, ...catalogEntries],
  ],
  ['all: cuisines: Has 24, needs 25', changing((_, index) => ({cuisine: `land${index % 24}`}))],
  [
    'all: french: Is over a fifth of the catalog',
    changing((_, index) => (index % 4 === 0 ? {cuisine: 'french'} : {})),
  ],
])('a gap reads "%s"', (gap, entries) => {
  expect(gapsIn(entries)).toContain(gap);
});
