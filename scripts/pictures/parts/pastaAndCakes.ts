import {
  ANY,
  type Art,
  box,
  browned,
  darker,
  flat,
  glow,
  lighter,
  line,
  move,
  oval,
  piece,
  solid,
  specks,
  times,
  tube,
  upright,
  wall,
  blob,
  gloss,
  shaded,
} from '../kit';

export const penne = piece('penne', '#f1c96e', 12, ({colour}) => [
  solid('M-14 4.5L-8 -4.5H14L8 4.5Z', colour),
  line('M-9 -2H10M-10 .3H9M-11 2.5H7', darker(colour), 0.6, 0.6),
  move(flat(oval(1.4, 4), darker(colour, 0.5)), 10.6, 0, 34),
]);
export const macaroni = piece('macaroni small-pasta', '#f6cb5e', 8, ({colour}) => [
  tube('M-6.5 3C-6 -6 6 -6 6.5 3', colour, 6),
  flat(oval(1.7, 1.1, 6.5, 4), darker(colour, 0.45)),
]);
export const gnocchi = piece('gnocchi potato', '#f4d995', 10, ({colour}) => [
  solid(box(19, 13, 6.4), colour),
  line('M-4.5 -5q2 5 0 10M0 -5.5q2 5 0 11M4.5 -5q2 5 0 10', darker(colour), 1, 0.6),
]);

/** From the side. `accent` is a syrup that runs down it. */
export const pancakeStack = upright('', '#dc9638', 66, ({colour, accent, random}) => {
  const pancake = (): Art => [
    glow(2, 13, 66, 26, '#3a1604', 0.55),
    wall('M-62 0V6C-62 38 62 38 62 6V0Z', '#f6d895'),
    browned(random, oval(61, 23), colour, 56, 20),
    line(oval(61, 23), '#f0c574', 2.2),
  ];
  const syrup =
    'M-42 -32C-40 -50 44 -50 44 -30Q46 -20 38 -14V14q-4 8 -8 0V-4Q22 -14 12 -8V34q-5 9 -10 0V0Q-8 -14 -20 -9V10q-4 8 -8 0V-12Q-44 -20 -42 -32Z';
  return [
    times(5, (i) => move(pancake(), random(-3, 3), 24 - i * 13.5)),
    accent
      ? [
          solid(syrup, accent, 0.8),
          line('M-33 -34q8 -8 24 -8M5 4V28M33 -8V10', '#ffffff', 1.6, 0.5),
        ]
      : '',
  ];
});

/** From the side. `accent` is the filling and the icing. */
export const cakeSlice = upright('', '#5b2e1a', 66, ({colour, accent = '#fbeed5', random}) => [
  glow(6, 46, 76, 20, '#3a1604', 0.5),
  wall('M50 -14Q66 -24 66 -40V22Q66 38 50 48Z', darker(accent, 0.1)),
  shaded('M-66 -28L52 -14V48L-66 34Z', colour),
  move(
    [
      specks(random, 70, 56, 25, darker(colour, 0.45), 1),
      specks(random, 50, 56, 25, lighter(colour), 0.8),
    ],
    -7,
    10,
    7,
  ),
  [-9, 12].map((y) => flat(`M-66 ${y}l118 14v8l-118 -14Z`, accent)),
  wall('M47 -14h6V48l-6 -.7Z', accent),
  solid('M-67 -29L30 -58Q60 -54 66 -40Q66 -22 52 -9L-67 -23Z', accent, 1),
  line('M-64 -28L50 -15', lighter(accent, 0.6), 1.5, 0.7),
]);

/** From the side. Fillings are layers of their own, between this and `bunTop`. */
export const bunBottom = upright(
  'burger-bun sandwich-roll english-muffin bagel',
  '#e3a552',
  60,
  ({colour}) => [
    solid('M-60 -8V4C-58 28 58 28 60 4V-8Z', colour, 2),
    shaded(oval(60, 15, 0, -8), '#f6dfae'),
  ],
);
export const bunTop = upright(
  'burger-bun sandwich-roll english-muffin bagel',
  '#dc8f36',
  60,
  ({colour}) => [
    solid('M-62 10C-64 -48 64 -48 62 10C56 28 -56 28 -62 10Z', colour, 2),
    line('M-59 12C-50 26 50 26 59 12', '#f3d08e', 3.5, 0.8),
    gloss(46, -6, 2),
  ],
);
/** A layer of a sandwich, from the side: a patty, ham, an omelette. */
export const filling = upright(ANY, '#6f361b', 60, ({colour, random}) =>
  browned(random, blob(random, 63, 18, 0.05, 24), colour, 62, 17),
);
/** A wavy layer of a sandwich, from the side. */
export const frill = upright(ANY, '#74b53e', 62, ({colour, random}) => [
  solid(blob(random, 66, 17, 0.16, 44), colour),
  line(blob(random, 60, 13, 0.14, 36), lighter(colour, 0.45), 1.2, 0.7),
]);
