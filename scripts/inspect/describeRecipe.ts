import type {Measure} from '../../src/domain/amounts/types';
import {type ScaledLine, scaledLines} from '../../src/domain/cooking/scaledLines';
import {shownStep} from '../../src/domain/cooking/shownStep';
import {MIN_SERVINGS} from '../../src/domain/recipes/servings';
import type {MealType} from '../../src/domain/recipes/tags';
import type {IngredientShare, Recipe} from '../../src/domain/recipes/types';
import {findDurations} from '../../src/domain/steps/durations';
import {findTemperatures, type Temperature} from '../../src/domain/steps/temperatures';
import {picturePath} from '../pictures/pictureFiles';
import type {InspectOptions} from './options';

type Facts =
  | 'id'
  | 'sourceId'
  | 'title'
  | 'mealTypes'
  | 'cuisine'
  | 'vibes'
  | 'effort'
  | 'baseServings'
  | 'diets'
  | 'contains'
  | 'needs';

export interface RecipeDescription extends Pick<Recipe, Facts> {
  mealType: MealType;
  minutes: {active: number | null; total: number | null};
  smallestServings: number;
  /** Relative to the project. */
  picture: string;
  ingredients: (Measure & {name: string; line: string; hint: string | null})[];
  steps: {
    text: string;
    lines: string[];
    durationsSec: number[];
    temperatures: Pick<Temperature, 'value' | 'scale'>[];
  }[];
}

/** What was read from a recipe, beside what the screen shows for it. */
export const describeRecipe = (recipe: Recipe, options: InspectOptions): RecipeDescription => {
  const {id, sourceId, title, mealTypes, cuisine, vibes, effort, baseServings, language} = recipe;
  const portioning = {servings: options.servings ?? baseServings, units: options.units};
  // A file's ingredient names are English, whatever language its steps are read in.
  const listed: Recipe = recipe.source === 'online' ? {...recipe, language: 'en'} : recipe;
  const linesOf = (uses?: IngredientShare[]): ScaledLine[] => scaledLines(listed, portioning, uses);
  const lines = linesOf();
  const mealType = mealTypes[0] ?? options.meal;
  return {
    id,
    sourceId,
    title,
    mealType,
    mealTypes,
    cuisine,
    vibes,
    effort,
    minutes: {active: recipe.activeMinutes, total: recipe.totalMinutes},
    baseServings,
    smallestServings: recipe.smallest?.servings ?? MIN_SERVINGS,
    diets: recipe.diets,
    contains: recipe.contains,
    needs: recipe.needs,
    picture: picturePath(id, mealType),
    ingredients: recipe.ingredients.map(
      ({name, rawMeasure, qty, qtyMax, unit, scalable, order}) => {
        const {text: line = '', hint = null} = lines[order] ?? {};
        return {name, rawMeasure, qty, qtyMax, unit, scalable, line, hint};
      },
    ),
    steps: recipe.steps.map((step) => ({
      text: shownStep(recipe, step, portioning).text,
      lines: linesOf(step.uses).map(({text, hint}) => (hint ? `${text} (${hint})` : text)),
      durationsSec: findDurations(step.text, language).map(({seconds}) => seconds),
      temperatures: findTemperatures(step.text, language).map(({value, scale}) => ({value, scale})),
    })),
  };
};
