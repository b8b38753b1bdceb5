import {
  around,
  type Art,
  blob,
  box,
  type Brush,
  clipped,
  darker,
  glow,
  grillMarks,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  shaded,
  solid,
  specks,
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

export const scoopingChip = piece('tortilla-chips', '#f3c552', 18, (brush) =>
  griddled(brush, 'M-18 12Q-8 -2 0 -20Q10 -2 19 12Q0 15 -18 12Z', 16),
);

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
