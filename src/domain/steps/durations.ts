import type {Language} from '../language';
import {afterJoin, isDialSetting, joinsRange} from './commonWords';
import {readCount} from './counts';
import {HOUR, readTimeSpan, readUnitlessEnd, type TimeSpan} from './timeSpans';
import {timeText, type TimeText} from './timeVocabulary';
import {isAttached, rangeOf, textAt, tokenize, type TextRange} from './tokens';

export interface Duration extends TextRange {
  /** The length, or the upper bound of a range. */
  seconds: number;
  /** The lower bound of a range. */
  fromSeconds: number | null;
  /** It only refers to the time before it. */
  isRepeat: boolean;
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

/** "2 minute steaks", "the 5-minute rice" */
const isName = ({tokens, words}: TimeText, {next}: TimeSpan): boolean => {
  const following = textAt(tokens, next);
  if (words.notBefore.has(following)) return true;
  const isAdjective =
    textAt(tokens, next - 2) === '-' &&
    isAttached(tokens, next - 1) &&
    /^(?:second|minute|hour)$/.test(textAt(tokens, next - 1)) &&
    tokens[next]?.kind === 'word';
  const isActivity = (word: string): boolean =>
    words.activities.has(word) || /^(?!pudding|dressing|icing|frosting)\w+ing$/.test(word);
  return isAdjective && ![following, textAt(tokens, next + 1)].some(isActivity);
};

/** Whether the time at `at` opens the next sentence, only to say that the one before it is over. */
const looksBack = ({tokens, words}: TimeText, from: number, at: number, next: number): boolean => {
  const wordsIn = (first: number, end: number): string[] =>
    tokens.slice(first, end).map(({text}) => text);
  const opening = from + wordsIn(from, at).indexOf('.') + 1;
  return (
    opening > from &&
    at - opening <= 3 &&
    wordsIn(opening, at).some((word) => words.after.has(word)) &&
    !wordsIn(opening, next + 1).some((word) => words.more.has(word))
  );
};

/** Every stated length of time, however long, in order. */
export const findLengthsOfTime = (text: string, language: Language): Duration[] => {
  const source = timeText(tokenize(text), language);
  const {tokens} = source;
  const durations: Duration[] = [];
  let previousEnd = 0;
  let at = 0;
  while (at < tokens.length) {
    const span = readDuration(source, at);
    if (!span) {
      at += 1;
      continue;
    }
    const seconds = Math.round(span.seconds);
    if (span.seconds >= 1 && Number.isSafeInteger(seconds) && !isName(source, span)) {
      const fromSeconds = span.fromSeconds ? Math.round(span.fromSeconds) : null;
      const isRepeat =
        seconds === durations[durations.length - 1]?.seconds &&
        looksBack(source, previousEnd, at, span.next);
      durations.push({seconds, fromSeconds, isRepeat, ...rangeOf(tokens, at, span.next)});
      previousEnd = span.next;
    }
    at = span.next;
  }
  return durations;
};

/** Every length of time in the text that a timer can count, in order. */
export const findDurations = (text: string, language: Language): Duration[] =>
  findLengthsOfTime(text, language).filter(
    ({seconds, isRepeat}) => seconds <= LONGEST_TIMER && !isRepeat,
  );
