import type {Language} from '../language';
import {layoutVocabulary} from './layoutVocabulary';
import {isAttached, textAt, tokenize, type Token} from './tokens';

const STOPS = new Set([...'.!?…']);
const CLOSERS = new Set([...`)]"'»`]);
/** A bracket that is not closed within this many tokens is taken for a typing mistake. */
const LONGEST_ASIDE = 80;

/** The index of the bracket that closes the one at `at`, or `at` if none does. */
const closingBracket = (tokens: Token[], at: number): number =>
  at + 1 + tokens.slice(at + 1, at + LONGEST_ASIDE).findIndex(({text}) => text === ')');

/** The index after the stops, quotes and brackets that begin at `at`. */
const afterStops = (tokens: Token[], at: number): number => {
  let next = at + 1;
  const closes = (mark: string): boolean =>
    STOPS.has(mark) || mark === '»' || (CLOSERS.has(mark) && isAttached(tokens, next));
  while (closes(textAt(tokens, next))) next += 1;
  return next;
};

const endsSentence = (
  block: string,
  tokens: Token[],
  [stopAt, next]: [number, number],
  language: Language,
): boolean => {
  const {abbreviations, lastAbbreviations} = layoutVocabulary(language);
  const opening = block.charAt(tokens[next]?.start ?? block.length);
  const isCapital = /[\p{Lu}¡¿]/u.test(opening);
  const before = textAt(tokens, stopAt - 1);
  // An aside in brackets stays with the sentence that it is about.
  if (/^[(,;:]?$/.test(opening)) return false;
  if (abbreviations.has(before) && textAt(tokens, stopAt) === '.') return false;
  // "e.g.", "B.B.Q."
  if (before.length === 1 && textAt(tokens, stopAt - 2) === '.' && /\D/.test(before)) return false;
  // A missing space, as in "the beef.Lower the heat", but not "1.5" or "example.com".
  if (isAttached(tokens, next)) return isCapital && (before.length > 1 || /\d/.test(before));
  const isSoft = lastAbbreviations.has(before) || before === ')' || next > stopAt + 1;
  return isCapital || !(isSoft || textAt(tokens, stopAt) === '…');
};

export const splitSentences = (block: string, language: Language): string[] => {
  const tokens = tokenize(block);
  const sentences: string[] = [];
  let start = 0;
  let at = 0;
  while (at < tokens.length) {
    if (textAt(tokens, at) === '(') at = closingBracket(tokens, at);
    const endsAside = textAt(tokens, at) === ')' && STOPS.has(textAt(tokens, at - 1));
    if (!STOPS.has(textAt(tokens, at)) && !endsAside) {
      at += 1;
      continue;
    }
    const next = afterStops(tokens, at);
    if (endsSentence(block, tokens, [endsAside ? at - 1 : at, next], language)) {
      const end = tokens[next]?.start ?? block.length;
      sentences.push(block.slice(start, end).trim());
      start = end;
    }
    at = next;
  }
  return [...sentences, block.slice(start)];
};
