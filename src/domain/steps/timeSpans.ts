import {joinsRange} from './commonWords';
import {readAddedFraction, readCount, skipFillers, type Count} from './counts';
import type {TimeText} from './timeVocabulary';
import {isAttached, isElided, textAt} from './tokens';

const MINUTE = 60;
export const HOUR = 3600;

/** One length of time, such as "10 minutes" or "1 h 30". */
export interface TimeSpan {
  seconds: number;
  /** Set where the number itself is a range, as "25/30" is. */
  fromSeconds: number | null;
  /** The length of its first unit, in seconds. */
  unit: number;
  /** The index of the token after it. */
  next: number;
}

interface TimeUnit {
  seconds: number;
  isPlural: boolean;
  next: number;
}

const DECIMAL_ENDINGS = new Set(['0', '5', '25', '50', '75']);
/** Nobody times "20 minutes and a half", so there the half belongs to the next words. */
const MOST_MINUTES_WITH_A_PART = 10;

const readUnit = ({tokens, words}: TimeText, at: number): TimeUnit | null => {
  const word = textAt(tokens, at);
  const named = words.units.get(word);
  if (named) return {seconds: named, isPlural: word.endsWith('s'), next: at + 1};

  const symbol = words.symbols.get(word);
  if (!symbol || isElided(tokens, at)) return null;
  const previous = textAt(tokens, at - 1);
  const isLooseQuote = tokens[at]?.kind === 'mark' && !isAttached(tokens, at);
  // "The 1920s" is a decade.
  const isDecade = symbol === 1 && isAttached(tokens, at) && Number(previous) > MINUTE;
  const followsLink = symbol === HOUR && words.links.has(previous) && !words.articles.has(previous);
  const followsCount = /[\d¼-¾]$/.test(previous) || followsLink;
  if (!followsCount || isLooseQuote || isDecade) return null;
  // Two apostrophes stand for the sign of seconds.
  return word === "'" && textAt(tokens, at + 1) === "'"
    ? {seconds: 1, isPlural: false, next: at + 2}
    : {seconds: symbol, isPlural: false, next: at + 1};
};

/** The lower and upper values of a count, now that its unit is known. */
const boundsOf = ({value, pair, next}: Count, unit: TimeUnit): [number | null, number] => {
  // Only a fraction takes a linking word: "3/4 d'heure".
  if (!pair || (value < 1 && unit.seconds === HOUR && unit.next > next + 1)) return [null, value];
  const {left, mark} = pair;
  const right = Number(pair.right);
  const asRange: [number | null, number] = [left < right ? left : null, right];
  if (mark === '/') {
    // "11/2 hours" has lost the space after its 1.
    if (left > 10 && left % 10 === 1 && [2, 4].includes(right))
      return [null, (left - 1) / 10 + 1 / right];
    const isFraction =
      unit.seconds === HOUR
        ? ['1/2', '1/3', '1/4'].includes(`${left}/${right}`) || (value === 0.75 && !unit.isPlural)
        : value === 0.5 && left === 1 && !unit.isPlural;
    return isFraction ? [null, value] : asRange;
  }
  if (mark !== ':' && DECIMAL_ENDINGS.has(pair.right)) return [null, value];
  // "1:30 hours" and "1.30 h" are written as a clock is; "10,15 minutes" is a range.
  const isClock = mark === ':' || unit.seconds === HOUR || (right === 30 && left < 10);
  if (isClock && pair.right.length === 2 && right < 60) return [null, left + right / 60];
  return mark === '.' && left < MOST_MINUTES_WITH_A_PART ? [null, value] : asRange;
};

const readCountAndUnit = (text: TimeText, at: number): TimeSpan | null => {
  const count = readCount(text, at);
  const unit = count && readUnit(text, skipFillers(text, count));
  if (!count || !unit || (count.form === 'article' && unit.seconds === 1)) return null;
  const [lower, upper] = boundsOf(count, unit);
  return {
    seconds: upper * unit.seconds,
    fromSeconds: lower === null ? null : lower * unit.seconds,
    unit: unit.seconds,
    next: unit.next,
  };
};

/** Whether the token at `at` shows that the number before it is not part of a time. */
const claimsNumber = (text: TimeText, at: number): boolean => {
  const word = textAt(text.tokens, at);
  return text.words.degreeWords.has(word) || text.words.measures.has(word) || !!readUnit(text, at);
};

const extended = (span: TimeSpan, seconds: number, next: number): TimeSpan => ({
  ...span,
  seconds: span.seconds + seconds,
  next,
});

