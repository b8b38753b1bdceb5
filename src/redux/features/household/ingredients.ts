import {lexicon} from '../../../dao/lexicon';
import {formsOf} from '../../../domain/household/forms';
import type {Language} from '../../../domain/language';

// Metro reads the lexicon when one of these is first called, and Home calls none until an
// ingredient is left out.

export const ingredientForms = (id: string): Set<string> => formsOf(id, lexicon);

export const ingredientName = (id: string, language: Language): string =>
  lexicon[id]?.name[language].other ?? id;
