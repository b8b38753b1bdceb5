import type {Inflected, LexiconEntry} from '../ingredients/types';
import type {Language} from '../language';
import type {CatalogIngredient} from '../recipes/catalogTypes';
import {readCatalogAmount} from './catalogAmount';
import type {Measure} from './types';
import {roundingDensity} from './usAmount';

export {isCatalogAmount, UNSCALED_AMOUNTS} from './catalogAmount';

/** What decides how an ingredient is measured. */
export interface Traits {
  gramsPerCup: number | null;
  /** Null where an online name does not tell. */
  consistency: 'liquid' | 'solid' | null;
  /** Its weight is shown to Americans in cups and spoons. */
  scooped: boolean;
  /** Its count is never a fraction. */
  isWhole: boolean;
  /** A part of one can be spooned once it is beaten. */
  isEgg: boolean;
  inDrink: boolean;
}

interface Line extends Measure, Traits {
  recipeId: string;
  order: number;
  /** Null where the lexicon does not know an online recipe's ingredient. */
  lexiconId: string | null;
  /** The display name, in the line's language. */
  name: string;
  noun: Inflected;
}

export interface CatalogLine extends Line {
  source: 'catalog';
  /** With the comma or the space that joins it to the name. */
  prep: Inflected | null;
  /** French takes "d'" rather than "de" before the name. */
  elides: boolean;
}

export interface OnlineLine extends Line {
  source: 'online';
  /** The raw measure, and any words of it that the source put before the name. */
  measure: string;
  /** Ounces of it are fluid ounces. */
  poured: boolean;
  isPlant: boolean;
}

/** Plain data, so that a recipe can be stored as JSON. */
export type IngredientLine = CatalogLine | OnlineLine;

interface CatalogLineInput {
  recipeId: string;
  order: number;
  isDrink: boolean;
  ingredient: CatalogIngredient;
  entry: LexiconEntry;
  language: Language;
}

const densityOf = ({gramsPerCup, scooped}: LexiconEntry, {qty, unit}: Measure): number | null =>
  gramsPerCup && scooped && qty && unit === 'g'
    ? roundingDensity(qty, gramsPerCup)
    : (gramsPerCup ?? null);

export const catalogLine = (input: CatalogLineInput): CatalogLine => {
  const {recipeId, order, ingredient, entry, language, isDrink} = input;
  const measure = readCatalogAmount(ingredient.amount);
  const noun = entry.name[language];
  const isSingle = measure.scalable && !measure.unit && (measure.qtyMax ?? measure.qty ?? 0) <= 1;
  const prep = ingredient.prep?.[language];
  const join = ingredient.prepIsState && language !== 'en' ? ' ' : ', ';
  return {
    ...measure,
    source: 'catalog',
    recipeId,
    order,
    lexiconId: entry.id,
    name: isSingle ? noun.one : noun.other,
    noun,
    prep: prep ? {one: join + prep.one, other: join + prep.other} : null,
    elides: entry.elides,
    gramsPerCup: densityOf(entry, measure),
    consistency: entry.liquid ? 'liquid' : 'solid',
    scooped: entry.scooped ?? false,
    isWhole: ingredient.whole ?? entry.whole ?? false,
    isEgg: entry.id === 'egg',
    inDrink: isDrink,
  };
};

/** The singular and the plural, for finding the ingredient in a step's text. */
export const nameForms = ({name, noun}: IngredientLine): string[] => [
  ...new Set([noun.one, noun.other, name]),
];
