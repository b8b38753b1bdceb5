import {unitSpellings} from '../src/domain/amounts/unitNames';
import {UNITS} from '../src/domain/amounts/units';

const GLYPHS = {'⅛': 1 / 8, '¼': 1 / 4, '⅓': 1 / 3, '½': 1 / 2, '⅔': 2 / 3, '¾': 3 / 4};

/** The numbers and units of a shown amount, read without the app's own reader. */
export const shownTerms = (amount, language = 'en') => {
  if (!/[\d⅛¼⅓½⅔¾]/.test(amount)) return [{value: 1 / 16, unit: 'tsp'}];
  const terms = amount.matchAll(/(?=[\d⅛¼⅓½⅔¾])([\d.,]*)([⅛¼⅓½⅔¾]?)([^\d⅛¼⅓½⅔¾+]*)/g);
  return [...terms].map(([, whole, glyph, unit]) => ({
    value: Number(whole.replace(',', '.')) + (GLYPHS[glyph] ?? 0),
    unit: unitSpellings(language).get(unit.trim().replace(/\.$/, '')) ?? null,
  }));
};

/** In milliliters, grams or things. */
export const shownSize = (amount, language = 'en') =>
  shownTerms(amount, language).reduce(
    (sum, {value, unit}) => sum + value * (UNITS[unit]?.size ?? 1),
    0,
  );
