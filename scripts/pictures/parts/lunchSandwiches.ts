import {
  type Art,
  blob,
  box,
  browned,
  type Brush,
  circle,
  clipped,
  darker,
  flat,
  glow,
  grillMarks,
  hunk,
  leafShape,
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
  tube,
  upright,
} from '../kit';

const ripple = (y: number, depth: number): string =>
  `M-52 ${y}q6.5 ${depth} 13 0${'t13 0'.repeat(7)}`;

const crumb = (y: number): Art => [
  solid(box(108, 11, 4, 0, y), '#f9e8bd', 0.9),
  line(box(108, 11, 4, 0, y), '#c48436', 1.2),
];

/** A triangle whose cut faces us, with the fillings from 0 to 26 down. */
const cutHalf = ({colour, random}: Brush, fillings: Art): Art => [
  crumb(31),
  flat(box(100, 28, 2, 0, 13), '#a9763a'),
  fillings,
  crumb(-5),
  move(
    [
      browned(random, 'M-54 14L-6 -18Q0 -22 6 -18L54 14Z', colour, 44, 18),
      line('M-54 14L-6 -18Q0 -22 6 -18L54 14', toasted(colour, 0.7), 3),
    ],
    0,
    -24,
  ),
];

export const bltHalf = upright('bacon-slice', '#e5ac58', 50, (brush) =>
  cutHalf(brush, [
    tube(ripple(22, 7), '#6db53a', 8),
    [-25, 25].map((x) => solid(box(50, 9, 4, x, 13), '#e23a24')),
    tube(ripple(4, -6), '#9c3320', 8),
    line(ripple(4, -6), '#f0b993', 1.8),
  ]),
);

export const chickpeaSandwichHalf = upright('chickpeas', '#f0d39a', 50, (brush) =>
  cutHalf(brush, [
    tube(ripple(23, 6), '#6db53a', 7),
    solid(box(104, 17, 7, 0, 12), '#ecd7a0'),
    times(12, (i) => solid(circle(4.8, i * 8.6 - 47, brush.random(8, 16)), '#e2b560', 0.6)),
    move(specks(brush.random, 26, 52, 7, '#4b8a2c', 1.1), 0, 12),
    [-34, 0, 34].map((x) => tube(`M${x - 13} 3h26`, '#5ea245', 4)),
  ]),
);

export const grilledCheeseHalf = upright('cheddar', '#d98e30', 50, (brush) =>
  cutHalf(brush, [
    solid(
      'M-52 0H52Q58 14 52 26H36V38q-5 8 -10 0V30Q18 22 4 29V44q-6 9 -12 0V30Q-20 22 -30 29V35q-4 7 -8 0V26H-52Q-58 14 -52 0Z',
      '#fbb726',
    ),
    tube(ripple(8, 5), '#cf862c', 3),
    tube(ripple(13, -4), '#dd9c3a', 2.5),
  ]),
);

export const cubanHalf = upright('sandwich-roll', '#dd9b44', 56, ({colour, random}) => {
  const top = 'M-54 -6L-36 -38Q10 -50 52 -38Q60 -24 54 -6Z';
  return [
    crumb(29),
    tube('M-50 21H50', '#d3a273', 8),
    tube(ripple(14, 4), '#ec9390', 7),
    [-34, 0, 34].map((x) => tube(`M${x - 11} 8h22`, '#6f8f2c', 5)),
    solid('M-54 -1H54V5H24V14q-3 5 -6 0V5H-16V17q-3 5 -6 0V5H-54Z', '#fbdc68', 0.6),
    crumb(-4),
    move([browned(random, top, colour, 54, 42), grillMarks(top, 15)], 0, -2),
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

/** From the side, gaping. `accent` is the filling. */
export const stuffedArepa = upright(
  'arepa-flour',
  '#f4d78e',
  50,
  ({colour, accent = '#bcd46c', random}) => [
    slab(oval(48, 24, 0, 18), colour, darker(colour, 0.2), 7),
    times(30, (i) =>
      move(
        solid(blob(random, 9, 6, 0.2), i % 3 ? accent : '#f3ebc4', 0.7),
        ...polar(random(-10, 190), random(26, 42), random(4, 28)),
        random(-40, 40),
      ),
    ),
    move(
      [
        slab(oval(48, 25), colour, darker(colour, 0.12), 6),
        mottle(random, 12, 30, 14, '#c27722', 10, 0.7),
        mottle(random, 12, 32, 15, '#6e3510', 4, 0.8),
      ],
      0,
      -18,
      -6,
    ),
  ],
);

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

export const longRollBase = upright('baguette sandwich-roll', '#e0a04a', 84, ({colour, random}) =>
  browned(random, box(172, 36, 18), colour, 82, 17),
);

export const longRollLid = upright('baguette sandwich-roll', '#d98f38', 84, ({colour, random}) => [
  browned(random, 'M-86 8C-88 -34 88 -34 86 8Q84 16 0 16T-86 8Z', colour, 82, 20),
  [-44, 0, 44].map((x) => move(shaded(leafShape(42, 11), '#f8e0a8'), x, -6, -22)),
]);

export const smokedSalmonFold = piece('smoked-salmon', '#f67f52', 22, ({colour, random}) => {
  const path = blob(random, 25, 13, 0.2, 12);
  return [
    solid(path, colour),
    clipped(
      path,
      line(times(7, (i) => `M${i * 8 - 28} 16q2 -18 12 -32`).join(''), '#ffd0b0', 1.2, 0.8),
    ),
    line('M-20 3Q-4 -7 20 2', darker(colour), 2, 0.5),
  ];
});

/** The upper half of a bagel, from the side. */
export const bagelLid = upright('bagel', '#d98f38', 62, ({colour, random}) => [
  browned(random, 'M-64 8C-70 -46 70 -46 64 8C56 34 -56 34 -64 8Z', colour, 60, 28),
  line('M-60 13C-48 32 48 32 60 13', '#f3d08e', 3.5, 0.8),
  glow(0, -12, 30, 14, '#f6d592', 0.9),
  flat(oval(16, 7, 0, -12), '#6d3512'),
]);
