import {nounsIn} from './englishNouns';
import type {OnlineLine} from './ingredientLine';
import {isRate} from './lineParts';
import {CUTS, FILL_WORDS, namesContainer, PARTS, PORTIONS} from './measureWords';
import {anyOf, lazily, NUMBER_START} from './patterns';
import {measureUnitPattern, QUANTITY, readAmount} from './readAmount';
import {describesSomething} from './readMeasure';
import type {Amount} from './types';
import {UNITS} from './units';

/**
 * `total` scales with the line. `size` is that of each thing counted, and `single` that of the only
 * one. `fixed` is no amount at all. One `unknown` number keeps the whole line from scaling.
 */
type Role = 'total' | 'size' | 'single' | 'fixed' | 'unknown';

export interface OtherNumber {
  start: number;
  end: number;
  amount: Amount | null;
  role: Role;
}

interface Setting {
  /** The words before the number, and those after it up to the next pause. */
  before: string;
  after: string;
}

/** No single steak or vegetable in a line of several weighs this much. */
const HEAVY_GRAMS = 400;

/** Anything longer is prose, in which no number can be placed. */
const LONGEST_LINE = 500;

const ABOUT = '(?:(?:about|approx\\S*|around|roughly|~) ?)?';
const patterns = lazily(() => ({
  number: new RegExp(
    `${NUMBER_START}(${QUANTITY})(?:(?: ${anyOf(FILL_WORDS)})?[ -]?(${measureUnitPattern()}))?`,
    'gi',
  ),
  opensCount: new RegExp(
    `(?:[(,;/=+&]|\\b(?:or|plus|and|of|from|use|about|approx\\S*|around|roughly|extra|another)) ?${ABOUT}$`,
    'i',
  ),
  opensAlternative: new RegExp(`(?:\\+|\\b(?:or|plus|and|use|in|with)) ?${ABOUT}$`, 'i'),
  opensLine: new RegExp(`^\\(${ABOUT}$`, 'i'),
}));

/** "cut into 8 wedges" and "in 50 g balls" hold for any number of servings. */
const isCutting = (before: string): boolean =>
  /\b(?:into|(?:cut|split|sliced|torn|broken|divided) in)\b[^,;()]{0,12}$/i.test(before);

const roleOfCount = ({before, after}: Setting): Role => {
  const isLabel = /(?:#|\b(?:no\.?|number|type|tipo|size|grade)|\d ?[x×]) ?$/i.test(before);
  if (isLabel || isCutting(before) || describesSomething(after) || isRate(after)) return 'fixed';
  const [noun = ''] = nounsIn(after);
  if (patterns().opensCount.test(before) || PORTIONS.has(noun) || PARTS.has(noun)) return 'total';
  // "Licor 43" is a name, but "makes 12" is not.
  const endsName = after.trim() === '' && /[a-z] $/i.test(before);
  return endsName && !/\b(?:makes?|serves?|yields?|for|to) $/i.test(before) ? 'fixed' : 'unknown';
};

/** A weight beside a count may be that of each thing or that of them all. */
const roleBesideCount = (grams: number, unit: string, before: string, line: OnlineLine): Role => {
  const leads = patterns().opensLine.test(before);
  if (line.qty === 1 && line.qtyMax === null) return leads ? 'size' : 'single';
  if ((line.qty ?? 0) < 1) return leads ? 'size' : 'unknown';
  const isCut = nounsIn(`${line.measure} ${line.name}`).some((noun) => CUTS.has(noun));
  if (!leads) return isCut && grams < HEAVY_GRAMS ? 'unknown' : 'total';
  if (isCut && unit === 'oz' && grams < HEAVY_GRAMS) return 'size';
  return line.isPlant && grams >= HEAVY_GRAMS && (line.qty ?? 0) > 2 ? 'total' : 'unknown';
};

const roleOfMeasured = ({qty, unit}: Amount, {before, after}: Setting, line: OnlineLine): Role => {
  if (/\b(?:total|in all|altogether|combined)\b/i.test(`${before.slice(-20)} ${after}`)) {
    return 'total';
  }
  const isOfEach =
    /(?:\b[x×]|\d[x× ]|\d ?\(|\beach\b[^,;()]{0,16}) ?$/i.test(before) ||
    /^[^a-z]*(?:\S+ ){0,2}(?:each|apiece)\b(?! of)/i.test(after) ||
    namesContainer(nounsIn(after)[0] ?? '');
  if (isOfEach || isCutting(before) || isRate(after)) return 'size';
  if (unit === null || patterns().opensAlternative.test(before)) return 'total';

  const isOnLabel = !['tsp', 'tbsp', 'cup'].includes(unit);
  const packs = line.unit === null ? `${line.measure} ${before}` : before.slice(-10);
  if (isOnLabel && namesContainer(packs)) return 'size';
  const {dimension, size} = UNITS[unit];
  return line.unit === null && dimension === 'weight'
    ? roleBesideCount(qty * size, unit, before, line)
    : 'total';
};

/** The numbers in the words that follow a line's own amount, and what each one is. */
export const otherNumbers = (text: string, line: OnlineLine): OtherNumber[] => {
  if (!/[\d¼-¾⅐-⅞]/.test(text)) return [];
  if (text.length > LONGEST_LINE) return [{start: 0, end: 0, amount: null, role: 'unknown'}];
  return [...text.matchAll(patterns().number)].map((match) => {
    const {0: written, 1: quantity = '', 2: unit, index: start} = match;
    const end = start + written.length;
    const [after = ''] = text.slice(end, end + 60).split(/[,;()]/);
    const setting = {before: text.slice(Math.max(0, start - 60), start), after};
    const amount = readAmount(quantity, unit);
    const found = {start, end, amount};
    // Flour is "00", mince "80/20" and shrimp "21/25".
    if (/^(?:0+|\d\d\/\d\d)$/.test(quantity)) return {...found, role: 'fixed'};
    if (!amount) return {...found, role: 'unknown'};
    if (!amount.unit) return {...found, role: roleOfCount(setting)};
    // "6-ounce fillets"
    if (/\d-[a-z]+\.?$/i.test(written) && line.unit === null) return {...found, role: 'size'};
    return {...found, role: roleOfMeasured(amount, setting, line)};
  });
};
