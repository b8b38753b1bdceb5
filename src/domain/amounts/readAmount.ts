import {parseIngredient, type UnitOfMeasureDefinitions} from 'parse-ingredient';

import {DASH, GLYPHS, lazily, NUMBER, unitPattern, WORD_END} from './patterns';
import type {Unit} from './types';
import {isLength, unitSpellings} from './unitNames';
import {UNITS} from './units';

export interface Amount {
  qty: number;
  qtyMax: number | null;
  unit: Unit | null;
}

// These mean a unit only in a measure: in a sentence, "180 C" is a temperature.
const MEASURE_ONLY_SPELLINGS: [string, Unit][] = [
  ['c', 'cup'],
  ['C', 'cup'],
  ['t', 'tsp'],
  ['T', 'tbsp'],
  ['fl', 'floz'],
];

export const QUANTITY = `${NUMBER}(?:(?:\\s?${DASH}\\s?|-?\\s?(?:to|or)[\\s-])${NUMBER})?`;
export const measureUnitPattern = lazily(
  () => `(?:${unitPattern('en', 'amount')}(?!-size|-shape)|(?:c|t|fl)${WORD_END}(?!-))\\.?`,
);

const unitDefinitions = lazily((): UnitOfMeasureDefinitions => {
  const definitions: UnitOfMeasureDefinitions = {};
  for (const [spelling, unit] of [...unitSpellings('en'), ...MEASURE_ONLY_SPELLINGS]) {
    if (isLength(unit)) continue;
    const alternates = [...(definitions[unit]?.alternates ?? []), spelling];
    definitions[unit] = {short: unit, plural: unit, alternates};
  }
  return definitions;
});

const hyphenatedMixedNumber = lazily(
  () => new RegExp(`(?<![\\d/.])(\\d+)(?: ?- ?| and | & )(?=[${GLYPHS}]|\\d+/)`, 'g'),
);

/** Respells what the library would misread: "2-1/2" as a range, and commas of either meaning. */
const standardize = (quantity: string): string =>
  quantity
    .replace(/⁄/g, '/')
    .replace(/[‐‑–—]/g, '-')
    .replace(/-? ?(to|or)[ -]/i, ' $1 ')
    .replace(hyphenatedMixedNumber(), '$1 ')
    .replace(/([1-9]\d*),(\d{3})(?!\d)/g, '$1$2')
    .replace(/,/g, '.');

/** Case tells only "T" from "t", and the library's own spellings such as "Tbsp" must not match. */
const standardizeUnit = (unit: string): string => {
  const bare = unit.replace(/\.$/, '');
  return bare.length === 1 ? bare : bare.toLowerCase().replace(/^fl.+/, 'floz');
};

/** "11/2" is more likely a mistyped 1 1/2 than eleven halves. */
const IMPROPER_FRACTION = /\d\d[/⁄]\d(?!\d)/;

const parse = (text: string): Amount | null => {
  const [parsed] = parseIngredient(text, {additionalUOMs: unitDefinitions(), round: false});
  if (!parsed?.quantity || parsed.description !== 'item') return null;
  const {quantity: qty, quantity2: qtyMax, unitOfMeasureID: unit} = parsed;
  if (qtyMax !== null && qtyMax <= qty) return null;
  return {qty, qtyMax, unit: unit !== null && unit in UNITS ? (unit as Unit) : null};
};

// The library compiles its patterns on every call, and recipes repeat a few hundred amounts.
const MAX_REMEMBERED = 2000;
const remembered = new Map<string, Amount | null>();

/** Reads a match of `QUANTITY` and its unit, if any. Zero and a falling range give null. */
export const readAmount = (quantity: string, unit = ''): Amount | null => {
  const key = `${quantity} ${unit}`;
  const known = remembered.get(key);
  if (known !== undefined) return known;

  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  // The library takes a lone unit for the ingredient, so it is given an ingredient.
  const amount = IMPROPER_FRACTION.test(quantity)
    ? null
    : parse(`${standardize(quantity)} ${standardizeUnit(unit)} item`);
  remembered.set(key, amount);
  return amount;
};
