/** The names that a layer's `colour` accepts, besides '#rrggbb'. */
export const COLOURS: Record<string, string> = {
  white: '#fbf8f1',
  cream: '#f8ebcb',
  butter: '#f9dc7c',
  yellow: '#f9cd35',
  saffron: '#f3b62f',
  golden: '#e5a343',
  caramel: '#c47a2a',
  orange: '#f28a24',
  curry: '#df7d24',
  tomato: '#d93b20',
  red: '#c9252b',
  pink: '#f3a0a8',
  berry: '#a51f4d',
  wine: '#6f1730',
  purple: '#6b3577',
  lime: '#a9cf4e',
  green: '#4f9d35',
  spinach: '#35702c',
  olive: '#a8a233',
  broth: '#dca548',
  tan: '#d8b07a',
  brown: '#91502a',
  gravy: '#74391b',
  chocolate: '#4d2717',
  black: '#2b2729',
  blue: '#2f6db3',
  navy: '#27446f',
  teal: '#1f8583',
  sky: '#b5d6e6',
  sage: '#a9c4a0',
  blush: '#f2cbc4',
  clay: '#bb5f36',
  slate: '#4c555e',
  steel: '#b9c0c6',
};

const channels = (colour: string): number[] =>
  [1, 3, 5].map((start) => parseInt(colour.slice(start, start + 2), 16));

const toHex = (values: number[]): string =>
  `#${values.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;

const mix = (from: string, to: string, amount: number): string => {
  const target = channels(to);
  return toHex(channels(from).map((value, i) => value + ((target[i] ?? 0) - value) * amount));
};

export const lighter = (colour: string, amount = 0.3): string => mix(colour, '#fffbe8', amount);

/** Weak channels fall fastest, so that a shade grows richer and never grey. */
export const darker = (colour: string, amount = 0.25): string => {
  const values = channels(colour);
  const peak = Math.max(...values, 1);
  return toHex(
    values.map((value) => value * (1 - amount * 0.66) * (value / peak) ** (amount * 2.3)),
  );
};

/** What heat makes of a colour. */
export const toasted = (colour: string, amount = 0.5): string =>
  darker(mix(colour, '#c4600f', amount), amount * 0.6);
