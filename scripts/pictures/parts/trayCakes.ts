import {
  type Art,
  browned,
  clipped,
  darker,
  flat,
  glow,
  hunk,
  lighter,
  line,
  move,
  type Random,
  shaded,
  shadow,
  slab,
  solid,
  specks,
  upright,
} from '../kit';

const TOP = 'M-60 -24L4 -48L62 -26L-2 2Z';

/** A square of cake seen across a corner, in bands of a colour and a depth from the top down. */
const block = (random: Random, bands: [colour: string, depth: number][]): Art => {
  const bandsArt = bands.map(([colour, depth], i) => {
    const y = bands.slice(0, i).reduce((sum, band) => sum + band[1], 0);
    const path = `M-60 ${y - 24}l58 26l64 -28v${depth + 0.5}l-64 28l-58 -26Z`;
    return [
      flat(path, colour),
      flat(`M-2 ${y + 2}l64 -28v${depth + 0.5}l-64 28Z`, darker(colour, 0.14)),
      depth > 12 &&
        clipped(
          path,
          move(
            specks(random, depth * 5, 68, depth + 14, darker(colour, 0.35), 1.1, 0.55),
            0,
            y + depth / 2 - 10,
          ),
        ),
    ];
  });
  const height = bands.reduce((sum, band) => sum + band[1], 0);
  return [move(shadow(TOP, 2.5), 0, height), bandsArt];
};

export const tiramisuSquare = upright('ladyfinger', '#6e3b20', 62, ({colour, random}) => [
  block(random, [
    ['#fcf0d2', 12],
    ['#b57434', 16],
    ['#fcf0d2', 12],
    ['#9c5b28', 16],
  ]),
  shaded(TOP, colour),
  line(TOP, colour, 3),
  clipped(
    TOP,
    move(
      [specks(random, 130, 62, 28, '#3f1d0d', 0.8), specks(random, 60, 62, 28, '#9d6640', 0.7)],
      0,
      -24,
    ),
  ),
]);

export const tresLechesSquare = upright('evaporated-milk', '#f6d272', 62, ({colour, random}) => [
  block(random, [
    ['#fffdf6', 12],
    ['#dca24c', 3],
    [colour, 26],
    [lighter(colour, 0.4), 13],
  ]),
  shaded(TOP, '#fffdf8'),
  line(TOP, '#fffdf8', 5),
  line('M-38 -24q14 -12 30 -4t30 -8M-16 -12q14 -8 26 -5t26 -9', '#e6d8bc', 2, 0.8),
  move([glow(0, 0, 36, 15, '#b9702c', 0.4), specks(random, 70, 38, 15, '#a15a24', 0.7)], 0, -24),
]);

export const toffeeSquare = upright('date', '#6f3a1c', 62, ({colour, random}) => [
  block(random, [[colour, 52]]),
  solid(
    'M-62 -24L4 -50L64 -27V-8Q56 -10 54 4V28q-5 8 -10 2V2Q34 -4 28 10Q22 18 14 12Q8 12 7 24V54q-8 8 -15 0V22Q-12 6 -24 8Q-32 0 -34 12V24q-5 8 -10 -2V0Q-50 -10 -62 -10Z',
    '#c47722',
    0.8,
  ),
  line('M-44 -24L0 -41M-3 8V46M48 0V22M-30 -14L-6 -4', '#fff3d6', 2.4, 0.55),
]);

export const fudgyBrownie = upright('dark-chocolate', '#42200f', 62, ({colour, random}) => [
  block(random, [[colour, 34]]),
  [
    [-44, 0],
    [-20, 16],
    [20, 8],
    [46, -2],
  ].map(([x = 0, y = 0]) =>
    move(shaded(hunk(random, 5, 3.5), '#d9ac6c'), x, y + random(-3, 3), random(0, 90)),
  ),
  solid(TOP, '#7c482a', 0.6),
  line(
    'M-44 -24l16 -2l8 -8l18 3l12 -9M-28 -26l12 9l18 -3l8 8M2 -20l14 -8l16 4l12 -5M-2 -31l18 3M-16 -17l6 9',
    colour,
    1.4,
  ),
  glow(-8, -28, 30, 10, '#e2b48a', 0.35),
]);

export const bananaLoaf = upright('banana', '#9a5522', 74, ({colour, random}) => {
  const face = 'M-30 34L-33 -10C-48 -44 48 -44 33 -10L30 34Z';
  const cut = (): Art => [
    slab(face, colour, darker(colour), 4),
    move([shaded(face, '#e6ba72'), specks(random, 70, 29, 31, '#6b3a18', 0.9)], 0, 1, 0, 0.9),
  ];
  return [
    solid('M-4 44L76 4L80 -34L-2 -4Z', darker(colour, 0.12), 3),
    move(
      browned(
        random,
        'M-72 14C-70 4 -62 0 -50 -6L22 -36C46 -42 72 -30 72 -10L-8 30Z',
        colour,
        64,
        30,
      ),
      10,
      -26,
    ),
    line('M-22 -26l16 -3l10 -9l18 -3l10 -8l18 -4', '#e0ac60', 6),
    move(cut(), -30, 10, 4),
    move(cut(), -42, 32, -14, 0.95),
    move(cut(), 22, 44, 62, 0.85),
  ];
});

export const baklavaDiamond = upright('phyllo-sheet', '#e5a440', 36, ({colour, random}) => {
  const top = 'M-38 0L0 -22L38 0L0 22Z';
  return [
    shadow('M-38 0V20L0 42L38 20V0Z', 2),
    ['#d6953c', '#f3d084', '#6f4520', '#7f8f30', '#e6b45c', '#f6dc9a', '#c9842c'].map((band, i) =>
      move(flat(top, band), 0, 21 - i * 3),
    ),
    browned(random, top, colour, 30, 17),
    line('M-26 0L0 -15', '#fff6d6', 1.6, 0.7),
    specks(random, 26, 12, 7, '#5f8f26', 2, 1),
    specks(random, 14, 12, 7, '#b4d158', 1.5, 1),
  ];
});
