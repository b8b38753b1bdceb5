import type {Inflected} from '../ingredients/types';
import {applyEdits, type Edit} from '../steps/edits';
import {inflectLike} from './englishNouns';
import {FRIENDLY, formatFraction, HALVES, roundTo} from './fractions';
import type {OnlineLine} from './ingredientLine';
import {kitchenAmount} from './kitchenAmount';
import {isCountedNoun} from './measureWords';
import {otherNumbers, type OtherNumber} from './otherNumbers';
import {lazily, NUMBER_START} from './patterns';
import {measureUnitPattern, numbersIn, QUANTITY, readAmount, valueIn} from './readAmount';
import type {Amount, Unit} from './types';
import {UNITS} from './units';
import {unitName, wordAmount, type WordingOptions} from './wordAmount';

const LARGEST_BOTTLE_FLOZ = 70;

const anyAmount = lazily(
  () => new RegExp(`${NUMBER_START}(${QUANTITY})(?:[ -]?(${measureUnitPattern()}))?`, 'gi'),
);

/** The unit that a written unit stands for in this line. */
export const meantUnit = (unit: Unit, {poured}: OnlineLine): Unit =>
  unit === 'oz' && poured ? 'floz' : unit;

const authorsFigure = (number: string, unit: Unit | null): string => {
  const value = valueIn(number, unit);
  const decimal = String(Number(value.toFixed(3)) || value);
  if (unit && UNITS[unit].system === 'metric') return decimal;
  const friendly = roundTo(value, [1 / 8, ...FRIENDLY]);
  if (friendly > 0 && Math.abs(friendly - value) < 0.007) return formatFraction(friendly);
  return /[.,]/.test(number) ? decimal : number;
};

/** The author's own figures and units, in the app's spelling: "2lb 4oz" is "2 lb 4 oz". */
export const wordAsWritten = (figures: string): string =>
  figures.replace(anyAmount(), (written, quantity: string, writtenUnit?: string) => {
    const amount = readAmount(quantity, writtenUnit);
    if (!amount) return written;
    const {qty, qtyMax, unit} = amount;
    const numbers = numbersIn(quantity).map((number) => authorsFigure(number, unit));
    return numbers.join('–') + (unit ? ` ${unitName(unit, qtyMax ?? qty, 'en')}` : '');
  });

/** A size is converted but never scaled, and in its own system it stays as the label has it. */
export const wordSize = (
  written: string,
  {qty, qtyMax, unit}: Amount,
  line: OnlineLine,
  options: WordingOptions,
): string => {
  if (unit === null || UNITS[unit].system === options.units) return wordAsWritten(written);
  const {dimension, size} = UNITS[unit];
  const floz = (qty * size) / UNITS.floz.size;
  const isLabelled = dimension === 'volume' && options.units === 'us' && qtyMax === null;
  return isLabelled && floz >= 5 && floz <= LARGEST_BOTTLE_FLOZ
    ? `${formatFraction(roundTo(floz, HALVES))} fl oz`
    : wordAmount({qty, qtyMax, unit: meantUnit(unit, line)}, {...options, factor: 1}).text;
};

/** "1 tin" becomes "2 tins", and "1 small onion" "2 small onions". */
const nounEdit = (
  text: string,
  end: number,
  count: number,
  form: keyof Inflected,
  {noun}: OnlineLine,
): Edit[] => {
  const [phrase = ''] = text.slice(end).split(/[,;()/+]| (?:or|and|plus|for|to) /);
  const counted = [...phrase.matchAll(/[a-z]+/gi)].find(([word]) => isCountedNoun(word));
  // In "1 large or 2 small onions" the line's own name agrees with the last number.
  const own = [noun.other, noun.one].find((name) => phrase.endsWith(` ${name}`));
  const last = end + phrase.length;
  if (own && !counted) return [{start: last - own.length, end: last, text: noun[form]}];
  if (!counted && /\d/.test(phrase)) return [];
  const [words, start] = counted ? [counted[0], end + counted.index] : [phrase, end];
  return [{start, end: start + words.length, text: inflectLike(words, count)[form]}];
};

const editsFor = (
  text: string,
  {start, end, amount, role}: OtherNumber,
  line: OnlineLine,
  options: WordingOptions,
): Edit[] => {
  if (!amount || role === 'fixed') return [];
  const {qty, qtyMax, unit} = amount;
  const written = text.slice(start, end);
  const edit = (words: string): Edit => ({start, end, text: words});
  const isEach = role === 'single' && options.factor > 1;
  if (role === 'size' || role === 'unknown' || isEach) {
    return [edit(wordSize(written, amount, line, options) + (isEach ? ' each' : ''))];
  }
  if (unit === null) {
    // "2 400 g tins" would read as one number.
    const times = /^ \d/.test(text.slice(end)) ? ' x' : '';
    const {text: count, form} = wordAmount(amount, options);
    const shown = options.factor === 1 ? written : count;
    return [edit(shown + times), ...nounEdit(text, end, qtyMax ?? qty, form, line)];
  }
  // "1 cup oats (90 g)" is there for the cook with a scale, so its grams stay grams.
  const restates = line.unit !== null && /(?:[(/]|about|approx\S*) ?$/i.test(text.slice(0, start));
  const units = restates ? UNITS[unit].system : options.units;
  if (options.factor === 1 && units === UNITS[unit].system) return [edit(wordAsWritten(written))];
  const fill = /\b(?:heap|level|round|scant|generous|packed)\w*/i.exec(written);
  // It may be of another ingredient, so the line's density does not hold.
  const traits = {...line, gramsPerCup: null, consistency: restates ? null : line.consistency};
  const meant = {...amount, unit: meantUnit(unit, line)};
  const scaled = kitchenAmount(meant, traits, {...options, units}).text;
  return [edit(fill ? `${scaled} ${fill[0]}` : scaled)];
};

/** Scales and converts every number after a line's own amount. Null if one cannot be placed. */
export const rewordNumbers = (
  text: string,
  line: OnlineLine,
  options: WordingOptions,
  opensWithSize: boolean,
): string | null => {
  const numbers = otherNumbers(text, line).map((number): OtherNumber =>
    opensWithSize && number.start < text.indexOf(')') ? {...number, role: 'size'} : number,
  );
  if (options.factor !== 1 && numbers.some(({role}) => role === 'unknown')) return null;
  return applyEdits(
    text,
    numbers.flatMap((number) => editsFor(text, number, line, options)),
  );
};
