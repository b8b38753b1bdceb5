import {
  around,
  browned,
  circle,
  clipped,
  darker,
  flat,
  gloss,
  glow,
  leafShape,
  lighter,
  line,
  move,
  oval,
  piece,
  polar,
  shaded,
  slab,
  solid,
  specks,
  times,
} from '../kit';

const CITRUS =
  'lemon lemon-juice lemon-zest lime lime-juice lime-zest orange orange-juice orange-zest grapefruit grapefruit-juice';

export const citrusSlice = piece(CITRUS, '#f9d12f', 16, ({colour}) => [
  slab(circle(16), colour, darker(colour, 0.2), 1.2),
  flat(circle(14.2), '#fffbe4'),
  around(9, () => shaded('M1.8 0L12.2 -3.8Q13.8 0 12.2 3.8Z', lighter(colour, 0.15))),
  gloss(12),
]);

export const citrusWedge = piece(CITRUS, '#f9d12f', 16, ({colour}) => [
  slab('M-18 -5H18C16 17 -16 17 -18 -5Z', colour),
  flat('M-16 -5H16C14 13.5 -14 13.5 -16 -5Z', '#fffbe4'),
  shaded('M-14.5 -5H14.5C12 11.5 -12 11.5 -14.5 -5Z', lighter(colour, 0.18)),
  line('M0 -5L-10 3M0 -5L-3.5 7M0 -5L3.5 7M0 -5L10 3', '#fffbe4', 0.8),
]);

export const strawberry = piece('strawberry mixed-berries', '#e02a32', 11, ({colour}) => [
  solid('M0 13C-7 10 -13 -2 -9 -7Q0 -13 9 -7C13 -2 7 10 0 13Z', colour),
  line('M-6 -3v.8M0 -3v.8M6 -3v.8M-3.5 2v.8M3.5 2v.8M0 6.5v.8', '#ffdf8e', 0.9),
  gloss(9),
  times(5, (i) => move(move(shaded(leafShape(8, 3.6), '#489a35'), 3.5, 0), 0, -9, i * 50 - 10)),
]);

export const blueberry = piece('blueberry mixed-berries', '#44508f', 5.5, ({colour}) => [
  solid(circle(5.5), colour, 1),
  line(circle(1.3, 1, 1), darker(colour, 0.7), 0.9),
  gloss(5),
]);

export const raspberry = piece('raspberry blackberry mixed-berries', '#d62c52', 7, ({colour}) => [
  solid(circle(6.5), darker(colour)),
  times(13, (i) =>
    move(
      [shaded(circle(2.3), colour), flat(circle(0.5, -0.6, -0.6), '#ffffff', 0.6)],
      ...polar(i * 137.5, 1.6 * Math.sqrt(12 - i)),
    ),
  ),
]);

export const cherry = piece('cherry', '#b5152b', 8, ({colour}) => [
  solid(circle(7.5), colour),
  gloss(7.5),
  line('M0 -5Q1 -15 8 -19', '#5d6b25', 1.2),
]);

export const banana = piece(
  'banana frozen-banana-slices plantain',
  '#f9e9ae',
  10,
  ({colour, random}) => [
    slab(circle(10), colour),
    around(6, () => line('M2 0h4', darker(colour, 0.2), 1.2, 0.6)),
    specks(random, 5, 2.6, 2.6, '#7d5527', 0.5),
  ],
);

/** `accent` is the skin. */
export const fruitSlice = piece(
  'apple pear peach apricot mango frozen-mango guava',
  '#f8e2a2',
  17,
  ({colour, accent = '#cf3a2a'}) => [
    slab('M-19 4C-13 -13 13 -13 19 4Q0 0 -19 4Z', colour, darker(colour), 1.5),
    line('M-19 4C-13 -13 13 -13 19 4', accent, 1.6),
  ],
);

export const raisin = piece(
  'raisins dried-fruit prune date pomegranate-seeds',
  '#552a22',
  3.5,
  ({colour}) => [solid(oval(3.8, 2.7), colour, 0.7), line('M-2 -.8h3', lighter(colour), 0.7, 0.8)],
);

export const kiwi = piece('kiwi', '#7fbb32', 14, ({colour}) => [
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

export const cutStrawberry = piece('strawberry', '#e22b38', 11, ({colour}) => {
  const path = 'M0 12C-16 0 -11 -13 0 -10C11 -13 16 0 0 12Z';
  return [
    solid(path, colour, 0.8),
    move(flat(path, '#f9807e'), 0, -0.5, 0, 0.7),
    flat(oval(1.8, 5.5, 0, -2), '#ffe9e0'),
  ];
});

export const panFriedBanana = piece('banana', '#f3c455', 44, ({colour, random}) => {
  const path = 'M-48 -10Q-44 -15 -36 -10Q0 8 36 -10Q44 -15 48 -10C40 28 -40 28 -48 -10Z';
  return [
    browned(random, path, colour, 44, 16),
    clipped(path, glow(0, 8, 36, 7, '#9c4a14', 0.7)),
    line('M-38 -4Q0 20 38 -4', lighter(colour), 0.9, 0.7),
  ];
});
