import type {Language} from '../language';
import {afterJoin, isDialSetting, joinsRange} from './commonWords';
import {readCount} from './counts';
import {HOUR, readTimeSpan, readUnitlessEnd, type TimeSpan} from './timeSpans';
import {timeText, type TimeText} from './timeVocabulary';
import {rangeOf, textAt, tokenize, type TextRange} from './tokens';

export interface Duration extends TextRange {
  /** The length, or the upper bound of a range. */
  seconds: number;
  /** The lower bound of a range. */
  fromSeconds: number | null;
}

const LONGEST_TIMER = 12 * HOUR;
/** Two numbers further apart are not one range: "serves 2 - 45 minutes". */
const WIDEST_RANGE_RATIO = 12;

const asRange = (fromSeconds: number, upper: TimeSpan | null): TimeSpan | null =>
  upper && fromSeconds < upper.seconds && upper.seconds <= fromSeconds * WIDEST_RANGE_RATIO
    ? {...upper, fromSeconds}
    : null;

/** "50 mins - 1 hr", "a minute or two" */
const readRangeFromSpan = (text: TimeText, at: number, first: TimeSpan): TimeSpan | null => {
  const {tokens, words} = text;
  const isAbbreviated =
    textAt(tokens, first.next) === '.' && textAt(tokens, first.next - 1).length <= 4;
  const joinAt = isAbbreviated ? first.next + 1 : first.next;
  if (!joinsRange(tokens, at, joinAt, words)) return null;
  const mayBorrowUnit = !words.to.has(textAt(tokens, joinAt));
  const upper =
    readTimeSpan(text, joinAt + 1) ??
    (mayBorrowUnit ? readUnitlessEnd(text, joinAt + 1, first) : null);
  return asRange(first.seconds, upper);
};

/** "8–10 min", "entre 1 et 1 h 30" */
const readRangeFromCount = (text: TimeText, at: number): TimeSpan | null => {
  const count = readCount(text, at);
  if (!count || !joinsRange(text.tokens, at, count.next, text.words)) return null;
  const upper = readTimeSpan(text, afterJoin(text.tokens, count.next, text.words));
  if (!upper) return null;
  // "1 to 1/2 hours" has lost a digit, and its half hour would be far too short.
  const isMistyped =
    count.value === 1 && upper.seconds < upper.unit && text.tokens[count.next]?.kind === 'word';
  return isMistyped ? {...upper, seconds: 0} : asRange(count.value * upper.unit, upper);
};

const readDuration = (text: TimeText, at: number): TimeSpan | null => {
  const {tokens, words} = text;
  const after = textAt(tokens, at + 1);
  const hasUnit = words.units.has(after) || words.symbols.has(after);
  if (!hasUnit && isDialSetting(tokens, at, words)) return null;
  const first = readTimeSpan(text, at);
  return first ? (readRangeFromSpan(text, at, first) ?? first) : readRangeFromCount(text, at);
};

/** Every stated length of time, however long, in order. */
export const findLengthsOfTime = (text: string, language: Language): Duration[] => {
  const source = timeText(tokenize(text), language);
  const {tokens, words} = source;
  const durations: Duration[] = [];
  let at = 0;
  while (at < tokens.length) {
    const span = readDuration(source, at);
    if (!span) {
      at += 1;
      continue;
    }
    const seconds = Math.round(span.seconds);
    const isName = words.notBefore.has(textAt(tokens, span.next));
    if (span.seconds >= 1 && Number.isSafeInteger(seconds) && !isName) {
      const fromSeconds = span.fromSeconds ? Math.round(span.fromSeconds) : null;
      durations.push({seconds, fromSeconds, ...rangeOf(tokens, at, span.next)});
    }
    at = span.next;
  }
  return durations;
};

/** Every length of time in the text that a timer can count, in order. */
export const findDurations = (text: string, language: Language): Duration[] =>
  findLengthsOfTime(text, language).filter(({seconds}) => seconds <= LONGEST_TIMER);
