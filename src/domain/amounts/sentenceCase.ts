import type {LexiconEntry} from '../ingredients/types';
import {isCommonWord} from './measureWords';
import {wordSet} from './patterns';

const PROPER_WORDS = wordSet(`
  American Brazil Brussels Cajun Chinese Christmas Dijon Dutch English French Greek Indian Irish Italian
  Jack Jamaican Japanese Jersey Jerusalem Korean Krispies Madras Mars Marmite Mexican Monterey Nutella
  Oreo Parma Parmesan Polish Sichuan Spanish Swiss Szechuan Tabasco Thai Turkish Worcestershire`);

const byLowerCase = (words: Iterable<string>): Map<string, string> =>
  new Map([...words].map((word) => [word.toLowerCase(), word]));

const properWords = byLowerCase(PROPER_WORDS);
const spellingsByEntry = new WeakMap<LexiconEntry, Map<string, string>>();

/** An entry's names as the lexicon capitalizes them. */
const spellingsOf = (entry: LexiconEntry): Map<string, string> => {
  const known = spellingsByEntry.get(entry);
  if (known) return known;
  const names = [entry.name.en.one, ...(entry.aliases ?? [])];
  const spellings = byLowerCase([...names.flatMap((name) => name.split(' ')), ...names]);
  spellingsByEntry.set(entry, spellings);
  return spellings;
};

interface Evidence {
  lookUp: (englishName: string) => LexiconEntry | undefined;
  prose: string;
  inDrink: boolean;
}

/** Sources capitalize at random: "2 tbsp Olive Oil". A name that may be a brand stays as it is. */
export const inSentenceCase = (
  name: string,
  entry: LexiconEntry | undefined,
  {lookUp, prose, inDrink}: Evidence,
): string => {
  const lower = name.toLowerCase();
  // "Southern Comfort" and "Wild Turkey" are made of common words.
  const isPlain = (word: string): boolean =>
    !inDrink &&
    (properWords.has(word) ||
      isCommonWord(word) ||
      lookUp(word) !== undefined ||
      prose.includes(` ${word}`));
  const isCertain =
    entry !== undefined ||
    prose.includes(lower) ||
    name.split(/[ -]/).every((word) => !/^[A-Z]/.test(word) || isPlain(word.toLowerCase()));
  if (!isCertain) return name;
  const spellings = entry && spellingsOf(entry);
  const respelled = (word: string): string =>
    spellings?.get(word.toLowerCase()) ?? properWords.get(word.toLowerCase()) ?? word.toLowerCase();
  return spellings?.get(lower) ?? name.replace(/(?<!\S)[^\s\d]+(?!\S)/g, respelled);
};
