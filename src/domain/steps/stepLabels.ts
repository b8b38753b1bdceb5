import type {Language} from '../language';
import {commonVocabulary} from './commonWords';
import {layoutVocabulary} from './layoutVocabulary';
import {tokenize} from './tokens';
import {LAYOUT_WORDS} from './words/layout';
import {perLanguage} from './wordTables';

export interface Line {
  text: string;
  /** A number or a bullet came before it, so its author meant it to start something new. */
  isMarked: boolean;
}

const BULLET = /^(?:[^\p{L}\p{N}([¿¡"“«'‘$£€.-]|[.-](?!\d))+/u;
/** "1.", "2)", "(3)", "4.-", "5 - ", "6°)", but not "1.5" or "1 - 2 minutes". */
const NUMBER = /^\(?\d{1,2} ?(?:[°º]?[.)]-?(?!\d)|[-–:/](?= ?\p{Lu})|[-–:](?= \p{L})|$) ?/u;
/** "3 Add the…" is a step's number only beside a 2 or a 4, since "3 Eggs" is not. */
const BARE_NUMBER = /^(\d{1,2})[°º]? (?=\p{Lu})/u;

const labelPattern = perLanguage(LAYOUT_WORDS, ({labels}) => {
  const names = labels.replace(/ /g, '|').replace(/é/g, '[eé]');
  return new RegExp(`^(?:${names}) ?(?:#|n[°º] ?)?\\d{1,3}(?!\\d)[ .:)–—-]*`, 'iu');
});

export const withoutLabel = (text: string, language: Language): string =>
  text
    .replace(BULLET, '')
    .replace(labelPattern(language), '')
    .replace(NUMBER, '')
    .replace(BULLET, '');

const numberInLine = perLanguage(LAYOUT_WORDS, ({labels}) => {
  const label = `(?:[${labels.charAt(0).toUpperCase()}${labels.charAt(0)}](?:${labels.slice(1)}|${labels.slice(1).toUpperCase()}) ?)`;
  return new RegExp(
    `(?<=^|\\s|\\D[.!?)])(?:${label}(\\d{1,2})[.:)]?|\\(?(\\d{1,2})(?:[.)]| ?[-–] ))(?= ?[\\p{Lu}¡¿])`,
    'gu',
  );
});

/** "1. Rinse. 2. Boil." is two lines. Only numbers that count up start a step. */
export const splitNumbered = (line: string, language: Language): string[] => {
  const {dials} = commonVocabulary(language);
  const {unfinished} = layoutVocabulary(language);
  const starts: number[] = [];
  let expected = 1;
  for (const {1: labelled, 2: bare, index} of line.matchAll(numberInLine(language))) {
    const number = Number(labelled ?? bare);
    const previous = tokenize(line.slice(Math.max(0, index - 20), index)).pop()?.text ?? '';
    // "Heat to gas 2. Add…" and "Repeat from step 2. Then…" end in a number of their own.
    const endsSentence =
      dials.has(previous) ||
      unfinished.has(previous) ||
      /^(?:in|from|serves|makes)$/.test(previous);
    if (
      index === 0 ||
      (number === expected && !endsSentence && (!labelled || !hasWords(previous)))
    ) {
      starts.push(index);
      expected = number + 1;
    }
  }
  if (starts.length < 2) return [line];
  return [0, ...starts].map((start, at) => line.slice(start, starts[at]).trim());
};

export const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

/** The lines that hold words, without their bullets, labels and numbers. */
export const withoutLabels = (lines: string[], language: Language): Line[] => {
  const {measures} = commonVocabulary(language);
  const numbers = new Set(lines.map((line) => parseInt(line.slice(0, 3), 10)));
  const withoutBareNumber = (line: string): string => {
    const [label, digits] = BARE_NUMBER.exec(line) ?? [];
    if (!label) return line;
    const rest = line.slice(label.length);
    const number = Number(digits);
    const isCounted = number === 1 || numbers.has(number - 1) || numbers.has(number + 1);
    return isCounted && !measures.has(tokenize(rest.slice(0, 20))[0]?.text ?? '') ? rest : line;
  };

  const kept: Line[] = [];
  let followsLabel = false;
  for (const line of lines) {
    const unlabelled = withoutLabel(line, language);
    const text = unlabelled === line ? withoutBareNumber(line) : unlabelled;
    if (hasWords(text)) kept.push({text, isMarked: followsLabel || text !== line});
    followsLabel = !hasWords(text);
  }
  return kept;
};
