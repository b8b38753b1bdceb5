import {EPSILON} from './fractions';
import type {Unit} from './types';
import {sizeOf, type Term, UNITS} from './units';

const LARGE_UNIT_TOLERANCE = 0.02;

const inUnit = (size: number, unit: Unit): Term[] => [
  {value: Math.max(1, Math.round((size / UNITS[unit].size) * 10 + EPSILON)) / 10, unit},
];

/** Rounds one amount, or both ends of a range, to one decimal of a shared unit. */
export const metricRange = (sizes: number[], written: Unit): Term[][] => {
  const [small, large]: [Unit, Unit] =
    UNITS[written].dimension === 'volume' ? ['ml', 'l'] : ['g', 'kg'];
  const suitsLarge = (size: number): boolean =>
    sizeOf(inUnit(size, small)) >= UNITS[large].size &&
    Math.abs(sizeOf(inUnit(size, large)) - size) <= size * LARGE_UNIT_TOLERANCE + EPSILON;
  const unit = sizes.every(suitsLarge) ? large : small;
  return sizes.map((size) => inUnit(size, unit));
};
