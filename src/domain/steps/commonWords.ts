import type {Language} from '../language';
import {textAt, type Token} from './tokens';
import {COMMON_WORDS, type CommonWords} from './words/common';
import {perLanguage, wordSet} from './wordTables';

export type CommonVocabulary = Record<keyof CommonWords, Set<string>>;

export const commonVocabulary: (language: Language) => CommonVocabulary = perLanguage(
  COMMON_WORDS,
  (words) => ({
    and: wordSet(words.and),
    or: wordSet(words.or),
    to: wordSet(`${words.to} - ~ /`),
    between: wordSet(words.between),
    dials: wordSet(words.dials),
    measures: wordSet(words.measures),
  }),
);

const HIGHEST_DIAL_SETTING = 10;

/** Whether the number at `at` is a setting such as "gas 4", "th. 6" or "n° 2". */
export const isDialSetting = (tokens: Token[], at: number, words: CommonVocabulary): boolean => {
  const nameAt = /^[.:°]$/.test(textAt(tokens, at - 1)) ? at - 2 : at - 1;
  return (
    Number(textAt(tokens, at)) <= HIGHEST_DIAL_SETTING && words.dials.has(textAt(tokens, nameAt))
  );
};

/** Whether the token at `joinAt` makes a range with the value that starts at `firstAt`. */
export const joinsRange = (
  tokens: Token[],
  firstAt: number,
  joinAt: number,
  words: CommonVocabulary,
): boolean => {
  const join = textAt(tokens, joinAt);
  if (!words.and.has(join)) return words.to.has(join) || words.or.has(join);
  // One word may come between: "entre unos 10 y 15".
  return [1, 2].some((back) => words.between.has(textAt(tokens, firstAt - back)));
};
