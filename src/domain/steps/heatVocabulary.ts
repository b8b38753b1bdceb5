import {lazilyByLanguage} from '../amounts/patterns';
import {commonVocabulary, type CommonVocabulary} from './commonWords';
import {textAt, type Token} from './tokens';
import {HEAT_WORDS, type HeatWords} from './words/heat';
import {wordSets} from './wordTables';

type HeatVocabulary = Record<Exclude<keyof HeatWords, 'scaleHints'>, Set<string>> & {
  scaleHints?: Record<keyof NonNullable<HeatWords['scaleHints']>, Set<string>>;
};

/** A text, with the words that temperatures are read with. */
export interface HeatText {
  tokens: Token[];
  words: HeatVocabulary & CommonVocabulary;
}

export const heatVocabulary = lazilyByLanguage((language): HeatText['words'] => {
  const {scaleHints, ...words} = HEAT_WORDS[language];
  return {
    ...commonVocabulary(language),
    ...wordSets({
      ...words,
      celsius: `${words.celsius} c oc ℃`,
      fahrenheit: `${words.fahrenheit} f ℉`,
      restatements: `${words.restatements} / , ; . ( ) [ ] - = |`,
    }),
    scaleHints: scaleHints && wordSets(scaleHints),
  };
});

const SENTENCE_ENDS = new Set([...'.!?;\n']);

/** The words of the same sentence after `at`, or before it if `reach` is negative, nearest first. */
export const wordsNear = (tokens: Token[], at: number, reach: number): string[] => {
  const near: string[] = [];
  for (let step = 1; step <= Math.abs(reach); step += 1) {
    const word = textAt(tokens, at + step * Math.sign(reach));
    if (SENTENCE_ENDS.has(word)) break;
    near.push(word);
  }
  return near;
};
