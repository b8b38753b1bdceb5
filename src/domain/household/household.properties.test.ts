import * as fc from 'fast-check';

import {dealFrom, expectSoundWheel, rulesFor} from '../../../test/dealFixtures';
import {HOUR, idsOf, NOW} from '../../../test/domainFixtures';
import {catalogSummaries} from '../../dao/catalogIndex';
import {lexicon} from '../../dao/lexicon';
import {DIETS, EFFORTS, EQUIPMENT, FOOD_GROUPS, MEAL_TYPES, VIBES} from '../recipes/tags';
import {dealAnew, dealLooser, dealWithout} from '../spin/deal';
import {eligibleRecipes, matchCounts, ofMealType} from '../spin/picks';
import {suggestRecipes} from '../spin/suggestions';
import {timeBandAt} from '../spin/timeBand';
import {formsOf} from './forms';
import {TIME_LIMITS, timeRule} from './rules';

const catalog = catalogSummaries('en');
// Online recipes: twins of the catalog's, and dishes that do not say all that they take.
const online = catalog.map((recipe, index) => ({
  ...recipe,
  id: `online-${index}`,
  source: 'online',
  title: index % 3 ? `Online ${index}` : recipe.title.toUpperCase(),
  needs: null,
  totalMinutes: null,
  ...(index % 2 && {allIngredientsKnown: false, diets: [], contains: [], ingredientIds: []}),
}));
const recipes = [...catalog, ...online];

const maybe = (values) => fc.option(fc.constantFrom(...values), {freq: 2});
const some = (values, maxLength) =>
  fc.uniqueArray(fc.constantFrom(...values), {maxLength, size: 'max'});

const evening = fc.record({
  household: fc.record({
    diet: maybe(DIETS),
    leftOutGroups: some(FOOD_GROUPS, 3),
    leftOutIngredients: some(
      Object.values(lexicon).flatMap(({id, madeFrom}) => madeFrom ?? [id]),
      2,
    ),
    missingEquipment: some(EQUIPMENT, 1),
    hiddenRecipeIds: some(idsOf(catalog), 30),
  }),
  minutes: maybe(TIME_LIMITS),
  mealType: fc.constantFrom(...MEAL_TYPES),
  picks: fc.record({vibe: maybe(VIBES), effort: maybe(EFFORTS)}),
  justCooked: some(idsOf(catalog), 40),
  hour: fc.nat(23),
  presses: fc.array(fc.nat(2), {maxLength: 6}),
  seed: fc.string(),
});

/** Works from the lexicon upwards, as the rules do not. */
const withSources = (id, seen = []) =>
  seen.includes(id)
    ? []
    : [id, ...(lexicon[id].madeFrom ?? []).flatMap((from) => withSources(from, [...seen, id]))];

const isForbidden = (recipe, {household, minutes}) => {
  const {diet, leftOutGroups, leftOutIngredients, missingEquipment, hiddenRecipeIds} = household;
  const avoidsFood = diet || leftOutGroups.length + leftOutIngredients.length > 0;
  const hidden = catalog.filter(({id}) => hiddenRecipeIds.includes(id));
  return [
    avoidsFood && !recipe.allIngredientsKnown,
    diet && !recipe.diets.includes(diet),
    recipe.ingredientIds.some(
      (id) =>
        lexicon[id].contains.some((group) => leftOutGroups.includes(group)) ||
        withSources(id).some((source) => leftOutIngredients.includes(source)),
    ),
    missingEquipment.some((item) => recipe.needs?.includes(item) ?? true),
    minutes && (recipe.totalMinutes ?? Infinity) > minutes,
    hidden.some(({title}) => title.toUpperCase() === recipe.title.toUpperCase()),
  ].some(Boolean);
};

const PRESSES = [(deal) => dealWithout(deal, deal.slices[0]?.id), dealAnew, dealLooser];

test('no wheel or suggestion holds a forbidden dish, and the counts agree with the wheel', () => {
  const sizes = new Set();
  fc.assert(
    fc.property(evening, (choices) => {
      const {household, minutes, mealType, picks, justCooked, hour, presses, seed} = choices;
      const rules = rulesFor(household, recipes, (id) => formsOf(id, lexicon));
      if (minutes) rules.push(timeRule(minutes));
      const titlesOf = (some) => new Set(some.map(({title}) => title.toUpperCase()));
      const forbidden = (some) => idsOf(some.filter((recipe) => isForbidden(recipe, choices)));

      const band = timeBandAt(NOW + hour * HOUR);
      const suggested = suggestRecipes(catalog, band, rules, new Set(justCooked));
      expect(forbidden(suggested)).toEqual([]);
      expect(idsOf(suggested).filter((id) => justCooked.includes(id))).toEqual([]);

      const ofMeal = ofMealType(recipes, mealType);
      const eligible = eligibleRecipes(ofMeal, rules);
      expect(titlesOf(eligible)).toEqual(titlesOf(ofMeal.filter((r) => !isForbidden(r, choices))));

      if (picks.vibe) {
        const count = matchCounts(eligible, picks)[picks.vibe];
        const {candidates, relaxed} = dealFrom(eligible, {picks, seed});
        expect(relaxed[0]?.matches ?? candidates.length).toBe(Math.min(count, 8));
      }

      let deal = dealFrom(eligible, {picks, justCooked, seed});
      sizes.add(deal.candidates.length);
      for (const press of [0, ...presses]) {
        expect(forbidden(deal.slices)).toEqual([]);
        expect(titlesOf(deal.candidates).size).toBe(deal.candidates.length);
        if (eligible.length > 1) expectSoundWheel(deal);
        else expect(deal.slices).toEqual(eligible);
        deal = PRESSES[press](deal) ?? deal;
      }
    }),
    {seed: 12, numRuns: 300},
  );
  expect([...sizes]).toEqual(expect.arrayContaining([0, 1, 2, 3, 8]));
});
