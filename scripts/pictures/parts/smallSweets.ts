import {
  ANY,
  around,
  blob,
  box,
  browned,
  circle,
  clipped,
  darker,
  evenPoints,
  flat,
  gloss,
  glow,
  lighter,
  line,
  move,
  oval,
  piece,
  polar,
  type Random,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

const shower = (random: Random, count: number, radius: number, length: number): string =>
  evenPoints(random, count, {rx: radius, ry: radius})
    .map((point) => `M${point.join()}l${polar(random(0, 360), length).join()}`)
    .join('');

/** `accent` is the paper liner. */
export const brigadeiroBall = piece(
  'chocolate-sprinkles',
  '#4a2412',
  26,
  ({colour, accent = '#f6d55a', random}) => [
    solid(scalloped(26, 26, 18, 2), accent),
    around(18, () => line('M18 0H25', darker(accent), 0.7)),
    solid(circle(19), colour, 2),
    line(shower(random, 40, 17, 3.5), '#26100a', 1.8),
    line(shower(random, 36, 16, 3.2), '#84502e', 1.5),
  ],
);

export const coconutBite = piece('shredded-coconut', '#63381f', 22, ({colour, random}) => [
  solid(blob(random, 22, 22, 0.03, 12), colour, 2),
  specks(random, 14, 18, 18, '#cfa66a', 1.6),
  line(shower(random, 50, 20, 2.6), '#fffaf0', 1.2),
]);

/** A smooth, wet ball, poached or soaked. `accent` cuts it open on a filling. */
export const syrupBall = piece(ANY, '#fdfaf2', 20, ({colour, accent, random}) => [
  solid(blob(random, 20, 20, 0.02, 12), colour, 2),
  accent
    ? [
        shaded(blob(random, 14, 13), accent),
        specks(random, 24, 11, 10, lighter(accent), 0.6),
        gloss(8),
      ]
    : gloss(19),
]);

export const daifukuHalf = upright('red-bean-paste', '#fdf6f2', 40, ({colour}) => {
  const dome = 'M-40 14C-44 -50 44 -50 40 14Q38 34 0 34T-40 14Z';
  const berry = 'M0 -22C12 -20 24 6 18 17Q0 28 -18 17C-24 6 -12 -20 0 -22Z';
  return [
    slab(dome, colour, darker(colour, 0.12), 4),
    move(shaded(dome, '#57222a'), 0, 0, 0, 0.8),
    shaded(berry, '#e52c3a'),
    move(flat(berry, '#f98f8c'), 0, 2, 0, 0.68),
    line('M0 0L-10 -6M0 0L10 -6M0 7L-15 4M0 7L15 4M0 12L-13 16M0 12L13 16', '#ffe6de', 1, 0.8),
    flat(oval(3.5, 13, 0, 5), '#fff1ea'),
  ];
});

export const churroStick = piece('', '#e0a045', 50, ({colour, random}) => [
  solid(box(104, 17, 5), toasted(colour, 0.6), 2),
  [-6, 0, 6].map((y) => tube(`M-50 ${y}Q0 ${y + 1} 50 ${y}`, colour, 4.2)),
  specks(random, 50, 52, 8, '#fffaf0', 0.7),
]);

export const sauceProfiterole = upright('vanilla-ice-cream', '#dfa350', 30, ({colour, random}) => [
  solid('M-29 8C-30 34 30 34 29 8Z', colour, 2),
  move(solid(blob(random, 28, 11, 0.08, 14), '#fdf4d8', 0.6), 0, 6),
  browned(random, 'M-29 -2C-34 -36 34 -36 29 -2Q0 8 -29 -2Z', colour, 26, 22),
  solid(
    'M-21 -19Q0 -36 21 -19Q24 -10 16 -9V4q-3 5 -6 0V-6Q4 -10 0 -5V14q-4 6 -7 0V-7Q-12 -12 -16 -7Q-25 -8 -21 -19Z',
    '#3f1c0c',
    0.5,
  ),
  line('M-14 -19Q-8 -24 0 -24', '#ffffff', 1.6, 0.5),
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

/** Sauce running down a scoop of the same size. */
export const scoopSauce = upright('', '#bf6f1c', 22, ({colour}) => [
  solid(
    'M-17 -9Q0 -29 17 -9Q19 -2 14 -2V7q-2.5 4 -5 0V0Q6 -4 3 0V13q-3 4 -6 0V1Q-6 -4 -9 0V4q-2.5 4 -5 0V-3Q-19 -3 -17 -9Z',
    colour,
    0.4,
  ),
  line('M-11 -10Q-6 -15 0 -15', '#ffffff', 1.2, 0.6),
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

/** `accent` chars it. */
export const fruitSpear = piece(ANY, '#f9cd35', 44, ({colour, accent}) => {
  const path = 'M-46 -8Q0 -13 46 -8L42 9Q0 12 -43 9Z';
  return [
    slab(path, colour, accent ? darker(colour) : darker(colour, 0.35), 4),
    line('M-40 -2Q0 -5 40 -2', lighter(colour, 0.5), 2, 0.7),
    accent
      ? clipped(path, line(times(6, (i) => `M${i * 15 - 43} 12l10 -24`).join(''), accent, 4, 0.75))
      : '',
  ];
});

export const sugaredTorrija = piece('baguette', '#d98d32', 38, ({colour, random}) => {
  const path = blob(random, 39, 25, 0.04, 14);
  return [
    slab(path, '#a35a1e', '#7f4014', 6),
    move(browned(random, path, colour, 36, 22), 0, 0, 0, 0.92),
    specks(random, 50, 33, 20, '#7a3812', 0.7),
    specks(random, 70, 34, 21, '#fff6e2', 0.7),
  ];
});
