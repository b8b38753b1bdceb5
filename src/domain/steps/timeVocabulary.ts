import type {Language} from '../language';
import {commonVocabulary, type CommonVocabulary} from './commonWords';
import type {Token} from './tokens';
import {TIME_WORDS, type TimeWords} from './words/time';
import {perLanguage, wordSet, wordValues} from './wordTables';

type TimeVocabulary = {
  [Key in keyof TimeWords]: TimeWords[Key] extends string ? Set<string> : Map<string, number>;
};

/** A text, with the words that times are read with. */
export interface TimeText {
  tokens: Token[];
  words: TimeVocabulary & CommonVocabulary;
}

const timeVocabulary = perLanguage(TIME_WORDS, (words): TimeVocabulary => ({
  units: wordValues(words.units),
  symbols: wordValues(words.symbols),
  numbers: wordValues(words.numbers),
  articles: wordSet(words.articles),
  multiples: wordValues(words.multiples),
  fillers: wordSet(words.fillers),
  links: wordSet(words.links),
  before: wordSet(words.before),
  notBefore: wordSet(words.notBefore),
}));

export const timeText = (tokens: Token[], language: Language): TimeText => ({
  tokens,
  words: {...commonVocabulary(language), ...timeVocabulary(language)},
});
