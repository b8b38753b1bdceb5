import {wordsNear, type HeatText} from './heatVocabulary';

/** An oven is moved by no more than this, and a larger figure is the new setting itself. */
const LARGEST_DIFFERENCE = 50;

/**
 * Whether the degrees in the tokens from `at` up to `next` are a difference, as in "lower the oven
 * by 25 °F". Converted as a temperature, that would read "by -4 °C".
 */
export const isDifference = (
  {tokens, words}: HeatText,
  value: number,
  [at, next]: [number, number],
): boolean => {
  if (value > LARGEST_DIFFERENCE) return false;
  const before = wordsNear(tokens, at, -8).filter((word) => !words.determiners.has(word));
  const [previous = ''] = before;
  if (words.prepositions.has(previous)) return false;
  const verbs = words.by.has(previous) ? before : [previous];
  const [after = ''] = wordsNear(tokens, next - 1, 2).filter((word) => !words.by.has(word));
  return verbs.some((word) => words.changes.has(word)) || words.comparisons.has(after);
};
