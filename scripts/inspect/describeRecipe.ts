import type {Measure} from '../../src/domain/amounts/types';
import {wordIngredient} from '../../src/domain/amounts/wordIngredient';
import type {MealType} from '../../src/domain/recipes/tags';
import type {Recipe} from '../../src/domain/recipes/types';
import {findDurations} from '../../src/domain/steps/durations';
import {showTemperatures} from '../../src/domain/steps/showTemperatures';
import {findTemperatures, type Temperature} from '../../src/domain/steps/temperatures';
import type {InspectOptions} from './options';

type Facts =
  'id' | 'sourceId' | 'title' | 'cuisine' | 'vibes' | 'effort' | 'baseServings' | 'diets';

export interface RecipeDescription extends Pick<Recipe, Facts> {
  mealType: MealType;
  ingredients: (Measure & {name: string; line: string})[];
  steps: {
    text: string;
    durationsSec: number[];
    temperatures: Pick<Temperature, 'value' | 'scale'>[];
  }[];
}

/** What was read from a recipe, beside what the screen shows for it. */
export const describeRecipe = (recipe: Recipe, options: InspectOptions): RecipeDescription => {
  const {id, sourceId, title, cuisine, vibes, effort, baseServings, diets, language} = recipe;
  const {units} = options;
  const factor = (options.servings ?? baseServings) / baseServings;
  return {
    id,
    sourceId,
    title,
    mealType: recipe.mealTypes[0] ?? options.meal,
    cuisine,
    vibes,
    effort,
    baseServings,
    diets,
    ingredients: recipe.ingredients.map((ingredient) => {
      const {name, rawMeasure, qty, qtyMax, unit, scalable} = ingredient;
      // A file's ingredient names are English, whatever language its steps are read in.
      const wording = {
        factor,
        units,
        language: recipe.source === 'online' ? 'en' : language,
      } as const;
      return {
        name,
        rawMeasure,
        qty,
        qtyMax,
        unit,
        scalable,
        line: wordIngredient(ingredient, wording).text,
      };
    }),
    steps: recipe.steps.map(({text}) => ({
      text: showTemperatures(text, language, units),
      durationsSec: findDurations(text, language).map(({seconds}) => seconds),
      temperatures: findTemperatures(text, language).map(({value, scale}) => ({value, scale})),
    })),
  };
};
