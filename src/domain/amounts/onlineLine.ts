import type {Inflected, LexiconEntry} from '../ingredients/types';
import {inflectEnglish, inflectLike, NOTE_START, nounsIn} from './englishNouns';
import type {OnlineLine} from './ingredientLine';
import {isRate, recut} from './lineParts';
import {isCountedNoun, LIQUIDS, PARTS, PORTIONS, SOLIDS, WHOLE_PORTIONS} from './measureWords';
import {lowerCommonWords} from './onlinePhrase';
import {readMeasure, splitMeasure, tidy} from './readMeasure';
import {inSentenceCase} from './sentenceCase';
import type {Measure} from './types';

interface OnlineLineInput {
  recipeId: string;
  order: number;
  isDrink: boolean;
  name: string;
  measure: string;
  lookUp: (englishName: string) => LexiconEntry | undefined;
  /** The recipe's steps, which show how its author writes a word within a sentence. */
  prose?: string;
}

/** Outside these grams to the cup, as honey is, an ounce of a liquid is a weight. */
const WATERY = {least: 200, most: 270};

const consistencyOf = (
  entry: LexiconEntry | undefined,
  measure: string,
  name: string,
): OnlineLine['consistency'] => {
  if (entry) return entry.liquid ? 'liquid' : 'solid';
  const head = nounsIn(name).pop() ?? '';
  if (LIQUIDS.has(head) && !/\bice cream|\bcoconut cream/i.test(name)) return 'liquid';
  const isCut = /\b(?:chopped|crushed|dried|grated|ground|minced)\b/i.test(`${measure} ${name}`);
  return isCut || SOLIDS.has(head) ? 'solid' : null;
};

const isPoured = (
  {consistency, gramsPerCup, inDrink}: Pick<OnlineLine, 'consistency' | 'gramsPerCup' | 'inDrink'>,
  name: string,
): boolean => {
  if (inDrink) return consistency !== 'solid';
  const isWatery = !gramsPerCup || (gramsPerCup >= WATERY.least && gramsPerCup <= WATERY.most);
  const isSoldByWeight = /condensed|evaporated|passata|pur[eé]e|sauce|sour|tomatoes|yog/i.test(
    name,
  );
  return consistency === 'liquid' && isWatery && !isSoldByWeight;
};

const formsOf = (name: string, entry: LexiconEntry | undefined, read: Measure): Inflected => {
  const forms = inflectEnglish(name);
  const isCountable = entry
    ? entry.name.en.one !== entry.name.en.other || forms.one !== name
    : false;
  return isCountable || isCountedNoun(nounsIn(name).pop() ?? '')
    ? forms
    : inflectLike(name, read.qtyMax ?? read.qty ?? 1);
};

export const onlineLine = (input: OnlineLineInput): OnlineLine => {
  const {recipeId, order, lookUp, isDrink: inDrink, prose = ''} = input;
  const written = {measure: tidy(input.measure), name: tidy(input.name)};
  const known = lookUp(written.name);
  const {measure, name: wholeName, isClear} = recut(written, known !== undefined);
  const [head = ''] = wholeName.split(NOTE_START);
  const entry = known ?? lookUp(head);
  const note = wholeName.slice(head.length).replace(/^,[A-Za-z ]+$/, lowerCommonWords);
  const name = inSentenceCase(head, entry, {lookUp, prose, inDrink}) + note;

  const scales = isClear && !isRate(`${splitMeasure(measure)?.tail ?? ''} ${name}`);
  const read = readMeasure(scales ? measure : '');
  const words = `${measure} ${name}`;
  const portion = nounsIn(measure).find((noun) => PORTIONS.has(noun) || PARTS.has(noun));
  const isEgg = entry?.id === 'egg' && !portion && !/white/i.test(words);
  const isCookedWhole = /\beggs?\b/i.test(head) && /boiled|fried|poached|separated/i.test(words);
  const isWhole = portion ? WHOLE_PORTIONS.has(portion) : isCookedWhole || entry?.whole === true;
  const traits = {
    // The lexicon's density is that of the ingredient as bought.
    gramsPerCup: /cooked|boiled|steamed|whipped|mashed|dried/i.test(measure + note)
      ? null
      : (entry?.gramsPerCup ?? null),
    consistency: consistencyOf(entry, measure, head),
    inDrink,
  };
  return {
    ...read,
    ...traits,
    source: 'online',
    recipeId,
    order,
    rawMeasure: input.measure,
    measure,
    lexiconId: known?.id ?? null,
    name,
    noun: formsOf(name, entry, read),
    scooped: false,
    // An author who halves one shows that it can be done.
    isWhole: isWhole && Number.isInteger(read.qty),
    isEgg,
    poured: isPoured(traits, head),
    isPlant: entry?.kind === 'plant',
  };
};
