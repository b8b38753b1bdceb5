export const UNIT_SYSTEMS = ['us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type Unit =
  | 'tsp'
  | 'tbsp'
  | 'cup'
  | 'floz'
  | 'pint'
  | 'quart'
  | 'gallon'
  | 'ml'
  | 'cl'
  | 'dl'
  | 'l'
  | 'g'
  | 'kg'
  | 'oz'
  | 'lb';

export interface Amount {
  qty: number;
  qtyMax: number | null;
  unit: Unit | null;
}

/** A measure as it was written, before any scaling or conversion. */
export interface Measure {
  qty: number | null;
  /** The upper end of a range such as "2–3 tbsp". */
  qtyMax: number | null;
  /** Null for counts and for named things such as cloves or cans. */
  unit: Unit | null;
  rawMeasure: string;
  scalable: boolean;
}
