import {readFileSync} from 'node:fs';
import {basename, join} from 'node:path';

import type {Lexicon} from '../../src/domain/ingredients/types';
import {MEAL_TYPES} from '../../src/domain/recipes/tags';
import {checkCoverage} from './checkCoverage';
import {checkWeeknights} from './checkWeeknights';
import {type CompiledRecipe, compileRecipe} from './compileRecipe';
import {type Problem, readYaml, reporterFor, yamlNamesIn} from './problems';
import {recipeSchema} from './schemas';
import {readVocabulary} from './vocabulary';

export interface Catalog {
  recipes: CompiledRecipe[];
  lexicon: Lexicon;
  problems: Problem[];
}

export const releasedIdsFile = (contentDir: string): string => join(contentDir, 'released-ids.txt');

export const compileCatalog = (contentDir: string): Catalog => {
  const problems: Problem[] = [];
  const vocabulary = readVocabulary(contentDir, problems);
  const recipesDir = join(contentDir, 'recipes');

  const ids = new Set<string>();
  const recipes = MEAL_TYPES.flatMap((mealType) =>
    yamlNamesIn(join(recipesDir, mealType)).flatMap((name) => {
      const id = basename(name, '.yaml');
      const file = join(recipesDir, mealType, name);
      const report = reporterFor(file, problems);
      if (!/^[a-z0-9-]+$/.test(id)) report('id', 'Use a-z, 0-9 and hyphens');
      if (id.startsWith('online-')) report('id', '"online-" is kept for online recipes');
      if (ids.has(id)) report('id', 'Another meal type has this id');
      ids.add(id);
      const recipe = readYaml(file, recipeSchema, report);
      return recipe ? [compileRecipe({id, mealType}, recipe, vocabulary, report)] : [];
    }),
  );

  const releasedFile = releasedIdsFile(contentDir);
  for (const id of readFileSync(releasedFile, 'utf8').match(/\S+/g) ?? []) {
    if (!ids.has(id)) reporterFor(releasedFile, problems)(id, 'This recipe has disappeared');
  }
  checkCoverage(
    recipes.map(({entry}) => entry),
    (mealType) => reporterFor(join(recipesDir, mealType ?? ''), problems),
  );

  checkWeeknights(
    recipes.map(({entry}) => entry),
    reporterFor(join(recipesDir, 'dinner'), problems),
  );

  const lexicon = Object.fromEntries(
    [...vocabulary.ingredients].map(([id, {entry}]) => [id, entry]),
  );
  return {recipes, lexicon, problems};
};
