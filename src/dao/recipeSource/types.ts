import type {RawRecipe} from '../../domain/online/record';
import type {MealType} from '../../domain/recipes/tags';

export interface RecipeSource {
  /** Rejects with an error whose message names the cause in one line. */
  fetchRecipes(mealType: MealType): Promise<RawRecipe[]>;
}
