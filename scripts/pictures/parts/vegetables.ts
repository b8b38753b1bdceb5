import {
  around,
  blob,
  box,
  browned,
  circle,
  darker,
  flat,
  gloss,
  hunk,
  leafShape,
  lighter,
  line,
  move,
  oval,
  piece,
  pointWithin,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  tube,
} from '../kit';

const PEPPERS = 'red-bell-pepper green-bell-pepper roasted-peppers';
const ONIONS = 'red-onion onion shallot leek fennel-bulb';

export const tomatoSlice = piece('tomato cherry-tomato', '#e23a24', 14, ({colour}) => [
  slab(circle(14), colour, darker(colour), 1.5),
  flat(circle(12), lighter(colour, 0.2)),
  around(5, () => [
    flat('M3.5 0L9 -5Q12.5 0 9 5Z', darker(colour, 0.2)),
    line('M7 -1.5l1.6 -.6M7 1.5l1.6 .6', '#fbd36b', 1.1),
  ]),
  gloss(11),
]);
export const cherryTomato = piece('cherry-tomato tomato', '#e3341f', 8, ({colour}) => [
  solid(circle(8), colour),
  gloss(8),
]);
export const tomatoWedge = piece('tomato cherry-tomato', '#e23a24', 13, ({colour}) => [
  slab('M-15 -4Q0 -7 15 -4C12 13 -12 13 -15 -4Z', colour),
  flat('M-10 -1Q0 -3 10 -1C7 8 -7 8 -10 -1Z', lighter(colour, 0.28)),
  line('M-5 1v1.5M-1.5 2v1.5M2 2v1.5M5.5 1v1.5', '#fbd36b', 1.2),
]);
export const cucumber = piece(
  'cucumber zucchini dill-pickle cornichon',
  '#d9edb0',
  12,
  ({colour, accent = '#397a2c'}) => [
    slab(circle(12), accent),
    shaded(circle(10.8), colour),
    flat(circle(6.2), darker(colour, 0.12)),
    around(6, () => flat(oval(1.8, 0.8, 3.6, 0), '#fbfde9')),
  ],
);
export const carrot = piece('carrot', '#f2841f', 8, ({colour}) => [
  slab(oval(8.5, 7.5), colour),
  line(oval(4, 3.4), lighter(colour), 1.3, 0.8),
]);
export const potato = piece(
  'potato new-potato sweet-potato turnip rutabaga celeriac',
  '#efc565',
  12,
  ({colour, random}) => browned(random, hunk(random, 13, 10.5), colour, 12, 10),
);
export const fries = piece(
  'potato frozen-fries sweet-potato',
  '#f5c756',
  17,
  ({colour, random}) => {
    const length = random(30, 42);
    return [
      slab(box(length, 5.5, 1.2), colour, darker(colour, 0.28), 1.7),
      line(`M${length / 2 - 1} -1.6v3.4M${1 - length / 2} -1.6v3.4`, '#bf7220', 1.8, 0.6),
    ];
  },
);
export const onionRing = piece(ONIONS, '#a0407f', 12, ({colour, random}) => {
  const ring = oval(random(9, 13), random(9, 11));
  return [tube(ring, colour, 2.6), move(line(ring, '#f8ecf1', 1), 0, 0, 0, 0.9)];
});
export const onionSliver = piece(ONIONS, '#efd29a', 11, ({colour, random}) =>
  tube(`M-12 3Q0 ${random(-12, -6)} 12 3`, colour, 2.8),
);
export const pepperStrip = piece(PEPPERS, '#dc2f22', 14, ({colour, random}) =>
  tube(`M-15 4Q${random(-8, 8)} -7 15 2`, colour, 5),
);
export const chili = piece(
  'red-chili green-chili jalapeno scotch-bonnet',
  '#d8261d',
  5,
  ({colour, random}) => [
    flat(circle(4), lighter(colour, 0.5), 0.7),
    tube(oval(4.6, 4), colour, 1.9),
    specks(random, 3, 2, 2, '#fdf0b5', 0.9, 1),
  ],
);
export const mushroom = piece('mushroom shiitake dried-porcini', '#dcb98a', 11, ({colour}) => [
  slab(
    'M-12 2C-13 -14 13 -14 12 2Q8 5 3.5 2L4.5 11Q0 13 -4.5 11L-3.5 2Q-8 5 -12 2Z',
    colour,
    darker(colour, 0.45),
    1.5,
  ),
  line('M-11.5 1C-12 -13 12 -13 11.5 1', darker(colour, 0.6), 1.8),
  flat(oval(3, 1.7, -6.3, 1) + oval(3, 1.7, 6.3, 1), darker(colour, 0.7), 0.8),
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
export const peas = piece('peas edamame capers', '#6db738', 3.5, ({colour}) => [
  solid(circle(3.3), colour, 0.7),
  gloss(3.3),
]);
export const corn = piece('corn hominy', '#fbcd3a', 3.5, ({colour}) =>
  solid('M-3 -2.6Q0 -4 3 -2.6L2.2 3H-2.2Z', colour, 0.7),
);
export const beans = piece(
  'kidney-beans black-beans dried-black-beans white-beans dried-large-white-beans canned-fava-beans',
  '#862b22',
  5.5,
  ({colour}) => [
    solid('M-6 0C-6 -6 6 -6 6 0C6 5 2 2.5 0 2.5S-6 5 -6 0Z', colour, 0.8),
    line('M-3 -2q2 -1.3 4 -1', '#ffffff', 0.9, 0.55),
  ],
);
export const chickpeas = piece('chickpeas dried-chickpeas', '#e5b663', 5, ({colour, random}) => [
  solid(blob(random, 4.6, 4.3, 0.08, 7), colour, 0.8),
  line('M1 -3q2 3 0 6', darker(colour), 0.5, 0.7),
]);
export const olive = piece('black-olives green-olives', '#3d2633', 6, ({colour}) => [
  solid(oval(7, 5.2), colour),
  gloss(5.5),
]);
export const avocado = piece('avocado', '#c9dc70', 20, ({colour}) => [
  slab('M-23 4C-14 -14 14 -14 23 4C10 -1 -10 8 -23 4Z', colour, darker(colour), 1.5),
  line('M-22 3C-13 -13 13 -13 22 3', '#5f9f33', 2.4, 0.9),
]);
export const eggplant = piece('eggplant', '#e3bb72', 15, ({colour, random}) => [
  slab(circle(15), '#47213f'),
  browned(random, circle(13.2), colour, 12),
]);
export const spinach = piece(
  'spinach kale arugula bok-choy salad-leaves',
  '#357d2d',
  13,
  ({colour, random}) => [
    solid(blob(random, 14, 8, 0.2, 10), colour, 0.9),
    line('M-15 1Q0 -2 10 0M-3 -1l5 -4M-3 -1l5 4', lighter(colour, 0.4), 0.8, 0.8),
  ],
);
export const springOnion = piece('spring-onion leek chives', '#55a936', 4, ({colour, random}) => {
  const ring = oval(3.3, random(2.2, 3.2), ...pointWithin(random, 1));
  return [flat(ring, '#e3f2bd', 0.7), tube(ring, colour, 1.5)];
});
