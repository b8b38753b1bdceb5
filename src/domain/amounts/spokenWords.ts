import type {Translated} from '../language';

export type SpokenFraction = '½' | '¼' | '¾' | '⅓' | '⅔' | '⅛';

type Gendered = [masculine: string, feminine: string];

interface SpokenWords {
  /** A fraction after a whole number, and before "of". */
  fractions: Record<Exclude<SpokenFraction, '½'>, string>;
  /** Half of something, with no whole number before it. */
  half: Gendered;
  andAHalf: Gendered;
  /** A voice cannot tell the gender of "1". */
  one: Gendered;
  and: string;
  plus: string;
  by: string;
  /** Joins a fraction to the noun that it is a part of. */
  partOf: (noun: string, isHalf: boolean) => string;
  /** "1 tasse et demie", where English has "1 and a half cups". */
  unitBeforeFraction: boolean;
  /** A guess at the gender of a noun that is not a unit. */
  looksFeminine: RegExp;
  /** Undoes a plural that a fraction caused: "1½ cebollas" is "una cebolla y media". */
  singularOf: (noun: string) => string;
  /** Words after a fraction that are not the thing divided. */
  notANoun: RegExp;
}

export const SPOKEN_WORDS: Translated<SpokenWords> = {
  en: {
    fractions: {
      '¼': 'a quarter',
      '¾': 'three quarters',
      '⅓': 'a third',
      '⅔': 'two thirds',
      '⅛': 'an eighth',
    },
    half: ['half', 'half'],
    andAHalf: ['a half', 'a half'],
    one: ['1', '1'],
    and: 'and',
    plus: 'plus',
    by: 'by',
    partOf: (noun, isHalf) =>
      `${isHalf ? '' : 'of '}${/^(?:[aeiou]|hour)/i.test(noun) ? 'an' : 'a'} ${noun}`,
    unitBeforeFraction: false,
    looksFeminine: /$^/,
    singularOf: (noun) => noun,
    notANoun:
      /^(?:an?|and|at|for|full|in|into|is|more|of|on|or|over|the|to|up|way|with|your|baked|cooked|covered|done|filled|melted|submerged)$/i,
  },
  fr: {
    fractions: {
      '¼': 'un quart',
      '¾': 'trois quarts',
      '⅓': 'un tiers',
      '⅔': 'deux tiers',
      '⅛': 'un huitième',
    },
    half: ['un demi', 'une demi'],
    andAHalf: ['demi', 'demie'],
    one: ['un', 'une'],
    and: 'et',
    plus: 'plus',
    by: 'sur',
    partOf: (noun, isHalf) =>
      isHalf ? noun : `${/^(?:[aeiouéœ]|heure)/i.test(noun) ? "d'" : 'de '}${noun}`,
    unitBeforeFraction: true,
    looksFeminine: /^(?!concombre|bulbe|pamplemousse|jaune|cube|verre).*e$/i,
    singularOf: (noun) => noun,
    notANoun: /^(?:à|au|avec|d|dans|de|des|du|en|et|ou|pour|sur)$/i,
  },
  es: {
    fractions: {
      '¼': 'un cuarto',
      '¾': 'tres cuartos',
      '⅓': 'un tercio',
      '⅔': 'dos tercios',
      '⅛': 'un octavo',
    },
    half: ['medio', 'media'],
    andAHalf: ['medio', 'media'],
    one: ['un', 'una'],
    and: 'y',
    plus: 'más',
    by: 'por',
    partOf: (noun, isHalf) => (isHalf ? noun : `de ${noun}`),
    unitBeforeFraction: true,
    looksFeminine: /(?:as?|col|coliflor)$/i,
    singularOf: (noun) =>
      noun.replace(/(?<! de .*)\S+/g, (word) =>
        word
          .replace(/ones$/, 'ón')
          .replace(/i([ns])es$/, 'í$1')
          .replace(/(?<=[nr])es$|(?<!í)s$/, ''),
      ),
    notANoun: /^(?:a|al|con|de|del|en|o|para|partes?|por|y)$/i,
  },
};
