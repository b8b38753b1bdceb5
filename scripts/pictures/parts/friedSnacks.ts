import {
  arc,
  around,
  type Art,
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
  mottle,
  move,
  oval,
  piece,
  polar,
  type Random,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

const crumbed = (random: Random, path: string, colour: string, rx: number, ry: number): Art => [
  browned(random, path, colour, rx, ry),
  specks(random, rx * 2, rx * 0.95, ry * 0.92, lighter(colour, 0.5), 0.8),
  specks(random, rx, rx * 0.95, ry * 0.92, toasted(colour, 0.9), 0.7),
];

/** `accent` cuts it open on rice of that colour. */
export const arancino = piece('risotto-rice', '#db8f2e', 28, ({colour, accent, random}) => [
  crumbed(random, blob(random, 28, 28, 0.02, 18), colour, 28, 28),
  accent
    ? [
        flat(circle(24), accent),
        specks(random, 70, 22, 22, '#fdeeb0', 1.3),
        solid(blob(random, 11, 10), '#fffaea', 0.5),
        gloss(9),
      ]
    : '',
]);

/** `accent` opens one end on the béchamel. */
export const hamCroqueta = piece('serrano-ham', '#dc9636', 30, ({colour, accent, random}) => [
  crumbed(random, box(60, 29, 14), colour, 28, 14),
  accent
    ? move([solid(oval(13, 12), accent, 0.4), specks(random, 9, 9, 9, '#b93a3a', 2, 1)], 19, 0)
    : '',
]);

export const tequenoStick = piece('frying-cheese', '#e8b057', 44, ({colour, accent, random}) => [
  accent ? solid('M36 -8Q62 -10 60 2Q56 10 36 8Z', accent) : '',
  browned(random, box(86, 21, 8), colour, 42, 10),
  [-32, -18, -4, 10, 24].map((x) => [
    line(`M${x} 10q9 -6 10 -20`, toasted(colour, 0.9), 1.6, 0.8),
    line(`M${x + 2} 10q9 -6 10 -20`, '#fbe3a8', 1.2, 0.8),
  ]),
]);

/** `accent` opens it on the filling. */
export const friedSamosa = upright('peas', '#e2a548', 38, ({colour, accent, random}) => [
  browned(
    random,
    'M-4 -38Q0 -43 4 -38Q28 -8 39 24Q40 30 33 31Q0 37 -33 31Q-40 30 -39 24Q-28 -8 -4 -38Z',
    colour,
    32,
    32,
  ),
  line('M0 -37Q8 0 4 30', toasted(colour, 0.8), 1.4, 0.7),
  specks(random, 26, 20, 22, '#fbe2a4', 1.1),
  accent
    ? move(
        [
          solid(blob(random, 30, 13, 0.12, 14), accent, 0.6),
          evenPoints(random, 8, {rx: 24, ry: 8}).map((point) =>
            shaded(circle(3.4, ...point), '#5ea534'),
          ),
        ],
        0,
        22,
      )
    : line(times(11, (i) => `M${i * 6 - 30} 25v6`).join(''), toasted(colour, 0.8), 1.2, 0.7),
]);

export const onionPakora = piece('onion', '#dc9030', 26, ({colour, random}) => [
  browned(random, blob(random, 23, 22, 0.2, 14), colour, 20),
  times(9, (i) =>
    move(
      tube(
        `M${random(-22, -12)} ${random(-4, 10)}Q0 ${random(-34, -8)} ${random(12, 22)} ${random(-4, 10)}`,
        i % 3 ? lighter(colour, 0.15) : toasted(colour, 0.4),
        5.5,
      ),
      0,
      0,
      random(0, 360),
    ),
  ),
  specks(random, 7, 17, 17, '#3f7d28', 1.6, 1),
]);

export const smashedToston = piece('plantain', '#f3c443', 27, ({colour, random}) => [
  browned(random, blob(random, 27, 26, 0.12, 24), colour, 26),
  around(8, () => line(`M${random(12, 17)} 0l5 1.5l4 -1`, toasted(colour, 0.8), 1.1, 0.7)),
  glow(0, 0, 14, 14, '#fbe583', 0.9),
  specks(random, 10, 6, 6, '#6b4018', 0.8),
  specks(random, 10, 20, 20, '#ffffff', 0.8),
]);

export const zucchiniFritter = piece('zucchini', '#d9b04e', 28, ({colour, random}) => [
  browned(random, blob(random, 28, 27, 0.1, 22), colour, 27),
  ['#3f7f2a', '#9fc356'].map((green) =>
    line(
      evenPoints(random, 16, {rx: 21, ry: 21})
        .map((point) => `M${point.join()}l${polar(random(0, 360), 7).join()}`)
        .join(''),
      green,
      1.8,
      0.9,
    ),
  ),
  specks(random, 6, 20, 20, '#fdf9ec', 2, 1),
]);

/** `accent` tears it open on the syrup. */
export const hotteokCake = piece('brown-sugar', '#f3d596', 38, ({colour, accent, random}) => {
  const path = accent ? 'M-38 6C-40 -46 40 -46 38 6Q0 14 -38 6Z' : blob(random, 38, 36, 0.03, 14);
  return [
    slab(path, colour, darker(colour), 5),
    clipped(path, [glow(0, 0, 38, 36, '#c9761e', 1), mottle(random, 10, 22, 22, '#96470f', 9)]),
    accent
      ? [
          solid(oval(37, 11, 0, 9), '#fbeecb', 0.5),
          solid('M-30 8Q0 -2 30 8Q26 15 14 16Q20 34 0 34T-12 16Q-26 15 -30 8Z', accent, 0.6),
          move(specks(random, 14, 18, 6, '#e2b878', 2, 1), 0, 11),
          gloss(10, 0, 28),
        ]
      : '',
  ];
});

export const scallionWedge = upright('spring-onion', '#efcb80', 36, ({colour, random}) => {
  const path = 'M0 34L-32 -24Q0 -42 32 -24Z';
  return [
    slab(path, colour, '#f6e2b0', 4),
    clipped(path, [
      mottle(random, 14, 28, 32, '#b4621a', 8, 0.75),
      move(
        line([22, 36, 48, 59].map((radius) => arc(radius, 230, 310)).join(''), '#b9772c', 1.1, 0.7),
        0,
        34,
      ),
      evenPoints(random, 20, {rx: 28, ry: 32}).map((point) =>
        move(flat(box(5.5, 3, 1), '#4c962e'), ...point, random(0, 180)),
      ),
    ]),
  ];
});

/** A corn chip, or in a paler colour a wedge of pita. */
export const dippingTriangle = piece(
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

export const buffaloWing = piece('chicken-wing', '#dd521a', 28, ({colour, random}) => [
  browned(
    random,
    'M-27 0C-28 -20 -2 -18 8 -8Q14 -4 21 -7Q30 -9 28 0Q31 9 21 8Q14 4 8 8C-2 18 -27 20 -27 0Z',
    colour,
    26,
    14,
  ),
  line('M-20 -4Q-15 -11 -5 -9', '#fff0d6', 1.8, 0.6),
]);
