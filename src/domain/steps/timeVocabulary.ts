import {lazilyByLanguage} from '../amounts/patterns';
import type {Language} from '../language';
import {commonVocabulary, type CommonVocabulary} from './commonWords';
import type {Token} from './tokens';
import {TIME_WORDS, type TimeWords} from './words/time';
import {wordSets, wordValues} from './wordTables';

type TimeVocabulary = {
  [Key in keyof TimeWords]: TimeWords[Key] extends string ? Set<string> : Map<string, number>;
};

/** A text, with the words that times are read with. */
export interface TimeText {
  tokens: Token[];
  words: TimeVocabulary & CommonVocabulary;
}

const timeVocabulary = lazilyByLanguage((language): TimeText['words'] => {
  const {units, symbols, numbers, multiples, ...lists} = TIME_WORDS[language];
  return {
    ...commonVocabulary(language),
    ...wordSets(lists),
    units: wordValues(units),
    symbols: wordValues(symbols),
    numbers: wordValues(numbers),
    multiples: wordValues(multiples),
  };
});

export const timeText = (tokens: Token[], language: Language): TimeText => ({
  tokens,
  words: timeVocabulary(language),
});
