import type {Language, Translated} from '../language';
import {
  anyOf,
  lazilyByLanguage,
  NUMBER,
  NUMBER_START,
  unitPattern,
  WORD_END,
  WORD_START,
} from './patterns';

interface TextWords {
  numbers: string;
  /** Count as a number only before "of": "a cup of rice", but not "pour into a cup". */
  articles: string;
  of: string;
  /** May stand between a number and its unit. */
  fillers: string;
  /** A capacity beside one of these is the size of a pan. */
  vessels: string;
}

const WORDS: Translated<TextWords> = {
  en: {
    numbers:
      'one two three four five six seven eight nine ten twelve half quarter third couple few',
    articles: 'a an another',
    of: 'of\\s',
    fillers: 'a an of more extra heaped heaping level rounded scant generous good large small',
    vessels:
      'baking basin bowl bundt cake casserole dish dutch jug loaf mold mould muffin ovenproof pan pie pitcher pot pudding ramekin ramekins saucepan skillet slow souffle stockpot',
  },
  fr: {
    numbers: 'deux trois quatre cinq six sept huit neuf dix douze demi demie quelques',
    articles: 'un une',
    of: "d(?:e\\s|['’])",
    fillers: 'de bonne bonnes grosse grosses petite petites',
    vessels: 'bocal casserole cocotte faitout marmite moule plat ramequins saladier terrine',
  },
  es: {
    numbers: 'dos tres cuatro cinco seis siete ocho nueve diez doce medio media par',
    articles: 'un una unas otra',
    of: 'de\\s',
    fillers: 'de buena buenas',
    vessels: 'bol cacerola cazo cazuela flanera fuente jarra molde olla recipiente',
  },
};

const amountPattern = lazilyByLanguage((language) => {
  const words = WORDS[language];
  const listed = (key: keyof TextWords): string => anyOf(words[key].split(' '));
  const unit = `(?:${listed('fillers')}\\s){0,2}${unitPattern(language, 'amount')}`;
  const counted = `(?:${NUMBER_START}${NUMBER}[\\s-]?|${WORD_START}${listed('numbers')}[\\s-])${unit}`;
  const single = `${WORD_START}${listed('articles')}\\s${unit}(?=\\.?\\s${words.of})`;
  const vessel = `${WORD_START}${listed('vessels')}${WORD_END}`;
  // English puts the capacity before the pan, and French and Spanish put it after.
  return new RegExp(
    language === 'en'
      ? `(?:${counted}|${single})(?!\\.?(?:\\s?/\\s?\\S{1,10})?\\s${vessel}(?!\\s(?:powder|soda|flour|chocolate)))`
      : `(?=${counted}|${single})(?<!${vessel}\\s(?:\\S{1,12}\\s){0,2}${words.of})`,
    'i',
  );
});

/** True if the text gives a volume or a weight. Pan sizes, times and temperatures do not count. */
export const holdsAmount = (text: string, language: Language): boolean =>
  amountPattern(language).test(text);
