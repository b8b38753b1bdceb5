import {aRecipe, HOUR, NOW} from '../../../test/domainFixtures';
import {beginCook, isStale, mealFrom} from './cook';

const soup = aRecipe('soup', {
  mealTypes: ['lunch', 'dinner'],
  vibes: ['cozy', 'light'],
  effort: 'medium',
});
const cookSoup = (occasion = {}) =>
  beginCook(soup, occasion, {id: 'cook', servings: 3, updatedAt: NOW});

test('a cook begins at the first step, with nothing ticked', () => {
  expect(cookSoup()).toMatchObject({step: 0, ticked: [], updatedAt: NOW});
});

test("the meal takes the cook's id and the time of finishing, with no rating and no progress", () => {
  expect(mealFrom({...cookSoup(), step: 4, ticked: [0, 2]}, NOW + HOUR)).toEqual({
    id: 'cook',
    recipeId: 'soup',
    servings: 3,
    mealType: 'lunch',
    vibe: 'cozy',
    effort: 'medium',
    cookedAt: NOW + HOUR,
    rating: null,
  });
});

test.each([
  ['what the recipe was spun for', {mealType: 'dinner', vibe: 'light'}, 'dinner', 'light'],
  ["the recipe's first vibe if none was picked", {mealType: 'dinner'}, 'dinner', 'cozy'],
  ["the recipe's first vibe if it lacks the picked one", {vibe: 'fresh'}, 'lunch', 'cozy'],
  ["the recipe's own meal type if it lacks the given one", {mealType: 'drink'}, 'lunch', 'cozy'],
])('the log keeps %s', (_, occasion, mealType, vibe) => {
  expect(mealFrom(cookSoup(occasion), NOW)).toMatchObject({mealType, vibe});
});

test.each([
  ['at once', 0, true],
  ['a moment short of 3 days later', 72 * HOUR - 1, true],
  ['3 days later', 72 * HOUR, false],
  ['after the clock was set back', -HOUR, true],
])('resuming a cook %s', (_, wait, isOffered) => {
  expect(!isStale(cookSoup(), NOW + wait)).toBe(isOffered);
});
