import {nameForms, type IngredientLine} from '../amounts/ingredientLine';
import type {Language} from '../language';
import {tokenize, type TextRange} from './tokens';
import {NAME_WORDS, type NameWords} from './words/names';
import {perLanguage} from './wordTables';

export interface Stem extends TextRange {
  stem: string;
}

/** An ingredient that a phrase may stand for. */
export interface Candidate {
  order: number;
  /** 0 for the full name, and higher the further the phrase is from the name's main noun. */
  distance: number;
  isEveryday: boolean;
  nameStems: string[];
}

type NameVocabulary = Record<Exclude<keyof NameWords, 'head' | 'stemming'>, Set<string>>;

export const LONGEST_NAME = 8;

/** Accents are kept, since they tell "maïs" from "mais" and "té" from "te". */
const stemOf = (word: string, {stemming}: NameWords): string =>
  stemming.reduce((stem, [ending, by]) => stem.replace(ending, by), word.toLowerCase());

/** Recipes use few words many times over, so each is stemmed once. */
const knownStems = perLanguage(NAME_WORDS, () => new Map<string, string>());
const MOST_KNOWN_STEMS = 10_000;

export const stemsOf = (text: string, language: Language): Stem[] => {
  const known = knownStems(language);
  if (known.size > MOST_KNOWN_STEMS) known.clear();
  return tokenize(text)
    .filter((token) => token.text !== '-' && token.text !== "'")
    .map(({start, end}) => {
      const word = text.slice(start, end);
      const stem = known.get(word) ?? stemOf(word, NAME_WORDS[language]);
      known.set(word, stem);
      return {stem, start, end};
    });
};

export const nameVocabulary: (language: Language) => NameVocabulary = perLanguage(
  NAME_WORDS,
  (words) => {
    const stems = (list: string): Set<string> =>
      new Set(list.split(/\s+/).map((word) => stemOf(word, words)));
    return {
      links: stems(words.links),
      qualities: stems(words.qualities),
      shapes: stems(words.shapes),
      parts: stems(words.parts),
      products: stems(words.products),
      everyday: stems(words.everyday),
    };
  },
);

/** The words that name the ingredient on their own, the main noun first. */
const tellingStems = (stems: string[], language: Language): string[] => {
  const {links, qualities, shapes, parts} = nameVocabulary(language);
  const nouns = stems.filter(
    (stem) => /\p{L}{2}/u.test(stem) && !links.has(stem) && !qualities.has(stem),
  );
  if (NAME_WORDS[language].head === 'last') nouns.reverse();
  const plainAt = nouns.findIndex((stem) => !shapes.has(stem) && !parts.has(stem));
  // In "ground cloves" the shape is all there is.
  if (plainAt < 0) return nouns.length === 1 ? nouns : nouns.filter((stem) => parts.has(stem));
  return nouns.slice(0, plainAt + 1).filter((stem) => !shapes.has(stem));
};

/** The full name, and every run of its words that holds a telling one. */
const phrasesOf = (name: string, order: number, language: Language): [string, Candidate][] => {
  const {links, everyday} = nameVocabulary(language);
  const [withoutNotes = ''] = name.split(/[,(]/);
  const nameStems = stemsOf(withoutNotes, language)
    .slice(0, LONGEST_NAME)
    .map(({stem}) => stem);
  const telling = tellingStems(nameStems, language);
  const isEveryday = nameStems.some((stem) => everyday.has(stem));

  return nameStems.flatMap((first, from) =>
    nameStems.slice(from).flatMap((last, extra): [string, Candidate][] => {
      const run = nameStems.slice(from, from + extra + 1);
      const isFull = run.length === nameStems.length;
      const distance = isFull ? 0 : 1 + telling.findIndex((stem) => run.includes(stem));
      if (!isFull && (distance === 0 || links.has(first) || links.has(last))) return [];
      return [[run.join(' '), {order, distance, isEveryday, nameStems}]];
    }),
  );
};

interface PhraseIndex {
  candidates: Map<string, Candidate[]>;
  /** Every word of every name. A phrase ends at the first word that is not among them. */
  stems: Set<string>;
}

// Every step of a recipe is searched for the same lines.
const indexes = new WeakMap<IngredientLine[], {language: Language; index: PhraseIndex}>();

export const phraseIndex = (lines: IngredientLine[], language: Language): PhraseIndex => {
  const known = indexes.get(lines);
  if (known?.language === language) return known.index;

  const index: PhraseIndex = {candidates: new Map(), stems: new Set()};
  for (const line of lines) {
    const phrases = new Map(
      nameForms(line).flatMap((name) => phrasesOf(name, line.order, language)),
    );
    for (const [phrase, candidate] of phrases) {
      index.candidates.set(phrase, [...(index.candidates.get(phrase) ?? []), candidate]);
      candidate.nameStems.forEach((stem) => index.stems.add(stem));
    }
  }
  indexes.set(lines, {language, index});
  return index;
};
