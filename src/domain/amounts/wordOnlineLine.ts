import {inflectEnglish, nounsIn} from './englishNouns';
import type {OnlineLine} from './ingredientLine';
import {factorHint, kitchenAmount} from './kitchenAmount';
import {isRate} from './lineParts';
import {LINE_WORDS} from './lineWords';
import {namesContainer} from './measureWords';
import {lowerCommonWords, weaveName, weaveUnscaled} from './onlinePhrase';
import {otherNumbers} from './otherNumbers';
import {GLYPHS, lazily} from './patterns';
import {measureUnitPattern, QUANTITY} from './readAmount';
import {type MeasureParts, splitMeasure, statesSize, tidy, withDigits} from './readMeasure';
import {meantUnit, rewordNumbers, wordAsWritten, wordSize} from './rewordNumbers';
import {unitSpelled} from './unitNames';
import {UNITS} from './units';
import type {WordingOptions} from './wordAmount';
import type {LineParts} from './wordIngredient';

const STICK_OF_BUTTER_OZ = 4;

/** "x 400g", "400g/14oz" or "(400g/14oz)", right after a count. */
const leadingSize = lazily(() => {
  const size = `${QUANTITY}[ -]?${measureUnitPattern()}`;
  const again = `(?: ?/ ?${size})`;
  return new RegExp(
    `^(?:[x×] ?\\(?(${size})${again}?\\)?|(${size})${again}?|\\((${size})${again}\\)|[x×](?: |$))`,
    'i',
  );
});

const wordUnscaled = (line: OnlineLine, options: WordingOptions): LineParts => {
  const {measure, name} = line;
  const rest = weaveUnscaled(measure, line);
  const growsWithServings =
    statesSize(measure || name) ||
    namesContainer(measure) ||
    nounsIn(measure).some((word) => unitSpelled(word, 'en')) ||
    [`${measure} …`, name].some((text) => otherNumbers(text, line).some((n) => n.role !== 'fixed'));
  const isPerPerson = isRate(rest.replace(new RegExp(`[\\d${GLYPHS}]`, 'g'), ''));
  return {amount: '', rest, hint: growsWithServings && !isPerPerson ? factorHint(options) : null};
};

/** Only Americans buy butter in sticks. */
const withoutSticks = (parts: MeasureParts, {name}: OnlineLine): MeasureParts => {
  const {qty, qtyMax, unit} = parts.amount;
  const tail = parts.tail.replace(/^sticks?\b(?: of\b)?/i, '');
  if (
    unit ||
    tail === parts.tail ||
    /\d/.test(tail + name) ||
    !/\b(?:butter|margarine)\b/i.test(name)
  ) {
    return parts;
  }
  const [from, to] = [qty * STICK_OF_BUTTER_OZ, qtyMax && qtyMax * STICK_OF_BUTTER_OZ];
  return {...parts, amount: {qty: from, qtyMax: to, unit: 'oz'}, tail};
};

const wordScaled = (
  parts: MeasureParts,
  line: OnlineLine,
  options: WordingOptions,
): LineParts | null => {
  const {factor, units, language} = options;
  const {lead, amount, figures, fill} = parts;
  const {unit} = amount;
  const worded = kitchenAmount({...amount, unit: unit && meantUnit(unit, line)}, line, options);
  // No author writes 0.16666667.
  const isAsWritten =
    factor === 1 && !/\.\d{4}/.test(figures) && (unit === null || UNITS[unit].system === units);
  let shown = isAsWritten ? wordAsWritten(figures) : worded.text;
  // A bar writes fluid ounces as plain "oz".
  if (line.inDrink && unit === 'oz') shown = shown.replace(/fl oz/g, 'oz');

  let {tail} = parts;
  let opensWithSize = false;
  let aside = fill ? ` (${fill})` : '';
  const [firstWord = ''] = tail.split(/[ ,]/);
  if (unit === null) {
    tail = tail.replace(leadingSize(), (_, times?: string, bare?: string, twice?: string) => {
      opensWithSize = (times ?? bare) !== undefined;
      const size = times ?? bare ?? twice;
      return size ? `(${size})` : '';
    });
  } else if (namesContainer(firstWord)) {
    const size = wordSize(figures, amount, line, options);
    // Twice a "400g can" is not an 800 g can, so the can and its size move behind the name.
    if (factor === 1) shown = size;
    else {
      aside += ` (${size} ${inflectEnglish(firstWord.toLowerCase())[factor > 1 ? 'other' : 'one']})`;
      tail = tail.slice(firstWord.length);
    }
  }
  const woven = withDigits(` ${weaveName(tail, line, worded)}`).trim();
  const rest = rewordNumbers(woven, line, options, opensWithSize);
  if (rest === null) return null;
  const hasSecondAmount = otherNumbers(woven, line).some((other) => other.amount?.unit);
  const link = worded.kind === 'pinch' && !isAsWritten ? LINE_WORDS[language].afterPinch : '';
  return {
    amount: tidy(`${lowerCommonWords(lead)} ${shown}`),
    rest: link + rest + aside,
    hint: worded.hint === `≈ ${shown}` || hasSecondAmount ? null : worded.hint,
  };
};

/** A line is scaled whole or not at all. */
export const wordOnlineLine = (line: OnlineLine, options: WordingOptions): LineParts => {
  const read = line.scalable ? splitMeasure(line.measure) : null;
  if (!read) return wordUnscaled(line, options);
  const parts = options.units === 'metric' ? withoutSticks(read, line) : read;
  return (
    wordScaled(parts, line, options) ?? {
      ...wordOnlineLine(line, {...options, factor: 1}),
      hint: factorHint(options),
    }
  );
};
