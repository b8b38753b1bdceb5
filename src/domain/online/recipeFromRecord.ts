import {liquidMl, onlineLine, type IngredientLine} from '../amounts/ingredientLine';
import {CATEGORIES} from '../recipes/tags';
import type {Recipe, Step} from '../recipes/types';
import {findDurations} from '../steps/durations';
import {findMentions} from '../steps/mentions';
import {splitSteps} from '../steps/splitSteps';
import {isDrink} from './drinks';
import {keywordOf} from './keywords';
import {MAX_BASE_SERVINGS} from './limits';
import type {OnlineRecord} from './record';
import {summaryFromRecord, type SummaryOptions} from './summaryFromRecord';

interface RecipeOptions extends SummaryOptions {
  fetchedAt: number;
}

const USUAL_SERVINGS = 4;
const GLASS_ML = 300;

const estimateGlasses = (lines: IngredientLine[]): number => {
  const ml = lines.reduce((sum, line) => sum + liquidMl(line), 0);
  return Math.min(MAX_BASE_SERVINGS, Math.max(1, Math.floor(ml / GLASS_ML)));
};

/** The app's own name for the category, which has translations, or else the record's word. */
const categoryOf = ({category}: OnlineRecord): string | null => {
  const keyword = keywordOf(category ?? '');
  return CATEGORIES.find((known) => keywordOf(known) === keyword) ?? category;
};

export const recipeFromRecord = (record: OnlineRecord, options: RecipeOptions): Recipe => {
  const {mealTypes, lookUp, fetchedAt, language = 'en'} = options;
  const summary = summaryFromRecord(record, options);
  const recipeId = summary.id;
  const drink = isDrink(record, mealTypes);

  const ingredients = record.ingredients.map(({name, measure}, order) =>
    onlineLine({recipeId, order, name, measure, entry: lookUp(name), isDrink: drink}),
  );
  const steps = splitSteps(record.instructions, language).map((text, order): Step => {
    const mentioned = new Set(findMentions(text, ingredients, language).map((one) => one.order));
    return {
      recipeId,
      order,
      text,
      durationSec: findDurations(text, language)[0]?.seconds ?? null,
      timerNames: [],
      uses: [...mentioned].map((line) => ({order: line, share: 1})),
    };
  });

  return {
    ...summary,
    sourceId: record.sourceId,
    language,
    category: categoryOf(record),
    description: null,
    activeMinutes: null,
    baseServings: record.servings ?? (drink ? estimateGlasses(ingredients) : USUAL_SERVINGS),
    servingsEstimated: record.servings === null,
    ahead: null,
    smallest: null,
    pan: null,
    ingredients,
    steps,
    fetchedAt,
  };
};
