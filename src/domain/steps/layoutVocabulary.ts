import type {Language} from '../language';
import {LAYOUT_WORDS, type LayoutWords} from './words/layout';
import {perLanguage, wordSets} from './wordTables';

export const layoutVocabulary: (language: Language) => Record<keyof LayoutWords, Set<string>> =
  perLanguage(LAYOUT_WORDS, wordSets);
