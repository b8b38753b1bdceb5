import entries from '../../generated/lexicon.json';
import {createLookUp} from '../domain/ingredients/lookUp';
import type {Lexicon, LexiconEntry} from '../domain/ingredients/types';

export const lexicon = entries as Lexicon;

let lookUp: ReturnType<typeof createLookUp> | undefined;

/** Only online recipes look names up, so the table is built on first use. */
export const lookUpIngredient = (englishName: string): LexiconEntry | undefined =>
  (lookUp ??= createLookUp(lexicon))(englishName);
