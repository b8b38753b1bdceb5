import {dietsOf} from '../../src/domain/ingredients/diets';
import {mapLanguages} from '../../src/domain/language';
import type {CatalogBody, CatalogIndexEntry} from '../../src/domain/recipes/catalogTypes';
import type {MealType} from '../../src/domain/recipes/tags';
import {isPicture} from '../assets/noto';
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
  if (recipe.picture && !isPicture(recipe.picture)) report('picture', 'Not a Noto picture');
  checkStepText(recipe, report);
  checkMinutes(recipe, report);
  const ingredients = compileIngredients(recipe, vocabulary, report);
  const uses = compileUses(recipe, report);

  return {
    entry: {
      id,
      mealType,
      title: recipe.title,
      shortTitle: recipe.short,
      cuisine: recipe.cuisine,
      vibes: recipe.vibes,
      effort: recipe.effort,
      diets: dietsOf(ingredients.map(({item}) => vocabulary.ingredients.get(item)?.entry.kind)),
      picture: recipe.picture ?? null,
      totalMinutes: recipe.minutes.total,
    },
    body: {
      category: recipe.category,
      description: recipe.description,
      activeMinutes: recipe.minutes.active,
      baseServings: recipe.servings,
      dependsOnPan: recipe.pan,
      ingredients,
      steps: recipe.steps.map((step, index) => ({
        text: mapLanguages((language) => step[language]),
        timerNames: step.timers,
        uses: uses[index] ?? [],
      })),
    },
  };
};
