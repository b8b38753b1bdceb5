import type {Unit, UnitSystem} from './types';

interface UnitFacts {
  dimension: 'volume' | 'weight';
  system: UnitSystem;
  /** In milliliters or grams. */
  size: number;
}

export const UNITS: Record<Unit, UnitFacts> = {
  tsp: {dimension: 'volume', system: 'us', size: 5},
  tbsp: {dimension: 'volume', system: 'us', size: 15},
  floz: {dimension: 'volume', system: 'us', size: 30},
  cup: {dimension: 'volume', system: 'us', size: 240},
  pint: {dimension: 'volume', system: 'us', size: 480},
  quart: {dimension: 'volume', system: 'us', size: 960},
  gallon: {dimension: 'volume', system: 'us', size: 3840},
  ml: {dimension: 'volume', system: 'metric', size: 1},
  cl: {dimension: 'volume', system: 'metric', size: 10},
  dl: {dimension: 'volume', system: 'metric', size: 100},
  l: {dimension: 'volume', system: 'metric', size: 1000},
  oz: {dimension: 'weight', system: 'us', size: 28.35},
  lb: {dimension: 'weight', system: 'us', size: 453.6},
  g: {dimension: 'weight', system: 'metric', size: 1},
  kg: {dimension: 'weight', system: 'metric', size: 1000},
};

/** One number with its unit, ready to show. An amount is one term, or two that add up. */
export interface Term {
  value: number;
  unit: Unit;
}

/** In milliliters or grams. */
export const sizeOf = (terms: Term[]): number =>
  terms.reduce((sum, {value, unit}) => sum + value * UNITS[unit].size, 0);
