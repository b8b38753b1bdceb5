import {dealFrom, expectSoundWheel, rulesFor} from '../../../test/dealFixtures';
import {idsOf} from '../../../test/domainFixtures';
import {catalogSummaries} from '../../dao/catalogIndex';
import {DIETS, EFFORTS, MEAL_TYPES, VIBES} from '../recipes/tags';
import {eligibleRecipes, ofMealType} from './picks';

const catalog = catalogSummaries('en');

const dealFor = (picks, diet) =>
  dealFrom(eligibleRecipes(ofMealType(catalog, picks.mealType), rulesFor({diet})), {picks});

describe.each([null, ...DIETS])('with the diet %s', (diet) => {
  test.each(MEAL_TYPES)('all 18 picks for %s give the right wheel and notice', (mealType) => {
    const allowed = catalog.filter(
      ({mealTypes, diets}) => mealTypes.includes(mealType) && [null, ...diets].includes(diet),
    );
    for (const [vibe, effort] of VIBES.flatMap((one) => EFFORTS.map((other) => [one, other]))) {
      const inVibe = allowed.filter(({vibes}) => vibes.includes(vibe));
      const exact = inVibe.filter((recipe) => recipe.effort === effort);
      const tiers = [exact, inVibe, allowed];
      const dropped = tiers.findIndex((tier) => tier.length >= 3);
      const deal = dealFor({mealType, vibe, effort}, diet);
      const ids = idsOf(deal.candidates);

      expectSoundWheel(deal);
      const isNear = (recipe) => effort !== 'easy' || recipe.effort !== 'project';
      expect(ids).toHaveLength(Math.max(3, Math.min(8, tiers[dropped].filter(isNear).length)));
      expect(idsOf(tiers[dropped])).toEqual(expect.arrayContaining(ids));
      expect(ids).toEqual(expect.arrayContaining(idsOf((tiers[dropped - 1] ?? []).filter(isNear))));
      expect(deal.relaxed).toEqual(
        [
          {filter: 'effort', reason: 'few', matches: exact.length},
          {filter: 'vibe', reason: 'few', matches: inVibe.length},
        ].slice(0, dropped),
      );
    }
  });
});

test('acceptance 3: Drink + Adventurous + Project has one match, so effort is relaxed', () => {
  const deal = dealFor({mealType: 'drink', vibe: 'adventurous', effort: 'project'}, null);
  expect(deal.relaxed).toEqual([{filter: 'effort', reason: 'few', matches: 1}]);
  expectSoundWheel(deal);
});
