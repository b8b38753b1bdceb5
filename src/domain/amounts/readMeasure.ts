import {nounsIn} from './englishNouns';
import {CONTAINERS, FILL_WORDS, NUMBER_WORDS, PARTS, PORTIONS} from './measureWords';
import {anyOf, DASH, GLYPHS, lazily, NUMBER, NUMBER_START, unitPattern, WORD_END} from './patterns';
import {measureUnitPattern, QUANTITY, readAmount} from './readAmount';
import type {Amount, Measure} from './types';
import {UNITS} from './units';

/** A measure cut around its amount: "Juice of" 2 "large". */
export interface MeasureParts {
  lead: string;
  amount: Amount;
  /** The numbers and units that the amount was read from. */
  figures: string;
  /** Such as "heaped" in "2 heaped tbsp". */
  fill: string;
  tail: string;
}

type Reading = Pick<MeasureParts, 'amount' | 'tail'>;

/** Anything longer is prose, and is not searched for an amount. */
const MAX_MEASURE_LENGTH = 200;
/** "1 - 14 oz can" is one can, since no range is this wide. */
const MIN_PACK_RATIO = 3;

const patterns = lazily(() => {
  const unit = measureUnitPattern();
  const length = `(?:${unitPattern('en', 'length')}|in${WORD_END}|(?<! )["”″]|["”″](?!\\w))`;
  const weighed = `${QUANTITY}[\\s-]?${unit}`;
  const restated = `${weighed}(?: ?(?:to|${DASH})? ?${weighed})?`;
  const about = '(?:(?:about|approx\\.?|around|roughly|~)\\s?)?';
  const opening = '(?<=^|\\(|(?:\\b(?:of|from|about|add|or|to|plus)|[+,]) )';
  return {
    // "a cup" and "a 400g tin" are one, but "a handful" is no number.
    article: new RegExp(
      `${opening}an?(?= (?:${anyOf(FILL_WORDS)} )?(?:${unitPattern('en', 'amount')}|(?:${weighed} )?${anyOf(CONTAINERS)}\\b))`,
      'gi',
    ),
    numberWord: new RegExp(
      `${opening}${anyOf(Object.keys(NUMBER_WORDS)).replace(/\\s/g, '[ -]')}\\b(?![ -](?:and|&)[ -]half| spice|-(?!inch|pint|pound|ounce|cup)[a-z])`,
      'gi',
    ),
    amount: new RegExp(
      `${NUMBER_START}(${QUANTITY})(?:(?: (${anyOf(FILL_WORDS)}))?(?: ?-? ?| (?:of )?an? | of )(${unit}))?`,
      'i',
    ),
    notAQuantity: new RegExp(
      `^(?:[.,:]\\d|e\\d|(?:st|nd|rd|th)\\b| ?[%°º]| ?(?:proof|percent|degrees?|up|count|sec(?:ond)?s?|days?|weeks?|months?|years?|yr|spice|grain|island|min(?:ute)?s?|hours?)\\b| ?${DASH}[a-z])`,
      'i',
    ),
    // A garbled fraction, or a sum whose unit comes last: the number is only a part of the amount.
    unfinished: new RegExp(
      `^(?:[^a-z\\s,;.:()*×+-]| \\d[/⁄](?!\\d)| ?(?:plus|\\+) ?${NUMBER})`,
      'i',
    ),
    size: new RegExp(`^(?: ?[x×] ?${NUMBER} ?|(?:[x×]${NUMBER}){1,2}-|[ -]?)${length}`, 'i'),
    anySize: new RegExp(`[\\d${GLYPHS}][ -]?${length}`, 'i'),
    countLead:
      /(?:^|\b(?:of|from|juice|zest|about|approx\.?|approximately|around|roughly|add|up to|at least|x)|[~:])$/i,
    secondAmount: new RegExp(`^ ?(${DASH}|to|\\+|plus|and)? ?(${NUMBER}) ?(${unit})`, 'i'),
    restatement: new RegExp(
      `^ ?(?:(?:[/|=]|or) ?${about}${restated}|\\( ?${about}${weighed}(?: ?[/,;]? ?${weighed})? ?\\)|\\(${about}${QUANTITY} sticks?\\))`,
      'i',
    ),
    firstOfRange: new RegExp(`^(\\d) ?${DASH} ?`),
  };
});

export const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();

const firstNoun = (tail: string): string => nounsIn(tail)[0] ?? '';

/** Whether the words after a number make it a size, a strength or a part of a name. */
export const describesSomething = (following: string): boolean =>
  patterns().notAQuantity.test(following) || patterns().size.test(following);

