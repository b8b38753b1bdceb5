import {
  around,
  box,
  circle,
  darker,
  flat,
  glow,
  leafShape,
  lighter,
  line,
  mottle,
  oval,
  piece,
  polar,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  times,
  tube,
  upright,
} from '../kit';

export const pinkRadishSlice = piece('radish', '#d92f5a', 9, ({colour}) => [
  solid(circle(9), colour, 0.8),
  shaded(circle(7.5), '#fffafa'),
  glow(0, 0, 5, 5, '#f3c3cf', 0.6),
]);

export const kiwiRound = piece('kiwi', '#7fbb32', 14, ({colour}) => [
  solid(circle(14), colour),
  glow(0, 0, 11, 11, '#e4f0a0', 0.9),
  flat(oval(4, 3.4), '#f6f7d2'),
  around(14, () => flat(oval(1.3, 0.65, 6.6, 0), '#231d14')),
]);

export const peeledSegment = piece('orange grapefruit', '#f99a26', 16, ({colour}) => [
  solid('M-18 5C-14 -16 14 -16 18 5Q0 9 -18 5Z', colour),
  line(
    times(7, (i) => `M${(i - 3) * 1.6} 4L${polar(205 + i * 22, 14, 9).join()}`).join(''),
    lighter(colour, 0.5),
    0.8,
    0.7,
  ),
]);

export const anchovyStrip = piece('anchovy', '#96624a', 20, ({colour}) => [
  solid(leafShape(46, 8), colour, 0.8),
  line('M-18 0H18', '#d8c6b6', 1, 0.7),
]);

export const noriSquare = piece('nori-sheet', '#22301f', 22, ({colour, random}) => [
  solid(box(32, 44, 1), colour),
  specks(random, 30, 14, 20, '#5a7442', 0.7, 0.6),
]);

export const scoredShiitake = piece('shiitake', '#6b3d22', 14, ({colour}) => [
  solid(circle(14), colour, 2),
  around(3, () => flat(leafShape(19, 3.6), '#f3e3c3')),
]);

export const fetaSlab = upright('feta', '#fffdf4', 32, ({colour, random}) => [
  slab(box(62, 42, 3), colour, '#e3dcc4', 6),
  specks(random, 16, 28, 18, '#dcd4b8', 1),
  glow(4, 0, 22, 12, '#e3cf45', 0.5),
  specks(random, 50, 27, 17, '#5b7430', 0.9),
]);

export const grilledGoatToast = piece('goat-cheese-log', '#fffaea', 26, ({colour, random}) => [
  slab(oval(29, 23), '#dfa552', '#a5611f', 4),
  slab(circle(17), colour, '#e6dcc0', 4),
  mottle(random, 8, 9, 9, '#cd7a1c', 7, 0.75),
  tube('M-19 -5Q-6 -12 -6 2T8 -2T20 6', '#eba51c', 1.8),
]);

export const cannedTunaFlake = piece('canned-tuna', '#e0b394', 12, ({colour}) => [
  solid('M-13 -5L-4 -9L3 -7L12 -8L10 -2L14 2L9 7L0 6L-9 9L-10 3Z', colour),
  line('M-5 -8q-4 7 -1 15M2 -7q-4 6 -1 13M8 -7q-3 6 0 13', darker(colour, 0.3), 1, 0.7),
]);

