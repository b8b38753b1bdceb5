import {
  around,
  blob,
  box,
  browned,
  circle,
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
  shaded,
  slab,
  solid,
  times,
  tube,
  upright,
} from '../kit';

export const blushingPeach = upright('peach', '#f9a857', 28, ({colour}) => [
  solid('M0 -21C32 -36 42 20 0 28C-42 20 -32 -36 0 -21Z', colour),
  glow(8, 4, 19, 21, '#e2402a', 0.75),
  line('M0 -20Q-13 2 -2 26', darker(colour, 0.4), 1.3, 0.7),
  move(solid(leafShape(24, 12), '#4f9d35', 0.8), -10, -27, 205),
]);

/** A cheek of mango, scored and turned inside out. */
export const mangoHedgehog = upright('mango', '#fbb024', 34, ({colour}) => [
  solid(oval(36, 26), '#cf4028'),
  shaded(oval(33, 23), darker(colour, 0.25)),
  [3, 4, 3].map((count, row) =>
    times(count, (i) =>
      move(
        slab(box(13, 12, 2.5), colour, darker(colour, 0.2), 2.4),
        (i - (count - 1) / 2) * 16 - 1,
        row * 15 - 17,
      ),
    ),
  ),
]);

export const watermelonWedge = upright('watermelon', '#f2475a', 30, ({colour}) => [
  solid('M0 -32L31 18Q0 38 -31 18Z', '#2f8136'),
  flat('M0 -32L28.5 14Q0 32 -28.5 14Z', '#e9f3c8'),
  shaded('M0 -32L26 10Q0 27 -26 10Z', colour),
  flat(
    [
      oval(1.3, 2.4, 0, -10),
      oval(1.3, 2.4, -9, 4),
      oval(1.3, 2.4, 9, 4),
      oval(1.3, 2.4, 0, 10),
    ].join(''),
    '#2b1a18',
  ),
]);

export const coconutHalf = upright('coconut-cream coconut-milk', '#6b4024', 30, ({colour}) => [
  solid('M-30 -6C-32 38 32 38 30 -6Z', colour),
  line('M-20 10l4 8M-8 14l2 9M6 14l-1 9M19 10l-4 8', lighter(colour), 1, 0.6),
  solid(oval(30, 16, 0, -6), colour, 0.3),
  flat(oval(27, 13.5, 0, -6), '#ffffff'),
  shaded(oval(20, 9, 0, -6), '#ece6da'),
]);

export const driedPersimmon = piece('dried-persimmon', '#e0701e', 20, ({colour, random}) => [
  solid(blob(random, 20, 18, 0.05, 14), colour),
  around(9, () => line('M10 0q4 2 8 0', darker(colour), 1, 0.6)),
  around(4, () => move(solid(leafShape(10, 9), '#5f5a26', 0.5), 5, 0)),
]);

/** With a leaf, and its shell cracked open at one end. */
export const tamarindPod = piece('tamarind-pods tamarind-paste', '#d3a468', 36, ({colour}) => [
  move(
    [
      line('M-22 0H24', '#4f8a2c', 1.2),
      times(7, (i) => tube(`M${i * 7 - 17} -8l-4 8l4 8`, '#62a83a', 3.6)),
    ],
    -4,
    -17,
    -18,
  ),
  [14, 24, 33].map((x) => [solid(circle(6, x, x / 8 - 2), '#8a3418', 0.8), gloss(6, x, x / 8 - 2)]),
  solid(
    'M-36 6Q-38 -6 -24 -6Q-18 -14 -7 -10Q2 -15 13 -11L8 -5L14 -1L8 3L12 8Q8 9 4 6Q-4 11 -13 8Q-30 18 -36 6Z',
    colour,
  ),
  line('M-20 -4q3 5 2 9M-4 -8q2 6 1 11', darker(colour, 0.4), 1.2, 0.6),
]);

export const poachedPear = upright('pear', '#e9b04a', 46, ({colour}) => [
  glow(3, 42, 42, 13, '#5a2408', 0.6),
  tube('M0 -42Q0 -54 8 -61', '#63391c', 3.5),
  solid('M0 -46C16 -46 14 -22 24 -8C48 22 30 46 0 46S-48 22 -24 -8C-14 -22 -16 -46 0 -46Z', colour),
  glow(4, 30, 28, 16, '#c4600f', 0.5),
  line('M-7 -34Q-9 -16 -17 -4Q-26 8 -24 20', '#fffbe8', 3.5, 0.6),
]);

export const roastedPeachHalf = piece('peach', '#f9ad3a', 28, ({colour, random}) => [
  slab(circle(28), '#cf4428', '#9c2a1c', 3),
  browned(random, blob(random, 25.5, 25.5, 0.02, 12), colour, 24),
  glow(0, 0, 17, 18, '#d2391c', 0.8),
  shaded(oval(9, 11), '#b0480f'),
  gloss(9),
]);
