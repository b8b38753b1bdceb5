import {wordsNear, type HeatText} from './heatVocabulary';
import type {Scale} from './scales';
import {textAt} from './tokens';

/** A figure that names no scale, in the tokens from `at` up to `next`. */
interface UnscaledFigure {
  value: number;
  hasSign: boolean;
  at: number;
  next: number;
}

/** Below this, a "C" is a cup or a spoon and a "°" marks an ordinal. */
export const LOWEST_UNMARKED = 25;
const HOTTEST_OVEN_CELSIUS = 300;
const TURNS = new Set([45, 90, 180, 360]);
/** Each is both a low American oven and a hot European one. */
const OVENS_IN_BOTH_SCALES = new Set([225, 250]);

/** "oven to 180", "160 fan": a round oven figure with no sign at all. */
const isBareOvenFigure = (
  {tokens, words}: HeatText,
  {value, at, next}: UnscaledFigure,
): boolean => {
  const after = textAt(tokens, next);
  if (value < 100 || value > 550 || value % 5 !== 0) return false;
  if (words.measures.has(after) || words.timeUnits.has(after)) return false;
  const before = wordsNear(tokens, at, -6);
  const [previous = ''] = before;
  if (words.settings.has(after) || words.settings.has(previous)) return true;
  return words.prepositions.has(previous) && before.some((word) => words.ovens.has(word));
};

/** Whether degrees are about heat, and not an angle, a strength or an ordinal. */
const isAboutHeat = ({tokens, words}: HeatText, {value, at, next}: UnscaledFigure): boolean => {
  const before = wordsNear(tokens, at, -7);
  if (value < LOWEST_UNMARKED && !words.prepositions.has(before[0] ?? '')) return false;
  const around = [...before.slice(0, TURNS.has(value) ? 7 : 3), ...wordsNear(tokens, next - 1, 2)];
  if (value <= 100 && around.some((word) => words.otherDegrees.has(word))) return false;
  if (!TURNS.has(value)) return true;
  // "Turn the oven to 180°" is heat, and "turn the pan in the oven 180°" is not.
  const isSetting = words.prepositions.has(before[0] ?? '');
  const clue = before.find((word) => words.turns.has(word) || (isSetting && words.ovens.has(word)));
  return clue === undefined || !words.turns.has(clue);
};

const likelyScale = ({tokens, words}: HeatText, {value, at}: UnscaledFigure): Scale | null => {
  if (!words.scaleHints) return value > HOTTEST_OVEN_CELSIUS ? 'F' : 'C';
  if (value > 250) return 'F';

  const {gentle, baking, frying, inside, doubtful} = words.scaleHints;
  const near = [...wordsNear(tokens, at, -14), ...wordsNear(tokens, at, 8)];
  const mentions = (hints: Set<string>): boolean => near.some((word) => hints.has(word));
  const celsius = mentions(doubtful) ? null : 'C';
  if (value <= 60) return celsius;

  const clue = near.find((word) => gentle.has(word) || baking.has(word));
  const isFrying = mentions(frying) && !mentions(inside);
  if (!isFrying && clue !== undefined && gentle.has(clue)) return value > 100 ? 'F' : null;
  const isFierce = isFrying || clue !== undefined;
  return isFierce && value >= 140 && !OVENS_IN_BOTH_SCALES.has(value) ? celsius : null;
};

/** Null if the figure is no temperature, or if both scales would make sense. */
export const unnamedScale = (text: HeatText, figure: UnscaledFigure): Scale | null =>
  (figure.hasSign ? isAboutHeat : isBareOvenFigure)(text, figure)
    ? likelyScale(text, figure)
    : null;

/** Americans set an oven in steps of 25°, so these are not theirs. */
const isEuropeanOven = (value: number): boolean => value > 150 && value < 250 && value % 25 !== 0;

/** Whether a guessed scale is likely enough to convert, given that of the recipe's other units. */
export const isLikely = (value: number, guess: Scale, recipeScale: Scale | null): boolean => {
  if (guess === recipeScale) return true;
  return guess === 'C' ? isEuropeanOven(value) : value > 250 || recipeScale === null;
};
