import {numberValue} from './numbers';
import type {Measure, Unit} from './types';

export const UNSCALED_AMOUNTS = [
  'pinch',
  'to taste',
  'to serve',
  'to cover',
  'for frying',
  'for greasing',
  'for dusting',
] as const;
export type UnscaledAmount = (typeof UNSCALED_AMOUNTS)[number];

export const isUnscaledAmount = (text: string): text is UnscaledAmount =>
  (UNSCALED_AMOUNTS as readonly string[]).includes(text);

const NUMBER = '(?:\\d+ )?\\d+/[1-9]\\d*|\\d+(?:\\.\\d+)?';
const AMOUNT = new RegExp(
  `^(${NUMBER})(?:-(${NUMBER}))?(?: (g|kg|ml|l|tsp|tbsp|cup)(?:(?<=cup)s)?)?$`,
);

/** The catalog's grammar is strict, so a recipe opens without starting the free-text reader. */
export const readCatalogAmount = (text: string): Measure => {
  const [, low = '0', high, unit] = AMOUNT.exec(text) ?? [];
  const qty = numberValue(low);
  const qtyMax = high ? numberValue(high) : null;
  return qty > 0 && (qtyMax === null || qtyMax > qty)
    ? {qty, qtyMax, unit: (unit as Unit | undefined) ?? null, rawMeasure: text, scalable: true}
    : {qty: null, qtyMax: null, unit: null, rawMeasure: text, scalable: false};
};

export const isCatalogAmount = (text: string): boolean =>
  isUnscaledAmount(text) || readCatalogAmount(text).scalable;
