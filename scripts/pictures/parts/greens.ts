import {
  blob,
  box,
  browned,
  cover,
  darker,
  evenPoints,
  flat,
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

export const charredCauliflower = piece('cauliflower', '#f3dca4', 34, ({colour, random}) => [
  solid('M-7 32L-6 14L-26 -4L0 -16L26 -4L6 14L7 32Z', lighter(colour), 2),
  line('M0 28V-4M0 14L-16 -2M0 14L16 -2', toasted(colour, 0.5), 1.6, 0.7),
  [170, 10, 205, 335, 245, 295, 270].map((turn) =>
    move(
      [
        browned(random, scalloped(11, 10, 7, 1.6), colour, 10),
        mottle(random, 2, 7, 7, '#6b2e0e', 5, 0.7),
      ],
      ...polar(turn, 25, turn === 270 ? 12 : 22),
    ),
  ),
]);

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
