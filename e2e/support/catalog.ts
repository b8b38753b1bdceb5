import catalogIndex from '../../generated/catalogIndex.json';
import standInRecords from '../../src/dao/recipeSource/standInRecipes.json';

export const catalog = catalogIndex;

/** What the recipe source answers in a build that has no backend. */
export const standIns = standInRecords;

/** The catalog's entry for an English title, or undefined for an online recipe. */
export const entryTitled = (title) => catalog.find((entry) => entry.title.en === title);

export const titlesMatching = ({meal, vibe = '', effort = '', diet = ''}) =>
  catalog
    .filter((entry) => entry.mealTypes.includes(meal))
    .filter((entry) => !vibe || entry.vibes.includes(vibe))
    .filter((entry) => !effort || entry.effort === effort)
    .filter((entry) => !diet || entry.diets.includes(diet))
    .map((entry) => entry.title.en);
