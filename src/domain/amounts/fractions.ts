const GLYPH_BY_FRACTION: [fraction: number, glyph: string][] = [
  [0, ''],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
];

// The parts of a whole that a value may be rounded to.
export const WHOLES = [0, 1];
export const HALVES = [0, 1 / 2, 1];
export const FRIENDLY = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];

/** Absorbs floating-point error, so that equal amounts reached in different ways round alike. */
export const EPSILON = 1e-9;

/** Of two equally near, the later wins. */
export const nearestBy = <T>(options: T[], distance: (option: T) => number): T =>
  options.reduce((best, option) => (distance(option) <= distance(best) + EPSILON ? option : best));

export const roundTo = (value: number, parts: number[]): number => {
  const whole = Math.floor(value);
  return whole + nearestBy(parts, (part) => Math.abs(whole + part - value));
};

export const roundCount = (value: number): number =>
  value < 3 / 16 ? 1 / 8 : roundTo(value, FRIENDLY);

export const formatFraction = (value: number): string => {
  const whole = Math.floor(value);
  const [, glyph] = nearestBy(GLYPH_BY_FRACTION, ([part]) => Math.abs(whole + part - value));
  return `${whole || ''}${glyph}`;
};
