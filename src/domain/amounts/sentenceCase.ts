import type {LexiconEntry} from '../ingredients/types';
import {wordSet} from './measureWords';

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

/** Sources capitalize at random: "2 tbsp Olive Oil". An unknown drink is often a brand, and stays. */
export const inSentenceCase = (
  name: string,
  entry: LexiconEntry | undefined,
  isDrink: boolean,
): string => {
  if (!entry && isDrink) return name;
  const lower = name.toLowerCase();
  const spellings = entry && spellingsOf(entry);
  return (
    spellings?.get(lower) ??
    lower.replace(/\S+/g, (word) => spellings?.get(word) ?? properWords.get(word) ?? word)
  );
};
