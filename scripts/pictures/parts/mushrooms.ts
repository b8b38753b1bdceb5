import {
  around,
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
  oval,
  piece,
  slab,
  solid,
  toasted,
} from '../kit';

export const mushroom = piece(
  'mushroom shiitake dried-porcini',
  '#dcb98a',
  11,
  ({colour, random}) => [
    slab(
      'M-12 2C-13 -14 13 -14 12 2Q8 5 3.5 2L4.5 11Q0 13 -4.5 11L-3.5 2Q-8 5 -12 2Z',
      lighter(colour, 0.25),
      darker(colour, 0.45),
      1.5,
    ),
    glow(random(-3, 3), -4, 8, 5, toasted(colour, 0.6), 0.75),
    glow(0, 7, 3.5, 4.5, toasted(colour, 0.6), 0.6),
    line('M-11.5 1C-12 -13 12 -13 11.5 1', darker(colour, 0.65), 2.2),
    flat(oval(3, 1.7, -6.3, 1) + oval(3, 1.7, 6.3, 1), darker(colour, 0.8), 0.8),
  ],
);

export const scoredShiitake = piece('shiitake', '#6b3d22', 14, ({colour}) => [
  solid(circle(14), colour, 2),
  around(3, () => flat(leafShape(19, 3.6), '#f3e3c3')),
]);

/** Whole and glistening from the pan. */
export const buttonMushroom = piece('mushroom', '#a5622e', 14, ({colour, random}) => [
  browned(random, box(10, 17, 4, 0, 7), '#ecc890', 5, 12),
  solid('M-15 3C-17 -19 17 -19 15 3Q0 8 -15 3Z', colour),
  line('M-13 3Q0 7 13 3', lighter(colour, 0.5), 1.4, 0.8),
  gloss(11, 0, -3),
]);
