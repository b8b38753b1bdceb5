import {
  box,
  browned,
  CHICKEN,
  circle,
  clipped,
  darker,
  gloss,
  grillMarks,
  hunk,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  polar,
  shadow,
  slab,
  smooth,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

export const chicken = piece(CHICKEN, '#dd9a4a', 12, ({colour, random}) =>
  browned(random, hunk(random, 13, 10), colour, 13, 10),
);

export const crispThigh = piece(
  'chicken-thigh bone-in-chicken-thigh chicken-breast',
  '#d88f3a',
  26,
  ({colour, accent = toasted(colour, 0.8), random}) => {
    const path = 'M-28 2C-30 -18 -8 -24 10 -19C26 -16 32 -4 27 8C22 20 6 19 -6 21S-27 16 -28 2Z';
    return [
      shadow(path, 3),
      browned(random, path, colour, 27, 20),
      clipped(path, [
        mottle(random, 9, 24, 16, accent, 6, 0.75),
        line('M-20 -6q8 -8 18 -6M-16 6q12 -8 26 -5M2 12q10 0 17 -8', darker(colour, 0.45), 1, 0.45),
      ]),
      line('M-19 -9q8 -7 17 -6M-8 0q8 -3 15 -2', '#fff3d6', 1.3, 0.55),
    ];
  },
);

export const drumstick = piece(
  'bone-in-chicken-thigh chicken-wing whole-chicken',
  '#c9772e',
  27,
  ({colour, random}) => [
    tube('M12 0H31', '#f1e0bf', 5.5),
    [-3, 3].map((y) => solid(circle(3.8, 32, y), '#f1e0bf')),
    browned(random, 'M-28 0C-28 -22 0 -19 12 -7L21 -4V4L12 7C0 19 -28 22 -28 0Z', colour, 24, 15),
  ],
);

export const buffaloWing = piece('chicken-wing', '#dd521a', 28, ({colour, random}) => [
  browned(
    random,
    'M-27 0C-28 -20 -2 -18 8 -8Q14 -4 21 -7Q30 -9 28 0Q31 9 21 8Q14 4 8 8C-2 18 -27 20 -27 0Z',
    colour,
    26,
    14,
  ),
  line('M-20 -4Q-15 -11 -5 -9', '#fff0d6', 1.8, 0.6),
]);

/** A thin cutlet with a ragged edge. `accent` is the colour of its crumbs, if it has any. */
export const cutlet = piece('chicken-breast', '#e3a040', 44, ({colour, accent, random}) => {
  const path = smooth(
    times(40, (i) => {
      const reach = 1 + Math.sin(i * 0.47 + 1) * 0.09 + random(-0.035, 0.035);
      return polar(i * 9, 46 * reach, 27 * reach);
    }),
  );
  return [
    slab(path, colour, toasted(colour, 0.8), 2.4),
    clipped(path, [
      mottle(random, 18, 46, 27, toasted(colour, 0.75), 9, 0.6),
      line(path, toasted(colour, 0.8), 4, 0.4),
      !!accent && [
        specks(random, 130, 48, 29, toasted(colour, 0.8), 0.9, 0.6),
        specks(random, 150, 48, 29, accent, 0.9),
      ],
    ]),
  ];
});

/** A cutlet cut into strips, which show the white meat. `accent` is the crust or the skin. */
export const carvedCutlet = piece(
  'chicken-breast chicken-thigh',
  '#fbeedb',
  50,
  ({colour, accent = '#dd9635', random}) =>
    times(6, (i) => {
      const height = 54 - (i - 2.5) ** 2 * 3.2;
      const crust = box(13, height, 4, -2, 0);
      return move(
        [
          solid(box(17, height - 2, 4, 1, 0), colour, 1.6),
          browned(random, crust, accent, 7, height / 2),
          specks(random, 24, 6, height / 2, lighter(accent, 0.55), 0.9),
        ],
        40 - i * 16.5,
        0,
        6 + random(-3, 3),
      );
    }),
);

/** A slice of poached breast under its smooth outside. */
export const poachedSlice = piece('chicken-breast', '#f9ead6', 22, ({colour}) => [
  solid('M-25 5C-25 -14 25 -14 25 5Q0 12 -25 5Z', colour, 1.4),
  line('M-24 3C-22 -12 22 -12 24 3', '#e9c07c', 2.6),
  line('M-12 -2l3 7M-3 -4l3 9M7 -3l3 8', darker(colour, 0.15), 0.7, 0.7),
]);

export const roastBird = upright('whole-chicken', '#d2822f', 58, ({colour, random}) => [
  [-1, 1].map((side) =>
    move(browned(random, oval(12, 25), darker(colour, 0.12), 12, 24), side * 40, -22, side * -12),
  ),
  browned(random, 'M0 -52C50 -56 48 10 20 40Q0 50 -20 40C-48 10 -50 -56 0 -52Z', colour, 38, 48),
  line('M0 -42V26', lighter(colour), 2.5, 0.4),
  gloss(34, 0, -8),
  [-1, 1].map((side) =>
    move(
      [
        tube('M0 20V46', '#f1e0bf', 6),
        solid(oval(6, 4, 0, 47), '#f1e0bf'),
        browned(
          random,
          'M0 -28C24 -28 20 4 7 20L5 33H-5L-7 20C-20 4 -24 -28 0 -28Z',
          colour,
          17,
          26,
        ),
      ],
      side * 34,
      20,
      side * 35,
    ),
  ),
]);

export const skewer = piece(
  'chicken-breast chicken-thigh lamb-shoulder sirloin pork-shoulder pork-tenderloin ground-lamb ground-beef paneer halloumi',
  '#c2712f',
  50,
  ({colour, accent, random}) => [
    tube('M-62 0H54', '#e2c28a', 2.6),
    times(5, (i) => {
      const path = box(18, random(19, 24), 6);
      return move(
        [browned(random, path, (i % 2 && accent) || colour, 10), grillMarks(path, 9)],
        i * 17 - 28,
        0,
        random(-10, 10),
      );
    }),
  ],
);
