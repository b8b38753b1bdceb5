import {numberValue} from './numbers';
import {DASH, lazily, NUMBER, unitPattern, WORD_END} from './patterns';
import type {Amount, Unit} from './types';
import {isLength, unitSpelled} from './unitNames';

// These mean a unit only in a measure: in a sentence, "180 C" is a temperature.
const MEASURE_ONLY_SPELLINGS: Record<string, Unit> = {c: 'cup', t: 'tsp', fl: 'floz'};

const RANGE_JOIN = `(?:\\s?${DASH}\\s?|-?\\s?(?:to|or)[\\s-])`;
export const QUANTITY = `${NUMBER}(?:${RANGE_JOIN}${NUMBER})?`;
export const measureUnitPattern = lazily(
  () => `(?:${unitPattern('en', 'amount')}(?!-size|-shape)|(?:c|t|fl)${WORD_END}(?!-))\\.?`,
);

const rangeEnds = lazily(() => new RegExp(`^(${NUMBER})(?:${RANGE_JOIN}(${NUMBER}))?$`, 'i'));

/** The one or two numbers in a match of `QUANTITY`. */
export const numbersIn = (quantity: string): string[] =>
  rangeEnds().exec(quantity)?.slice(1).filter(Boolean) ?? [];

const readUnit = (written: string): Unit | null => {
  const bare = written.replace(/\.$/, '');
  if (bare === 'T') return 'tbsp';
  const unit = MEASURE_ONLY_SPELLINGS[bare.toLowerCase()] ?? unitSpelled(bare, 'en');
  return unit && !isLength(unit) ? unit : null;
};

/** NaN where a reading would be a guess. */
export const valueIn = (number: string, unit: Unit | null): number => {
  // "11/2" is more likely a mistyped 1 1/2 than eleven halves.
  if (/\d\d[/⁄]\d(?!\d)/.test(number)) return NaN;
  // "1,200 g" and "1.200 g" are thousands, but "1,200 kg" is a decimal.
  const isSmall = unit === 'g' || unit === 'ml' || (unit === null && number.includes(','));
  if (!isSmall || !/^[1-9]\d{0,2}[.,]\d{3}$/.test(number)) return numberValue(number);
  return /,|0$/.test(number) ? Number(number.replace(/\D/, '')) : NaN;
};

/** Reads a match of `QUANTITY` and its unit, if any. Zero and a falling range give null. */
export const readAmount = (quantity: string, writtenUnit = ''): Amount | null => {
  const unit = readUnit(writtenUnit);
  const [qty = 0, qtyMax = null] = numbersIn(quantity).map((number) => valueIn(number, unit));
  const most = qtyMax ?? qty;
  const isUsable = qty > 0 && most < Infinity && (qtyMax === null || qtyMax > qty);
  return isUsable ? {qty, qtyMax, unit} : null;
};
