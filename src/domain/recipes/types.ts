import type {IngredientLine} from '../amounts/ingredientLine';
import type {Language} from '../language';
import type {Pan, SmallestBatch} from './batch';
import type {Diet, Effort, Equipment, FoodGroup, MealType, Vibe} from './tags';

/** What Home and the wheel need to know, without reading the recipe's body. */
export interface RecipeSummary {
  id: string;
  source: 'catalog' | 'online';
  title: string;
  /** Fits a slice of the wheel. */
  shortTitle: string;
  /** It is a candidate for each. The first is its own. */
  mealTypes: MealType[];
  /** One of `CUISINES`, or an online record's own word. */
  cuisine: string | null;
  vibes: Vibe[];
  effort: Effort;
  diets: Diet[];
  /** The lexicon ids of the ingredients that the lexicon knows. */
  ingredientIds: string[];
  /** False where an online recipe names an ingredient that the lexicon lacks. */
  allIngredientsKnown: boolean;
  contains: FoodGroup[];
  /** Null where the recipe does not say. */
  needs: Equipment[] | null;
  imageUri: string | null;
  totalMinutes: number | null;
}

export interface IngredientShare {
  /** The `order` of the ingredient line. */
  order: number;
  /** The part of the line that this step takes: 1 for all of it. */
  share: number;
  /** The step takes an unknown part of the line, so what is shown is the recipe's total. */
  isTotal?: boolean;
}

export interface Step {
  recipeId: string;
  order: number;
  text: string;
  /** Given where `text` may be a translation. */
  englishText?: string;
  /** The first duration in the text. */
  durationSec: number | null;
  /** One name for each duration in the text, or none for an online recipe. */
  timerNames: string[];
  uses: IngredientShare[];
}

export interface Recipe extends RecipeSummary {
  sourceId: string;
  /** The language that the text is written in. */
  language: Language;
  /** One of `CATEGORIES`, or an online record's own word. */
  category: string | null;
  description: string | null;
  activeMinutes: number | null;
  baseServings: number;
  servingsEstimated: boolean;
  /** What must have been made beforehand, such as cold rice. */
  ahead: string | null;
  smallest: SmallestBatch | null;
  pan: Pan | null;
  ingredients: IngredientLine[];
  steps: Step[];
  /** Epoch milliseconds, or null for the catalog. */
  fetchedAt: number | null;
}
