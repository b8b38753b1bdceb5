import {
  blob,
  box,
  browned,
  circle,
  clipped,
  darker,
  flat,
  gloss,
  glow,
  grillMarks,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  polar,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

/** A pleated half moon: a gyoza, or an empanada in a darker colour. */
export const dumpling = piece('', '#f5e2b5', 25, ({colour, random}) => {
  const path = 'M-28 9C-26 -24 26 -24 28 9Q0 19 -28 9Z';
  return [
    solid(path, colour, 1.8),
    clipped(path, move(mottle(random, 7, 18, 4, toasted(colour, 0.7), 10), 0, 9)),
    tube('M-27 8C-25 -22 25 -22 27 8', colour, 4.5),
    line(
      times(7, (i) => `M${polar(200 + i * 23, 26, 16).join()}q3 3 ${5 - i * 1.3} 9`).join(''),
      darker(colour, 0.3),
      1.1,
      0.7,
    ),
  ];
});

/** Open, from the side. `accent` is the filling, and toppings go along its top edge. */
export const taco = upright(
  'corn-tortilla flour-tortilla masa-harina',
  '#f0c873',
  44,
  ({colour, accent = '#8a4524', random}) => {
    const front = 'M-42 26C-44 -22 42 -26 46 22Q0 32 -42 26Z';
    return [
      solid('M-42 26C-58 -42 36 -52 46 22Z', darker(colour, 0.12), 2),
      move(
        times(12, (i) =>
          move(
            browned(random, blob(random, 8, 7, 0.25, 7), accent, 7),
            ...polar(182 + i * 15, 38, 32),
          ),
        ),
        -1,
        17,
      ),
      solid(front, colour),
      clipped(front, mottle(random, 22, 42, 28, toasted(colour, 0.7), 4)),
    ];
  },
);

/** Half a sandwich from above, with its cut at the bottom. `accent` is the filling. */
export const sandwichHalf = upright(
  'bread-slice country-bread',
  '#e5ac58',
  46,
  ({colour, accent = '#f7c443', random}) => {
    const path = 'M-54 14L-8 -36Q0 -43 8 -36L54 14Q0 18 -54 14Z';
    return [
      move(solid(path, darker(colour, 0.3), 2), 0, 19),
      shaded(box(106, 9, 3, 0, 31), lighter(colour, 0.6)),
      tube('M-51 24q9 4 17 1t17 1t17 0t17 0t17 -1t17 -1', accent, 7),
      solid(box(108, 9, 3, 0, 17), lighter(colour, 0.6), 0.8),
      browned(random, path, colour, 42, 28),
      line('M-54 14L-8 -36Q0 -43 8 -36L54 14', toasted(colour, 0.7), 3),
    ];
  },
);

/** Rolled and lying down: a wrap, a spring roll, a crêpe. `accent` shows at its open end. */
export const roll = piece('', '#e9b662', 30, ({colour, accent, random}) => [
  browned(random, box(66, 22, 9), colour, 32, 11),
  line('M-20 -10Q-4 -2 8 10', darker(colour, 0.35), 0.9, 0.7),
  accent
    ? [solid(oval(6, 11, 29, 0), lighter(colour), 0.5), shaded(oval(4.2, 8.6, 29, 0), accent)]
    : '',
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

/** From above. `accent` gives it chips. */
export const cookie = piece('', '#e0ad62', 26, ({colour, accent, random}) => [
  browned(random, blob(random, 26, 26, 0.04, 14), colour, 25),
  line('M-15 -5l7 -4l6 2M3 9l7 -1l5 -6M-10 12l6 3', darker(colour, 0.35), 0.8, 0.6),
  accent
    ? times(8, (i) =>
        move(
          slab(blob(random, 3.4, 2.8, 0.2, 5), accent, darker(accent), 0.6),
          ...polar(i * 137.5, 7 * Math.sqrt(i + 0.4)),
        ),
      )
    : '',
]);

/** From the side. `accent` dots its top. */
export const muffin = upright('', '#e2a552', 38, ({colour, accent, random}) => [
  glow(3, 40, 38, 9, '#3a1604', 0.5),
  solid('M-33 0L-24 37Q0 45 24 37L33 0Z', '#f3e2c2'),
  line(times(7, (i) => `M${(i - 3) * 9} 4L${(i - 3) * 6.6} 38`).join(''), '#c7a674', 1.2, 0.7),
  browned(random, 'M-39 0C-44 -22 -20 -38 0 -38S44 -22 39 0Q0 18 -39 0Z', colour, 36, 32),
  move(specks(random, 24, 30, 15, lighter(colour, 0.6), 0.8), 0, -13),
  accent
    ? move(
        times(9, (i) =>
          flat(
            circle(3.6, ...polar(i * 137.5, 10.5 * Math.sqrt(i), 6 * Math.sqrt(i))),
            accent,
            0.9,
          ),
        ),
        0,
        -13,
      )
    : '',
]);
