import type {Language} from '../language';
import {LINE_WORDS} from './lineWords';
import {decimalValue} from './numbers';
import {
  DASH,
  lazilyByLanguage,
  LETTER,
  NUMBER,
  NUMBER_START,
  unitPattern,
  WORD_END,
  WORD_START,
} from './patterns';
import {SPOKEN_WORDS, type SpokenFraction} from './spokenWords';
import {UNIT_NAMES, unitSpelled} from './unitNames';

interface SpokenNumber {
  /** The digits before any fraction, or the whole text if it has no fraction that can be spoken. */
  whole: string;
  fraction?: SpokenFraction;
}

interface Noun {
  one: string;
  other: string;
  feminine: boolean;
}

const GLYPH_BY_DIGITS: Record<string, SpokenFraction> = {
  '1/2': '½',
  '1/4': '¼',
  '3/4': '¾',
  '1/3': '⅓',
  '2/3': '⅔',
  '1/8': '⅛',
};

/** The "i" flag would also hide the capital that starts a new sentence. */
const caseless = (pattern: string): string =>
  pattern.replace(/\[[^\]]*\]|\\.|[a-z]/g, (token) =>
    token.length === 1 ? `[${token}${token.toUpperCase()}]` : token,
  );

const patterns = lazilyByLanguage((language) => {
  // An abbreviation's period goes with it, unless it also ends the sentence.
  const period = `(?:\\.(?=[,;:)]|\\s[^A-ZÀ-Þ]))?`;
  const unit = caseless(unitPattern(language, 'any'));
  const to = `(?:\\s?${DASH}\\s?|\\s${LINE_WORDS[language].rangeTo}\\s)`;
  const word = `[${LETTER}]{1,30}`;
  // A name that runs to a pause is kept whole: "une pomme de terre et demie".
  const name = `\\s${word}(?:(?:[\\s'’-]${word}){1,5}(?=[,.;]|$))?`;
  return {
    amount: new RegExp(
      `(\\b[Aa]n?\\s(?=\\d))?${NUMBER_START}(${NUMBER})(?:${to}(${NUMBER}))?(?:([\\s-]?)(${unit})${period}|(${name}))?`,
      'g',
    ),
    loneSpoon: new RegExp(`${WORD_START}(tbsp|tsp|c\\. à [cs]|cdt?a)${WORD_END}${period}`, 'g'),
  };
});

const splitNumber = (text: string): SpokenNumber => {
  const [, whole = '', written = ''] =
    /^(\d*?)(?:\s?-\s?|\s(?:and|&)\s|\s)?([½¼¾⅓⅔⅛]|(?<!\d)\d[/⁄]\d)$/.exec(text) ?? [];
  const fraction =
    written.length === 1 ? (written as SpokenFraction) : GLYPH_BY_DIGITS[written.replace('⁄', '/')];
  return fraction ? {whole, fraction} : {whole: text};
};

const speakNumber = (
  {whole, fraction}: SpokenNumber,
  noun: Noun | null,
  language: Language,
): string => {
  const words = SPOKEN_WORDS[language];
  const gender = noun?.feminine ? 1 : 0;
  const count = whole === '1' && noun ? words.one[gender] : whole;
  const value = decimalValue(whole);
  const named = (amount: number): string =>
    noun
      ? ` ${Number.isNaN(amount) || LINE_WORDS[language].isPlural(amount) ? noun.other : noun.one}`
      : '';
  // 0.5 takes the same form as 1.5.
  if (!fraction) return count + named(value < 1 ? value + 1 : value);

  const isHalf = fraction === '½';
  if (whole === '') {
    const part = isHalf ? words.half[gender] : words.fractions[fraction];
    return noun ? `${part} ${words.partOf(noun.one, isHalf)}` : part;
  }
  const andPart = `${words.and} ${isHalf ? words.andAHalf[gender] : words.fractions[fraction]}`;
  return words.unitBeforeFraction
    ? `${count}${named(value)} ${andPart}`
    : `${count} ${andPart}${named(2)}`;
};

const unitNoun = (spelling: string, language: Language): Noun | null => {
  const unit = unitSpelled(spelling, language);
  if (!unit) return null;
  const {full, feminine = false} = UNIT_NAMES[language][unit];
  return {one: full[0], other: full[1], feminine};
};

/** A fraction takes the name after it as its noun: "half an onion", "une carotte et demie". */
const speakBeforeName = (number: SpokenNumber, following: string, language: Language): string => {
  const {looksFeminine, notANoun, singularOf} = SPOKEN_WORDS[language];
  const name = following.trim();
  const [head = ''] = name.split(/[\s'’]/);
  if (!number.fraction || head === '' || notANoun.test(head)) {
    return speakNumber(number, null, language) + following;
  }
  const one = number.whole === '1' ? singularOf(name) : name;
  const feminine = looksFeminine.test(singularOf(head));
  return speakNumber(number, {one, other: name, feminine}, language);
};

const speakMatch = (groups: (string | undefined)[], language: Language): string => {
  const [article = '', first = '', second, gap, spelling, following = ''] = groups;
  const last = splitNumber(second ?? first);
  const opening = second
    ? `${article}${speakNumber(splitNumber(first), null, language)} ${LINE_WORDS[language].rangeTo} `
    : article;

  const unit = spelling ? unitNoun(spelling, language) : null;
  if (!unit) return opening + speakBeforeName(last, following, language);
  // "A 23 cm pan" and "9-inch" keep their singular.
  const isAdjective = language === 'en' && (article !== '' || gap === '-');
  return opening + speakNumber(last, isAdjective ? {...unit, other: unit.one} : unit, language);
};

/** Rewrites fractions, ranges and unit abbreviations as a speech engine should say them. */
export const speakAmounts = (text: string, language: Language): string => {
  const {amount, loneSpoon} = patterns(language);
  const {plus, by} = SPOKEN_WORDS[language];
  return text
    .replace(/\s\+\s(?=[\d½¼¾⅓⅔⅛])/g, ` ${plus} `)
    .replace(/(?<=\d|\d\s?[cm]m)\s?[x×]\s?(?=\d)/g, ` ${by} `)
    .replace(amount, (_, ...groups: (string | undefined)[]) => speakMatch(groups, language))
    .replace(
      loneSpoon,
      (written, spelling: string) => unitNoun(spelling, language)?.one ?? written,
    );
};
