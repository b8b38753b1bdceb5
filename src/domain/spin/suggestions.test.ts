import {rulesFor} from '../../../test/dealFixtures';
import {idsOf} from '../../../test/domainFixtures';
import {catalogSummaries} from '../../dao/catalogIndex';
import {DIETS} from '../recipes/tags';
import {suggestRecipes} from './suggestions';
import {timeBandAt} from './timeBand';

const suggestedAt = (localTime, {diet = null, language = 'en', justCooked = []} = {}) =>
  suggestRecipes(
    catalogSummaries(language),
    timeBandAt(new Date(localTime).getTime()),
    rulesFor({diet}),
    new Set(justCooked),
  );

describe.each([
  ['breakfast', '2027-01-06T05:00', '2027-01-06T10:59'],
  ['lunch', '2027-01-06T11:00', '2027-01-06T15:59'],
  ['dinner', '2027-01-06T16:00', '2027-01-06T21:59'],
  ['snack', '2027-01-06T22:00', '2027-01-07T04:59'],
])('at %s time', (mealType, start, end) => {
  test.each([null, ...DIETS])('three recipes suit the hour and the diet %s', (diet) => {
    const suggested = suggestedAt(start, {diet});
    expect(new Set(idsOf(suggested)).size).toBe(3);
    for (const recipe of suggested) {
      expect(recipe.mealTypes).toContain(mealType);
      expect(recipe.effort).not.toBe('project');
      expect([null, ...recipe.diets]).toContain(diet);
    }
  });

  test('they are the same from the first minute to the last, in any language', () => {
    expect(idsOf(suggestedAt(end, {language: 'fr'}))).toEqual(idsOf(suggestedAt(start)));
  });
});

test('what was just cooked gives way, and the other two stay', () => {
  const [cooked, ...others] = idsOf(suggestedAt('2027-01-06T19:00'));
  const after = idsOf(suggestedAt('2027-01-06T19:00', {justCooked: [cooked]}));
  expect(after).toEqual([...others, expect.not.stringMatching(`^${cooked}$`)]);
});

test('a week of evenings brings a variety of dinners', () => {
  const week = [1, 2, 3, 4, 5, 6, 7].flatMap((day) => suggestedAt(`2027-01-0${day}T19:00`));
  expect(new Set(idsOf(week)).size).toBeGreaterThan(10);
});
