import {
  type Art,
  blob,
  browned,
  circle,
  clipped,
  darker,
  evenPoints,
  flat,
  glow,
  heaped,
  hunk,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  pointWithin,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

export const softPretzel = upright('baking-soda', '#9c4e1a', 60, ({colour, random}) => {
  const loop = 'M-36 36L6 -12C30 -56 72 -26 54 16C38 54 -38 54 -54 16C-72 -26 -30 -56 -6 -12L36 36';
  const salt = [
    [-50, 14],
    [-54, -12],
    [-36, -30],
    [-16, -22],
    [16, -22],
    [36, -30],
    [54, -12],
    [50, 14],
    [-22, 42],
    [22, 42],
    [-14, 12],
    [14, 12],
  ];
  return [
    tube(loop, colour, 16),
    tube('M-46 28C-24 50 24 50 46 28', colour, 20),
    tube('M-38 36L8 -14', colour, 14),
    tube('M-8 -14L38 36', colour, 14),
    line('M-20 44Q0 49 20 44', '#f3d9a0', 5),
    salt.map(([x = 0, y = 0]) => move(specks(random, 3, 6, 5, '#ffffff', 1.3, 1), x, y)),
  ];
});

export const gougerePuff = upright('gruyere', '#eab557', 26, ({colour, random}) => [
  solid('M-25 8C-30 28 30 28 25 8Z', toasted(colour, 0.3), 2),
  solid(blob(random, 26, 21, 0.04, 12), '#f9e0a0'),
  [
    [0, -11],
    [-13, 3],
    [13, 4],
  ].map(([x = 0, y = 0]) => move(browned(random, blob(random, 13, 12, 0.1), colour, 12), x, y)),
  times(9, () =>
    move(tube('M-4 -9q4 -2 8 0', '#f9cd4e', 1.8), ...pointWithin(random, 11, 6), random(-40, 40)),
  ),
]);

export const paoDeQueijo = piece('tapioca-starch', '#f8e2a4', 22, ({colour, random}) => [
  solid(blob(random, 22, 21, 0.04, 12), colour, 2),
  glow(-2, -2, 16, 15, '#efb652', 0.6),
  specks(random, 26, 18, 18, '#d3822a', 1.3),
  line('M-11 -2l7 -3l6 3l8 -5M2 -2l1 8', '#fff6d8', 1.6),
]);

export const cheeseScone = upright('cheddar', '#f3d28a', 36, ({colour, random}) => [
  solid('M-33 -16Q-37 4 -34 24C-28 42 28 42 34 24Q37 4 33 -16Z', colour, 2),
  line('M-33 8l12 7l10 -1l12 5l14 -4l18 -7', toasted(colour, 0.6), 2, 0.7),
  line('M-32 26C-24 40 24 40 32 26', toasted(colour, 0.6), 3, 0.7),
  move(specks(random, 18, 30, 17, '#4c8a2e', 1.1, 1), 0, 14),
  move(
    [
      browned(random, blob(random, 35, 17, 0.1, 18), '#eca534', 32, 15),
      times(14, () =>
        move(
          tube('M-5 0q5 -2 10 0', '#f6b93a', 2.2),
          ...pointWithin(random, 25, 10),
          random(-40, 40),
        ),
      ),
    ],
    0,
    -16,
  ),
]);

export const moltenCamembert = upright('camembert', '#f8d673', 52, ({colour, random}) => [
  solid(circle(54), '#d9b47a', 3),
  solid(circle(49), '#fbf3e0'),
  shaded(blob(random, 39, 39, 0.08, 14), colour),
  mottle(random, 10, 30, 30, '#d98a26', 9),
  clipped(
    circle(41),
    move(
      line(
        times(4, (i) => `M${i * 20 - 30} -50v100M-50 ${i * 20 - 30}h100`).join(''),
        '#fff6d8',
        3,
      ),
      0,
      0,
      40,
    ),
  ),
]);

export const cinnamonToastSlice = upright('bread-slice', '#b06a2c', 46, ({colour, random}) => {
  const path = 'M-36 42V-14C-54 -52 54 -52 36 -14V42Q0 45 -36 42Z';
  return [
    slab(path, '#c9863a', '#96541e', 5),
    move(flat(path, '#f0cb84'), 0, 0, 0, 0.92),
    move(
      [
        browned(random, path, colour, 36, 40),
        specks(random, 80, 36, 40, '#6b2f10', 0.9),
        specks(random, 80, 36, 40, '#fbe6bc', 0.8),
      ],
      0,
      0,
      0,
      0.82,
    ),
  ];
});

/** A slice of toast with a chopped topping. `accent` is the second colour in it. */
export const toppedToast = piece(
  'baguette country-bread',
  '#dc3524',
  42,
  ({colour, accent = lighter(colour, 0.2), random}) => [
    slab(oval(43, 24), '#b9702c', '#8c4c1b', 4),
    browned(random, oval(40, 21), '#f3d9a0', 38, 20),
    flat(blob(random, 30, 14), darker(colour, 0.2)),
    heaped(evenPoints(random, 30, {rx: 29, ry: 13})).map((point, i) =>
      move(
        slab(hunk(random, 4.4, 4), i % 4 ? colour : accent, darker(colour), 1.2),
        ...point,
        random(0, 90),
      ),
    ),
  ],
);

export const blisteredSocca = upright('chickpea-flour', '#efbe4e', 76, ({colour, random}) => {
  const round = 'M0 0L74 16A76 76 0 1 1 58 -49Z';
  const wedge = 'M0 0L58 -49A76 76 0 0 1 74 16Z';
  const bake = (path: string): Art => [
    solid(path, colour),
    clipped(path, [
      line(circle(76), '#9c4c12', 9, 0.6),
      mottle(random, 30, 70, 70, '#c4701a', 13),
      mottle(random, 26, 70, 70, '#4d2008', 6, 0.85),
      specks(random, 120, 72, 72, '#2b1a12', 0.8),
    ]),
  ];
  return [bake(round), move(bake(wedge), 14, -3)];
});
