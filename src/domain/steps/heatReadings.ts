import type {Language} from '../language';
import {commonVocabulary, isDialSetting, joinsRange, type CommonVocabulary} from './commonWords';
import {toCelsius, type Scale} from './scales';
import {
  isAttached,
  isElided,
  rangeOf,
  textAt,
  tokenize,
  type TextRange,
  type Token,
} from './tokens';
import {HEAT_WORDS, type HeatWords} from './words/heat';
import {perLanguage, wordSet} from './wordTables';

interface Figure extends TextRange {
  value: number;
}

/** One temperature as written, or one range of them: "180 °C", "150–180 °C". */
export interface HeatReading extends TextRange {
  figures: [Figure] | [Figure, Figure];
  scale: Scale;
}

type HeatVocabulary = Record<
  Exclude<keyof HeatWords, 'scaleHints' | 'restatements'>,
  Set<string>
> & {
  scaleHints?: Record<'gentle' | 'frying', Set<string>>;
};

interface HeatText {
  tokens: Token[];
  words: HeatVocabulary & CommonVocabulary;
}

/** A number, and the degree sign and scale after it, if any. */
interface Degrees {
  figure: Figure;
  hasSign: boolean;
  scale: Scale | null;
  next: number;
}

const heatVocabulary = perLanguage(HEAT_WORDS, ({scaleHints, ...words}): HeatVocabulary => ({
  degrees: wordSet(`${words.degrees} °`),
  celsius: wordSet(`${words.celsius} c oc ℃`),
  fahrenheit: wordSet(`${words.fahrenheit} f ℉`),
  ovens: wordSet(words.ovens),
  prepositions: wordSet(words.prepositions),
  settings: wordSet(words.settings),
  otherDegrees: wordSet(words.otherDegrees),
  turns: wordSet(words.turns),
  scaleHints: scaleHints && {
    gentle: wordSet(scaleHints.gentle),
    frying: wordSet(scaleHints.frying),
  },
}));

const TURNS = new Set([45, 90, 180, 360]);
const SENTENCE_ENDS = new Set([...'.!?;\n']);
/** Below this, a "C" is a cup or a spoon and a "°" marks an ordinal. */
const LOWEST_UNMARKED = 25;
const HOTTEST_OVEN_CELSIUS = 300;

