import {householdRules} from '../src/domain/household/rules';
import {defaultSettings} from '../src/domain/settings/settings';
import {firstDeal} from '../src/domain/spin/deal';
import {preferencesFrom} from '../src/domain/spin/preferences';
import {seededRandom} from '../src/domain/spin/random';
import {aMeal, HOUR, idsOf, NOW} from './domainFixtures';

/** The rules of a household that has made only these choices. */
export const rulesFor = (choices, recipes = [], formsOf = (id) => new Set([id])) =>
  householdRules(
    {...defaultSettings([]), ...choices},
    recipes.filter(({id}) => choices.hiddenRecipeIds?.includes(id)),
    formsOf,
  );

/** The first wheel of a cozy, easy dinner. `justCooked` holds the ids cooked an hour ago. */
export const dealFrom = (recipes, {picks = {}, justCooked = [], seed = 'deal'} = {}) =>
  firstDeal({
    picks: {vibe: 'cozy', effort: 'easy', ...picks},
    recipes,
    preferences: preferencesFrom(
      justCooked.map((recipeId) => aMeal({recipeId, cookedAt: NOW - HOUR})),
      [],
      NOW,
    ),
    random: seededRandom(seed),
  });

/** 2–8 different recipes on 6–8 slices, and no recipe beside itself. */
export const expectSoundWheel = ({candidates, slices}) => {
  const ids = idsOf(slices);
  expect(ids).toHaveLength({2: 6, 3: 6, 4: 8, 5: 6, 6: 6, 7: 7, 8: 8}[candidates.length]);
  expect([...new Set(ids)].sort()).toEqual(idsOf(candidates).sort());
  expect(ids.filter((id, index) => id === ids.at(index - 1))).toEqual([]);
};
