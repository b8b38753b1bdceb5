import {numberValue} from '../amounts/numbers';
import type {TimeText} from './timeVocabulary';
import {isAttached, textAt} from './tokens';

/** The number in front of a unit of time, in digits or in words. */
export interface Count {
  value: number;
  /** The index of the token after it. */
  next: number;
  /** `part` is a fraction or a multiple, which may take "of" or "an" before its unit. */
  form: 'digits' | 'word' | 'article' | 'part';
  /** "2/3" or "1,30": two numbers around a mark, whose meaning depends on the unit. */
  pair?: {left: number; mark: string; right: string};
}

const PAIR_MARKS = new Set([...".,:'/"]);
const MOST_FILLERS = 3;
/** Above this, the number before a fraction is something else: "at 180 1/2 hour". */
const LARGEST_MIXED_NUMBER = 72;

/** The index after the words that may follow a count: "10 *more* minutes", "half *an* hour". */
export const skipFillers = ({tokens, words}: TimeText, count: Count): number => {
  const isFiller = (word: string): boolean =>
    words.fillers.has(word) || (count.form === 'part' && words.links.has(word));
  let at = count.next;
  while (at < count.next + MOST_FILLERS && isFiller(textAt(tokens, at))) at += 1;
  return at;
};

const readDigits = ({tokens}: TimeText, at: number): Count | null => {
  const sign = textAt(tokens, at);
  if (/^[¼-¾⅓⅔]$/.test(sign)) return {value: numberValue(sign), next: at + 1, form: 'part'};
  const isLeadingPoint =
    textAt(tokens, at) === '.' && !isAttached(tokens, at) && isAttached(tokens, at + 1);
  if (isLeadingPoint && /^[27]?5$/.test(textAt(tokens, at + 1))) {
    return {value: numberValue(`.${textAt(tokens, at + 1)}`), next: at + 2, form: 'digits'};
  }
  if (tokens[at]?.kind !== 'digits') return null;

  const left = Number(textAt(tokens, at));
  const mark = textAt(tokens, at + 1);
  const isTight = isAttached(tokens, at + 1) && isAttached(tokens, at + 2);
  if (!PAIR_MARKS.has(mark) || tokens[at + 2]?.kind !== 'digits' || !(isTight || mark === '/')) {
    return {value: left, next: at + 1, form: 'digits'};
  }
  const right = textAt(tokens, at + 2);
  const pair = {left, mark, right};
  return mark === '/'
    ? {value: numberValue(`${left}/${right}`), next: at + 3, form: 'part', pair}
    : {value: numberValue(`${left}.${right}`), next: at + 3, form: 'digits', pair};
};

const readNumberWords = ({tokens, words}: TimeText, at: number): Count | null => {
  if (words.articles.has(textAt(tokens, at))) return {value: 1, next: at + 1, form: 'article'};
  const value = words.numbers.get(textAt(tokens, at));
  if (value === undefined) return null;

  // "twenty-five", "dix-sept", "treinta y cinco"
  const join = textAt(tokens, at + 1);
  const onesAt = join === '-' || words.and.has(join) ? at + 2 : at + 1;
  const ones = words.numbers.get(textAt(tokens, onesAt)) ?? Infinity;
  return value % 10 === 0 && ones < 10
    ? {value: value + ones, next: onesAt + 1, form: 'word'}
    : {value, next: at + 1, form: 'word'};
};

/** A number, a multiple, or one times the other: "3", "half", "trois bons quarts". */
const readProduct = (text: TimeText, at: number): Count | null => {
  const count = readDigits(text, at) ?? readNumberWords(text, at);
  if (count?.form === 'part') return count;
  const multipleAt = count ? skipFillers(text, count) : at;
  const multiple = text.words.multiples.get(textAt(text.tokens, multipleAt));
  if (multiple === undefined) return count;

  // Only quarters come several at a time; in "à 180 media hora" the numbers are unrelated.
  const value = multiple * (count?.value ?? 1);
  const isProduct = multiple === 1 || value === multiple || value < 1;
  return isProduct ? {value, next: multipleAt + 1, form: 'part'} : count;
};

/** The fraction that ends a mixed number or follows a unit: "½", "-1/2", "and a half". */
export const readAddedFraction = (text: TimeText, at: number): Count | null => {
  const {tokens, words} = text;
  const hasAnd = words.and.has(textAt(tokens, at));
  const fractionAt = hasAnd || textAt(tokens, at) === '-' ? at + 1 : at;
  const fraction = hasAnd ? readProduct(text, fractionAt) : readDigits(text, fractionAt);
  const isUsual = !fraction?.pair || Number(fraction.pair.right) <= 4;
  return fraction?.form === 'part' && fraction.value < 1 && isUsual ? fraction : null;
};

export const readCount = (text: TimeText, at: number): Count | null => {
  const count = readProduct(text, at);
  if (!count || count.pair || count.form === 'part' || count.value > LARGEST_MIXED_NUMBER) {
    return count;
  }
  const isHyphenated =
    textAt(text.tokens, count.next) === '-' &&
    text.words.and.has(textAt(text.tokens, count.next + 1));
  const fraction = readAddedFraction(text, isHyphenated ? count.next + 1 : count.next);
  if (!fraction) return count;
  // In "une 1/2 heure" the article belongs to the fraction.
  if (count.form === 'article') return fraction;
  return {value: count.value + fraction.value, next: fraction.next, form: 'digits'};
};
