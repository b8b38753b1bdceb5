import {nounsIn} from './englishNouns';
import {CUTS, namesContainer, PORTIONS} from './measureWords';
import {anyOf, GLYPHS, lazily} from './patterns';
import {measureUnitPattern, QUANTITY} from './readAmount';
import {splitMeasure, withDigits} from './readMeasure';

// Sources cut a line into a measure and a name wherever they like, or not at all.

interface Parts {
  measure: string;
  name: string;
}

const patterns = lazily(() => {
  const amount = `${QUANTITY}[ -]?${measureUnitPattern()}`;
  const portion = `(?:(?:small|medium|large|big|fat|thick|thin|good|generous) )?${anyOf(PORTIONS)}(?:e?s)?`;
  return {
    // "(3 g) yeast", "plus 4 tbsp milk", "x 400g tins of beans", "small clove garlic"
    measureWords: new RegExp(
      `^(?:(?:\\([^()]{0,40}[\\d${GLYPHS}][^()]{0,40}\\)|(?:(?:plus|and|[+/x×]) ?)?${amount}) ){0,3}(?:(?<portion>${portion}) (?:\\([^()]{1,40}\\) )?(?:of )?)?(?=[^\\s(])`,
      'i',
    ),
    loneUnit: new RegExp(`^${measureUnitPattern()} (?!cake|noodle|bone)`, 'i'),
    spacedThousands: /^(?<lead>\D{0,12})(?<high>\d{1,2}) (?<low>\d{3})(?<gap> ?)(?=g|ml)/i,
    rate: new RegExp(
      `^[^\\d${GLYPHS}]*?(?:(?<!as )\\bper (?!the|your|taste|pack|pkg|box|instruc|direc|recipe|label|prefer|cent|need|requir)|\\bpp\\b|(?:/ ?|\\b(?:each|every|a) )(?:person|guest|diner)|(?:/ ?|\\b(?:each|every) )(?:serving|portion|glass))`,
      'i',
    ),
  };
});

/** Whether the words after a number make it one for each person, or for each of anything else. */
export const isRate = (following: string): boolean => patterns().rate.test(withDigits(following));

/** A whole line, cut after its amount: "2 cups" and "rice". Null if it opens with none. */
export const splitLine = (line: string): Parts | null => {
  const parts = splitMeasure(line);
  const name = parts?.tail.replace(/^of /i, '') ?? '';
  // In "salt, about 1 tsp" the name comes first.
  const opensLine = /^(?:|about|approx\S*|~|.*\b(?:of|from))$/i.test(parts?.lead ?? '?');
  if (!parts || !opensLine || !/^[^,;]*[a-z]{2}/i.test(name) || !line.endsWith(name)) return null;
  return {measure: line.slice(0, -name.length).replace(/ (?:of )?$/i, ''), name};
};

/** "2" and "cups flour" */
const withUnit = ({measure, name}: Parts): Parts => {
  const [unit] = /\d$|[¼-¾⅐-⅞]$/.test(measure) ? (patterns().loneUnit.exec(name) ?? []) : [];
  return unit
    ? {measure: `${measure} ${unit.trim()}`, name: name.slice(unit.length).replace(/^of /i, '')}
    : {measure, name};
};

const withMeasureWords = ({measure, name}: Parts): Parts => {
  const amount = splitMeasure(measure);
  const match = amount && patterns().measureWords.exec(name);
  if (!match) return {measure, name};
  // In "200 g pot barley" and "2 slices head cheese" the word belongs to the name.
  const isCounted = amount.amount.unit === null && !nounsIn(measure).some((n) => PORTIONS.has(n));
  const {portion} = match.groups ?? {};
  const isPortion = !portion || isCounted || /^(?:can|tin|jar|pack|bag|box)/i.test(portion);
  const moved = isPortion ? match[0] : match[0].slice(0, match[0].lastIndexOf(portion));
  return {
    measure: `${measure} ${moved.replace(/ of $/i, '')}`.trim(),
    name: name.slice(moved.length),
  };
};

/** Moves what belongs to the measure out of the name. "2 500 g" is not clear: packs, or 2.5 kg? */
export const recut = (written: Parts, isKnownName: boolean): Parts & {isClear: boolean} => {
  const {measure, name} = isKnownName ? written : withMeasureWords(withUnit(written));
  const {spacedThousands} = patterns();
  const {high, low, gap} = spacedThousands.exec(measure)?.groups ?? {};
  const words = `${measure} ${name}`;
  if (!low || namesContainer(words)) return {measure, name, isClear: true};

  const isCut = nounsIn(words).some((noun) => CUTS.has(noun));
  return low.startsWith('0') || (high === '1' && gap && !isCut)
    ? {measure: measure.replace(spacedThousands, '$1$2$3$4'), name, isClear: true}
    : {measure, name, isClear: isCut && high !== '1'};
};
