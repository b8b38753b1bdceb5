import {aMeal, DAY, idsOf, NOW} from '../../../test/domainFixtures';
import {mealsWithin, tasteProfile, topVibe, topWithTies} from './tasteProfile';

const cuisineOf = (recipeId) => ({ramen: 'japanese', crepes: 'french'})[recipeId] ?? null;
const tallies = (counts) => Object.entries(counts).map(([key, count]) => ({key, count}));

test('a profile counts the most frequent first, and leaves out missing cuisines and ratings', () => {
  const meals = [
    aMeal({recipeId: 'crepes', mealType: 'dessert', vibe: 'indulgent', rating: 5}),
    aMeal({recipeId: 'ramen', effort: 'project', rating: 2}),
    aMeal({recipeId: 'ramen', effort: 'project'}),
    aMeal({recipeId: 'toast', effort: 'medium'}),
  ];
  expect(tasteProfile(meals, cuisineOf)).toEqual({
    mealCount: 4,
    mealTypes: tallies({dinner: 3, dessert: 1}),
    vibes: tallies({cozy: 3, indulgent: 1}),
    cuisines: tallies({japanese: 2, french: 1}),
    efforts: tallies({project: 2, easy: 1, medium: 1}),
    averageEffort: (1 + 3 + 3 + 2) / 4,
    averageRating: 3.5,
  });
});

test('what ties with the last of the top is named, and what has fewer is not', () => {
  expect(topWithTies(tallies({thai: 3, greek: 2, french: 2, indian: 1}), 2)).toEqual({
    top: tallies({thai: 3, greek: 2}),
    tied: tallies({french: 2}),
  });
});

test('there is no average of nothing', () => {
  expect(tasteProfile([], cuisineOf)).toMatchObject({averageEffort: null, averageRating: null});
  expect(tasteProfile([aMeal()], cuisineOf)).toMatchObject({averageEffort: 1, averageRating: null});
});

test.each([
  ['acceptance 10: 2 Cozy meals of 3 make Cozy the top vibe', ['fresh', 'cozy', 'cozy'], 'cozy'],
  ['one meal is enough for a top vibe', ['light'], 'light'],
  ['a tie for second place leaves the top vibe', ['light', 'fresh', 'cozy', 'cozy'], 'cozy'],
  ['a tie for first place leaves no top vibe', ['cozy', 'fresh', 'light', 'fresh', 'cozy'], null],
  ['there is no top vibe without a meal', [], null],
])('%s', (_, vibes, top) => {
  expect(topVibe(vibes.map((vibe) => aMeal({vibe})))).toBe(top);
});

test.each([
  [30, [0, 29]],
  [90, [0, 29, 31, 89]],
  [null, [0, 29, 31, 89, 91, 4000]],
])('a period of %s days holds the meals of %j days ago', (days, expected) => {
  const meals = [0, 29, 31, 89, 91, 4000].map((ago) => aMeal({id: ago, cookedAt: NOW - ago * DAY}));
  expect(idsOf(mealsWithin(meals, days, NOW))).toEqual(expected);
});
