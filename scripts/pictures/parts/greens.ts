import {
  around,
  type Art,
  blob,
  box,
  circle,
  cover,
  darker,
  evenPoints,
  flat,
  glow,
  heaped,
  hollow,
  leafShape,
  lighter,
  line,
  mottle,
  move,
  piece,
  polar,
  scalloped,
  shaded,
  solid,
  specks,
  times,
  toasted,
  tube,
} from '../kit';

export const leaves = cover(
  'salad-leaves romaine lettuce-leaf spinach arugula kale bok-choy cabbage napa-cabbage',
  '#74b53e',
  ({colour, random, rx, ry, size}) =>
    heaped(
      evenPoints(random, 4 + (rx * ry) / 190 / size ** 2, {rx: rx - 13 * size, ry: ry - 13 * size}),
    ).map((point, i) => {
      const tone = [darker(colour, 0.25), colour, lighter(colour, 0.28)][i % 3] ?? colour;
      const veins = 'M-18 0Q0 -2 16 0M-9 -1l8 -8M-9 -1l8 8M1 -1l7 -7M1 -1l7 7';
      return move(
        [
          solid(blob(random, 21, 14, 0.17, 20), tone),
          flat(leafShape(32, 9), lighter(tone, 0.5), 0.35),
          line(veins, lighter(tone, 0.6), 1, 0.7),
        ],
        ...point,
        random(0, 360),
        size,
      );
    }),
);

export const spinach = piece(
  'spinach kale arugula bok-choy salad-leaves',
  '#357d2d',
  13,
  ({colour, random}) => [
    solid(blob(random, 14, 8, 0.2, 10), colour, 0.9),
    line('M-15 1Q0 -2 10 0M-3 -1l5 -4M-3 -1l5 4', lighter(colour, 0.4), 0.8, 0.8),
  ],
);

export const kale = piece('kale', '#3f7329', 24, ({colour, random}) => [
  solid(blob(random, 24, 17, 0.2, 60), colour, 2),
  line(blob(random, 21, 14, 0.2, 44), lighter(colour, 0.3), 1, 0.7),
  mottle(random, 4, 15, 10, '#8a8a2c', 7),
  line('M-20 0H17M-10 0l7 -10M-10 0l7 10M2 0l7 -9M2 0l7 9', lighter(colour, 0.45), 1, 0.8),
]);

export const lettuceScoop = piece('lettuce-leaf romaine', '#7cbd42', 36, ({colour, random}) => {
  const inside = blob(random, 31, 24, 0.06, 16);
  return [
    solid(blob(random, 39, 32, 0.1, 30), colour, 2),
    shaded(inside, lighter(colour, 0.35)),
    line(
      `M-38 0H32${times(4, (i) => `M${i * 14 - 14} -25q-4 16 -16 25q12 9 16 25`).join('')}`,
      lighter(colour, 0.7),
      1.4,
      0.8,
    ),
    hollow(inside, 2),
  ];
});

export const halvedBokChoy = piece('bok-choy', '#357d2e', 28, ({colour, random}) => [
  [-22, 22, 0].map((turn) =>
    move(move(solid(blob(random, 16, 10, 0.1, 12), colour), 34, 0), -20, 0, turn * 0.8),
  ),
  solid('M-28 0C-28 -14 -8 -10 12 -11L-2 -4L20 0L-2 4L12 11C-8 10 -28 14 -28 0Z', '#dcedb4', 0.8),
  line('M-24 -2Q-14 -6 -2 -4M-24 2Q-14 6 -2 4', '#94bd62', 1),
]);

export const broccoli = piece('broccoli cauliflower', '#3f8c2f', 13, ({colour, random}) => [
  tube('M0 13V2M0 7L-6 0M0 7L6 0', lighter(colour, 0.45), 4.5),
  [
    [-8, -1],
    [8, -1],
    [-4, -8],
    [5, -8],
    [0, -2],
  ].map(([x = 0, y = 0]) =>
    move(
      [
        solid(scalloped(6, 6, 7, 0.9), colour, 0.8),
        specks(random, 7, 4.5, 4.5, lighter(colour, 0.35), 0.7),
      ],
      x,
      y,
    ),
  ),
]);

/** A thick slice through the head, with its stalk down. */
export const charredCauliflower = piece('cauliflower', '#f9e6b4', 34, ({colour, random}) => {
  const floret = (): Art => [
    around(6, () => solid(circle(random(3.6, 4.8), 5.4, 0), colour, 0.5)),
    solid(circle(4.4), colour, 0.5),
    glow(0, -2, 9, 8, '#dd9230', 0.6),
    mottle(random, 3, 6, 6, '#8a3c10', 3, 0.75),
  ];
  return [
    solid('M-30 8C-40 -36 40 -36 30 8Q0 18 -30 8Z', toasted(colour, 0.6), 2),
    tube('M0 20Q-6 8 -22 4M0 20Q6 8 22 4M0 16Q-3 0 -14 -10M0 16Q3 0 14 -10M0 16V-14', colour, 5.5),
    solid('M-7 28Q-5 16 -9 9Q0 5 9 9Q5 16 7 28Q0 31 -7 28Z', colour, 0.6),
    glow(0, 17, 5, 11, '#dd9230', 0.7),
    [160, 20, 190, 350, 218, 322, 244, 296, 270].map((turn) =>
      move(floret(), ...polar(turn, 27, 22), turn + 90),
    ),
    [215, 325, 270].map((turn) => move(floret(), ...polar(turn, 14, 11), turn + 90, 0.72)),
  ];
});

export const asparagus = piece('asparagus', '#62a336', 32, ({colour}) => [
  tube('M-36 0Q0 -2 28 0', colour, 5.5),
  [34, 30, 26, 8, -12].map((x, i) =>
    move(
      solid(leafShape(10, i < 3 ? 6 : 3), darker(colour, 0.25), 0.4),
      x,
      i % 2 ? -1.5 : 0.6,
      i % 2 ? -12 : 8,
    ),
  ),
]);

export const greenBean = piece(
  'green-beans snow-peas edamame-pods',
  '#519c33',
  16,
  ({colour, random}) => tube(`M-18 0Q0 ${random(-7, 7)} 18 0`, colour, 4.6),
);

export const noriSquare = piece('nori-sheet', '#22301f', 22, ({colour, random}) => [
  solid(box(32, 44, 1), colour),
  specks(random, 30, 14, 20, '#5a7442', 0.7, 0.6),
]);
