import {
  ANY,
  around,
  blob,
  box,
  circle,
  darker,
  evenPoints,
  glow,
  lighter,
  line,
  mottle,
  move,
  piece,
  polar,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  tube,
  upright,
} from '../kit';

export const poppedCorn = piece('popcorn-kernels', '#fdf3d2', 11, ({colour, random}) => [
  around(4, () => solid(circle(random(4.5, 6.5), 5.5, random(-1, 1)), colour, 0.6)),
  glow(0, 0, 7, 7, '#f3b62f', 0.8),
  shaded(circle(4, -1, -2), '#fffcf0'),
]);

export const edamamePod = piece('edamame-pods', '#72b03a', 26, ({colour}) => [
  solid('M-28 2Q-22 -9 -10 -6Q0 -12 9 -6Q20 -9 29 -3Q22 10 10 7Q0 11 -9 7Q-20 11 -28 2Z', colour),
  [-16, 0, 16].map((x) => glow(x, -1, 7, 5.5, lighter(colour, 0.5), 0.9)),
]);

export const kaleChip = piece('kale', '#3f7329', 24, ({colour, random}) => [
  solid(blob(random, 24, 17, 0.2, 60), colour, 2),
  line(blob(random, 21, 14, 0.2, 44), lighter(colour, 0.3), 1, 0.7),
  mottle(random, 4, 15, 10, '#8a8a2c', 7),
  line('M-20 0H17M-10 0l7 -10M-10 0l7 10M2 0l7 -9M2 0l7 9', lighter(colour, 0.45), 1, 0.8),
]);

export const smashedCucumber = piece('cucumber', '#cfe6a0', 18, ({colour, random}) => [
  slab(`M-18 -8H17L20 0L14 ${random(6, 11)}L4 7L-3 ${random(9, 13)}L-16 8L-20 1Z`, colour),
  tube('M-17 -8H16', '#2f7a2e', 6),
  line('M-9 3h3M-1 4h3M7 2h3', '#fbfde6', 1.6),
]);

export const tteokCylinder = piece('korean-rice-cakes', '#f28a52', 20, ({colour}) => [
  solid(box(40, 14, 6), colour),
  glow(6, 3, 17, 6, '#d12c10', 0.8),
  line('M-14 -3H8', '#fff0dc', 2, 0.7),
]);

/** A stick of a raw vegetable. */
export const cruditeStick = piece(ANY, '#f28a24', 22, ({colour}) => [
  slab(box(44, 8, 2), colour),
  line('M-19 -1H19', lighter(colour, 0.5), 1.2, 0.7),
]);

export const noriOnigiri = upright('nori-sheet', '#fdfbf3', 42, ({colour, accent, random}) => [
  slab(
    'M-14 -34Q0 -50 14 -34Q34 -8 42 16Q46 38 22 38H-22Q-46 38 -42 16Q-34 -8 -14 -34Z',
    colour,
    '#ddd4c0',
    4,
  ),
  line(
    evenPoints(random, 60, {rx: 31, ry: 31})
      .map(([x, y]) => `M${x} ${y + 5}l${polar(random(0, 360), 3).join()}`)
      .join(''),
    '#e2d9c4',
    1.5,
  ),
  solid(box(36, 34, 2, 0, 23), '#20301f', 0.5),
  accent
    ? move(
        [
          solid(blob(random, 12, 9, 0.2, 12), accent, 0.4),
          specks(random, 12, 9, 6, darker(accent), 1.2),
        ],
        0,
        -14,
      )
    : '',
]);

export const curledCashew = piece('cashews', '#ecc98a', 11, ({colour}) =>
  tube('M-8 4C-8 -8 8 -8 8 4', colour, 7.5),
);

export const ridgedNutHalf = piece('pecans walnuts', '#8f4a20', 13, ({colour}) => [
  solid(scalloped(13, 8, 9, 0.8), colour),
  line('M-11 0H11M-8 -4Q0 -5.5 8 -4M-8 4Q0 5.5 8 4', darker(colour, 0.55), 1.1),
]);

/** A toothpick, or in steel the handle of a spoon. */
export const servingPick = upright('', '#e9cf9c', 26, ({colour}) =>
  tube('M0 0L14 -48', colour, 2.4),
);
