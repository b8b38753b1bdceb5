import {aMeal, NOW, someRecipes} from '../../../test/domainFixtures';
import {firstDeal} from './deal';
import {preferencesFrom} from './preferences';
import {seededRandom} from './random';
import {drawSlice} from './slices';

const DRAWS = 100_000;

/** Each outcome comes up within four standard deviations of its share of the weights. */
const expectOdds = (draw, weights) => {
  const counts = {};
  for (let round = 0; round < DRAWS; round++) {
    const outcome = draw();
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  const total = Object.values(weights).reduce((sum, weight) => sum + weight);
  expect(Object.keys(counts).sort()).toEqual(Object.keys(weights).sort());
  for (const [outcome, weight] of Object.entries(weights)) {
    const share = weight / total;
    const margin = 4 * Math.sqrt((share * (1 - share)) / DRAWS);
    expect(counts[outcome] / DRAWS).toBeGreaterThan(share - margin);
    expect(counts[outcome] / DRAWS).toBeLessThan(share + margin);
  }
};

test('100,000 first draws favor favorites ×1.5, the top vibe ×1.2 and both ×1.8', () => {
  const favorites = [
    ...someRecipes(6, 'favorite', {title: 'favorite', vibes: ['fresh']}),
    ...someRecipes(6, 'both', {title: 'both'}),
  ];
  const setup = {
    picks: {mealType: 'dinner', vibe: null, effort: null},
    recipes: [
      ...someRecipes(6, 'plain', {title: 'plain', vibes: ['fresh']}),
      ...someRecipes(6, 'topVibe', {title: 'topVibe'}),
      ...favorites,
    ],
    preferences: preferencesFrom(
      [aMeal({vibe: 'cozy'})],
      favorites.map(({id}) => ({recipeId: id, createdAt: NOW})),
      NOW,
    ),
    random: seededRandom('weights'),
  };
  expectOdds(() => firstDeal(setup).candidates[0].title, {
    plain: 1,
    topVibe: 1.2,
    favorite: 1.5,
    both: 1.8,
  });
});

test.each([6, 7, 8])('each of %i slices wins equally often', (count) => {
  const slices = someRecipes(count, 'dish');
  const random = seededRandom('slices');
  expectOdds(() => drawSlice(slices, [], random), {...Array(count).fill(1)});
});

test('Spin again shares the odds equally among the other slices', () => {
  const slices = someRecipes(6, 'dish');
  const random = seededRandom('again');
  expectOdds(() => drawSlice(slices, ['dish1'], random), {1: 1, 2: 1, 3: 1, 4: 1, 5: 1});
});
