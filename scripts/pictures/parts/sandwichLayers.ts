import {
  ANY,
  blob,
  box,
  browned,
  clipped,
  darker,
  flat,
  gloss,
  glow,
  leafShape,
  lighter,
  line,
  mottle,
  move,
  oval,
  shaded,
  solid,
  tube,
  upright,
} from '../kit';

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

/** The upper half of a bagel, from the side. */
export const bagelLid = upright('bagel', '#d98f38', 62, ({colour, random}) => [
  browned(random, 'M-64 8C-70 -46 70 -46 64 8C56 34 -56 34 -64 8Z', colour, 60, 28),
  line('M-60 13C-48 32 48 32 60 13', '#f3d08e', 3.5, 0.8),
  glow(0, -12, 30, 14, '#f6d592', 0.9),
  flat(oval(16, 7, 0, -12), '#6d3512'),
]);

export const longRollBase = upright('baguette sandwich-roll', '#e0a04a', 84, ({colour, random}) =>
  browned(random, box(172, 36, 18), colour, 82, 17),
);

export const longRollLid = upright('baguette sandwich-roll', '#d98f38', 84, ({colour, random}) => [
  browned(random, 'M-86 8C-88 -34 88 -34 86 8Q84 16 0 16T-86 8Z', colour, 82, 20),
  [-44, 0, 44].map((x) => move(shaded(leafShape(42, 11), '#f8e0a8'), x, -6, -22)),
]);

/** A long roll from the side. The filling is layered between this and `hoagieNearSide`. */
export const hoagieFarSide = upright('sandwich-roll', '#d9913c', 84, ({colour, random}) => [
  glow(4, 40, 94, 18, '#3a1604', 0.5),
  browned(random, box(168, 66, 32, 0, -14), colour, 80, 40),
  shaded(box(156, 52, 26, 0, -10), '#f8e5b9'),
]);

export const hoagieNearSide = upright('sandwich-roll', '#e09c45', 84, ({colour, random}) => [
  browned(
    random,
    'M-86 4Q-84 -4 -70 2Q0 18 70 2Q84 -4 86 4C90 36 56 44 0 44S-90 36 -86 4Z',
    colour,
    82,
    40,
  ),
  line('M-83 2Q-80 -1 -70 3Q0 19 70 3Q80 -1 83 2', '#f8e5b9', 4),
  [-44, 0, 44].map((x) => move(shaded(leafShape(32, 8), '#f6d9a0'), x, 27 - Math.abs(x) / 14, -18)),
]);

/** The open back of a halved pita. Fillings go between this and `pitaPocketFront`. */
export const pitaPocketBack = upright('pita', '#e5c283', 70, ({colour}) => [
  solid(oval(70, 36, 0, -14), colour, 2),
  flat(oval(64, 30, 0, -13), darker(colour, 0.4)),
]);

export const pitaPocketFront = upright('pita', '#f2d9a2', 70, ({colour, random}) => {
  const path = 'M-70 -14Q0 26 70 -14C76 92 -76 92 -70 -14Z';
  return [
    solid(path, colour, 2),
    clipped(path, move(mottle(random, 26, 64, 34, '#bd7226', 7, 0.65), 0, 30)),
    tube('M-69 -13Q0 26 69 -13', lighter(colour), 4),
  ];
});
