import {type MD3Theme, useTheme} from 'react-native-paper';

import type {Vibe} from '../domain/recipes/tags';

export interface Tone {
  fill: string;
  ink: string;
}

interface OwnPalette {
  bar: string;
  onBar: string;
  accent: string;
  onAccent: string;
  /** Behind a highlighted time or temperature. */
  marker: string;
  /** Paper would work it out from `onSurface` for each control, on each render. */
  ripple: string;
  vibes: Record<Vibe, Tone>;
}

export type Palette = MD3Theme['colors'] & OwnPalette;

/** Paper fills in the rest. Importing its stock themes would bundle every component that it has. */
export interface ForkspinTheme {
  dark: boolean;
  colors: Palette;
}

const IN_BOTH_THEMES = {
  accent: '#FFD83D',
  onAccent: '#2A2200',
  shadow: '#000000',
  scrim: '#000000',
};

/** Eight colours, so that no two neighbours match. */
export const WHEEL_COLORS = {
  slices: ['#FFD95A', '#A3DB73', '#FFA585', '#8FD5E3', '#FFC06B', '#CFE86B', '#F9A8C4', '#86DDB5'],
  ink: '#1B2113',
  /** Under the slices, and between them. */
  ground: '#FFFBE6',
  rim: '#24560E',
  /** Round the slice under the fork. */
  chosen: '#24560E',
  peg: '#FFFBE6',
  hub: IN_BOTH_THEMES.accent,
};

/** Deep enough not to glare, and with no yellow, which would turn to mud. */
export const DARK_WHEEL_COLORS: typeof WHEEL_COLORS = {
  ...WHEEL_COLORS,
  slices: ['#A8480E', '#2F7020', '#5F449E', '#0F6880', '#A5352B', '#2F55A6', '#982C64', '#0E6E54'],
  ink: '#FFFBE6',
  ground: '#11150E',
  rim: '#2F5A1A',
  chosen: IN_BOTH_THEMES.accent,
  peg: '#E3E8DB',
};

const elevations = (levels: [string, string, string]): Palette['elevation'] => ({
  level0: 'transparent',
  level1: levels[0],
  level2: levels[1],
  level3: levels[2],
  level4: levels[2],
  level5: levels[2],
});

export const lightTheme: ForkspinTheme = {
  dark: false,
  colors: {
    ...IN_BOTH_THEMES,
    bar: '#2E6A12',
    onBar: '#FFFFFF',
    marker: '#FFF0A8',
    ripple: 'rgba(25, 29, 21, 0.12)',
    primary: '#2E6A12',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D6EFBF',
    onPrimaryContainer: '#123003',
    inversePrimary: '#A3D97E',
    secondary: '#52634A',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#E2ECD4',
    onSecondaryContainer: '#18220F',
    tertiary: '#7A5C00',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#FFF3BF',
    onTertiaryContainer: '#3A2D00',
    error: '#B3261E',
    onError: '#FFFFFF',
    errorContainer: '#F9DEDC',
    onErrorContainer: '#410E0B',
    background: '#F6F9EE',
    onBackground: '#191D15',
    surface: '#FEFFFA',
    onSurface: '#191D15',
    surfaceVariant: '#E6EDDA',
    onSurfaceVariant: '#4A5242',
    surfaceDisabled: '#DEE3D5',
    onSurfaceDisabled: '#5C6355',
    inverseSurface: '#2D3328',
    inverseOnSurface: '#F0F4E8',
    outline: '#737C69',
    outlineVariant: '#D3DCC5',
    backdrop: 'rgba(16, 22, 11, 0.55)',
    elevation: elevations(['#F1F6E7', '#EBF2DF', '#FEFFFA']),
    vibes: {
      cozy: {fill: '#FFE3C7', ink: '#8A3E00'},
      light: {fill: '#D9EFFA', ink: '#0B5575'},
      fresh: {fill: '#D3F3DD', ink: '#0B5F35'},
      indulgent: {fill: '#FCDFEA', ink: '#952055'},
      adventurous: {fill: '#FFDDD6', ink: '#A12616'},
      comforting: {fill: '#FBEFB9', ink: '#685000'},
    },
  },
};

export const darkTheme: ForkspinTheme = {
  dark: true,
  colors: {
    ...IN_BOTH_THEMES,
    bar: '#1F4410',
    onBar: '#EEF8E4',
    marker: '#4A3E05',
    ripple: 'rgba(227, 232, 219, 0.12)',
    primary: '#A3D97E',
    onPrimary: '#113300',
    primaryContainer: '#2A4D17',
    onPrimaryContainer: '#D6EFBF',
    inversePrimary: '#2E6A12',
    secondary: '#BBCBAE',
    onSecondary: '#26341F',
    secondaryContainer: '#2F3B27',
    onSecondaryContainer: '#DDE9CF',
    tertiary: '#F0CB4A',
    onTertiary: '#3A2D00',
    tertiaryContainer: '#3D3408',
    onTertiaryContainer: '#FFF0B3',
    error: '#FFB4A9',
    onError: '#5F1410',
    errorContainer: '#8C1D18',
    onErrorContainer: '#F9DEDC',
    background: '#11150E',
    onBackground: '#E3E8DB',
    surface: '#1B2116',
    onSurface: '#E3E8DB',
    surfaceVariant: '#2A3224',
    onSurfaceVariant: '#BEC7B3',
    surfaceDisabled: '#282E23',
    onSurfaceDisabled: '#9AA290',
    inverseSurface: '#E3E8DB',
    inverseOnSurface: '#252B20',
    outline: '#89927E',
    outlineVariant: '#374030',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    elevation: elevations(['#181E13', '#1D2518', '#242D1E']),
    vibes: {
      cozy: {fill: '#43290F', ink: '#FFC08A'},
      light: {fill: '#143444', ink: '#A0D8F2'},
      fresh: {fill: '#143A25', ink: '#93E0B0'},
      indulgent: {fill: '#471C2E', ink: '#FFB0CE'},
      adventurous: {fill: '#4B1E17', ink: '#FFB3A5'},
      comforting: {fill: '#3B320C', ink: '#F2D873'},
    },
  },
};

export const usePalette = (): Palette => useTheme<ForkspinTheme>().colors;

export const useWheelColors = (): typeof WHEEL_COLORS =>
  useTheme().dark ? DARK_WHEEL_COLORS : WHEEL_COLORS;
