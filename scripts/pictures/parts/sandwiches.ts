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
  grillMarks,
  line,
  mottle,
  move,
  oval,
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

export const pattyMeltHalf = upright('ground-beef', '#dda04b', 50, (brush) => [
  cutHalf(brush, [
    move(
      [
        browned(brush.random, box(110, 18, 8), '#733a20', 52, 8),
        specks(brush.random, 50, 52, 7, '#b0785a', 1),
      ],
      0,
      17,
    ),
    tube(ripple(8, 4), '#b9712c', 3),
    solid(
      'M-54 -2H54q2 12 -8 9t-12 0v14q-4 7 -8 0v-10Q16 3 2 7v8q-4 6 -8 0v-6Q-18 3 -30 8v18q-4 7 -8 0v-16Q-56 10 -54 -2Z',
      '#fbd767',
      0.8,
    ),
  ]),
  grillMarks('M-54 -10L-6 -42Q0 -46 6 -42L54 -10Z', 15),
]);

export const croqueStack = upright('gruyere', '#f9dc8a', 66, ({colour, random}) => {
  const slice = 'M-64 -8L-8 -44L64 -18L10 22Z';
  const bread = (y: number): Art =>
    move([solid('M-64 -8v12L10 34L64 -6v-12Z', '#d4923e'), shaded(slice, '#eec680')], 0, y);
  const cheese =
    'M-62 -12L-8 -47L63 -21Q66 -12 54 -8V6q-4 7 -8 0V-2L26 12V26q-4 7 -8 0V18Q8 24 -10 16V26q-4 7 -8 0V12L-40 4V14q-4 6 -8 0V0Q-66 -4 -62 -12Z';
  return [
    bread(20),
    tube('M-63 10q8 9 18 7t18 7t19 7t20 6t18 -12t17 -13t16 -13', '#e98d8a', 7),
    bread(-2),
    solid(cheese, colour, 0.8),
    clipped(
      cheese,
      move(
        [
          mottle(random, 18, 50, 26, '#e08f24', 14, 0.75),
          mottle(random, 24, 48, 24, '#96430f', 4.5, 0.85),
        ],
        0,
        -14,
      ),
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
