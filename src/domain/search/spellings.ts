import {plainWords} from './words';

const FILLERS = new Set(
  'a al and au aux avec con d de del des du el en et in l la las le les los of the with y'.split(
    ' ',
  ),
);

/** The endings of a singular and its plural, in English, French and Spanish. */
const ENDINGS = [
  ['', 's'],
  ['', 'es'],
  ['u', 'ux'],
  ['y', 'ies'],
  ['f', 'ves'],
  ['z', 'ces'],
] as const;
const SHORTEST_NOUN = 3;

/** "Chicken with rice" asks for two words. A filler alone counts, since "thé" is tea. */
export const askedWords = (query: string): string[] => {
  const words = [...new Set(plainWords(query))];
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
};

/** The word, with whatever its singular or plural could be. */
export const numberForms = (word: string): string[] => {
  const swap = (from: string, to: string): string[] =>
    word.endsWith(from) ? [word.slice(0, word.length - from.length) + to] : [];
  const others = ENDINGS.flatMap(([one, many]) => [...swap(one, many), ...swap(many, one)]);
  return [word, ...others.filter((form) => Math.min(form.length, word.length) >= SHORTEST_NOUN)];
};

/** Two letters typed in the wrong order are one slip, but two edits. */
export const swappedLetters = (word: string): string[] =>
  Array.from(
    {length: word.length - 1},
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
