import {
  arc,
  blob,
  box,
  browned,
  circle,
  clipped,
  darker,
  flat,
  gloss,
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
  tube,
} from '../kit';

const CHICKEN = 'chicken-breast chicken-thigh bone-in-chicken-thigh cooked-chicken whole-chicken';
const RED_MEAT =
  'sirloin stewing-beef lamb-shoulder pork-shoulder pork-belly pork-tenderloin pork-chop';
const GROUND = 'ground-beef ground-pork ground-lamb ground-chicken sausage';

export const chicken = piece(CHICKEN, '#dd9a4a', 12, ({colour, random}) =>
  browned(random, hunk(random, 13, 10), colour, 13, 10),
);
export const meat = piece(RED_MEAT, '#8a4524', 12, ({colour, random}) => [
  browned(random, hunk(random, 12, 10.5), colour, 12, 10),
  line('M-6 -4q5 -2 11 0M-7 1q6 -2 13 0M-4 5q4 -1 8 0', darker(colour, 0.5), 0.7, 0.5),
]);
export const meatStrip = piece(`${RED_MEAT} ${CHICKEN}`, '#8f4a26', 15, ({colour, random}) =>
  browned(random, blob(random, 18, 5.5, 0.18, 10), colour, 18, 5.5),
);
export const shreds = piece(
  `${RED_MEAT} ${CHICKEN} canned-tuna`,
  '#e3bb80',
  11,
  ({colour, random}) =>
    times(4, (i) =>
      tube(
        `M${random(-13, -7)} ${i * 2.2 - 4}q9 ${random(-4, 3)} ${random(16, 23)} ${random(-2, 2)}`,
        i % 2 ? colour : darker(colour, 0.12),
        2.8,
      ),
    ),
);
export const mince = piece(GROUND, '#824021', 6, ({colour, random}) =>
  times(3, () =>
    move(solid(blob(random, 3.4, 2.8, 0.3, 7), colour, 0.8), random(-4, 4), random(-4, 4)),
  ),
);
export const meatball = piece(GROUND, '#96502a', 14, ({colour, random}) => [
  browned(random, blob(random, 14, 14, 0.06, 22), colour, 14),
  specks(random, 16, 12, 12, lighter(colour), 0.8, 0.5),
]);
export const cutlet = piece(
  `${CHICKEN} pork-chop pork-tenderloin sirloin`,
  '#dfa04c',
  38,
  ({colour, random}) => [
    browned(random, blob(random, 42, 26, 0.08, 12), colour, 42, 26),
    specks(random, 70, 38, 22, lighter(colour, 0.5), 0.9),
  ],
);
export const steak = piece(`${RED_MEAT} ${CHICKEN}`, '#8d4522', 40, ({colour, random}) => {
  const path =
    'M-42 0C-44 -26 -10 -30 14 -25C48 -22 50 14 28 21C10 26 0 18 -14 24C-32 29 -41 16 -42 0Z';
  return [
    slab(path, colour, darker(colour, 0.4), 4),
    browned(random, path, colour, 42, 26),
    grillMarks(path, 13),
  ];
});
/** `accent` is the inside: pink for beef, cream for chicken or pork. */
export const meatSlice = piece(
  `${RED_MEAT} ${CHICKEN}`,
  '#733619',
  20,
  ({colour, accent = '#d9766a', random}) => [
    solid(blob(random, 24, 9, 0.05, 10), colour),
    shaded(oval(21, 6.2, 0, -1), lighter(accent, 0.25)),
    glow(0, -1, 18, 5, accent, 1),
    line('M-12 -4l3 6M-4 -5l3 8M4 -5l3 8M12 -4l2 5', lighter(accent, 0.5), 0.6, 0.5),
  ],
);
export const drumstick = piece(
  'bone-in-chicken-thigh chicken-wing whole-chicken',
  '#c9772e',
  27,
  ({colour, random}) => [
    tube('M12 0H31', '#f1e0bf', 5.5),
    [-3, 3].map((y) => solid(circle(3.8, 32, y), '#f1e0bf')),
    browned(random, 'M-28 0C-28 -22 0 -19 12 -7L21 -4V4L12 7C0 19 -28 22 -28 0Z', colour, 24, 15),
  ],
);
export const sausage = piece(
  'sausage smoked-sausage chorizo morcilla',
  '#a5512a',
  30,
  ({colour}) => [
    tube('M-28 4Q0 -9 28 4', colour, 15),
    line('M-17 -5l3 9M-6 -7l3 9M5 -7l3 9M16 -4l2 8', darker(colour, 0.65), 2, 0.6),
  ],
);
export const sausageSlice = piece(
  'sausage smoked-sausage chorizo morcilla',
  '#bd4426',
  9,
  ({colour, random}) => [
    slab(circle(8.5), colour, darker(colour, 0.45)),
    specks(random, 11, 6.5, 6.5, '#f7c9a0', 0.9),
  ],
);
export const bacon = piece('bacon bacon-slice pancetta serrano-ham', '#b0432b', 30, ({colour}) => [
  solid('M-34 -7q11 -6 22 0t23 0t23 0v14q-11 6 -23 0t-23 0t-22 0Z', colour),
  line('M-33 -2q10 -6 21 0t23 0t22 0', '#f3c596', 2.8, 0.9),
  line('M-33 4q10 -6 21 0t23 0t22 0', '#eaa474', 1.3, 0.8),
]);
export const lardon = piece(
  'bacon bacon-slice pancetta serrano-ham ham-slice pork-belly',
  '#b5472d',
  6,
  ({colour}) => [
    slab(box(11, 6.5, 1.5), colour, darker(colour), 1.4),
    line('M-1 -2.4v4.8', '#f5cfa3', 2.2),
  ],
);
export const salmon = piece('salmon-fillet smoked-salmon', '#f2844b', 38, ({colour, random}) => {
  const path = 'M-42 -12Q-42 -19 -32 -20Q10 -23 38 -15Q45 0 39 15Q0 22 -36 19Q-44 16 -42 -12Z';
  return [
    slab(path, colour, darker(colour, 0.2), 4),
    clipped(path, [
      line(times(9, (i) => `M${i * 10 - 46} -22q12 16 2 44`).join(''), '#ffdcc0', 1.2, 0.75),
      mottle(random, 12, 40, 20, '#a84414', 9, 0.5),
      glow(-10, -9, 24, 5, '#ffffff', 0.4),
    ]),
  ];
});
export const fishFillet = piece(
  'cod-fillet hake-fillet sole-fillet white-fish sea-bream',
  '#f8ecd3',
  36,
  ({colour, accent = '#d9922f', random}) => {
    const path = 'M-40 0C-42 -26 10 -24 42 -5Q45 0 42 5C10 24 -38 26 -40 0Z';
    return [
      slab(path, colour, darker(colour, 0.15), 3),
      clipped(path, [
        mottle(random, 14, 36, 16, accent, 10, 0.55),
        line(
          times(7, (i) => `M${i * 10 - 24} -20q-3 12 -9 20q6 8 9 20`).join(''),
          darker(colour, 0.35),
          0.9,
          0.5,
        ),
      ]),
    ];
  },
);
export const shrimp = piece('shrimp', '#f58a5c', 15, ({colour}) => [
  [25, 65].map((turn) =>
    move(solid(leafShape(12, 6), '#e1492c', 0.8), ...polar(92 - turn / 5, 12), turn + 110),
  ),
  solid(
    'M-15 4C-22 -16 6 -22 14 -6C18 4 12 13 3 14L2 9C8 6 8 -1 3 -4C-3 -7 -7 -2 -6 3Q-9 10 -15 4Z',
    colour,
  ),
  line(arc(7.5, 165, 400), '#ffe9d6', 2.8, 0.75),
  line(
    times(
      6,
      (i) => `M${polar(195 + i * 40, 7).join()}L${polar(200 + i * 40, 15.5 - i * 0.4).join()}`,
    ).join(''),
    darker(colour, 0.35),
    0.8,
    0.8,
  ),
  line(arc(13, 205, 265), '#ffffff', 1.2, 0.6),
]);
export const mussel = piece('mussels clams', '#2c3040', 16, ({colour, random}) => {
  const shell = 'M-19 0C-8 -15 19 -14 19 0C19 12 -6 11 -19 0Z';
  return [
    solid(shell, colour),
    move(shaded(shell, '#aeb6c6'), 0.5, 0, 0, 0.82, 0.74),
    move([solid(blob(random, 9, 5), '#f29a3e', 0.8), gloss(6)], 4, -0.5),
  ];
});
export const friedEgg = piece('egg', '#fffdf6', 25, ({colour, random}) => {
  const white = blob(random, 25, 23, 0.12, 11);
  return [
    solid(white, colour, 1),
    line(white, '#dca04c', 1.3, 0.6),
    flat(blob(random, 17), '#ffffff', 0.7),
    solid(circle(10, 1, -1), '#fba916', 1),
    gloss(10, 1, -1),
  ];
});
export const boiledEgg = piece('egg', '#fffdf6', 15, ({colour, accent = '#f9a81c'}) => [
  slab('M-17 0C-17 -17 18 -15 18 0C18 15 -17 17 -17 0Z', colour, '#e3cfa8'),
  flat(circle(8, -2, 0), lighter(accent, 0.35)),
  shaded(circle(6.2, -2, 0), accent),
  gloss(6, -2, 0),
]);
export const scrambledEgg = piece('egg', '#f9d557', 10, ({colour, random}) => [
  solid(blob(random, 11, 8, 0.28, 11), colour, 1),
  line('M-6 0q3 -5 6 -1t6 -2', lighter(colour, 0.6), 1.6, 0.8),
]);
