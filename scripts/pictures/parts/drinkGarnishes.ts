import {
  around,
  blob,
  box,
  circle,
  cover,
  darker,
  flat,
  glow,
  leafShape,
  lighter,
  line,
  move,
  oval,
  piece,
  pointWithin,
  shaded,
  slab,
  solid,
  times,
  tube,
  upright,
} from '../kit';

export const hibiscusBloom = piece('dried-hibiscus', '#b3163f', 26, ({colour}) => [
  around(5, () => [
    solid('M0 0C-22 -12 -14 -30 0 -26C14 -30 22 -12 0 0Z', colour, 0.8),
    line('M0 -6V-20M-2 -8L-7 -18M2 -8L7 -18', darker(colour, 0.5), 0.8, 0.6),
  ]),
  glow(0, 0, 11, 11, '#3d0618', 0.9),
  tube('M0 0L9 -11', '#f3b62f', 2.6),
]);

export const tamarindPod = piece('tamarind-pods tamarind-paste', '#a9713f', 36, ({colour}) => [
  line('M32 2l10 4', '#5e3a1c', 2),
  solid(
    'M-36 6Q-38 -6 -24 -6Q-18 -14 -7 -10Q2 -16 11 -10Q22 -13 26 -6Q38 -4 34 6Q30 12 20 8Q12 11 4 6Q-4 11 -13 8Q-30 18 -36 6Z',
    colour,
  ),
  line('M-20 -4q3 5 2 9M-4 -8q2 6 1 11M14 -8q0 7 -1 12', darker(colour, 0.4), 1.2, 0.6),
]);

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

export const watermelonWedge = upright('watermelon', '#f2475a', 30, ({colour}) => [
  solid('M0 -32L31 18Q0 38 -31 18Z', '#2f8136'),
  flat('M0 -32L28.5 14Q0 32 -28.5 14Z', '#e9f3c8'),
  shaded('M0 -32L26 10Q0 27 -26 10Z', colour),
  flat(
    [
      oval(1.3, 2.4, 0, -10),
      oval(1.3, 2.4, -9, 4),
      oval(1.3, 2.4, 9, 4),
      oval(1.3, 2.4, 0, 10),
    ].join(''),
    '#2b1a18',
  ),
]);

export const coconutHalf = upright('coconut-cream coconut-milk', '#6b4024', 30, ({colour}) => [
  solid('M-30 -6C-32 38 32 38 30 -6Z', colour),
  line('M-20 10l4 8M-8 14l2 9M6 14l-1 9M19 10l-4 8', lighter(colour), 1, 0.6),
  solid(oval(30, 16, 0, -6), colour, 0.3),
  flat(oval(27, 13.5, 0, -6), '#ffffff'),
  shaded(oval(20, 9, 0, -6), '#ece6da'),
]);

export const gingerKnob = piece('ginger', '#dcb273', 26, ({colour}) => [
  solid(
    'M-26 6Q-30 -6 -16 -6Q-20 -22 -9 -21Q-2 -20 -3 -8Q4 -8 8 -18Q16 -26 20 -16Q20 -10 15 -4Q30 -4 28 7Q24 15 10 12Q-18 20 -26 6Z',
    colour,
  ),
  line(
    'M-14 -4q3 8 0 16M0 -5q3 8 0 16M14 -1q2 6 0 11M-15 -13h10M9 -14l8 4',
    darker(colour, 0.35),
    0.9,
    0.7,
  ),
  flat(oval(4, 7, 25, 4), '#f9e486'),
]);

export const aniseStar = piece('star-anise', '#7a3a1a', 14, ({colour}) =>
  around(8, () => [
    move(solid(leafShape(14, 7), colour, 0.5), 7.5, 0),
    flat(oval(2.4, 1.1, 7.5, 0), '#dfa45c'),
  ]),
);

export const wholeAlmond = piece('almonds cardamom-pod', '#b8713a', 11, ({colour}) => [
  solid('M12 0C2 -10 -11 -8 -11 0S2 10 12 0Z', colour),
  line('M-8 -2Q0 -5 8 -1M-8 2Q0 5 8 1M-7 0H7', darker(colour, 0.35), 0.6, 0.7),
]);

export const roastedCoffeeBean = piece('coffee ground-coffee', '#56301c', 8, ({colour}) => [
  solid(oval(8, 5.8), colour),
  line('M-7 0Q-3 -2 0 0T7 0', '#d0a070', 1),
]);

export const chocolateTile = piece('dark-chocolate', '#4d2717', 12, ({colour}) => [
  slab(box(22, 22, 1.5), colour, darker(colour, 0.4), 3),
  slab(box(14, 14, 1), lighter(colour, 0.1), darker(colour, 0.4), 1),
]);

export const driedPersimmon = piece('dried-persimmon', '#e0701e', 20, ({colour, random}) => [
  solid(blob(random, 20, 18, 0.05, 14), colour),
  around(9, () => line('M10 0q4 2 8 0', darker(colour), 1, 0.6)),
  around(4, () => move(solid(leafShape(10, 9), '#5f5a26', 0.5), 5, 0)),
]);

export const latteHeart = upright('milk oat-milk', '#fdf8e8', 30, ({colour}) => [
  flat('M0 15C-44 0 -24 -22 0 -8C24 -22 44 0 0 15Z', colour),
  line('M-34 -4Q-38 12 -8 19M34 -4Q38 12 8 19', colour, 2.4, 0.8),
]);

export const risingSteam = upright('', '#c9bdb2', 24, ({colour}) =>
  line(
    'M-18 18q-8 -8 0 -16t0 -14M0 16q-8 -10 0 -19t0 -17M18 18q-8 -8 0 -16t0 -14',
    colour,
    3.2,
    0.65,
  ),
);

/** Syrup clinging to the wall of a glass. */
export const syrupStreaks = cover('', '#8a4514', ({colour, random, ry}) =>
  times(6, (i) => {
    const x = i * 14 - 35;
    return line(
      `M${x} ${ry}q${random(-12, 12)} ${-ry * 0.6} 0 ${-ry}t${random(-4, 4)} ${-ry * random(0.3, 0.9)}`,
      colour,
      random(3, 8),
      0.5,
    );
  }),
);

export const milkFroth = cover('', '#fffdf6', ({colour, random, rx, ry}) => [
  solid(blob(random, rx, ry, 0.06, 26), colour, 0.5),
  line(
    times(26, () => circle(random(0.8, 2.4), ...pointWithin(random, rx * 0.9, ry * 0.8))).join(''),
    darker(colour, 0.25),
    0.6,
    0.6,
  ),
]);
