import type {Inflected} from '../ingredients/types';
import {inflectEnglish} from './englishNouns';
import type {OnlineLine} from './ingredientLine';
import {
  isAdverb,
  isCommonWord,
  isCountedNoun,
  isPreparation,
  namesContainer,
  nounOf,
  PARTS,
  PORTIONS,
  REMARK_OPENERS,
  RUN_ON_OPENERS,
} from './measureWords';
import type {WordedAmount} from './wordAmount';

// Online recipes keep the measure and the name apart, so "2 cloves minced" and "Garlic" have to be
// woven into "2 cloves garlic, minced".

type Position = Pick<WordedAmount, 'form'> & {kind: WordedAmount['kind'] | 'unscaled'};

const opensRemark = (word: string): boolean => /^[(,;]/.test(word) || REMARK_OPENERS.has(word);
const isSize = (word = ''): boolean => /^\(.*[\d¼-¾⅐-⅞]/.test(word);

/** Lowers the case of the words that are sure not to be names, and leaves "Bacardi" alone. */
export const lowerCommonWords = (text: string): string =>
  text.replace(/[A-Za-z]+/g, (word) =>
    isCommonWord(word.toLowerCase()) ? word.toLowerCase() : word,
  );

/** A bracket is one word, as are the inches of "2 in", and a comma is a word of its own. */
const wordsOf = (text: string): string[] =>
  lowerCommonWords(text).match(/\([^()]*\)|\d in\b|,|(?:[^\s,]|,(?=\d))+/g) ?? [];

const sentence = (words: string[]): string =>
  words
    .filter((word) => word !== '')
    .join(' ')
    .replace(/ ,/g, ',');

/** Where the words stop describing the ingredient and start to remark on it. */
const remarkStart = (words: string[], kind: Position['kind']): number => {
  const opener = words.findIndex(opensRemark);
  const preparation = words.findIndex((word) => isPreparation(word) || isAdverb(word));
  if (preparation < 0 || (opener >= 0 && opener < preparation)) {
    return opener < 0 ? words.length : opener;
  }
  // "2 tbsp chopped parsley" is measured after chopping, but "1 onion, chopped" is counted before.
  const last = words[words.length - 1] ?? '';
  const isBrief = opener < 0 && !isAdverb(last) && !PORTIONS.has(nounOf(last));
  const endsInDescription = !isPreparation(last) && words[preparation] !== 'cut';
  if (isBrief && (kind !== 'count' || endsInDescription)) return words.length;
  // In "thin cut" the adjective belongs to the verb.
  return /^(?:thin|thick)$/.test(words[preparation - 1] ?? '') ? preparation - 1 : preparation;
};

const withRemark = (phrase: string, remark: string[]): string => {
  const words = remark[0] === ',' ? remark.slice(1) : remark;
  const [first] = words;
  if (first === undefined) return phrase;
  const runsOn = first.startsWith('(') || RUN_ON_OPENERS.has(first);
  return `${phrase}${runsOn ? '' : ','} ${sentence(words)}`;
};

/** The index of the noun that is counted in place of the ingredient, or -1. */
const countedNounAt = (words: string[]): number => {
  const index = words.findIndex(isCountedNoun);
  const blocksIt = (word: string, at: number): boolean =>
    word === 'cut' || (opensRemark(word) && !(at === 0 && word.startsWith('(')));
  return index >= 0 && !words.slice(0, index).some(blocksIt) ? index : -1;
};

/** The words that follow an amount: the rest of the measure, woven around the name. */
export const weaveName = (tail: string, line: OnlineLine, {kind, form}: Position): string => {
  const nameNouns = new Set(line.name.split(' ').map(nounOf));
  const all = wordsOf(tail);
  const nounAt = countedNounAt(all);
  const counted = all[nounAt];
  // "3 cloves" of "garlic cloves" are not said twice, but "1 slice" of "bread" needs its noun.
  const noun = counted !== undefined && !nameNouns.has(nounOf(counted)) ? counted : undefined;
  const sizeWords = kind === 'count' && isSize(all[0]) ? 1 : 0;
  const opening = all.slice(0, nounAt < 0 ? sizeWords : nounAt);
  const following = all.slice(nounAt < 0 ? sizeWords : nounAt + 1);
  // In "1 can (12 oz)" the size stays with its can.
  const packSize = namesContainer(noun ?? '') && isSize(following[0]) ? following.shift() : '';

  const cut = remarkStart(following, noun && kind === 'unscaled' ? 'count' : kind);
  const descriptions = following.slice(0, cut).filter((word) => !nameNouns.has(nounOf(word)));
  if (kind !== 'unscaled' && descriptions[0] === 'of' && !noun) descriptions.shift();

  const inForm = (forms: Inflected, written: string): string =>
    kind === 'count' ? forms[form] : written;
  const nounInForm = noun === undefined ? '' : inForm(inflectEnglish(noun), noun);
  let words = [...opening, ...descriptions, inForm(line.noun, line.name)];
  if (noun !== undefined && PARTS.has(nounOf(noun))) {
    const adjectives = descriptions.filter((word) => word !== 'of');
    words = [...opening, ...adjectives, line.noun.one, nounInForm];
  } else if (noun !== undefined) {
    const of = kind === 'unscaled' && descriptions[0] !== 'of' ? 'of' : '';
    words = [...opening, nounInForm, packSize ?? '', of, ...descriptions, line.name];
  }
  return withRemark(sentence(words), following.slice(cut));
};

/** A line whose measure has no quantity: "salt to taste", "pinch of salt", "top up with soda". */
export const weaveUnscaled = (measure: string, line: OnlineLine): string => {
  const words = wordsOf(measure);
  const [first = ''] = words;
  if (/^(?:with|of|over)$/.test(words[words.length - 1] ?? '') && countedNounAt(words) < 0) {
    return sentence([...words, line.name]);
  }
  const isRemark = /^(?:or|top|fill|fry|float|rimmed)$/.test(first);
  return isRemark
    ? withRemark(line.name, words)
    : weaveName(measure, line, {kind: 'unscaled', form: 'other'});
};
