import * as fc from 'fast-check';

import {dealFrom, expectSoundWheel} from '../../../test/dealFixtures';
import {aRecipe, idsOf} from '../../../test/domainFixtures';
import {EFFORTS} from '../recipes/tags';
import {dealAnew, dealLooser, dealWithout} from './deal';

const vibe = fc.constantFrom('cozy', 'fresh', 'light');
const effort = fc.constantFrom(...EFFORTS);
const visit = fc.record({
  shelf: fc.array(
    fc.record({
      vibes: fc.uniqueArray(vibe, {minLength: 1, maxLength: 2}),
      effort,
      justCooked: fc.constantFrom(false, false, true),
    }),
    {minLength: 3, maxLength: 40, size: 'max'},
  ),
  picks: fc.record({vibe: fc.option(vibe), effort: fc.option(effort)}),
  presses: fc.array(
    fc.tuple(fc.constantFrom('notThisOne', 'notThisOne', 'newWheel', 'loosen'), fc.nat()),
    {maxLength: 25, size: 'max'},
  ),
  seed: fc.string(),
});

const expectRulesHold = (deal, {recipes, picks, rejected}) => {
  const dropped = deal.relaxed.map(({filter}) => filter);
  const binds = (filter) => picks[filter] !== null && !dropped.includes(filter);
  const matches = recipes.filter(
    (recipe) =>
      !rejected.has(recipe.id) &&
      (!binds('vibe') || recipe.vibes.includes(picks.vibe)) &&
      (!binds('effort') || recipe.effort === picks.effort),
  );
  const rested = matches.filter(({justCooked}) => !justCooked);
  const pool = rested.length >= 3 ? rested : matches;

  expectSoundWheel(deal);
  expect(dropped).toEqual(['effort', 'vibe'].filter((f) => picks[f]).slice(0, dropped.length));
  expect(idsOf(pool)).toEqual(expect.arrayContaining(idsOf(deal.candidates)));
  const near = pool.filter(({effort}) => picks.effort !== 'easy' || effort !== 'project');
  expect(deal.candidates).toHaveLength(Math.max(3, Math.min(8, near.length)));
  expect(deal.candidates.filter((one) => near.includes(one))).toHaveLength(
    Math.min(8, near.length),
  );
};

const PRESS = {
  notThisOne: (deal, {recipes, rejected}, slice) => {
    const {id} = deal.slices[slice % deal.slices.length];
    const next = dealWithout(deal, id);
    expect(next !== null).toBe(recipes.length - rejected.size > 3);
    if (next) rejected.add(id);
    return next;
  },
  newWheel: (deal, {recipes, shown, picks}) => {
    const next = dealAnew(deal);
    const unseen = (next?.candidates ?? recipes).filter(({id}) => !shown.has(id));
    if (next) expect(unseen).not.toEqual([]);
    else
      expect(
        unseen.filter(
          ({justCooked, effort}) =>
            !justCooked && !(picks.effort === 'easy' && effort === 'project'),
        ),
      ).toEqual([]);
    return next;
  },
  loosen: (deal, {picks}) => {
    const next = dealLooser(deal);
    const picked = Object.values(picks).filter(Boolean).length;
    expect((next ?? deal).relaxed).toHaveLength(Math.min(picked, deal.relaxed.length + 1));
    return next;
  },
};

test('any run of Not this one, New wheel and Loosen filters keeps to the rules', () => {
  fc.assert(
    fc.property(visit, ({shelf, picks, presses, seed}) => {
      const recipes = shelf.map((traits, index) => aRecipe(`dish${index}`, traits));
      const justCooked = idsOf(recipes.filter((recipe) => recipe.justCooked));
      const sofar = {recipes, picks, rejected: new Set(), shown: new Set()};
      let deal = dealFrom(recipes, {picks, justCooked, seed});
      expectRulesHold(deal, sofar);

      for (const [button, slice] of presses) {
        deal.candidates.forEach(({id}) => sofar.shown.add(id));
        const next = PRESS[button](deal, sofar, slice) ?? deal;
        expect(next.relaxed.slice(0, deal.relaxed.length)).toEqual(deal.relaxed);
        expectRulesHold(next, sofar);
        deal = next;
      }
    }),
    {seed: 5, numRuns: 300},
  );
});
