import type {Inflected, LexiconEntry} from '../ingredients/types';
import type {Language} from '../language';
import type {CatalogIngredient} from '../recipes/catalogTypes';
import {readCatalogAmount} from './catalogAmount';
import {inflectEnglish} from './englishNouns';
import {readMeasure, tidy} from './readMeasure';
import {inSentenceCase} from './sentenceCase';
import type {Measure, Unit} from './types';
import {UNITS} from './units';

export {isCatalogAmount, UNSCALED_AMOUNTS} from './catalogAmount';

/** Plain data, so that a recipe can be stored as JSON. */
export interface IngredientLine extends Measure {
  recipeId: string;
  order: number;
  /** Null where the lexicon does not know an online recipe's ingredient. */
  lexiconId: string | null;
  /** The display name, in the line's language. */
  name: string;
  source: 'catalog' | 'online';
  noun: Inflected;
  prep: Inflected | null;
  /** French takes "d'" rather than "de" before the name. */
  elides: boolean;
  gramsPerCup: number | null;
  /** Ounces of it are fluid ounces, as they are in a drink. */
  poured: boolean;
  isEgg: boolean;
}

interface LineInput {
  recipeId: string;
  order: number;
  isDrink: boolean;
}

interface CatalogLineInput extends LineInput {
  ingredient: CatalogIngredient;
  entry: LexiconEntry;
  language: Language;
}

interface OnlineLineInput extends LineInput {
  name: string;
  measure: string;
  entry: LexiconEntry | undefined;
}

type Traits = Pick<IngredientLine, 'lexiconId' | 'elides' | 'gramsPerCup' | 'poured' | 'isEgg'>;

const traitsOf = (entry: LexiconEntry | undefined, isDrink: boolean): Traits => ({
  lexiconId: entry?.id ?? null,
  elides: entry?.elides ?? false,
  gramsPerCup: entry?.gramsPerCup ?? null,
  poured: isDrink && (!entry || entry.liquid === true),
  isEgg: entry?.id === 'egg',
});

export const catalogLine = (input: CatalogLineInput): IngredientLine => {
  const {recipeId, order, ingredient, entry, language, isDrink} = input;
  const measure = readCatalogAmount(ingredient.amount);
  const noun = entry.name[language];
  const isSingle = measure.scalable && !measure.unit && (measure.qtyMax ?? measure.qty ?? 0) <= 1;
  return {
    ...measure,
    ...traitsOf(entry, isDrink),
    recipeId,
    order,
    name: isSingle ? noun.one : noun.other,
    source: 'catalog',
    noun,
    prep: ingredient.prep?.[language] ?? null,
  };
};

export const onlineLine = (input: OnlineLineInput): IngredientLine => {
  const {recipeId, order, measure, entry, isDrink} = input;
  const name = inSentenceCase(tidy(input.name), entry, isDrink);
  const traits = traitsOf(entry, isDrink);
  return {
    ...readMeasure(measure),
    ...traits,
    // The lexicon's density is that of the ingredient as bought.
    gramsPerCup: /cooked|boiled|steamed|whipped|mashed|dried/i.test(measure)
      ? null
      : traits.gramsPerCup,
    isEgg: traits.isEgg && !/yolk|white/i.test(measure),
    recipeId,
    order,
    name,
    source: 'online',
    noun: inflectEnglish(name),
    prep: null,
  };
};

/** The singular and the plural, for finding the ingredient in a step's text. */
export const nameForms = ({name, noun}: IngredientLine): string[] => [
  ...new Set([noun.one, noun.other, name]),
];

/** The unit that a written unit stands for in this line. */
export const meantUnit = (unit: Unit, {poured}: IngredientLine): Unit =>
  unit === 'oz' && poured ? 'floz' : unit;

/** Zero for anything but a volume. A range counts as its middle. */
export const liquidMl = (line: IngredientLine): number => {
  if (line.qty === null || line.unit === null) return 0;
  const {dimension, size} = UNITS[meantUnit(line.unit, line)];
  return dimension === 'volume' ? ((line.qty + (line.qtyMax ?? line.qty)) / 2) * size : 0;
};
