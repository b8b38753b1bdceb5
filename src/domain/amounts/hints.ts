import type {Language} from '../language';
import {EPSILON, formatFraction, FRIENDLY, HALVES, roundCount, roundTo} from './fractions';
import type {IngredientLine} from './ingredientLine';
import {formFor, LINE_WORDS} from './lineWords';
import type {Amount} from './readAmount';
import type {Unit} from './types';
import {UNITS} from './units';
import {wordAmount, type WordingOptions} from './wordAmount';

const EGG_IN_TBSP = 3;
const MAX_SPOONED_ML = 3 * UNITS.tbsp.size;
/** Under this, the smallest US weight of ¼ oz is far too much. */
const MIN_OUNCE_GRAMS = 6;
/** Butter is cut by the tablespoon, so a hint of 1½ tbsp is worth more than a closer 4 tsp. */
const TABLESPOON_TOLERANCE = 0.1;

const eggHint = (eggs: number, language: Language): string | null => {
  const shown = roundCount(eggs);
  const whole = Math.floor(shown);
  if (shown === whole) return null;
  const {egg, beatenEgg} = LINE_WORDS[language];
  const part = eggs < 1 / 4 ? eggs : shown - whole;
  const spoons = wordAmount(
    {qty: EGG_IN_TBSP, qtyMax: null, unit: 'tbsp'},
    {factor: part, units: 'us', language},
  );
  const wholeEggs = whole > 0 ? `${whole} ${egg[formFor(whole, language)]} + ` : '';
  return `≈ ${wholeEggs}${spoons.text} ${beatenEgg}`;
};

/** A density is not exact, so its grams are no finer than a kitchen scale is read. */
const roughGrams = (grams: number): number =>
  grams >= 100 ? Math.round(grams / 5) * 5 : Math.max(1, Math.round(grams));

/** Likewise its volume stays in one unit: "2 tbsp", never "2 tbsp + ½ tsp". */
const roughMl = (ml: number): number => {
  const {tbsp, cup} = UNITS;
  if (ml >= cup.size / 2) return roundTo(ml / cup.size, FRIENDLY) * cup.size;
  const inTablespoons = roundTo(ml / tbsp.size, HALVES) * tbsp.size;
  const isClose = ml >= tbsp.size && Math.abs(inTablespoons - ml) <= ml * TABLESPOON_TOLERANCE;
  return isClose || ml >= 2 * tbsp.size ? inTablespoons : ml;
};

/** The amount in the terms that this cook measures with, where the line's own are not. */
export const amountHint = (
  {qty, qtyMax, unit}: Amount,
  {gramsPerCup, isEgg, poured}: IngredientLine,
  {factor, units, language}: WordingOptions,
): string | null => {
  if (unit === null) return isEgg && qtyMax === null ? eggHint(qty * factor, language) : null;

  const {dimension, size} = UNITS[unit];
  const scale = factor * size;
  const largest = (qtyMax ?? qty) * scale;
  const restated = (to: Unit, convert = (same: number): number => same): string => {
    const amount = {qty: convert(qty * scale), qtyMax: qtyMax && convert(largest), unit: to};
    const system = to === 'g' ? 'metric' : 'us';
    return `≈ ${wordAmount(amount, {factor: 1, units: system, language}).text}`;
  };

  if (units === 'metric' && dimension === 'volume') {
    // Spirits are poured with a jigger, which is marked in milliliters.
    const jiggered = poured && (unit === 'floz' || unit === 'cl');
    if (largest <= MAX_SPOONED_ML + EPSILON) return jiggered ? null : restated('ml');
    if (gramsPerCup) return restated('g', (ml) => roughGrams((ml * gramsPerCup) / UNITS.cup.size));
  }
  if (units === 'us' && dimension === 'weight') {
    if (gramsPerCup)
      return restated('ml', (grams) => roughMl((grams * UNITS.cup.size) / gramsPerCup));
    if (largest < MIN_OUNCE_GRAMS) return restated('g');
  }
  return null;
};

/** For what cannot be scaled in words: "× 1½". */
export const factorHint = ({factor, language}: WordingOptions): string | null => {
  if (Math.abs(factor - 1) < EPSILON) return null;
  const friendly = roundTo(factor, FRIENDLY);
  return Math.abs(friendly - factor) < EPSILON
    ? `× ${formatFraction(friendly)}`
    : `× ${String(Number(factor.toFixed(2))).replace('.', LINE_WORDS[language].decimalMark)}`;
};
