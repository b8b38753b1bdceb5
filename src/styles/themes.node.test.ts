import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {MAX_SLICES} from '../domain/spin/slices';
import {DARK_WHEEL_COLORS, darkTheme, lightTheme, WHEEL_COLORS} from './themes';

// Paper's real themes, without the components that need a phone.
jest.mock('react-native', () => ({Platform: {select: (choices) => choices.default}}));
jest.mock('react-native-paper', () =>
  jest.requireActual('../../node_modules/react-native-paper/lib/commonjs/styles/themes'),
);

const channelsOf = (color) =>
  color.startsWith('#')
    ? color.match(/\w\w/g).map((pair) => parseInt(pair, 16))
    : (color.match(/[\d.]+/g) ?? [0, 0, 0]).map(Number);

const luminance = (color) => {
  const [red, green, blue] = channelsOf(color)
    .map((channel) => channel / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...pair) => {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

/** Every colour of a palette by its path, such as `vibes.cozy.ink`. */
const flatten = (tree, prefix = '') =>
  Object.entries(tree).reduce(
    (colors, [name, value]) => ({
      ...colors,
      ...(typeof value === 'string'
        ? {[prefix + name]: value}
        : flatten(value, `${prefix}${name}.`)),
    }),
    {},
  );

const GROUNDS = ['background', 'surface', ...[1, 2, 3, 4, 5].map((n) => `elevation.level${n}`)];
const INKS_ON_GROUNDS = [
  'onSurface',
  'onSurfaceVariant',
  'onSurfaceDisabled',
  'primary',
  'tertiary',
  'error',
];

/** Each ink with the fill that it is named for, and the other pairs that screens make. */
const textPairs = (names) => [
  ...names
    .filter((name) => /^on[A-Z]/.test(name))
    .map((ink) => [ink, ink[2].toLowerCase() + ink.slice(3)]),
  ...names.filter((name) => name.endsWith('.ink')).map((ink) => [ink, ink.replace(/ink$/, 'fill')]),
  ...INKS_ON_GROUNDS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...['surfaceVariant', 'primaryContainer', 'marker'].map((fill) => ['onSurface', fill]),
  ['primary', 'tertiaryContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', 'rgba(255, 255, 255, 1)')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme, MD3LightTheme],
  ['dark', darkTheme, MD3DarkTheme],
])('the %s theme', (_, theme, paperTheme) => {
  const colors = flatten(theme.colors);
  const pairsUnder = (least, pairs) =>
    pairs
      .map(([ink, fill]) => ({ink, fill, ratio: contrast(colors[ink], colors[fill])}))
      .filter(({ratio}) => !(ratio >= least));

  test('has a contrast of 4.5 for all text', () => {
    expect(pairsUnder(4.5, textPairs(Object.keys(colors)))).toEqual([]);
  });

  test('has a contrast of 3 for outlines, and for the heart on the app bar', () => {
    const outlines = [...GROUNDS, 'surfaceVariant'].map((ground) => ['outline', ground]);
    expect(pairsUnder(3, [...outlines, ['accent', 'bar']])).toEqual([]);
  });

  test("keeps none of Paper's lilac: only its reds, black and white", () => {
    const stock = flatten(paperTheme.colors);
    const isTinted = (color) => new Set(channelsOf(color).slice(0, 3)).size > 1;
    const inherited = Object.keys(stock).filter((name) => colors[name] === stock[name]);
    expect(inherited.filter((name) => isTinted(stock[name]) && !/error/i.test(name))).toEqual([]);
  });

  test('gives each vibe a colour of its own', () => {
    expect(new Set(Object.values(theme.colors.vibes).map(({fill}) => fill)).size).toBe(6);
  });
});

describe.each([
  ['light', WHEEL_COLORS],
  ['dark', DARK_WHEEL_COLORS],
])('the %s wheel', (_, {slices, ink}) => {
  test('has a different colour for each slice', () => {
    expect(new Set(slices).size).toBe(MAX_SLICES);
  });

  test.each(slices)('has a contrast of 4.5 for a name on %s', (fill) => {
    expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
