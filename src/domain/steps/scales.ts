export type Scale = 'C' | 'F';

/** From here up a temperature is an oven's, and a dial has no finer marks than 5°. */
export const LOWEST_OVEN_CELSIUS = 120;

export const toCelsius = (value: number, scale: Scale): number =>
  scale === 'C' ? value : ((value - 32) * 5) / 9;

/** The value in the other scale, rounded as a cook would set or read it. */
export const inOtherScale = (value: number, scale: Scale): number => {
  const celsius = toCelsius(value, scale);
  const exact = scale === 'C' ? (value * 9) / 5 + 32 : celsius;
  const step = celsius >= LOWEST_OVEN_CELSIUS ? 5 : 1;
  return Math.round(exact / step) * step;
};
