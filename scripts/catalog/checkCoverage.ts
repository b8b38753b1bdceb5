import type {CatalogIndexEntry} from '../../src/domain/recipes/catalogTypes';
import {EFFORTS, MEAL_TYPES, type MealType, VIBES} from '../../src/domain/recipes/tags';
import type {Report} from './problems';

const MIN_RECIPES: Record<MealType, number> = {
  dinner: 78,
  lunch: 60,
  breakfast: 45,
  dessert: 42,
  snack: 39,
  drink: 36,
};
const FULL_PICK = 3;
const FULL_DINNER_PICK = 8;
const MIN_FULL_PICKS = 90;
const MIN_CUISINES = 25;
const MAX_CUISINE_SHARE = 1 / 5;
const MIN_VEGETARIAN = 12;
const MIN_VEGAN = 6;
const MIN_VEGETARIAN_DINNERS_PER_VIBE = 6;
/** The pick that the relaxing notice is tested with. */
const LONE_PICK = 'drink + adventurous + project';

export const checkCoverage = (
  index: CatalogIndexEntry[],
  reportFor: (mealType?: MealType) => Report,
): void => {
  const expectAtLeast = (least: number, found: number, field: string, meal?: MealType): void => {
    if (found < least) reportFor(meal)(field, `Has ${found}, needs ${least}`);
  };

  let fullPicks = 0;
  for (const meal of MEAL_TYPES) {
    const recipes = index.filter((recipe) => recipe.mealTypes.includes(meal));
    const vegetarian = recipes.filter((recipe) => recipe.diets.includes('vegetarian'));
    const vegan = recipes.filter((recipe) => recipe.diets.includes('vegan'));
    expectAtLeast(MIN_RECIPES[meal], recipes.length, 'recipes', meal);
    expectAtLeast(MIN_VEGETARIAN, vegetarian.length, 'vegetarian', meal);
    expectAtLeast(MIN_VEGAN, vegan.length, 'vegan', meal);

    for (const vibe of VIBES) {
      if (meal === 'dinner') {
        const found = vegetarian.filter((recipe) => recipe.vibes.includes(vibe)).length;
        expectAtLeast(MIN_VEGETARIAN_DINNERS_PER_VIBE, found, `vegetarian + ${vibe}`, meal);
      }
      for (const effort of EFFORTS) {
        const pick = `${meal} + ${vibe} + ${effort}`;
        const found = recipes.filter((r) => r.effort === effort && r.vibes.includes(vibe)).length;
        if (found >= FULL_PICK) fullPicks++;
        if (pick === LONE_PICK && found !== 1)
          reportFor(meal)(pick, `Has ${found}, needs exactly 1`);
        if (effort !== 'project') {
          expectAtLeast(meal === 'dinner' ? FULL_DINNER_PICK : FULL_PICK, found, pick, meal);
        }
      }
    }
  }
  expectAtLeast(MIN_FULL_PICKS, fullPicks, `picks with ${FULL_PICK} matches`);

  const cuisines = new Set(index.map((recipe) => recipe.cuisine));
  expectAtLeast(MIN_CUISINES, cuisines.size, 'cuisines');
  for (const cuisine of cuisines) {
    if (index.filter((r) => r.cuisine === cuisine).length > index.length * MAX_CUISINE_SHARE) {
      reportFor()(cuisine, 'Is over a fifth of the catalog');
    }
  }
};
