import type {Translated} from '../language';

export const INGREDIENT_KINDS = ['plant', 'animal', 'fish', 'meat'] as const;
/** `animal` is an animal product that vegetarians eat, such as milk, eggs or honey. */
export type IngredientKind = (typeof INGREDIENT_KINDS)[number];

/** Both forms are the same for a noun with only one, such as "flour" or "lentils". */
export interface Inflected {
  one: string;
  other: string;
}

export interface LexiconEntry {
  kind: IngredientKind;
  name: Translated<Inflected>;
  /** French takes "d'" rather than "de" before the name. */
  elides: boolean;
  liquid?: true;
  gramsPerCup?: number;
  /** Other English names under which online recipes list it. */
  aliases?: string[];
}

export type Lexicon = Record<string, LexiconEntry>;
