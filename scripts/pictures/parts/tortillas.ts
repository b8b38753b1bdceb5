import {
  around,
  type Art,
  blob,
  box,
  browned,
  type Brush,
  clipped,
  darker,
  flat,
  glow,
  grillMarks,
  hunk,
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
  upright,
} from '../kit';

const TORTILLAS = 'corn-tortilla flour-tortilla';

const griddled = ({colour, random}: Brush, path: string, rx: number, ry = rx): Art => [
  solid(path, colour, 1.6),
  clipped(path, mottle(random, rx / 1.6, rx, ry, toasted(colour, 0.75), 3.6, 0.65)),
];

/** From the side. The filling is layered between this and `tacoNearSide`. */
export const tacoFarSide = upright(TORTILLAS, '#e2b45a', 50, (brush) => [
  glow(4, 30, 62, 14, '#3a1604', 0.5),
  griddled(brush, 'M-50 28C-70 -56 48 -66 52 26Z', 50, 40),
]);

export const tacoNearSide = upright(TORTILLAS, '#f3cd74', 50, (brush) => {
  const path = 'M-50 28C-44 -20 48 -24 55 25Q54 31 46 32Q0 37 -44 33Q-50 32 -50 28Z';
  return [
    griddled(brush, path, 50, 32),
    line('M-50 28C-44 -20 48 -24 55 25', lighter(brush.colour, 0.5), 1.6),
  ];
});

/** Lying open, to be topped. */
export const warmRound = piece(`${TORTILLAS} pita`, '#f3d590', 40, (brush) =>
  griddled(brush, blob(brush.random, 40, 40, 0.02, 14), 38),
);

/** Folded in four. `accent` is a sauce that it was dipped in. */
export const tortillaQuarter = piece(`${TORTILLAS} pita`, '#f1d08a', 26, (brush) => {
  const path = 'M0 24L-28 -10Q0 -34 28 -10Z';
  const {accent, random} = brush;
  const coat = 'M0 25L-26 -7q6 -8 12 -6t13 -4t14 3t13 7Z';
  return [
    move(griddled(brush, path, 26), 0, -4, 4),
    griddled(brush, path, 26),
    !!accent && [
      solid(coat, accent, 0.5),
      clipped(coat, mottle(random, 6, 18, 14, lighter(accent), 6, 0.5)),
      line('M-16 -5q6 -5 14 -5', '#ffffff', 1, 0.4),
    ],
  ];
});

/** Half a wrap, standing with its cut end up. The filling goes on the cut, 38 above its centre. */
export const standingWrap = upright('flour-tortilla', '#f3dcaa', 50, (brush) => {
  const path = 'M-33 -38L-30 40Q-28 58 0 58T30 40L33 -38Z';
  return [
    griddled(brush, path, 32, 56),
    clipped(path, [
      glow(34, 10, 20, 90, darker(brush.colour, 0.5), 0.5),
      solid('M-36 -14Q4 8 34 48V62H-36Z', brush.colour, -0.8),
      grillMarks(box(46, 70, 12, 0, 18), 20),
    ]),
    solid(oval(34, 25, 0, -38), lighter(brush.colour), 1),
    shaded(oval(30, 21, 0, -38), '#fdf9ee'),
  ];
});

/** Cut across, with the open end facing us. */
export const breakfastBurritoHalf = upright('flour-tortilla', '#f1d59c', 48, ({colour, random}) => {
  const body = 'M-33 20L-30 -40Q-28 -60 0 -60T30 -40L33 20Z';
  const fillings = ['#fbd246', '#a63b24', '#fbd246', '#8fbf45', '#e5ab52'];
  return [
    browned(random, body, colour, 30, 56),
    clipped(body, mottle(random, 22, 32, 60, '#a85a1a', 4, 0.7)),
    line('M-30 -42Q4 -34 32 -6', darker(colour, 0.35), 1.3, 0.7),
    solid(oval(34, 29, 0, 22), lighter(colour)),
    flat(oval(29, 24, 0, 22), '#e9a728'),
    move(
      times(22, (i) =>
        move(
          solid(hunk(random, 6, 5), fillings[i % 5] ?? colour, 0.6),
          ...polar(i * 137.5, 5.2 * Math.sqrt(i), 4.2 * Math.sqrt(i)),
          i * 40,
        ),
      ),
      0,
      22,
    ),
  ];
});

