import {decimalValue} from '../amounts/numbers';
import type {Language} from '../language';
import {afterJoin, isDialSetting, joinsRange} from './commonWords';
import {isDifference} from './heatDifference';
import {heatVocabulary, type HeatText} from './heatVocabulary';
import {toCelsius, type Scale} from './scales';
import {isAttached, isElided, rangeOf, textAt, tokenize, type TextRange} from './tokens';
import {LOWEST_UNMARKED, unnamedScale} from './unnamedScale';

interface Figure extends TextRange {
  value: number;
}

/** One temperature as written, or one range of them: "180 °C", "150–180 °C". */
export interface HeatReading extends TextRange {
  figures: [Figure] | [Figure, Figure];
  scale: Scale;
  /** The text names no scale for it. */
  isGuess: boolean;
}

/** A number, and the degree sign and scale after it, if any. */
interface Degrees {
  figure: Figure;
  hasSign: boolean;
  scale: Scale | null;
  next: number;
}

const COLDEST_FREEZER = -40;

const scaleAt = ({tokens, words}: HeatText, at: number): Scale | null => {
  const word = textAt(tokens, at);
  // Neither "c'est" nor "c.c." is a scale.
  const isDotted = textAt(tokens, at + 1) === '.' && /^[cls]$/.test(textAt(tokens, at + 2));
  if (isElided(tokens, at) || (isDotted && isAttached(tokens, at + 2))) return null;
  if (words.celsius.has(word)) return 'C';
  return words.fahrenheit.has(word) || (word === 'of' && isAttached(tokens, at)) ? 'F' : null;
};

const readDegrees = (text: HeatText, at: number): Degrees | null => {
  const {tokens, words} = text;
  const isNegative =
    textAt(tokens, at) === '-' &&
    isAttached(tokens, at + 1) &&
    !isAttached(tokens, at) &&
    -Number(textAt(tokens, at + 1)) >= COLDEST_FREEZER;
  const digitsAt = isNegative ? at + 1 : at;
  if (!/^\d{1,3}$/.test(textAt(tokens, digitsAt))) return null;
  const hasDecimal =
    /^[.,]\d$/.test(textAt(tokens, digitsAt + 1) + textAt(tokens, digitsAt + 2)) &&
    isAttached(tokens, digitsAt + 2);
  let next = digitsAt + (hasDecimal ? 3 : 1);
  const written = tokens.slice(digitsAt, next).map((token) => token.text);
  const figure = {
    value: (isNegative ? -1 : 1) * decimalValue(written.join('')),
    ...rangeOf(tokens, at, next),
  };

  const signAt = next;
  // "350-degree", "180*C", "350 deg. F", "180º grados"
  if (textAt(tokens, next) === '-' && words.degreeWords.has(textAt(tokens, next + 1))) next += 1;
  if (/^[*'o]$/.test(textAt(tokens, next)) && scaleAt(text, next + 1)) next += 1;
  while (next < signAt + 2 && words.degreeWords.has(textAt(tokens, next))) next += 1;
  const hasSign = next > signAt;
  if (hasSign && textAt(tokens, next) === '.' && /^[cf]$/.test(textAt(tokens, next + 1))) {
    if (scaleAt(text, next + 1)) next += 1;
  }
  const scale = scaleAt(text, next);
  if (scale) next += 1;
  // "180C°", "350 F degrees"
  const hasLateSign = scale !== null && words.degreeWords.has(textAt(tokens, next));
  return {figure, hasSign: hasSign || hasLateSign, scale, next: hasLateSign ? next + 1 : next};
};

const ownScale = (text: HeatText, at: number, last: Degrees): Scale | null => {
  const {figure, hasSign, scale} = last;
  if (scale) {
    const isLoneLetter = !hasSign && /^[cf]$/.test(textAt(text.tokens, last.next - 1));
    return isLoneLetter && figure.value >= 0 && figure.value < LOWEST_UNMARKED ? null : scale;
  }
  return unnamedScale(text, {value: figure.value, hasSign, at, next: last.next});
};

/** The second end of a range whose scale is given once: "150 to *180 °C*". */
const readRangeEnd = (text: HeatText, at: number, first: Degrees): Degrees | null => {
  if (first.scale || !joinsRange(text.tokens, at, first.next, text.words)) return null;
  const last = readDegrees(text, afterJoin(text.tokens, first.next, text.words));
  if (!last || (first.hasSign && !last.hasSign && !last.scale)) return null;
  const [from, to] = [first.figure.value, last.figure.value];
  // A mark or an "or" may as well join two scales, so its ends have to be closer.
  const join = text.tokens[first.next];
  const isSpelledOut = join?.kind === 'word' && !text.words.or.has(join.text);
  const widest = Math.min(from, to) / (isSpelledOut ? 1 : 2);
  return Math.abs(to - from) <= Math.max(5, widest) ? last : null;
};

/** The figure in brackets or after a slash that may say the one before it again. */
const readTwin = (text: HeatText, {next}: Degrees): Degrees | null =>
  /^[/(]$/.test(textAt(text.tokens, next)) ? readDegrees(text, next + 1) : null;

/** The scale of the first figure of "350/180C", which the second one gives away. */
const scaleFromTwin = (text: HeatText, first: Degrees): Scale | null => {
  const twin = readTwin(text, first);
  if (!twin?.scale || first.figure.value < 50) return null;
  const scale = twin.scale === 'C' ? 'F' : 'C';
  const gap = toCelsius(first.figure.value, scale) - toCelsius(twin.figure.value, twin.scale);
  return Math.abs(gap) <= 10 ? scale : null;
};

/** Null also where the twin shows that the scale is mistyped: "350 °C (175 °C)". */
const scaleOf = (text: HeatText, at: number, first: Degrees, last: Degrees): Scale | null => {
  const implied = scaleFromTwin(text, first);
  if (!implied) return ownScale(text, at, last);
  return (first.scale ?? implied) === implied ? implied : null;
};

/** The reading that starts at `at`, if one does, and the index to go on from. */
const readAt = (text: HeatText, at: number): [HeatReading | null, number] => {
  const first = isDialSetting(text.tokens, at, text.words) ? null : readDegrees(text, at);
  if (!first) return [null, at + 1];
  const end = readRangeEnd(text, at, first);
  const last = end ?? first;
  if (isDifference(text, last.figure.value, [at, last.next])) {
    // The same difference in the other scale is at most 1.8 times as large.
    const twin = readTwin(text, last);
    return [null, (twin && twin.figure.value <= 2 * last.figure.value ? twin : last).next];
  }
  const scale = scaleOf(text, at, first, last);
  if (!scale) return [null, at + 1];
  const figures: HeatReading['figures'] = end ? [first.figure, end.figure] : [first.figure];
  const isGuess = !last.scale && !scaleFromTwin(text, first);
  return [{figures, scale, isGuess, ...rangeOf(text.tokens, at, last.next)}, last.next];
};

export const findHeatReadings = (written: string, language: Language): HeatReading[] => {
  const text = {tokens: tokenize(written), words: heatVocabulary(language)};
  const readings: HeatReading[] = [];
  let at = 0;
  while (at < text.tokens.length) {
    const [reading, next] = readAt(text, at);
    if (reading) readings.push(reading);
    at = next;
  }
  return readings;
};
