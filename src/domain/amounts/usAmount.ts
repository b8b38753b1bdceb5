import {EPSILON, FRIENDLY, HALVES, nearestBy, roundTo, WHOLES} from './fractions';
import type {Unit} from './types';
import {sizeOf, type Term, UNITS} from './units';

/** Proposes a way to write a size in milliliters or grams. */
type Style = (size: number) => Term[];

const TOLERANCE = 0.05;

/** Shown as "a pinch". */
export const PINCH: Term = {value: 1 / 16, unit: 'tsp'};

const inUnit =
  (unit: Unit, parts: number[], min: number, max = Infinity): Style =>
  (size) => [{value: Math.min(max, Math.max(min, roundTo(size / UNITS[unit].size, parts))), unit}];

/** As much of the large unit as fits in whole steps, and the remainder in the small one. */
const inTwoUnits =
  (large: Unit, step: number, small: Unit, parts: number[]): Style =>
  (size) => {
    const value = Math.max(1, Math.floor(size / UNITS[large].size / step + EPSILON)) * step;
    const remainder = Math.max(0, size - value * UNITS[large].size) / UNITS[small].size;
    return [
      {value, unit: large},
      {value: roundTo(remainder, parts), unit: small},
    ].filter((term) => term.value > 0);
  };

const MOST_EXTRA_TEASPOONS = 2;

const inTablespoons = (most: number): Style[] => [
  inUnit('tbsp', WHOLES, 2, Math.floor(most)),
  inUnit('tbsp', HALVES, 2, most),
];
const WITH_TEASPOONS = [
  inTwoUnits('tbsp', 1, 'tsp', WHOLES),
  inTwoUnits('tbsp', 1, 'tsp', HALVES),
  inUnit('tbsp', FRIENDLY, 2),
];

// In order of preference: the first that is close enough is shown.
const STYLES = {
  volume: [
    inUnit('quart', HALVES, 4),
    inUnit('cup', FRIENDLY, 1 / 4),
    ...inTablespoons(7.5),
    inTwoUnits('cup', 1 / 4, 'tbsp', WHOLES),
    inTwoUnits('cup', 1 / 4, 'tsp', WHOLES),
    inTwoUnits('cup', 1 / 4, 'tbsp', HALVES),
    ...WITH_TEASPOONS,
  ],
  spoons: [...inTablespoons(Infinity), ...WITH_TEASPOONS],
  weight: [
    inUnit('lb', FRIENDLY, 1),
    inUnit('oz', HALVES, 4, 15),
    inUnit('oz', FRIENDLY, 4, 15),
    inTwoUnits('lb', 1, 'oz', WHOLES),
  ],
};

/** An author who measures in one of these keeps it for as long as it reads well. */
const AUTHOR_STYLES: Partial<Record<Unit, Style>> = {
  cup: inUnit('cup', FRIENDLY, 1 / 4),
  floz: inUnit('floz', FRIENDLY, 1 / 4, 24),
  pint: inUnit('pint', HALVES, 1 / 2, 6),
  quart: inUnit('quart', FRIENDLY, 1),
  gallon: inUnit('gallon', HALVES, 1 / 2),
  lb: inUnit('lb', FRIENDLY, 1 / 4),
};

const teaspoons = (value: number): Term => ({value, unit: 'tsp'});
const tablespoons = (value: number): Term => ({value, unit: 'tbsp'});

/** Every amount up to 2 tbsp that may be shown, in rising order. */
const SPOONFULS: Term[] = [
  PINCH,
  teaspoons(1 / 8),
  ...[0, 1, 2]
    .flatMap((whole) => FRIENDLY.slice(0, -1).map((part) => teaspoons(whole + part)))
    .slice(1),
  tablespoons(1),
  teaspoons(3.5),
  teaspoons(4),
  tablespoons(1.5),
  teaspoons(5),
  teaspoons(5.5),
  tablespoons(2),
];

const errorOf = (terms: Term[], size: number): number => Math.abs(sizeOf(terms) - size) / size;
const fits = (terms: Term[], size: number): boolean => errorOf(terms, size) <= TOLERANCE + EPSILON;

/** Rounds milliliters or grams to what a US cook would measure. */
const usTerms = (size: number, written: Unit, inSpoons: boolean): Term[] => {
  const asAuthor = inSpoons ? undefined : AUTHOR_STYLES[written]?.(size);
  if (asAuthor && fits(asAuthor, size)) return asAuthor;

  const {dimension} = UNITS[written];
  if (dimension === 'volume' && size < 2 * UNITS.tbsp.size) {
    return [nearestBy(SPOONFULS, (term) => errorOf([term], size))];
  }
  if (dimension === 'weight' && size < 4 * UNITS.oz.size) {
    return inUnit('oz', FRIENDLY, 1 / 4)(size);
  }
  const proposals = STYLES[inSpoons ? 'spoons' : dimension]
    .map((style) => style(size))
    .filter(([, extra]) => extra?.unit !== 'tsp' || extra.value <= MOST_EXTRA_TEASPOONS);
  return (
    proposals.find((terms) => fits(terms, size)) ??
    nearestBy(proposals, (terms) => errorOf(terms, size))
  );
};

/** How full a cup is packed varies by more than this. */
const DENSITY_TOLERANCE = 0.07;

/**
 * The density at which these grams are a round measure, if one is near. A cookbook calls 30 g of
 * butter 2 tbsp, and scales from there.
 */
export const roundingDensity = (grams: number, gramsPerCup: number): number => {
  const ml = (grams / gramsPerCup) * UNITS.cup.size;
  const round = [inUnit('cup', FRIENDLY, 1 / 4), ...inTablespoons(7.5)]
    .map((style) => style(ml))
    .find((terms) => errorOf(terms, ml) <= DENSITY_TOLERANCE);
  return round ? (gramsPerCup * ml) / sizeOf(round) : gramsPerCup;
};

const SPOON_RANGES = [inUnit('tbsp', HALVES, 1 / 2, 16), inUnit('tsp', FRIENDLY, 1 / 4, 12)];
const RANGE_STYLES = {
  volume: [inUnit('cup', FRIENDLY, 1 / 4), ...SPOON_RANGES],
  spoons: SPOON_RANGES,
  weight: [inUnit('lb', FRIENDLY, 1 / 2), inUnit('oz', HALVES, 1, 32)],
};

/** Both ends in one unit where one suits both: "3–4 tbsp" rather than "3 tbsp to ¼ cup". */
export const usRange = (sizes: number[], written: Unit, inSpoons: boolean): Term[][] => {
  const ends = sizes.map((size) => usTerms(size, written, inSpoons));
  const units = new Set(ends.flat().map(({unit}) => unit));
  if (sizes.length === 1 || units.size === 1) return ends;
  const shared = RANGE_STYLES[inSpoons ? 'spoons' : UNITS[written].dimension].find((style) =>
    sizes.every((size) => fits(style(size), size)),
  );
  return shared ? sizes.map((size) => shared(size)) : ends;
};
