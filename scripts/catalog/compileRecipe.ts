import {dietsOf} from '../../src/domain/ingredients/diets';
import {foodGroupsOf} from '../../src/domain/ingredients/foodGroups';
import {mapLanguages} from '../../src/domain/language';
import type {CatalogBody, CatalogIndexEntry} from '../../src/domain/recipes/catalogTypes';
import type {MealType} from '../../src/domain/recipes/tags';
import {checkBatch, checkMeasures, checkNeeds, checkTimerNames} from './checkKitchen';
import {checkMinutes, checkStepText} from './checkSteps';
import {compileIngredients, compileUses} from './compileIngredients';
import type {Report} from './problems';
import type {RecipeFile} from './schemas';
import type {Vocabulary} from './vocabulary';

export interface CompiledRecipe {
  entry: CatalogIndexEntry;
  body: CatalogBody;
}

export const compileRecipe = (
  {id, mealType}: {id: string; mealType: MealType},
  recipe: RecipeFile,
  vocabulary: Vocabulary,
  report: Report,
): CompiledRecipe => {
  checkStepText(recipe, report);
  checkMinutes(recipe, report);
  const ingredients = compileIngredients(recipe, vocabulary, report);
  const uses = compileUses(recipe, report);
  checkNeeds(recipe, report);
  checkBatch(recipe, report);
  checkTimerNames(recipe, report);
  checkMeasures(id, recipe, uses.flat(), vocabulary, report);
  const entries = ingredients.flatMap(({item}) => vocabulary.ingredients.get(item)?.entry ?? []);

  return {
    entry: {
      id,
      mealTypes: [...new Set([mealType, ...recipe.alsoFor])],
      title: recipe.title,
      shortTitle: recipe.short,
      cuisine: recipe.cuisine,
      vibes: recipe.vibes,
      effort: recipe.effort,
      diets: dietsOf(entries.map(({kind}) => kind)),
      ingredientIds: entries.map((entry) => entry.id),
      contains: foodGroupsOf(entries),
      needs: recipe.needs,
      totalMinutes: recipe.minutes.total,
    },
    body: {
      category: recipe.category,
      description: recipe.description,
      activeMinutes: recipe.minutes.active,
      baseServings: recipe.servings,
      ahead: recipe.ahead,
      smallest: recipe.smallest,
      pan: recipe.pan,
      ingredients,
      steps: recipe.steps.map((step, index) => ({
        text: mapLanguages((language) => step[language]),
        timerNames: step.timers,
        uses: uses[index] ?? [],
      })),
    },
  };
};
