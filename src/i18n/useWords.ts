import type {TFunction} from 'i18next';
import {createContext, use} from 'react';

import type {Language} from '../domain/language';

export interface Words {
  t: TFunction;
  language: Language;
}

export const WordsContext = createContext<Words | null>(null);

/** One context read, where react-i18next's hook costs each caller a dozen hooks and a listener. */
export const useWords = (): Words => {
  const words = use(WordsContext);
  if (!words) throw new Error('useWords needs a WordsProvider above it');
  return words;
};
