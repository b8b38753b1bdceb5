import {speakAmounts} from '../amounts/spokenAmounts';
import type {Language} from '../language';
import {commonVocabulary} from './commonWords';
import {findLengthsOfTime, type Duration} from './durations';
import {applyEdits, type Edit} from './edits';
import {findHeatReadings, type HeatReading} from './heatReadings';
import {timeText, type TimeText} from './timeVocabulary';
import {tokenize, type Token} from './tokens';
import {SPEECH_WORDS, type SpokenUnit} from './words/speech';

interface TimePart {
  count: number;
  unit: SpokenUnit;
}

/** A voice reads the slashes of "180 °C/160 °C fan/gas 4" aloud; a pause is what they mean. */
const LIST_SLASH = /(?<=[\p{L})]) ?\/ ?(?=[\p{L}\d])/gu;

/** A range keeps the author's "or" or "and"; a dash becomes "to". */
const rangeWord = (tokens: Token[], language: Language): string => {
  const {and, or, to} = commonVocabulary(language);
  if (tokens.some(({text}) => to.has(text))) return SPEECH_WORDS[language].to;
  const join = tokens.find(({text}) => or.has(text)) ?? tokens.find(({text}) => and.has(text));
  return join?.text ?? SPEECH_WORDS[language].to;
};

const timeParts = (seconds: number, language: Language): TimePart[] => {
  let left = seconds;
  return SPEECH_WORDS[language].units.flatMap((unit) => {
    const count = Math.floor(left / unit.seconds);
    left -= count * unit.seconds;
    return count > 0 ? [{count, unit}] : [];
  });
};

const partWords = ({count, unit}: TimePart): string[] =>
  count === 1 ? unit.one : [String(count), unit.other];

/** Whether a voice can read it as it stands, as it can "10 minutes" or "half an hour". */
const isSpelledOut = ({tokens, words}: TimeText, language: Language): boolean => {
  const names = SPEECH_WORDS[language].units.flatMap(({one, other}) => [one[1], other]);
  return tokens.every(({text, kind}, at) => {
    if (kind === 'mark') return /[-']/.test(text) && tokens[at + 1]?.kind === 'word';
    return names.includes(text) || !(words.units.has(text) || words.symbols.has(text));
  });
};

const spokenDuration = (written: string, duration: Duration, language: Language): string => {
  const source = timeText(tokenize(written), language);
  if (isSpelledOut(source, language)) return written;

  const upper = timeParts(duration.seconds, language);
  const lower = timeParts(duration.fromSeconds ?? 0, language);
  // "2-3 more minutes" keeps its "more".
  const fillers = source.tokens
    .filter(({text, kind}) => kind === 'word' && text.length > 3 && source.words.fillers.has(text))
    .map(({start, end}) => written.slice(start, end));
  const [count = '', ...rest] = upper.flatMap(partWords);
  const sharesUnit = lower.length === 1 && upper.length === 1 && lower[0]?.unit === upper[0]?.unit;
  const from = lower.flatMap(partWords).slice(0, sharesUnit ? 1 : undefined);
  const join = from.length > 0 ? [rangeWord(source.tokens, language)] : [];
  return [...from, ...join, count, ...fillers, ...rest].join(' ');
};

const spokenHeat = (text: string, {figures, scale}: HeatReading, language: Language): string => {
  const {minus, degrees} = SPEECH_WORDS[language];
  const [first, last] = figures;
  const join = rangeWord(tokenize(text.slice(first.end, last?.start ?? first.end)), language);
  const values = figures.map(({start, end}) => text.slice(start, end).replace(/^\D/, `${minus} `));
  return `${values.join(` ${join} `)} ${degrees[scale]}`;
};

/** Shown text, rewritten so that a voice says its times, temperatures and amounts as words. */
export const spokenText = (text: string, language: Language): string => {
  const times = findLengthsOfTime(text, language).map((duration): Edit => {
    const {start, end} = duration;
    return {start, end, text: spokenDuration(text.slice(start, end), duration, language)};
  });
  const heats = findHeatReadings(text, language).map(({start, end, ...reading}): Edit => {
    // "fan180°C" has no space of its own.
    const space = /\p{L}/u.test(text.charAt(start - 1)) ? ' ' : '';
    return {start, end, text: space + spokenHeat(text, {start, end, ...reading}, language)};
  });
  const expanded = SPEECH_WORDS[language].expansions.reduce(
    (spoken, [abbreviation, word]) => spoken.replace(abbreviation, word),
    applyEdits(text, [...times, ...heats]),
  );
  return speakAmounts(expanded, language).replace(LIST_SLASH, ', ');
};
