import {
  around,
  blob,
  box,
  darker,
  flat,
  glow,
  leafShape,
  lighter,
  line,
  move,
  oval,
  piece,
  scalloped,
  solid,
  specks,
  times,
  tube,
  upright,
} from '../kit';

const HERBS =
  'parsley cilantro chives dill basil thai-basil mint tarragon marjoram dried-oregano dried-thyme thyme-sprig dried-mint zaatar';

export const herbs = piece(HERBS, '#3b8a2b', 3, ({colour, random}) => [
  flat(blob(random, 2.7, 1.5, 0.35, 5), colour),
  move(flat(blob(random, 1.5, 1, 0.3, 5), lighter(colour, 0.2)), 4, 3),
]);

export const leaf = piece(
  'basil thai-basil mint sage-leaf bay-leaf curry-leaf makrut-lime-leaf',
  '#3f9a35',
  10,
  ({colour}) => [
    solid(leafShape(22, 13), colour, 1),
    line(
      'M-11 0H8M-5 0l4 -3.5M-5 0l4 3.5M1 0l3.5 -2.6M1 0l3.5 2.6',
      lighter(colour, 0.45),
      0.6,
      0.8,
    ),
  ],
);

export const sprig = upright('basil thai-basil mint', '#3f9a35', 16, (brush) =>
  [-165, -15, -120, -65].map((turn, i) =>
    move(move(leaf.draw(brush), 10, 0), 0, 4, turn, i < 2 ? 0.95 : 0.8),
  ),
);

export const flatLeaf = piece('cilantro parsley', '#44992f', 7, ({colour}) => [
  line('M0 0V8', lighter(colour), 0.9),
  [-65, 65, 0].map((turn) =>
    move(move(solid(scalloped(2.9, 4, 6, 0.9), colour, 0.6), 0, -3.6), 0, 0, turn),
  ),
]);

export const needles = piece(
  'rosemary-sprig thyme-sprig dill tarragon',
  '#4a7d3c',
  16,
  ({colour}) => [
    line('M-18 0H14', '#6f6a35', 1),
    tube(times(7, (i) => `M${i * 4.5 - 7} -4.5l-6 4.5l6 4.5`).join(''), colour, 1.4),
  ],
);

export const flakes = piece(
  'black-pepper peppercorns chili-flakes espelette-pepper sichuan-pepper chili-crisp flaky-salt coarse-salt',
  '#33221a',
  2,
  ({colour, random}) => specks(random, 3, 5, 5, colour, 0.7),
);

export const cinnamonStick = piece('cinnamon-stick cinnamon', '#9c5528', 26, ({colour}) => [
  solid(box(54, 8, 2), colour),
  line('M-26 0H26', darker(colour, 0.6), 1),
]);

export const starAnise = piece('star-anise', '#7a3a1a', 14, ({colour}) =>
  around(8, () => [
    move(solid(leafShape(14, 7), colour, 0.5), 7.5, 0),
    flat(oval(2.4, 1.1, 7.5, 0), '#dfa45c'),
  ]),
);

export const hibiscusBloom = piece('dried-hibiscus', '#b3163f', 26, ({colour}) => [
  around(5, () => [
    solid('M0 0C-22 -12 -14 -30 0 -26C14 -30 22 -12 0 0Z', colour, 0.8),
    line('M0 -6V-20M-2 -8L-7 -18M2 -8L7 -18', darker(colour, 0.5), 0.8, 0.6),
  ]),
  glow(0, 0, 11, 11, '#3d0618', 0.9),
  tube('M0 0L9 -11', '#f3b62f', 2.6),
]);

export const dill = piece('dill', '#4f9a3a', 16, ({colour}) =>
  line(
    `M-17 0Q0 -2 17 0${times(4, (i) => [-1, 1].map((side) => `M${i * 7 - 12} -1q3 ${side * 6} ${11 - i} ${side * (11 - i * 2)}m-7 ${side * -4}l8 ${side * -0.5}m-8 0l1 ${side * 5}`).join('')).join('')}`,
    colour,
    0.85,
  ),
);
