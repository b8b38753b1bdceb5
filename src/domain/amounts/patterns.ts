import type {Language} from '../language';
import {isLength, unitSpellings} from './unitNames';

// Sources for regular expressions. Every repeat is bounded, so that matching takes linear time.

export const LETTER = 'A-Za-zÀ-ÖØ-öø-ÿŒœ';
export const GLYPHS = '¼½¾⅓⅔⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞';
export const WORD_START = `(?<![${LETTER}\\d])`;
export const WORD_END = `(?![${LETTER}'’])`;
export const DASH = '[-‐‑–—]';

const FRACTION = `(?:[${GLYPHS}]|\\d{1,2}[/⁄]\\d{1,2}(?!\\d))`;
const MIXED = `\\d{1,3}(?:\\s?[${GLYPHS}]|(?:\\s|\\s?-\\s?|\\s(?:and|&)\\s)${FRACTION})`;
const DECIMAL = '\\d{1,6}(?:[.,]\\d{1,20})?|\\.\\d{1,20}';

export const NUMBER = `(?:${MIXED}|${FRACTION}|${DECIMAL})(?![\\d${GLYPHS}])`;
/** Keeps a match from starting inside a word or another number. */
export const NUMBER_START = `(?<![${LETTER}\\d${GLYPHS}]|\\d[.,/⁄])`;

export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

export const anyOf = (phrases: Iterable<string>): string => {
  const longestFirst = [...phrases].sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.join('|').replace(/\./g, '\\.').replace(/ /g, '\\s')})`;
};

export const unitPattern = (language: Language, kind: 'amount' | 'length' | 'any'): string => {
  const spellings = [...unitSpellings(language)]
    .filter(([, unit]) => kind === 'any' || isLength(unit) === (kind === 'length'))
    .map(([spelling]) => spelling);
  return `${anyOf(spellings)}${WORD_END}`;
};

/** Builds on first use, so that loading a module compiles no pattern. */
export const lazily = <T>(build: () => T): (() => T) => {
  let built: T | undefined;
  return () => (built ??= build());
};

export const lazilyByLanguage = <T>(
  build: (language: Language) => T,
): ((language: Language) => T) => {
  const built: Partial<Record<Language, T>> = {};
  return (language) => (built[language] ??= build(language));
};
