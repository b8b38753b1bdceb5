import {
  around,
  box,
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
  shaded,
  slab,
  solid,
  specks,
  times,
  tube,
  upright,
} from '../kit';

const PEPPERS = 'red-bell-pepper green-bell-pepper roasted-peppers';

export const tomatoSlice = piece('tomato cherry-tomato', '#e23a24', 14, ({colour}) => [
  slab(circle(14), colour, darker(colour), 1.5),
  flat(circle(12), lighter(colour, 0.2)),
  around(5, () => [
    flat('M3.5 0L9 -5Q12.5 0 9 5Z', darker(colour, 0.2)),
    line('M7 -1.5l1.6 -.6M7 1.5l1.6 .6', '#fbd36b', 1.1),
  ]),
  gloss(11),
]);

export const cherryTomato = piece('cherry-tomato tomato', '#e3341f', 8, ({colour}) => [
  solid(circle(8), colour),
  gloss(8),
]);

export const tomatoWedge = piece('tomato cherry-tomato', '#e23a24', 13, ({colour}) => [
  slab('M-15 -4Q0 -7 15 -4C12 13 -12 13 -15 -4Z', colour),
  flat('M-10 -1Q0 -3 10 -1C7 8 -7 8 -10 -1Z', lighter(colour, 0.28)),
  line('M-5 1v1.5M-1.5 2v1.5M2 2v1.5M5.5 1v1.5', '#fbd36b', 1.2),
]);

export const cucumber = piece(
  'cucumber zucchini dill-pickle cornichon',
  '#d9edb0',
  12,
  ({colour, accent = '#397a2c'}) => [
    slab(circle(12), accent),
    shaded(circle(10.8), colour),
    flat(circle(6.2), darker(colour, 0.12)),
    around(6, () => flat(oval(1.8, 0.8, 3.6, 0), '#fbfde9')),
  ],
);

export const pepperStrip = piece(PEPPERS, '#dc2f22', 14, ({colour, random}) =>
  tube(`M-15 4Q${random(-8, 8)} -7 15 2`, colour, 5),
);

export const chili = piece(
  'red-chili green-chili jalapeno scotch-bonnet',
  '#d8261d',
  5,
  ({colour, random}) => [
    flat(circle(4), lighter(colour, 0.5), 0.7),
    tube(oval(4.6, 4), colour, 1.9),
    specks(random, 3, 2, 2, '#fdf0b5', 0.9, 1),
  ],
);

export const olive = piece('black-olives green-olives', '#3d2633', 6, ({colour}) => [
  solid(oval(7, 5.2), colour),
  gloss(5.5),
]);

export const avocado = piece('avocado', '#d9e582', 20, ({colour}) => {
  const path = 'M-23 4C-14 -14 14 -14 23 4C10 -1 -10 8 -23 4Z';
  return [
    slab(path, colour, darker(colour, 0.3), 1.5),
    clipped(path, line('M-23 4C-14 -14 14 -14 23 4', '#8fc043', 8, 0.7)),
    line('M-23 4C-14 -14 14 -14 23 4', '#37752a', 1.5),
  ];
});

export const eggplant = piece('eggplant', '#e3bb72', 15, ({colour, random}) => [
  slab(circle(15), '#47213f'),
  browned(random, circle(13.2), colour, 12),
]);

export const stewedZucchini = piece('zucchini', '#e6dc8c', 12, ({colour, random}) => {
  const path = 'M-13 4C-14 -15 14 -15 13 4Q0 7 -13 4Z';
  return [
    slab(path, colour, darker(colour, 0.25), 3),
    glow(random(-3, 3), -2, 8, 5, '#d08a2c', 0.6),
    line('M-13 4C-14 -15 14 -15 13 4', '#3f7a2c', 2.6),
  ];
});

/** `accent` is the skin. */
export const stewedEggplant = piece(
  'eggplant',
  '#dcb068',
  11,
  ({colour, accent = '#4a2048', random}) => [
    solid(box(21, 19, 5), accent, 1.6),
    browned(random, box(20, 10, 3, 0, 5), colour, 9, 6),
    line('M-6 -6h9', '#ffffff', 1.3, 0.45),
  ],
);

export const glossyEggplant = upright('eggplant', '#4c2058', 36, ({colour}) => [
  solid('M-26 -9C-10 -12 4 -8 14 -14C42 -26 48 18 16 19C0 20 -18 12 -28 5Z', colour),
  line('M-8 -4Q8 -2 20 -9', '#ffffff', 2.4, 0.45),
  tube('M-28 -3L-38 -7', '#5f8f36', 4),
  solid('M-28 -10L-12 -11L-20 -4L-10 2L-21 3L-17 11L-30 6Z', '#5f8f36', 0.6),
]);

export const smashedCucumber = piece('cucumber', '#cfe6a0', 18, ({colour, random}) => [
  slab(`M-18 -8H17L20 0L14 ${random(6, 11)}L4 7L-3 ${random(9, 13)}L-16 8L-20 1Z`, colour),
  tube('M-17 -8H16', '#2f7a2e', 6),
  line('M-9 3h3M-1 4h3M7 2h3', '#fbfde6', 1.6),
]);

export const uncutChili = piece(
  'red-chili green-chili jalapeno scotch-bonnet',
  '#d5251c',
  20,
  ({colour}) => [
    tube('M-17 0q-6 0 -8 -5', '#5c8a2c', 2.4),
    solid('M-18 0C-18 -9 6 -2 23 -7C14 7 -18 10 -18 0Z', colour),
    line('M-13 -2Q-2 -1 8 -1', '#ffffff', 1.1, 0.6),
  ],
);

export const purpleCornCob = piece('purple-corn', '#4c2058', 42, ({colour}) => [
  solid(box(80, 27, 13), darker(colour, 0.4)),
  times(44, (i) => {
    const [column, row] = [Math.floor(i / 4) - 5, (i % 4) - 1.5];
    return shaded(
      box(6, 5.6, 2, column * 6.8, row * (6.4 - column ** 2 * 0.07)),
      lighter(colour, (i % 3) * 0.08),
    );
  }),
  [-22, 20].map((turn) => move(solid(leafShape(40, 15), '#dcc88c'), -36, -turn * 0.55, -turn)),
]);
