import type {OnlineLine} from '../amounts/ingredientLine';
import {onlineLine} from '../amounts/onlineLine';
import type {Language} from '../language';
import type {IngredientShare, Recipe, Step} from '../recipes/types';
import {findDurations} from '../steps/durations';
import {findMentions} from '../steps/mentions';
import {splitSteps} from '../steps/splitSteps';
import {categoryOf} from './category';
import {estimateGlasses, isDrink} from './drinks';
import type {OnlineRecord} from './record';
import {statedServings} from './statedServings';
import {summaryFromRecord, type SummaryOptions} from './summaryFromRecord';

interface RecipeOptions extends SummaryOptions {
  fetchedAt: number;
}

const USUAL_SERVINGS = 4;

/** "half of the oil", "2 tbsp of the butter", "a splash more water" */
const TAKES_A_PART =
  /\b(?:(?:half|of)(?: the| your)|remaining|reserved|more|extra|some|little) (?:[a-z-]+ )?$/i;

/** What each step names. Nothing says how a line is divided, so such a step gets its total. */
const usesOf = (texts: string[], lines: OnlineLine[], language: Language): IngredientShare[][] => {
  const mentions = texts.map((text) => findMentions(text, lines, language));
  const named = mentions.map((inStep) => new Set(inStep.map(({order}) => order)));
  const divided = new Set(
    texts.flatMap((text, step) =>
      (mentions[step] ?? [])
        .filter(
          ({order, start}) =>
            named.some((other, at) => at !== step && other.has(order)) ||
            TAKES_A_PART.test(text.slice(Math.max(0, start - 40), start)),
        )
        .map(({order}) => order),
    ),
  );
  return named.map((orders) =>
    [...orders].map((order) => ({order, share: 1, isTotal: divided.has(order)})),
  );
};

export const recipeFromRecord = (record: OnlineRecord, options: RecipeOptions): Recipe => {
  const {mealTypes, lookUp, fetchedAt, language = 'en'} = options;
  const summary = summaryFromRecord(record, options);
  const recipeId = summary.id;
  const drink = isDrink(record, mealTypes);

  const prose = record.instructions;
  const ingredients = record.ingredients.map(({name, measure}, order) =>
    onlineLine({recipeId, order, name, measure, lookUp, prose, isDrink: drink}),
  );
  const texts = splitSteps(prose, language);
  const uses = usesOf(texts, ingredients, language);
  const steps = texts.map((text, order): Step => ({
    recipeId,
    order,
    text,
    durationSec: findDurations(text, language)[0]?.seconds ?? null,
    timerNames: [],
    uses: uses[order] ?? [],
  }));
  const servings = record.servings ?? statedServings(prose) ?? statedServings(record.title);

  return {
    ...summary,
    sourceId: record.sourceId,
    language,
    category: categoryOf(record.category),
    description: null,
    activeMinutes: null,
    baseServings: servings ?? (drink ? estimateGlasses(ingredients) : USUAL_SERVINGS),
    servingsEstimated: servings === null,
    ahead: null,
    smallest: null,
    pan: null,
    ingredients,
    steps,
    fetchedAt,
  };
};
