import type {Translated} from '../language';
import type {FoodGroup} from '../recipes/tags';

export const INGREDIENT_KINDS = ['plant', 'animal', 'fish', 'meat'] as const;
/** `animal` is an animal product that vegetarians eat, such as milk, eggs or honey. */
export type IngredientKind = (typeof INGREDIENT_KINDS)[number];

/** Both forms are the same for a noun with only one, such as "flour" or "lentils". */
export interface Inflected {
  one: string;
  other: string;
}

export interface LexiconEntry {
  id: string;
  kind: IngredientKind;
  /** Every group that it usually holds, hidden sources included. */
  contains: FoodGroup[];
  /** The ingredients that it is a form of or usually holds, as passata does tomato. */
  madeFrom?: string[];
  name: Translated<Inflected>;
  /** French takes "d'" rather than "de" before the name. */
  elides: boolean;
  liquid?: true;
  gramsPerCup?: number;
  /** Americans measure it by the cup or spoon, and do not weigh it. */
  scooped?: true;
  /** Nobody divides one. */
  whole?: true;
  /** Other English names under which online recipes list it. */
  aliases?: string[];
}

export type Lexicon = Record<string, LexiconEntry>;
