import {speakAmounts} from '../amounts/spokenAmounts';
import type {Language} from '../language';
import {commonVocabulary} from './commonWords';
import {findLengthsOfTime, type Duration} from './durations';
import {applyEdits, wordEdit} from './edits';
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

/** A time in words needs only its unit spelled out: "another min". */
const withFullUnit = (
  written: string,
  {tokens, words}: TimeText,
  {seconds}: Duration,
  language: Language,
): string => {
  const last = tokens[tokens.length - 1];
  const unitSeconds = words.units.get(last?.text ?? '');
  const unit = SPEECH_WORDS[language].units.find((one) => one.seconds === unitSeconds);
  if (!last || !unit || last.text.length >= unit.one[1].length) return written;
  return written.slice(0, last.start) + (seconds > unit.seconds ? unit.other : unit.one[1]);
};

/** Whether a voice can read it as it stands, as it can "10 minutes" or "20-second". */
const isSpelledOut = ({tokens, words}: TimeText, language: Language): boolean => {
  const names = SPEECH_WORDS[language].units.flatMap(({one, other}) => [one[1], other]);
  return tokens.every(({text, kind}, at) => {
    if (kind === 'mark') return text === '-' && tokens[at + 1]?.kind === 'word';
    return names.includes(text) || !(words.units.has(text) || words.symbols.has(text));
  });
};

const spokenDuration = (text: string, duration: Duration, language: Language): string => {
  const written = text.slice(duration.start, duration.end);
  const source = timeText(tokenize(written), language);
  if (!/\p{N}/u.test(written)) return withFullUnit(written, source, duration, language);
  if (isSpelledOut(source, language)) return written;

  const upper = timeParts(duration.seconds, language);
  const lower = timeParts(duration.fromSeconds ?? 0, language);
  // "2-3 more minutes" keeps its "more".
  const fillers = source.tokens
    .filter((token) => token.text.length > 3 && source.words.fillers.has(token.text))
    .map(({start, end}) => written.slice(start, end));
  const [count = '', ...rest] = upper.flatMap(partWords);
  const sharesUnit = lower.length === 1 && upper.length === 1 && lower[0]?.unit === upper[0]?.unit;
  const from = lower.flatMap(partWords).slice(0, sharesUnit ? 1 : undefined);
  const join = from.length > 0 ? [rangeWord(source.tokens, language)] : [];
  return [...from, ...join, count, ...fillers, ...rest].join(' ');
};

const spokenHeat = (
  text: string,
  {figures, scale, isGuess}: HeatReading,
  language: Language,
): string => {
  const {minus, degrees} = SPEECH_WORDS[language];
  const [first, last] = figures;
  const join = rangeWord(tokenize(text.slice(first.end, last?.start ?? first.end)), language);
  const values = figures.map(({start, end}) => text.slice(start, end).replace(/^\D/, `${minus} `));
  return `${values.join(` ${join} `)} ${degrees[isGuess ? 'unnamed' : scale]}`;
};

/** Shown text, rewritten so that a voice says its times, temperatures and amounts as words. */
export const spokenText = (text: string, language: Language): string => {
  const times = findLengthsOfTime(text, language).map((duration) =>
    wordEdit(text, duration, spokenDuration(text, duration, language)),
  );
  const heats = findHeatReadings(text, language).map((reading) =>
    wordEdit(text, reading, spokenHeat(text, reading, language)),
  );
  const expanded = SPEECH_WORDS[language].expansions.reduce(
    (spoken, [abbreviation, word]) => spoken.replace(abbreviation, word),
    applyEdits(text, [...times, ...heats]),
  );
  return speakAmounts(expanded, language).replace(LIST_SLASH, ', ');
};
