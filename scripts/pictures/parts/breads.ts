import {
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
  heaped,
  hollow,
  hunk,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  polar,
  shaded,
  shadow,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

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

export const crouton = piece(
  'bread-slice country-bread baguette pita',
  '#e6b160',
  8,
  ({colour, random}) => [
    slab(box(12, 11, 2), colour, darker(colour, 0.4), 2.4),
    specks(random, 8, 4.5, 4.5, darker(colour, 0.35), 0.8),
  ],
);

/** A slice of a tin loaf, from above. `accent` is a spiced sugar on it. */
export const toast = upright('bread-slice', '#eebd6c', 46, ({colour, accent, random}) => {
  const path = 'M-37 40Q-40 10 -36 -16C-56 -52 56 -52 36 -16Q40 10 37 40Q0 44 -37 40Z';
  return [
    slab(path, '#b46a26', '#8c4c1b', 5),
    move(browned(random, path, colour, 38), 0, 0, 0, 0.9),
    !!accent &&
      move(
        [
          browned(random, path, accent, 36, 40),
          specks(random, 80, 36, 36, darker(accent, 0.6), 0.9),
          specks(random, 80, 36, 36, '#fbe6bc', 0.8),
        ],
        0,
        0,
        0,
        0.8,
      ),
  ];
});

/** A slice of toast with a chopped topping. `accent` is the second colour in it. */
export const toppedToast = piece(
  'baguette country-bread',
  '#dc3524',
  42,
  ({colour, accent = lighter(colour, 0.2), random}) => [
    slab(oval(43, 24), '#b9702c', '#8c4c1b', 4),
    browned(random, oval(40, 21), '#f3d9a0', 38, 20),
    flat(blob(random, 30, 14), darker(colour, 0.2)),
    heaped(evenPoints(random, 30, {rx: 29, ry: 13})).map((point, i) =>
      move(
        slab(hunk(random, 4.4, 4), i % 4 ? colour : accent, darker(colour), 1.2),
        ...point,
        random(0, 90),
      ),
    ),
  ],
);

export const baguetteHalf = piece('baguette', '#f3d9a0', 66, ({colour, random}) => [
  slab(box(140, 50, 24), '#cd8434', '#9c5a20', 5),
  browned(random, box(130, 41, 20), colour, 62, 19),
]);

/** From the side, with its near end torn open. */
export const briocheLoaf = upright('bread-flour', '#c8701f', 76, ({colour, random}) => {
  const end = 'M-29 38L-32 -6C-46 -46 46 -46 32 -6L29 38Q0 42 -29 38Z';
  return [
    glow(10, 42, 84, 24, '#3a1604', 0.45),
    [3, 2, 1].map((i) =>
      move(
        [
          solid(end, '#e9b058'),
          solid('M-33 -4C-48 -52 48 -52 34 -2Q0 8 -33 -4Z', colour),
          gloss(26, 14, -18),
        ],
        i * 25 - 32,
        18 - i * 10,
      ),
    ),
    move(
      [
        solid(end, colour, 2),
        move(shaded(end, '#fde7a4'), -1, 1, 0, 0.9),
        line(
          times(26, () => `M${random(-22, 22)} ${random(-26, 26)}q2 4 0 8`).join(''),
          '#e6bb5e',
          1,
          0.7,
        ),
      ],
      -36,
      20,
    ),
  ];
});

export const sesameBagel = piece('bagel bread-flour', '#d68a35', 40, ({colour, random}) => [
  shadow(circle(40), 2),
  tube(circle(25), colour, 30),
  line(circle(24), toasted(colour), 14, 0.3),
  flat(circle(10), '#6a3a16', 0.6),
  times(60, (i) =>
    move(flat(oval(2.2, 1.1), '#fdf0cd'), ...polar(i * 137.5, random(15, 35)), random(0, 180)),
  ),
]);

export const softPretzel = upright('baking-soda', '#9c4e1a', 60, ({colour, random}) => {
  const loop = 'M-36 36L6 -12C30 -56 72 -26 54 16C38 54 -38 54 -54 16C-72 -26 -30 -56 -6 -12L36 36';
  const salt = [
    [-50, 14],
    [-54, -12],
    [-36, -30],
    [-16, -22],
    [16, -22],
    [36, -30],
    [54, -12],
    [50, 14],
    [-22, 42],
    [22, 42],
    [-14, 12],
    [14, 12],
  ];
  return [
    tube(loop, colour, 16),
    tube('M-46 28C-24 50 24 50 46 28', colour, 20),
    tube('M-38 36L8 -14', colour, 14),
    tube('M-8 -14L38 36', colour, 14),
    line('M-20 44Q0 49 20 44', '#f3d9a0', 5),
    salt.map(([x = 0, y = 0]) => move(specks(random, 3, 6, 5, '#ffffff', 1.3, 1), x, y)),
  ];
});

export const khachapuriBoat = upright('bread-flour', '#dd9440', 90, ({colour, random}) => {
  const cheese = 'M-64 0C-36 -44 36 -44 64 0C36 44 -36 44 -64 0Z';
  return [
    browned(
      random,
      'M-96 -6Q-80 -8 -70 -18C-36 -62 36 -62 70 -18Q80 -8 96 -6Q102 0 96 6Q80 8 70 18C36 62 -36 62 -70 18Q-80 8 -96 6Q-102 0 -96 -6Z',
      colour,
      84,
      46,
    ),
    line('M-88 -6l6 13M-77 -11l8 22M82 -7l6 13M69 -11l8 22', darker(colour, 0.4), 1.6, 0.7),
    shaded(cheese, '#fdf0c2'),
    clipped(cheese, mottle(random, 22, 60, 32, '#e59a32', 5, 0.7)),
    hollow(cheese),
    solid(blob(random, 27, 22, 0.08), '#fffdf5', 0.6),
    solid(circle(15), '#f9a410'),
    gloss(14),
  ];
});

export const focacciaSlab = upright('rosemary-sprig', '#eab557', 70, ({colour, random}) => {
  const square = (): Art => [
    slab(box(46, 54, 5), colour, '#f3d99c', 6),
    mottle(random, 8, 17, 21, toasted(colour), 8),
    times(6, (i) =>
      move(
        [glow(0, 0, 7, 7, '#9c5a14', 0.7), flat(circle(2.6, 0.8, 0.8), '#f6d24e')],
        (i % 2) * 21 - 10 + random(-3, 3),
        Math.floor(i / 2) * 17 - 17 + random(-2, 2),
      ),
    ),
  ];
  return times(6, (i) =>
    move(square(), (i % 3) * 52 - 54, Math.floor(i / 3) * 61 - 33, random(-4, 4)),
  );
});
