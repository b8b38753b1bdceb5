import {aMeal, aRecipe, HOUR, NOW} from '../../../test/domainFixtures';
import {preferencesFrom} from './preferences';

test.each([
  ['just now', 0, true],
  ['a moment under 72 hours ago', 72 * HOUR - 1, true],
  ['72 hours ago', 72 * HOUR, false],
])('a recipe cooked %s', (_, ago, isRecent) => {
  const {recentIds} = preferencesFrom([aMeal({cookedAt: NOW - ago})], [], NOW);
  expect(recentIds.has('soup')).toBe(isRecent);
});

test.each([
  ['with no history', false, [], 1],
  ['outside the top vibe', false, ['fresh', 'fresh', 'cozy'], 1],
  ['as a favorite', true, [], 1.5],
  ['in the top vibe', false, ['cozy', 'cozy', 'fresh'], 1.2],
  ['with the top vibe as its second', false, ['light'], 1.2],
  ['as a favorite in the top vibe', true, ['cozy'], 1.8],
  ['when two vibes tie', false, ['cozy', 'light'], 1],
])('the weight of a cozy, light recipe %s', (_, isFavorite, vibesCooked, weight) => {
  const {weightOf} = preferencesFrom(
    vibesCooked.map((vibe) => aMeal({vibe, cookedAt: 0})),
    [{recipeId: isFavorite ? 'soup' : 'stew', createdAt: NOW}],
    NOW,
  );
  expect(weightOf(aRecipe('soup', {vibes: ['cozy', 'light']}))).toBeCloseTo(weight);
});
