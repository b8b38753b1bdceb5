export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Local time, and weeks away from any change of the clocks. */
export const NOW = new Date(2027, 0, 6, 19, 0).getTime();

/** A cozy, easy dinner that fits no diet, unless `traits` says otherwise. */
export const aRecipe = (id, traits = {}) => ({
  id,
  source: 'catalog',
  title: id,
  shortTitle: id,
  mealTypes: ['dinner'],
  cuisine: null,
  vibes: ['cozy'],
  effort: 'easy',
  diets: [],
  ingredientIds: [],
  allIngredientsKnown: true,
  contains: [],
  needs: [],
  imageUri: null,
  totalMinutes: 30,
  ...traits,
});

/** With the ids `name1`, `name2` and so on. */
export const someRecipes = (count, name, traits = {}) =>
  Array.from({length: count}, (_, index) => aRecipe(`${name}${index + 1}`, traits));

export const aMeal = (traits = {}) => ({
  id: 'meal',
  recipeId: 'soup',
  cookedAt: NOW - 10 * DAY,
  servings: 2,
  rating: null,
  mealType: 'dinner',
  vibe: 'cozy',
  effort: 'easy',
  ...traits,
});

export const idsOf = (items) => items.map(({id}) => id);