/** The words of the same sentence on one side of `at`, nearest first. */
const wordsNear = (tokens: Token[], at: number, reach: number): string[] => {
  const near: string[] = [];
  for (let step = 1; step <= Math.abs(reach); step += 1) {
    const word = textAt(tokens, at + step * Math.sign(reach));
    if (SENTENCE_ENDS.has(word)) break;
    near.push(word);
  }
  return near;
};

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
    Number(textAt(tokens, at + 1)) <= 40;
  const digitsAt = isNegative ? at + 1 : at;
  if (!/^\d{1,3}$/.test(textAt(tokens, digitsAt))) return null;
  const hasDecimal =
    /^[.,]\d$/.test(textAt(tokens, digitsAt + 1) + textAt(tokens, digitsAt + 2)) &&
    isAttached(tokens, digitsAt + 2);
  let next = digitsAt + (hasDecimal ? 3 : 1);
  const written = tokens.slice(at, next).map((token) => token.text);
  const figure = {value: Number(written.join('').replace(',', '.')), ...rangeOf(tokens, at, next)};

  const signAt = next;
  // "350-degree", "180*C", "350 deg. F", "180º grados"
  if (textAt(tokens, next) === '-' && words.degrees.has(textAt(tokens, next + 1))) next += 1;
  if (/^[*'o]$/.test(textAt(tokens, next)) && scaleAt(text, next + 1)) next += 1;
  while (next < signAt + 2 && words.degrees.has(textAt(tokens, next))) next += 1;
  const hasSign = next > signAt;
  if (hasSign && textAt(tokens, next) === '.' && /^[cf]$/.test(textAt(tokens, next + 1))) {
    if (scaleAt(text, next + 1)) next += 1;
  }
  const scale = scaleAt(text, next);
  if (scale) next += 1;
  // "180C°"
  const hasLateSign = scale !== null && textAt(tokens, next) === '°';
  return {figure, hasSign: hasSign || hasLateSign, scale, next: hasLateSign ? next + 1 : next};
};

/** "oven to 180", "160 fan": a round oven figure with no sign at all. */
const isBareOvenFigure = ({tokens, words}: HeatText, at: number, last: Degrees): boolean => {
  const {value} = last.figure;
  const after = textAt(tokens, last.next);
  if (value < 100 || value > 550 || value % 5 !== 0) return false;
  if (words.measures.has(after) || /^(min|mn|se[cg])/.test(after)) return false;
  const before = wordsNear(tokens, at, -5);
  const [previous = ''] = before;
  if (words.settings.has(after) || words.settings.has(previous)) return true;
  return words.prepositions.has(previous) && before.some((word) => words.ovens.has(word));
};

/** Whether degrees with no scale are about heat, and not an angle, a strength or an ordinal. */
const isAboutHeat = ({tokens, words}: HeatText, at: number, last: Degrees): boolean => {
  const {value} = last.figure;
  const before = wordsNear(tokens, at, -7);
  if (value < LOWEST_UNMARKED && !words.prepositions.has(before[0] ?? '')) return false;
  const around = [...before.slice(0, 3), ...wordsNear(tokens, last.next - 1, 2)];
  if (value <= 100 && around.some((word) => words.otherDegrees.has(word))) return false;
  const clue = before.find((word) => words.ovens.has(word) || words.turns.has(word));
  return !(TURNS.has(value) && clue !== undefined && words.turns.has(clue));
};

/** The scale of a value that names none, or null where both would make sense. */
const guessScale = ({tokens, words}: HeatText, at: number, value: number): Scale | null => {
  const hints = words.scaleHints;
  if (!hints) return value > HOTTEST_OVEN_CELSIUS ? 'F' : 'C';
  if (value > 250) return 'F';
  const near = [...wordsNear(tokens, at, -12), ...wordsNear(tokens, at, 8)];
  const has = (list: Set<string>): boolean => near.some((word) => list.has(word));
  if (has(words.settings)) return 'C';
  const isOven = wordsNear(tokens, at, -4).some((word) => /^(oven|bake)$/.test(word));
  if (has(hints.gentle) && !has(hints.frying) && !isOven && value > 100) return 'F';
  // 225 and 250 are both a low American oven and a hot European one.
  return value <= 60 || (value >= 140 && value !== 225 && value !== 250) ? 'C' : null;
};

const scaleOf = (text: HeatText, at: number, last: Degrees): Scale | null => {
  const {figure, hasSign, scale} = last;
  if (scale) {
    const isLoneLetter = !hasSign && /^[cf]$/.test(textAt(text.tokens, last.next - 1));
    return isLoneLetter && figure.value >= 0 && figure.value < LOWEST_UNMARKED ? null : scale;
  }
  const isHeat = hasSign ? isAboutHeat(text, at, last) : isBareOvenFigure(text, at, last);
  return isHeat ? guessScale(text, at, figure.value) : null;
};

/** The second end of a range whose scale is given once: "150 to *180 °C*". */
const readRangeEnd = (text: HeatText, at: number, first: Degrees): Degrees | null => {
  if (first.scale || !joinsRange(text.tokens, at, first.next, text.words)) return null;
  const last = readDegrees(text, first.next + 1);
  if (!last || (first.hasSign && !last.hasSign && !last.scale)) return null;
  const [from, to] = [first.figure.value, last.figure.value];
  return Math.abs(to - from) <= Math.max(5, Math.min(from, to) / 2) ? last : null;
};

/** The scale of the first figure of "350/180C", which the second one gives away. */
const scaleFromTwin = (text: HeatText, first: Degrees): Scale | null => {
  if (first.scale || !/^[/(]$/.test(textAt(text.tokens, first.next))) return null;
  const twin = readDegrees(text, first.next + 1);
  if (!twin?.scale || first.figure.value < 50) return null;
  const scale = twin.scale === 'C' ? 'F' : 'C';
  const gap = toCelsius(first.figure.value, scale) - toCelsius(twin.figure.value, twin.scale);
  return Math.abs(gap) <= 10 ? scale : null;
};

export const findHeatReadings = (written: string, language: Language): HeatReading[] => {
  const tokens = tokenize(written);
  const text = {tokens, words: {...commonVocabulary(language), ...heatVocabulary(language)}};
  const readings: HeatReading[] = [];
  let at = 0;
  while (at < tokens.length) {
    const first = isDialSetting(tokens, at, text.words) ? null : readDegrees(text, at);
    const end = first && readRangeEnd(text, at, first);
    const last = end ?? first;
    const scale = first && last && (scaleFromTwin(text, first) ?? scaleOf(text, at, last));
    if (!scale) {
      at += 1;
      continue;
    }
    const figures: HeatReading['figures'] = end ? [first.figure, end.figure] : [first.figure];
    readings.push({figures, scale, ...rangeOf(tokens, at, last.next)});
    at = last.next;
  }
  return readings;
};
