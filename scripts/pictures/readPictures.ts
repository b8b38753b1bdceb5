import {basename, join} from 'node:path';
import * as v from 'valibot';

import {MEAL_TYPES} from '../../src/domain/recipes/tags';
import {type Problem, readYaml, reporterFor, yamlNamesIn} from '../catalog/problems';
import {ingredientProblem, type Picture, pictureSchema} from './schema';

export const MEAL_PICTURES_FILE = 'content/meal-pictures.yaml';

export interface Dish {
  id: string;
  title: string;
  file: string;
  picture: Picture;
}

const recipeSchema = v.object({
  title: v.object({en: v.string()}),
  ingredients: v.array(v.object({item: v.string()})),
  picture: pictureSchema,
});

export const recipeFiles = (): string[] =>
  MEAL_TYPES.map((mealType) => join('content/recipes', mealType)).flatMap((folder) =>
    yamlNamesIn(folder).map((name) => join(folder, name)),
  );

export const readRecipeDish = (file: string, problems: Problem[]): Dish[] => {
  const report = reporterFor(file, problems);
  const recipe = readYaml(file, recipeSchema, report);
  if (!recipe) return [];
  const items = recipe.ingredients.map(({item}) => item);
  recipe.picture.layers.forEach((layer, index) => {
    const problem = ingredientProblem(layer, items);
    if (problem) report(`picture.layers.${index}`, problem);
  });
  return [{id: basename(file, '.yaml'), title: recipe.title.en, file, picture: recipe.picture}];
};

/** A file of pictures by name, which belong to no recipe. */
export const readLooseDishes = (file: string, problems: Problem[]): Dish[] => {
  const pictures = readYaml(file, v.record(v.string(), pictureSchema), reporterFor(file, problems));
  return Object.entries(pictures ?? {}).map(([id, picture]) => ({id, title: id, file, picture}));
};

export const failOn = (problems: Problem[]): void => {
  for (const {file, field, message} of problems) console.error(`${file}: ${field}: ${message}`);
  if (problems.length > 0) process.exitCode = 1;
};
