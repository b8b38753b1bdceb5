import {
  ANY,
  around,
  blob,
  box,
  browned,
  cast,
  circle,
  clipped,
  darker,
  evenPoints,
  flat,
  gloss,
  hunk,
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
  wall,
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

export const sugaredTorrija = piece('baguette', '#d98d32', 38, ({colour, random}) => {
  const path = blob(random, 39, 25, 0.04, 14);
  return [
    slab(path, '#a35a1e', '#7f4014', 6),
    move(browned(random, path, colour, 36, 22), 0, 0, 0, 0.92),
    specks(random, 50, 33, 20, '#7a3812', 0.7),
    specks(random, 70, 34, 21, '#fff6e2', 0.7),
  ];
});

export const chocolateTile = piece('dark-chocolate', '#4d2717', 12, ({colour}) => [
  slab(box(22, 22, 1.5), colour, darker(colour, 0.4), 3),
  slab(box(14, 14, 1), lighter(colour, 0.1), darker(colour, 0.4), 1),
]);

export const chocChipCookie = piece('dark-chocolate', '#e3ae62', 32, ({colour, random}) => [
  browned(random, blob(random, 32, 32, 0.04, 16), colour, 30),
  line('M-18 -8q8 -10 18 -8M4 16q10 -2 14 -12M-16 10l8 6', darker(colour), 1, 0.6),
  evenPoints(random, 10, {rx: 25, ry: 25}).map((point) =>
    move(solid(hunk(random, 4.4, 3.4), '#44200f', 0.4), ...point, random(0, 90)),
  ),
]);

export const coconutAlfajor = upright('dulce-de-leche', '#f8e4b4', 40, ({colour, random}) => {
  const biscuit = [
    solid('M-39 0V7A39 17 0 0 0 39 7V0Z', darker(colour, 0.08)),
    shaded(oval(39, 17), colour),
  ];
  return [
    move(biscuit, 0, 12),
    wall('M-37 -4Q-41 4 -37 12A37 16 0 0 0 37 12Q41 4 37 -4Z', '#ad5f1e'),
    line(
      times(
        46,
        () =>
          `M${polar(random(5, 175), 37, 16).join()}m0 ${random(2, 11)}l${random(-2, 2)} ${random(-1, 1)}`,
      ).join(''),
      '#ffffff',
      1.1,
    ),
    move(biscuit, 0, -7),
  ];
});

export const madeleineShell = piece('butter', '#f0c163', 28, ({colour}) => {
  const path =
    'M-11 28C-18 14 -24 -6 -21 -18Q-18 -28 -11 -27Q-6 -33 0 -30Q6 -33 11 -27Q18 -28 21 -18C24 -6 18 14 11 28Q0 34 -11 28Z';
  const ribs = 'M-7 25L-16 -19M-3.5 26L-8 -24M0 26V-26M3.5 26L8 -24M7 25L16 -19';
  return [
    solid(path, colour, 2),
    clipped(path, line(path, toasted(colour, 0.7), 6, 0.6)),
    line(ribs, toasted(colour, 0.6), 1.8, 0.8),
    cast(-1.8, line(ribs, '#fdeab4', 1.4, 0.8)),
  ];
});
