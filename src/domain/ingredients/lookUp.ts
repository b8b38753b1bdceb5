import {wordSet} from '../amounts/patterns';
import {singularOf} from '../amounts/plurals';
import type {Lexicon, LexiconEntry} from './types';

/**
 * Words that never change what an ingredient is made from. Not among them: "ground" and "minced"
 * (a spice or a meat of its own), "dried" and "cooked" (another density), "vegan" and "white".
 */
const DESCRIPTORS = wordSet(`
  baby beaten big boiling boneless chilled chopped coarse coarsely cold crushed cubed diced extra fine
  finely freerange fresh freshly frozen good grated halved hot large lean lukewarm medium melted organic
  peeled pitted pure quality raw ripe roughly shredded sifted skinless sliced small soft
  softened thinly toasted unsalted unwaxed virgin warm whole`);

/** No ingredient has a longer name. */
const MAX_NAME_LENGTH = 80;

const wordsOf = (name: string): string[] => {
  const lower = name.toLowerCase();
  const plain = /[^ -~]/.test(lower)
    ? lower.normalize('NFD').replace(/[\u0300-\u036f’]/g, '')
    : lower;
  return plain
    .replace(/'/g, '')
    .replace(/free[ -]range/, 'freerange')
    .split(/[\s,.()-]+/)
    .filter((word) => word !== '')
    .map((word) => singularOf(word).replace(/^chil(?:li|e)$/, 'chili'));
};

const indexOf = (lexicon: Lexicon): Map<string, LexiconEntry> => {
  const entries = Object.values(lexicon);
  const index = new Map<string, LexiconEntry>();
  const add = (name: string, entry: LexiconEntry): void => {
    const key = wordsOf(name).join(' ');
    if (!index.has(key)) index.set(key, entry);
  };
  // Ids are left out, since they say less than names: "chickpeas" are canned ones.
  for (const entry of entries) add(entry.name.en.one, entry);
  for (const entry of entries) add(entry.name.en.other, entry);
  for (const entry of entries) entry.aliases?.forEach((alias) => add(alias, entry));
  return index;
};

/**
 * Finds the entry for an online recipe's ingredient. Diets rest on the answer, so the whole name has
 * to match, bar its descriptors: "peanut butter" is never "butter", nor "chicken stock" "stock".
 */
export const createLookUp = (
  lexicon: Lexicon,
): ((englishName: string) => LexiconEntry | undefined) => {
  let index: Map<string, LexiconEntry> | undefined;

  return (englishName) => {
    if (englishName.length > MAX_NAME_LENGTH) return undefined;
    index ??= indexOf(lexicon);
    const words = wordsOf(englishName);
    // Descriptors are dropped one at a time, because some belong to a name: "large fresh ginger".
    for (let start = 0; start < words.length; start += 1) {
      const entry = index.get(words.slice(start).join(' '));
      if (entry) return entry;
      if (!DESCRIPTORS.has(words[start] ?? '')) break;
    }
    return index.get(words.filter((word) => !DESCRIPTORS.has(word)).join(' '));
  };
};