/** Folds in "1 lb 8 oz", "1 cup + 2 tbsp" and "750g-1kg", in the first unit. */
const joinSecondAmount = ({amount, tail}: Reading): Reading => {
  const [matched = '', joiner, quantity, unit] = patterns().secondAmount.exec(tail) ?? [];
  const second = quantity ? readAmount(quantity, unit) : null;
  if (!amount.unit || amount.qtyMax !== null || !second?.unit) return {amount, tail};

  const [first, next] = [UNITS[amount.unit], UNITS[second.unit]];
  const value = (second.qty * next.size) / first.size;
  const rest = tail.slice(matched.length);
  if (first.dimension !== next.dimension) return {amount, tail};
  // "200g 7oz" says the same thing twice.
  if (first.system !== next.system) return {amount, tail: rest};
  if (!joiner || /^(?:\+|plus|and)$/i.test(joiner)) {
    return {amount: {...amount, qty: amount.qty + value}, tail: rest};
  }
  return value > amount.qty ? {amount: {...amount, qtyMax: value}, tail: rest} : {amount, tail};
};

const dropRestatements = (tail: string): string => {
  const shorter = tail.replace(patterns().restatement, '');
  return shorter === tail ? tail : dropRestatements(shorter);
};

const isCountOfPacks = ({amount: {qty, qtyMax, unit}, tail}: Reading): boolean =>
  unit !== null && (qtyMax ?? 0) >= qty * MIN_PACK_RATIO && CONTAINERS.has(firstNoun(tail));

/** A fraction after a number word is a size and no part of it: "two 1/2-pint tubs". */
export const withDigits = (text: string): string =>
  text
    .replace(patterns().numberWord, (word: string, at: number) => {
      const digits = NUMBER_WORDS[word.toLowerCase().replace(/-/g, ' ')] ?? word;
      return /^ (?:\d\/\d|[¼-¾])-/.test(text.slice(at + word.length)) ? `${digits} x` : digits;
    })
    .replace(patterns().article, (article: string, at: number, whole: string) => {
      // "half of a cup" has its number already.
      if (/[\d¼-¾⅐-⅞] of $/.test(whole.slice(0, at))) return article;
      return /^ \d/.test(whole.slice(at + article.length)) ? '1 x' : '1';
    });

/** Null where the measure holds no quantity that can be trusted. */
export const splitMeasure = (measure: string): MeasureParts | null => {
  const written = tidy(measure);
  if (written.length > MAX_MEASURE_LENGTH) return null;
  const {unfinished, countLead, firstOfRange} = patterns();
  const text = withDigits(
    written.replace(/(\d) ?\/ ?(?=\d{1,2}\b)/g, '$1/').replace(/^x(?=\d)/i, ''),
  );

  const match = patterns().amount.exec(text);
  if (!match) return null;
  const [matched, quantity = '', fill = '', unit] = match;
  const lead = text.slice(0, match.index).trim();
  const tail = text.slice(match.index + matched.length);
  const amount = readAmount(quantity, unit);
  // A number in a bracket, or after a sign, describes something else: "Can (400g)".
  if (!amount || /[-−(\d]/.test(lead.slice(-1)) || lead.includes('(')) return null;

  if (amount.unit === null) {
    const noun = firstNoun(tail);
    const counts = countLead.test(lead) || PORTIONS.has(noun) || PARTS.has(noun);
    if (!counts || describesSomething(tail) || unfinished.test(tail)) return null;
    return {
      lead,
      amount,
      figures: quantity,
      fill,
      tail: tail.replace(/^ (?:of )?an?\b/i, '').trim(),
    };
  }

  if (isCountOfPacks({amount, tail}) && firstOfRange.test(matched)) {
    const count = {qty: amount.qty, qtyMax: null, unit: null};
    const size = matched.replace(firstOfRange, '');
    return {lead, amount: count, figures: String(amount.qty), fill, tail: size + tail};
  }
  const joined = joinSecondAmount({amount, tail});
  const second = joined.amount === amount ? '' : tail.slice(0, tail.length - joined.tail.length);
  const figures = `${quantity} ${unit}${second.replace(/^(?=\d)/, ' ')}`;
  return {lead, amount: joined.amount, figures, fill, tail: dropRestatements(joined.tail).trim()};
};

/** True for "2 inch piece", which cannot be scaled but does depend on the servings. */
export const statesSize = (measure: string): boolean => patterns().anySize.test(measure);

export const readMeasure = (text: string): Measure => {
  const amount = splitMeasure(text)?.amount;
  return amount
    ? {...amount, rawMeasure: text, scalable: true}
    : {qty: null, qtyMax: null, unit: null, rawMeasure: text, scalable: false};
};
