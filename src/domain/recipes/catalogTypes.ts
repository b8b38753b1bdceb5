import type {Measure} from '../amounts/types';
import type {Inflected} from '../ingredients/types';
import type {Translated} from '../language';
import type {MealType} from './tags';
import type {IngredientShare, RecipeSummary} from './types';

export interface CatalogIndexEntry extends Pick<
  RecipeSummary,
  'id' | 'vibes' | 'effort' | 'diets' | 'picture'
> {
  mealType: MealType;
  cuisine: string;
  totalMinutes: number;
  title: Translated;
  shortTitle: Translated;
}

export interface CatalogIngredient {
  /** A key of the lexicon. */
  item: string;
  /** Such as "2 cups", "1-2", "pinch" or "to taste". */
  amount: Measure['rawMeasure'];
  /** The preparation, already agreeing with the ingredient's gender. */
  prep?: Translated<Inflected>;
}

export interface CatalogStep {
  text: Translated;
  timerNames: Translated[];
  uses: IngredientShare[];
}

export interface CatalogBody {
  category: string;
  description: Translated;
  activeMinutes: number;
  baseServings: number;
  dependsOnPan: boolean;
  ingredients: CatalogIngredient[];
  steps: CatalogStep[];
}
