import {blob, darker, lighter, line, move, shaded, solid, upright} from '../kit';

export const scoop = upright('', '#fbefd0', 22, ({colour, random}) => [
  move(solid(blob(random, 24, 10, 0.16, 18), colour), 0, 12),
  shaded('M-21 10C-26 -28 26 -28 21 10Q0 19 -21 10Z', colour),
  line('M-12 -6q5 -6 12 -6M2 2q7 0 11 -5M-14 6q4 2 9 1', darker(colour, 0.2), 1, 0.5),
]);

/** Sauce running down a scoop of the same size. */
export const scoopSauce = upright('', '#bf6f1c', 22, ({colour}) => [
  solid(
    'M-17 -9Q0 -29 17 -9Q19 -2 14 -2V7q-2.5 4 -5 0V0Q6 -4 3 0V13q-3 4 -6 0V1Q-6 -4 -9 0V4q-2.5 4 -5 0V-3Q-19 -3 -17 -9Z',
    colour,
    0.4,
  ),
  line('M-11 -10Q-6 -15 0 -15', '#ffffff', 1.2, 0.6),
]);

/** A swirl of anything frozen or whipped, from the side. */
export const softServe = upright('', '#f9ebb8', 50, ({colour}) => [
  [
    [26, 1],
    [6, 0.8],
    [-12, 0.56],
  ].map(([y = 0, scale = 1]) =>
    move(
      [
        solid('M-52 4C-56 -16 -20 -18 0 -20Q44 -30 52 -6C56 22 -46 30 -52 4Z', colour, 1),
        line('M-44 6Q4 16 44 -10', darker(colour, 0.2), 2, 0.5),
        line('M-42 0Q0 8 38 -15', lighter(colour, 0.6), 2, 0.6),
      ],
      0,
      y,
      0,
      scale,
    ),
  ),
  solid('M-17 -18Q-16 -30 -2 -34Q6 -38 4 -46Q24 -34 18 -22Q0 -12 -17 -18Z', colour, 1),
]);
