import {lazilyByLanguage} from '../amounts/patterns';
import type {Language} from '../language';
import {textAt, type Token} from './tokens';
import {COMMON_WORDS, type CommonWords} from './words/common';
import {HEAT_WORDS} from './words/heat';
import {TIME_WORDS} from './words/time';
import {wordSets} from './wordTables';

export type CommonVocabulary = Record<keyof CommonWords | 'timeUnits' | 'degreeWords', Set<string>>;

export const commonVocabulary: (language: Language) => CommonVocabulary = lazilyByLanguage(
  (language) =>
    wordSets({
      ...COMMON_WORDS[language],
      to: `${COMMON_WORDS[language].to} - ~ /`,
      timeUnits: Object.values(TIME_WORDS[language].units).join(' '),
      degreeWords: `${HEAT_WORDS[language].degrees} °`,
    }),
);

const HIGHEST_DIAL_SETTING = 10;

/** Whether the number at `at` is a setting such as "gas 4", "n° 2" or either end of "th. 6-7". */
export const isDialSetting = (tokens: Token[], at: number, words: CommonVocabulary): boolean => {
  const setting = tokens[at]?.kind === 'digits' ? Number(textAt(tokens, at)) : Infinity;
  if (setting > HIGHEST_DIAL_SETTING) return false;
  const previous = textAt(tokens, at - 1);
  const isJoined = words.to.has(previous) || words.or.has(previous);
  if (isJoined && textAt(tokens, at - 2) === `${setting - 1}`) {
    return isDialSetting(tokens, at - 2, words);
  }
  return words.dials.has(/^[.:°]$/.test(previous) ? textAt(tokens, at - 2) : previous);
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

/** Where a range's second number starts, past the rest of a join such as "-to-" or "y los". */
export const afterJoin = (tokens: Token[], joinAt: number, words: CommonVocabulary): number => {
  const isJoining = (word: string): boolean => words.to.has(word) || words.determiners.has(word);
  const extra = [1, 2].findIndex((ahead) => !isJoining(textAt(tokens, joinAt + ahead)));
  return joinAt + 1 + (extra < 0 ? 2 : extra);
};