export const quesadillaWedge = upright('flour-tortilla', '#efc880', 42, ({colour, random}) => {
  const path = 'M0 38L-40 -26Q0 -48 40 -26Z';
  return [
    move(solid(path, colour, 2), 0, 15),
    move(solid(path, '#fde27e', 0.5), 0, 11),
    [-1, 1].map((side) =>
      times(4, (i) =>
        solid(oval(4.6, 3.4, side * (5 + i * 10), 37 - i * 16 + random(-2, 2)), '#35252b', 0.4),
      ),
    ),
    browned(random, path, colour, 34),
    clipped(path, mottle(random, 16, 32, 32, '#984a12', 4.5, 0.8)),
  ];
});

/** A corn chip, or in a paler colour a wedge of pita. */
export const chip = piece(
  'tortilla-chips corn-tortilla pita',
  '#f3c556',
  22,
  ({colour, random}) => [
    slab('M0 -23Q9 -4 21 15Q0 21 -21 15Q-12 -4 0 -23Z', colour, darker(colour), 1.6),
    move(
      [
        mottle(random, 3, 8, 8, toasted(colour), 6, 0.5),
        specks(random, 12, 11, 11, toasted(colour, 0.9), 0.7, 0.6),
      ],
      0,
      4,
    ),
  ],
);

/** Rolled and lying down: a wrap, a spring roll, a crêpe. `accent` shows at its open end. */
export const roll = piece('', '#e9b662', 30, ({colour, accent, random}) => [
  browned(random, box(66, 22, 9), colour, 32, 11),
  line('M-20 -10Q-4 -2 8 10', darker(colour, 0.35), 0.9, 0.7),
  accent
    ? [solid(oval(6, 11, 29, 0), lighter(colour), 0.5), shaded(oval(4.2, 8.6, 29, 0), accent)]
    : '',
]);

/** A buckwheat crêpe, folded to a square around a window of cheese. */
export const foldedGalette = piece(
  'buckwheat-flour',
  '#b07a44',
  70,
  ({colour, accent = '#f9dc8a', random}) => [
    solid(box(124, 124, 4), darker(colour, 0.1), 2),
    shaded(box(104, 104, 4), accent),
    mottle(random, 14, 40, 40, '#e9992d', 9),
    around(4, () => {
      const flap = 'M-63 -62H63Q46 -36 0 -34T-63 -62Z';
      return [
        solid(flap, colour, 1.6),
        clipped(
          flap,
          move(
            [
              mottle(random, 26, 62, 16, darker(colour, 0.55), 5, 0.7),
              specks(random, 60, 60, 15, lighter(colour, 0.55), 0.9),
            ],
            0,
            -49,
          ),
        ),
        line('M63 -62Q46 -36 0 -34T-63 -62', lighter(colour, 0.3), 1.1, 0.8),
      ];
    }),
  ],
);

/** Dipped in a sauce and folded in half. `accent` is the sauce. */
export const dippedTortilla = upright(TORTILLAS, '#f3d284', 46, (brush) => {
  const {accent = '#6e4434', random} = brush;
  const path = 'M-48 18C-48 -42 48 -42 48 18Q0 25 -48 18Z';
  const coat = 'M-34 21Q-40 8 -30 0T-22 -15Q-12 -27 4 -25T28 -10Q27 0 33 6T34 21Q0 25 -34 21Z';
  return [
    move(griddled(brush, path, 44, 26), 0, -4),
    griddled(brush, path, 44, 26),
    solid(coat, accent, 0.8),
    clipped(coat, [
      mottle(random, 6, 28, 20, lighter(accent, 0.2), 9),
      specks(random, 22, 30, 22, darker(accent, 0.7), 1),
    ]),
    line('M-17 -12Q-10 -21 2 -20', '#ffffff', 1.8, 0.45),
  ];
});
