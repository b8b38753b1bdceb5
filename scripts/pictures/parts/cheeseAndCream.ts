import {
  blob,
  box,
  circle,
  clipped,
  cover,
  darker,
  flat,
  gloss,
  glow,
  grillMarks,
  line,
  mottle,
  move,
  oval,
  piece,
  shaded,
  slab,
  solid,
  specks,
  times,
  tube,
  upright,
  wet,
} from '../kit';

const CHEESES =
  'parmesan pecorino cheddar gruyere emmental manchego mozzarella vegetarian-hard-cheese';

export const meltedCheese = cover(
  'mozzarella cheddar gruyere emmental parmesan pecorino reblochon camembert manchego vegetarian-hard-cheese',
  '#f9dc8a',
  (brush) => {
    const {path, colour, random, rx, ry} = brush;
    return [
      solid(path, colour, 0.8),
      clipped(path, [
        line(path, '#c9701f', 8, 0.3),
        mottle(random, rx / 3, rx * 1.15, ry * 1.15, '#e9992d', 17, 0.7),
        mottle(random, rx / 2.2, rx * 1.1, ry * 1.1, '#a44c14', 4.5, 0.8),
        wet(random, rx / 6, rx, ry),
      ]),
    ];
  },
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

export const mozzarellaPool = piece('mozzarella ricotta', '#fffaea', 15, ({colour, random}) => {
  const path = blob(random, 15, 13, 0.18);
  return [
    line(path, '#fbd9a0', 4, 0.5),
    solid(path, colour, 0.5),
    mottle(random, 3, 9, 8, '#d98f35', 4, 0.6),
  ];
});

/** A slice of cheese melting over an edge, from the side. */
export const drapedCheese = upright('cheddar emmental', '#f9b92c', 60, ({colour}) => [
  solid(
    'M-62 -4Q0 -20 62 -4Q62 8 54 12Q48 4 36 8Q22 12 12 24Q8 28 3 23Q-12 8 -34 8Q-44 8 -50 16Q-60 12 -62 -4Z',
    colour,
    1,
  ),
  line('M-28 3Q-8 5 4 16', '#ffffff', 1.5, 0.5),
]);

export const fetaSlab = upright('feta', '#fffdf4', 32, ({colour, random}) => [
  slab(box(62, 42, 3), colour, '#e3dcc4', 6),
  specks(random, 16, 28, 18, '#dcd4b8', 1),
  glow(4, 0, 22, 12, '#e3cf45', 0.5),
  specks(random, 50, 27, 17, '#5b7430', 0.9),
]);

export const halloumiPlank = piece('halloumi', '#fbeec8', 26, ({colour, random}) => {
  const path = box(52, 23, 5);
  return [
    slab(path, colour, darker(colour, 0.15), 4),
    clipped(path, [
      glow(0, 0, 30, 13, '#dd8f28', 0.95),
      mottle(random, 7, 20, 7, '#a5510f', 6, 0.7),
    ]),
    grillMarks(path, 12),
  ];
});

export const moltenCamembert = upright('camembert', '#f8d673', 52, ({colour, random}) => [
  solid(circle(54), '#d9b47a', 3),
  solid(circle(49), '#fbf3e0'),
  shaded(blob(random, 39, 39, 0.08, 14), colour),
  mottle(random, 10, 30, 30, '#d98a26', 9),
  clipped(
    circle(41),
    move(
      line(
        times(4, (i) => `M${i * 20 - 30} -50v100M-50 ${i * 20 - 30}h100`).join(''),
        '#fff6d8',
        3,
      ),
      0,
      0,
      40,
    ),
  ),
]);

export const grilledGoatToast = piece('goat-cheese-log', '#fffaea', 26, ({colour, random}) => [
  slab(oval(29, 23), '#dfa552', '#a5611f', 4),
  slab(circle(17), colour, '#e6dcc0', 4),
  mottle(random, 8, 9, 9, '#cd7a1c', 7, 0.75),
  tube('M-19 -5Q-6 -12 -6 2T8 -2T20 6', '#eba51c', 1.8),
]);

export const butterPat = upright('butter', '#fbe388', 11, ({colour, random}) => [
  flat(blob(random, 16, 12), '#f9cf4f', 0.6),
  move(slab(box(16, 14, 2.5), colour, darker(colour, 0.15), 3), -1, -2, 12),
]);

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

export const cheeseShaving = piece(CHEESES, '#fdf2cc', 10, ({colour, random}) => [
  solid(`M-11 -3L${random(4, 9)} -7L12 2L3 3L-7 7Z`, colour, 0.9),
  line('M-8 -1L7 -4', '#ffffff', 1, 0.7),
]);

/** Fried until its faces are golden. */
export const searedCube = piece(
  'paneer firm-tofu',
  '#fbeec8',
  10,
  ({colour, accent = '#dd8f28', random}) => [
    slab(box(16, 15, 2.5), colour, darker(colour, 0.14), 4),
    glow(0, 0, 9.5, 9, accent, 1),
    mottle(random, 3, 4, 4, darker(accent, 0.45), 3, 0.7),
  ],
);

/** Grilled over the lip of a crock, and running down it. */
export const cheeseLid = upright('gruyere', '#f9d877', 70, ({colour, random}) => {
  const path =
    'M-58 -6C-60 -34 40 -40 58 -12Q68 4 54 18V36q-5 9 -10 0V28Q34 22 26 30V54q-6 10 -12 0V36Q2 28 -12 32V42q-5 8 -10 0Q-22 26 -36 22T-58 -6Z';
  return [
    solid(path, colour, 1.6),
    clipped(path, [
      mottle(random, 16, 50, 22, '#e08a26', 14, 0.8),
      mottle(random, 22, 50, 22, '#8f3f10', 5, 0.8),
      wet(random, 7, 50, 22),
    ]),
    line('M18 34V50M48 24V34', '#ffffff', 1.6, 0.5),
  ];
});
