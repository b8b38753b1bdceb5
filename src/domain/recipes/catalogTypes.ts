import type {Measure} from '../amounts/types';
import type {Inflected} from '../ingredients/types';
import type {Translated} from '../language';
import type {Pan, SmallestBatch} from './batch';
import type {Equipment} from './tags';
import type {IngredientShare, RecipeSummary} from './types';

export interface CatalogIndexEntry extends Pick<
  RecipeSummary,
  'id' | 'mealTypes' | 'vibes' | 'effort' | 'diets' | 'ingredientIds' | 'contains'
> {
  needs: Equipment[];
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
  /** The preparation is a plain state, such as lukewarm, which takes no comma before it. */
  prepIsState?: true;
  /** It is cooked or served whole here, as a poached egg is. */
  whole?: true;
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
  ahead?: Translated;
  smallest?: SmallestBatch;
  pan?: Pan;
  ingredients: CatalogIngredient[];
  steps: CatalogStep[];
}
