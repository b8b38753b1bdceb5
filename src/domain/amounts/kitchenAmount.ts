import {EPSILON, formatFraction, FRIENDLY, HALVES, roundCount, roundTo} from './fractions';
import type {IngredientLine} from './ingredientLine';
import {formFor, LINE_WORDS} from './lineWords';
import type {Amount, Unit} from './types';
import {UNITS} from './units';
import {type Measures, wordAmount, type WordedAmount, type WordingOptions} from './wordAmount';

export interface KitchenAmount extends WordedAmount {
  /** The same amount in the other terms that a cook may want. */
  hint: string | null;
}

const {tsp, tbsp, cup, oz} = UNITS;
const EGG_IN_TBSP = 3;
const MAX_SPOONED_ML = 4 * tbsp.size + EPSILON;
/** Less is not shown in ounces. An online line keeps to them for as long as ¼ oz is near. */
const MIN_OUNCE_GRAMS = {catalog: oz.size / 2, online: 6};
/** Butter is cut by the tablespoon, so a hint of 1½ tbsp is worth more than a closer 4 tsp. */
const TABLESPOON_TOLERANCE = 0.1;

const mapped = ({qty, qtyMax}: Amount, unit: Unit | null, to: (qty: number) => number): Amount => ({
  qty: to(qty),
  qtyMax: qtyMax && to(qtyMax),
  unit,
});

/** A density is not exact, so its grams are no finer than a kitchen scale is read. */
const roughGrams = (grams: number): number =>
  grams >= 100 ? Math.round(grams / 5) * 5 : Math.max(1, Math.round(grams));

/** Likewise a hint's volume stays in one unit: "2 tbsp", never "2 tbsp + ½ tsp". */
const roughMl = (ml: number): number => {
  if (ml >= cup.size / 2) return roundTo(ml / cup.size, FRIENDLY) * cup.size;
  const inTablespoons = roundTo(ml / tbsp.size, HALVES) * tbsp.size;
  const isClose = ml >= tbsp.size && Math.abs(inTablespoons - ml) <= ml * TABLESPOON_TOLERANCE;
  return isClose || ml >= 2 * tbsp.size ? inTablespoons : ml;
};

/** An amount, already scaled, with the measures that it is shown in. */
type View = [amount: Amount, measures: Measures];
type Views = [lead: View, hint?: View];

const usWeight = (amount: Amount, size: number, line: IngredientLine): Views => {
  const {gramsPerCup, scooped, source} = line;
  const isLight = (amount.qtyMax ?? amount.qty) * size < MIN_OUNCE_GRAMS[source];
  const weight: View = [amount, isLight ? 'metric' : 'us'];
  if (!gramsPerCup) return [weight];
  const cups = mapped(amount, 'cup', (qty) => (qty * size) / gramsPerCup);
  return scooped || isLight
    ? [[cups, 'us'], weight]
    : [weight, [mapped(cups, 'cup', (qty) => roughMl(qty * cup.size) / cup.size), 'us']];
};

const metricVolume = (amount: Amount, size: number, line: IngredientLine): Views => {
  const {gramsPerCup, consistency, inDrink} = line;
  const {qty, qtyMax, unit} = amount;
  const most = (qtyMax ?? qty) * size;
  const ml: View = [amount, 'metric'];
  const spoons: View = [amount, 'spoons'];
  const grams: View | undefined =
    gramsPerCup && consistency === 'solid'
      ? [
          mapped(amount, 'g', (part) => roughGrams((part * size * gramsPerCup) / cup.size)),
          'metric',
        ]
      : undefined;

  if (most < tsp.size - EPSILON) return [spoons, ml];
  if (consistency === 'solid' && (unit === 'tsp' || unit === 'tbsp')) {
    return [most > MAX_SPOONED_ML && grams ? grams : spoons, ml];
  }
  // Spirits are poured with a jigger, which is marked in milliliters.
  const isJiggered = inDrink && (unit === 'floz' || unit === 'cl');
  return [ml, grams ?? (most <= MAX_SPOONED_ML && !isJiggered ? spoons : undefined)];
};

const viewsOf = (amount: Amount, line: IngredientLine, units: Measures): Views => {
  if (amount.unit === null) {
    const whole = (count: number): number => Math.max(1, Math.round(count + EPSILON));
    return [[line.isWhole ? mapped(amount, null, whole) : amount, units]];
  }
  const {dimension, size} = UNITS[amount.unit];
  if (units === 'us' && dimension === 'weight') return usWeight(amount, size, line);
  if (units === 'metric' && dimension === 'volume') return metricVolume(amount, size, line);
  return [[amount, units]];
};

const eggHint = (eggs: number, {language}: WordingOptions): string | null => {
  const shown = roundCount(eggs);
  const whole = Math.floor(shown);
  if (shown === whole) return null;
  const {egg, beatenEgg} = LINE_WORDS[language];
  const spoons = wordAmount(
    {qty: EGG_IN_TBSP, qtyMax: null, unit: 'tbsp'},
    {factor: shown - whole, units: 'spoons', language},
  );
  const wholeEggs = whole > 0 ? `${whole} ${egg[formFor(whole, language)]} + ` : '';
  return `≈ ${wholeEggs}${spoons.text} ${beatenEgg}`;
};

/** Leads with the measure that this cook would reach for. */
export const kitchenAmount = (
  amount: Amount,
  line: IngredientLine,
  options: WordingOptions,
): KitchenAmount => {
  const {factor, language} = options;
  const scaled = mapped(amount, amount.unit, (qty) => qty * factor);
  const [lead, hint] = viewsOf(scaled, line, options.units);
  const word = ([view, units]: View): WordedAmount =>
    wordAmount(view, {factor: 1, units, language});

  const worded = word(lead);
  if (line.isEgg && amount.unit === null && amount.qtyMax === null) {
    return {...worded, hint: eggHint(lead[0].qty, options)};
  }
  return {...worded, hint: hint ? `≈ ${word(hint).text}` : null};
};

/** For what cannot be scaled in words: "× 1½". */
export const factorHint = ({factor, language}: WordingOptions): string | null => {
  if (Math.abs(factor - 1) < EPSILON) return null;
  const friendly = roundTo(factor, FRIENDLY);
  return Math.abs(friendly - factor) < EPSILON
    ? `× ${formatFraction(friendly)}`
    : `× ${String(Number(factor.toFixed(2))).replace('.', LINE_WORDS[language].decimalMark)}`;
};
