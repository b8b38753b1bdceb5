import {isUnscaledAmount} from './catalogAmount';
import type {CatalogLine, IngredientLine} from './ingredientLine';
import {kitchenAmount} from './kitchenAmount';
import {LINE_WORDS} from './lineWords';
import type {WordedAmount, WordingOptions} from './wordAmount';
import {wordOnlineLine} from './wordOnlineLine';

export interface WordedIngredient {
  /** Shown in bold. Empty where the line has no amount. */
  amount: string;
  rest: string;
  /** The whole line. */
  text: string;
  hint: string | null;
}

export type LineParts = Omit<WordedIngredient, 'text'>;

const nameAfter = (
  {kind, isLinked, form}: Omit<WordedAmount, 'text'>,
  {noun, prep, elides}: CatalogLine,
  {language}: WordingOptions,
): string => {
  const name = noun[form] + (prep?.[form] ?? '');
  if (!isLinked) return name;
  if (language === 'fr' && elides) return `d'${name}`;
  return LINE_WORDS[language][kind === 'pinch' ? 'afterPinch' : 'afterUnit'] + name;
};

const wordCatalogLine = (line: CatalogLine, options: WordingOptions): LineParts => {
  const {qty, qtyMax, unit, rawMeasure, noun, prep} = line;
  if (qty !== null) {
    const worded = kitchenAmount({qty, qtyMax, unit}, line, options);
    return {amount: worded.text, rest: nameAfter(worded, line, options), hint: worded.hint};
  }
  const words = LINE_WORDS[options.language].unscaled;
  if (rawMeasure === 'pinch') {
    const rest = nameAfter({kind: 'pinch', isLinked: true, form: 'other'}, line, options);
    return {amount: words.pinch, rest, hint: null};
  }
  const use = isUnscaledAmount(rawMeasure) ? words[rawMeasure] : rawMeasure;
  const aside = prep?.other ?? '';
  const rest = `${noun.other}${aside}${aside.startsWith(',') ? ',' : ''} ${use}`;
  return {amount: '', rest, hint: null};
};

/** Words a line for the recipe page, cook mode and speech alike. */
export const wordIngredient = (line: IngredientLine, options: WordingOptions): WordedIngredient => {
  const parts =
    line.source === 'catalog' ? wordCatalogLine(line, options) : wordOnlineLine(line, options);
  return {...parts, text: `${parts.amount} ${parts.rest}`.trim()};
};
