import {readFileSync} from 'node:fs';
import {catalogSummaries} from '../../src/dao/catalogIndex';
import {catalogRecipe} from '../../src/dao/catalogRecipes';
import {lookUpIngredient} from '../../src/dao/lexicon';
import {recipeFromRecord} from '../../src/domain/online/recipeFromRecord';
import {brokenLimit, parseReply, readReply} from '../../src/domain/online/reply';
import {describeRecipe, type RecipeDescription} from './describeRecipe';
import type {InspectOptions} from './options';

interface Report {
  recipes: RecipeDescription[];
  skipped: {index: number; reason: string}[];
}

export const reportCatalog = (options: InspectOptions): Report => ({
  recipes: catalogSummaries(options.language)
    .flatMap(({id}) => catalogRecipe(id, options.language) ?? [])
    .map((recipe) => describeRecipe(recipe, options)),
  skipped: [],
});

export const reportFile = (
  file: string,
  options: InspectOptions,
  warn: (message: string) => void,
): Report => {
  const text = new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(file));
  const raws = parseReply(text);
  const broken = brokenLimit(text, raws);
  if (broken) warn(`${broken} The app would refuse it whole.`);

  const report: Report = {recipes: [], skipped: []};
  for (const item of readReply(raws)) {
    if ('reason' in item) {
      report.skipped.push(item);
      continue;
    }
    const recipe = recipeFromRecord(item.record, {
      mealTypes: [options.meal],
      lookUp: lookUpIngredient,
      imageOrigins: [],
      fetchedAt: Date.now(),
      language: options.language,
    });
    report.recipes.push(describeRecipe(recipe, options));
  }
  return report;
};
