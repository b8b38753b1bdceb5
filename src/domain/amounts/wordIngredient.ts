import {isUnscaledAmount} from './catalogAmount';
import {inflectEnglish} from './englishNouns';
import {amountHint, factorHint} from './hints';
import {type IngredientLine, meantUnit} from './ingredientLine';
import {LINE_WORDS} from './lineWords';
import {lowerCommonWords, weaveName, weaveUnscaled} from './onlinePhrase';
import {namesContainer, rewordTail, wordPackSize} from './packSizes';
import type {Amount} from './readAmount';
import {splitMeasure, statesSize, tidy} from './readMeasure';
import {wordAmount, type WordedAmount, type WordingOptions} from './wordAmount';

export interface WordedIngredient {
  /** Shown in bold. Empty where the line has no amount. */
  amount: string;
  rest: string;
  /** The whole line. */
  text: string;
  hint: string | null;
}

type Phrase = Pick<WordedIngredient, 'amount' | 'rest'>;

const linkingWord = (
  {kind, isLinked}: WordedAmount,
  line: IngredientLine,
  options: WordingOptions,
): string => {
  if (!isLinked) return '';
  if (options.language === 'fr' && line.elides) return "d'";
  return LINE_WORDS[options.language][kind === 'pinch' ? 'afterPinch' : 'afterUnit'];
};

const catalogPhrase = (
  worded: WordedAmount,
  line: IngredientLine,
  options: WordingOptions,
): Phrase => {
  const name = linkingWord(worded, line, options) + line.noun[worded.form];
  return {amount: worded.text, rest: line.prep ? `${name}, ${line.prep[worded.form]}` : name};
};

const unscaledCatalogPhrase = (line: IngredientLine, options: WordingOptions): Phrase => {
  const {rawMeasure, noun, prep} = line;
  const text = isUnscaledAmount(rawMeasure)
    ? LINE_WORDS[options.language].unscaled[rawMeasure]
    : rawMeasure;
  if (rawMeasure === 'pinch')
    return catalogPhrase({text, kind: 'pinch', isLinked: true, form: 'other'}, line, options);
  return {
    amount: '',
    rest: prep ? `${noun.other}, ${prep.other}, ${text}` : `${noun.other} ${text}`,
  };
};

const onlinePhrase = (
  worded: WordedAmount,
  line: IngredientLine,
  options: WordingOptions,
): Phrase => {
  const parts = splitMeasure(line.rawMeasure);
  if (!parts) return {amount: worded.text, rest: line.name};
  const {lead, fill} = parts;
  // A bar writes fluid ounces as plain "oz".
  const shown = line.unit === 'oz' ? worded.text.replace(/fl oz/g, 'oz') : worded.text;
  const amount = tidy(`${lowerCommonWords(lead)} ${shown}`);

  let tail = rewordTail(parts.tail, line, options);
  const [firstWord = ''] = tail.split(/[ ,]/);
  // Twice a "400g can" is not an 800 g can, so the can and its size move behind the name.
  if (line.unit !== null && options.factor !== 1 && namesContainer(firstWord)) {
    const container = inflectEnglish(firstWord.toLowerCase())[options.factor > 1 ? 'other' : 'one'];
    tail = `${tail.slice(firstWord.length)} (${wordPackSize(parts.amount, line, options)} ${container})`;
  }
  if (fill) tail = `${tail} (${fill})`;
  return {amount, rest: linkingWord(worded, line, options) + weaveName(tail, line, worded)};
};

const assemble = ({amount, rest}: Phrase, hint: string | null): WordedIngredient => ({
  amount,
  rest,
  text: `${amount} ${rest}`.trim(),
  hint,
});

/** Words a line for the recipe page, cook mode and speech alike. */
export const wordIngredient = (line: IngredientLine, options: WordingOptions): WordedIngredient => {
  const {qty, qtyMax, unit, rawMeasure, source} = line;
  if (qty === null) {
    if (source === 'catalog') return assemble(unscaledCatalogPhrase(line, options), null);
    const growsWithServings = statesSize(rawMeasure) || namesContainer(rawMeasure);
    const rest = weaveUnscaled(tidy(rawMeasure), line);
    return assemble({amount: '', rest}, growsWithServings ? factorHint(options) : null);
  }
  const amount: Amount = {qty, qtyMax, unit: unit && meantUnit(unit, line)};
  const phrase = source === 'catalog' ? catalogPhrase : onlinePhrase;
  return assemble(
    phrase(wordAmount(amount, options), line, options),
    amountHint(amount, line, options),
  );
};
