import type {Inflected} from '../ingredients/types';
import type {Language} from '../language';
import {formatFraction, roundCount} from './fractions';
import {formFor, LINE_WORDS} from './lineWords';
import {metricRange} from './metricAmount';
import type {Amount, Unit, UnitSystem} from './types';
import {UNIT_NAMES} from './unitNames';
import {type Term, UNITS} from './units';
import {PINCH, usRange} from './usAmount';

export interface WordingOptions {
  /** Servings ÷ base servings × the step's share. */
  factor: number;
  units: UnitSystem;
  language: Language;
}

/** A metric kitchen has spoons, but no cups. */
export type Measures = UnitSystem | 'spoons';

export interface WordedAmount {
  text: string;
  kind: 'count' | 'measured' | 'pinch';
  /** Whether the name is linked to it, as in "2 tasses de" and "¼ de", but not after "2" or "½". */
  isLinked: boolean;
  /** The form that the ingredient's name takes after it. */
  form: keyof Inflected;
}

const wordNumber = ({value, unit}: Term, language: Language): string =>
  UNITS[unit].system === 'us'
    ? formatFraction(value)
    : String(value).replace('.', LINE_WORDS[language].decimalMark);

export const unitName = (unit: Unit, value: number, language: Language): string => {
  const {short, full} = UNIT_NAMES[language][unit];
  return short ?? full[LINE_WORDS[language].isPlural(value) ? 1 : 0];
};

const wordTerm = (term: Term, language: Language): string =>
  term === PINCH
    ? LINE_WORDS[language].unscaled.pinch
    : `${wordNumber(term, language)} ${unitName(term.unit, term.value, language)}`;

const wordTerms = (terms: Term[], language: Language): string =>
  terms.map((term) => wordTerm(term, language)).join(terms[0]?.unit === 'lb' ? ' ' : ' + ');

const wordRange = ([low = [], high = low]: Term[][], language: Language): string => {
  const [from, to] = [wordTerms(low, language), wordTerms(high, language)];
  if (from === to) return to;
  const [first] = low;
  const sharesUnit = [...low, ...high].every((term) => term !== PINCH && term.unit === first?.unit);
  return first && sharesUnit
    ? `${wordNumber(first, language)}–${to}`
    : `${from} ${LINE_WORDS[language].rangeTo} ${to}`;
};

/** Scales, converts, chooses the unit and rounds once. */
export const wordAmount = (
  {qty, qtyMax, unit}: Amount,
  {factor, units, language}: Omit<WordingOptions, 'units'> & {units: Measures},
): WordedAmount => {
  const values = (qtyMax === null ? [qty] : [qty, qtyMax]).map((value) => value * factor);
  if (unit === null) {
    const counts = [...new Set(values.map(roundCount))];
    const most = Math.max(...counts);
    const text = counts.map(formatFraction).join('–');
    return {
      text,
      kind: 'count',
      isLinked: most < 1 && most !== 1 / 2,
      form: formFor(most, language),
    };
  }
  const sizes = values.map((value) => value * UNITS[unit].size);
  const ends =
    units === 'metric' ? metricRange(sizes, unit) : usRange(sizes, unit, units === 'spoons');
  const kind = ends.flat().every((term) => term === PINCH) ? 'pinch' : 'measured';
  return {text: wordRange(ends, language), kind, isLinked: true, form: 'other'};
};
