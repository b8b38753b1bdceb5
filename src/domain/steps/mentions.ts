import type {IngredientLine} from '../amounts/ingredientLine';
import type {Language} from '../language';
import {
  LONGEST_NAME,
  nameVocabulary,
  phraseIndex,
  stemsOf,
  type Candidate,
  type Stem,
} from './namePhrases';
import type {TextRange} from './tokens';
import {NAME_WORDS} from './words/names';

interface Mention extends TextRange {
  /** The `order` of the ingredient line. */
  order: number;
}

interface Match extends TextRange {
  candidates: Candidate[];
}

/** The noun that the words from `from` up to `next` only describe: "stock" for "chicken stock". */
const governingStem = (stems: Stem[], from: number, next: number, language: Language): string => {
  if (NAME_WORDS[language].head === 'last') return stems[next]?.stem ?? '';
  const {links} = nameVocabulary(language);
  const link = stems[from - 1]?.stem ?? '';
  return links.has(link) && link.startsWith('d') ? (stems[from - 2]?.stem ?? '') : '';
};

const findMatches = (text: string, lines: IngredientLine[], language: Language): Match[] => {
  const index = phraseIndex(lines, language);
  const {products} = nameVocabulary(language);
  const stems = stemsOf(text, language);
  const matches: Match[] = [];
  let from = 0;
  while (from < stems.length) {
    let longest: {candidates: Candidate[]; next: number} | undefined;
    let phrase = '';
    for (let next = from + 1; next <= Math.min(stems.length, from + LONGEST_NAME); next += 1) {
      const stem = stems[next - 1]?.stem ?? '';
      if (!index.stems.has(stem)) break;
      phrase = phrase ? `${phrase} ${stem}` : stem;
      const candidates = index.candidates.get(phrase);
      if (candidates) longest = {candidates, next};
    }
    if (longest) {
      const noun = governingStem(stems, from, longest.next, language);
      matches.push({
        candidates: longest.candidates.filter(
          ({nameStems}) => !products.has(noun) || nameStems.includes(noun),
        ),
        start: stems[from]?.start ?? 0,
        end: stems[longest.next - 1]?.end ?? 0,
      });
    }
    from = longest?.next ?? from + 1;
  }
  return matches;
};

const preferring = (candidates: Candidate[], isBetter: (one: Candidate) => boolean): Candidate[] =>
  candidates.some(isBetter) ? candidates.filter(isBetter) : candidates;

const closest = (candidates: Candidate[]): Candidate[] => {
  const least = Math.min(...candidates.map(({distance}) => distance));
  return candidates.filter(({distance}) => distance === least);
};

/**
 * Where the text names the recipe's ingredients, in order. Words that fit several lines equally
 * well, as "the peppers" may, give one mention for each.
 */
export const findMentions = (
  text: string,
  lines: IngredientLine[],
  language: Language,
): Mention[] => {
  const matches = findMatches(text, lines, language);
  const namedInFull = new Set(
    matches
      .flatMap(({candidates}) => candidates.filter(({distance}) => distance === 0))
      .map(({order}) => order),
  );
  return matches.flatMap(({candidates, start, end}) => {
    const named = preferring(closest(candidates), ({order}) => namedInFull.has(order));
    // "Pepper" is the black one, and "peppers" are the others.
    const isPlural = text.charAt(end - 1).toLowerCase() === 's';
    const meant = preferring(named, ({isEveryday}) => isEveryday !== isPlural);
    return meant.map(({order}) => ({order, start, end}));
  });
};
