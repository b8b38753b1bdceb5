import type {MealType} from '../../domain/recipes/tags';

/** What stays the same from Spin until the user leaves the wheel. */
export interface Visit {
  title: string;
  /** Home's, even where the recipes are favorites or search results. */
  mealType: MealType;
  isFromHome: boolean;
  viewRecipe: (id: string) => void;
}
