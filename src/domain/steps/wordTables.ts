import {lazilyByLanguage} from '../amounts/patterns';
import type {Language, Translated} from '../language';
import {tokenize} from './tokens';

/** The words of a space-separated list, spelled as tokens are. */
const wordSet = (list: string): Set<string> =>
  new Set(tokenize(list).flatMap(({text}) => (text === '\n' ? [] : [text])));

/** Turns `{60: 'min minute'}` into a look-up from each word to its number. */
export const wordValues = (lists: Record<number, string>): Map<string, number> =>
  new Map(
    Object.entries(lists).flatMap(([value, list]) =>
      [...wordSet(list)].map((word) => [word, Number(value)] as const),
    ),
  );

/** Prepares a language's words on first use, so that start-up pays for none of them. */
export const perLanguage = <Words, Prepared>(
  words: Translated<Words>,
  prepare: (words: Words) => Prepared,
): ((language: Language) => Prepared) => lazilyByLanguage((language) => prepare(words[language]));

export const wordSets = <Key extends string>(
  lists: Record<Key, string>,
): Record<Key, Set<string>> =>
  Object.fromEntries(
    Object.entries<string>(lists).map(([key, list]) => [key, wordSet(list)]),
  ) as Record<Key, Set<string>>;
