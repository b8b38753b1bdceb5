import {
  ANY,
  blob,
  box,
  browned,
  circle,
  darker,
  flat,
  gloss,
  hollow,
  hunk,
  leafShape,
  lighter,
  line,
  move,
  oval,
  piece,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  times,
  tube,
  upright,
} from '../kit';

const HERBS =
  'parsley cilantro chives dill basil thai-basil mint tarragon marjoram dried-oregano dried-thyme thyme-sprig dried-mint zaatar';
const CHEESES =
  'parmesan pecorino cheddar gruyere emmental manchego mozzarella vegetarian-hard-cheese';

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
export const seeds = piece(
  'sesame-seeds black-sesame-seeds chia-seeds cumin-seeds mustard-seeds pine-nuts pumpkin-seeds',
  '#faeecb',
  2,
  ({colour}) => [flat(oval(1.9, 1.1, 0.3, 0.4), '#3a1604', 0.25), flat(oval(1.8, 1), colour)],
);
export const flakes = piece(
  'black-pepper peppercorns chili-flakes espelette-pepper sichuan-pepper chili-crisp flaky-salt coarse-salt',
  '#33221a',
  2,
  ({colour, random}) => specks(random, 3, 5, 5, colour, 0.7),
);
export const nuts = piece(
  'almonds sliced-almonds peanuts cashews walnuts pecans hazelnuts pistachios pine-nuts',
  '#d6a260',
  5,
  ({colour, random}) => [
    slab(blob(random, 5, 3.2, 0.2, 6), colour, darker(colour, 0.4), 1),
    line('M-3 0h6', darker(colour), 0.5, 0.6),
  ],
);
export const gratedCheese = piece(CHEESES, '#fbedbd', 4, ({colour, random}) =>
  tube(`M-4 0q4 ${random(-3, 3)} ${random(6, 10)} 0`, colour, 1.6),
);
export const cheeseCube = piece(
  'feta paneer goat-cheese halloumi mozzarella blue-cheese firm-tofu silken-tofu',
  '#fdf9ec',
  8,
  ({colour, random}) => [
    slab(box(random(11, 14), 12, 2), colour, darker(colour, 0.2), 2.4),
    specks(random, 5, 5, 5, darker(colour, 0.15)),
  ],
);
export const butterPat = upright('butter', '#fbe388', 11, ({colour, random}) => [
  flat(blob(random, 16, 12), '#f9cf4f', 0.6),
  move(slab(box(16, 14, 2.5), colour, darker(colour, 0.15), 3), -1, -2, 12),
]);
export const crouton = piece(
  'bread-slice country-bread baguette pita',
  '#e6b160',
  8,
  ({colour, random}) => [
    slab(box(12, 11, 2), colour, darker(colour, 0.4), 2.4),
    specks(random, 8, 4.5, 4.5, darker(colour, 0.35), 0.8),
  ],
);
export const bread = piece(
  'bread-slice country-bread baguette',
  '#f3d9a0',
  32,
  ({colour, random}) => {
    const path = 'M-35 12C-42 -30 42 -30 35 12Q34 20 0 20T-35 12Z';
    return [
      slab(path, '#b9702c', '#8c4c1b', 3.5),
      move(browned(random, path, colour, 30, 17), 0, 0, 0, 0.9, 0.85),
    ];
  },
);
export const dollop = upright('', '#fdf8ec', 14, ({colour, random}) => [
  solid(blob(random, 14, 13, 0.08), colour),
  line('M-9 3C-10 -10 9 -11 8 0C7 7 -3 6 -2 0', darker(colour, 0.18), 1.6, 0.6),
  gloss(11),
]);
/** Piped cream, from the side. */
export const whip = upright(
  'heavy-cream whipped-cream coconut-cream egg-white mascarpone cream-cheese',
  '#fffaf0',
  24,
  ({colour}) => [
    [
      oval(26, 10, 0, 8),
      oval(20, 9, 1, -2),
      'M-12 -10Q-10 -18 -2 -20Q3 -23 2 -28Q16 -18 13 -9Q0 -2 -12 -10Z',
    ].map((path) => solid(path, colour, 0.8)),
  ],
);
export const scoop = upright('', '#fbefd0', 22, ({colour, random}) => [
  move(solid(blob(random, 24, 10, 0.16, 18), colour), 0, 12),
  shaded('M-21 10C-26 -28 26 -28 21 10Q0 19 -21 10Z', colour),
  line('M-12 -6q5 -6 12 -6M2 2q7 0 11 -5M-14 6q4 2 9 1', darker(colour, 0.2), 1, 0.5),
]);
/** A small bowl of dip beside the dish. `accent` is the bowl. */
export const ramekin = piece('', '#c9301f', 23, ({colour, accent = '#fbf9f4'}) => [
  solid(circle(23), accent, 2),
  shaded(circle(19), colour),
  hollow(circle(19), 2),
  gloss(15),
]);
export const ice = piece('ice-cube', '#ffffff', 17, ({colour}) => [
  flat(box(26, 25, 6), colour, 0.3),
  line(box(26, 25, 6), colour, 1, 0.6),
  line('M-8 4V-5Q-8 -8 -5 -8H4', colour, 2.2, 0.75),
]);
export const straw = upright('', '#e8503a', 60, ({colour}) => [
  tube('M-8 62L12 -62', colour, 6),
  line(times(8, (i) => `M${i * 2.4 - 9} ${55 - i * 15}l4.4 -2`).join(''), '#ffffff', 2.4, 0.85),
]);
export const cinnamonStick = piece('cinnamon-stick cinnamon', '#9c5528', 26, ({colour}) => [
  solid(box(54, 8, 2), colour),
  line('M-26 0H26', darker(colour, 0.6), 1),
]);

export const dice = piece(ANY, '#e2452b', 5, ({colour, random}) =>
  slab(box(random(6, 8), 6.5, 1.6), colour, darker(colour), 1.4),
);
export const chunk = piece(ANY, '#f09a2e', 10, ({colour, random}) => [
  slab(hunk(random, 10, 8), colour),
  gloss(7),
]);
export const julienne = piece(ANY, '#f28a24', 12, ({colour, random}) =>
  tube(`M-12 0Q0 ${random(-6, 6)} 12 0`, colour, 2.4),
);
/** `accent` is the skin. */
export const disc = piece(ANY, '#fbf3ea', 10, ({colour, accent = darker(colour, 0.2)}) => [
  slab(circle(10), accent, darker(accent), 1.4),
  shaded(circle(8.8), colour),
]);
export const ball = piece(ANY, '#d99a45', 13, ({colour, random}) =>
  browned(random, blob(random, 13, 13, 0.04, 12), colour, 13),
);