/** "an hour *and a half*", "1 h *1/2*" */
const withFraction = (text: TimeText, span: TimeSpan): TimeSpan | null => {
  // "une heure trois quarts" needs no "et".
  const inWords = span.unit === HOUR ? readCount(text, span.next) : null;
  const isQuarters = inWords?.form === 'part' && [0.25, 0.75].includes(inWords.value);
  const fraction = isQuarters ? inWords : readAddedFraction(text, span.next);
  if (!fraction || claimsNumber(text, fraction.next)) return null;
  if (readUnit(text, skipFillers(text, fraction))) return null;
  if (span.unit === MINUTE && span.seconds > MOST_MINUTES_WITH_A_PART * MINUTE) return null;
  return extended(span, fraction.value * span.unit, fraction.next);
};

/** "1 hr *and 15 mins*", "1 min *30 secs*" */
const withSmallerUnit = (text: TimeText, span: TimeSpan): TimeSpan | null => {
  const {tokens, words} = text;
  const join = textAt(tokens, span.next);
  const isAbbreviated = textAt(tokens, span.next - 1).length <= 3;
  const isPause = join === ',' || (join === '.' && isAbbreviated);
  const rest = readCountAndUnit(text, isPause || words.and.has(join) ? span.next + 1 : span.next);
  if (!rest || rest.unit * 60 !== span.unit || rest.seconds >= span.unit) return null;
  if (isPause && words.before.has(textAt(tokens, rest.next))) return null;
  return extended(span, rest.seconds, rest.next);
};

/** "1 hour *10-15 minutes*" */
const withSmallerRange = (text: TimeText, span: TimeSpan): TimeSpan | null => {
  const {tokens, words} = text;
  const at = words.and.has(textAt(tokens, span.next)) ? span.next + 1 : span.next;
  const lower = readCount(text, at);
  if (!lower || !joinsRange(tokens, at, lower.next, words)) return null;
  const upper = readCountAndUnit(text, lower.next + 1);
  if (!upper || upper.unit * 60 !== span.unit || upper.seconds >= span.unit) return null;
  const from = lower.value * upper.unit;
  if (from >= upper.seconds) return null;
  return {...extended(span, upper.seconds, upper.next), fromSeconds: span.seconds + from};
};

/** "1 h *30*", "une heure *trente*", "2 min *30*" */
const withBareNumber = (text: TimeText, span: TimeSpan): TimeSpan | null => {
  const {tokens} = text;
  const isDigits = tokens[span.next]?.kind === 'digits';
  const count = isDigits
    ? {value: Number(textAt(tokens, span.next)), next: span.next + 1}
    : readCount(text, span.next);
  if (!count || count.value >= 60 || claimsNumber(text, count.next)) return null;
  const hasTwoDigits = isDigits && textAt(tokens, span.next).length === 2;
  const isRound =
    span.unit === HOUR
      ? count.value % 5 === 0 && (!isDigits || hasTwoDigits)
      : count.value % 15 === 0 && span.seconds <= MOST_MINUTES_WITH_A_PART * MINUTE;
  // Any other single digit there is a footnote.
  const isClock = isAttached(tokens, span.next) && (hasTwoDigits || count.value === 5);
  return isRound || isClock ? extended(span, (count.value * span.unit) / 60, count.next) : null;
};

export const readTimeSpan = (text: TimeText, at: number): TimeSpan | null => {
  const span = readCountAndUnit(text, at);
  if (!span) {
    // "hora y media" leaves its one unsaid.
    const unit = readUnit(text, at);
    if (!unit || unit.isPlural || !text.words.and.has(textAt(text.tokens, unit.next))) return null;
    const {seconds, next} = unit;
    const one = {seconds, fromSeconds: null, unit: seconds, next};
    return withFraction(text, one) ?? (seconds === HOUR ? withSmallerUnit(text, one) : null);
  }
  if (span.unit === 1 || span.seconds % span.unit !== 0) return span;
  return (
    withFraction(text, span) ??
    withSmallerUnit(text, span) ??
    withSmallerRange(text, span) ??
    withBareNumber(text, span) ??
    span
  );
};

/** "a minute or *two*": a last number that borrows the unit before it. */
export const readUnitlessEnd = (text: TimeText, at: number, first: TimeSpan): TimeSpan | null => {
  const count = readCount(text, at);
  const nextWhole = Math.floor(first.seconds / first.unit) + 1;
  if (count?.value !== nextWhole || claimsNumber(text, count.next)) return null;
  return {...first, seconds: count.value * first.unit, next: count.next};
};
