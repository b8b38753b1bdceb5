import {
  ANY,
  blob,
  box,
  browned,
  circle,
  clipped,
  darker,
  flat,
  gloss,
  hunk,
  lighter,
  line,
  move,
  piece,
  shaded,
  slab,
  solid,
  times,
  tube,
  upright,
} from '../kit';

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

export const wiltedRibbon = piece(ANY, '#d9dc94', 16, ({colour, random}) => {
  const bend = random(-12, -4);
  return [
    solid(`M-17 -2Q0 ${bend - 4} 17 -3L15 4Q0 ${bend + 6} -16 5Z`, colour, 1),
    line(`M-14 1Q0 ${bend + 1} 14 0`, lighter(colour, 0.5), 1, 0.8),
  ];
});

/** A stick of a raw vegetable. */
export const cruditeStick = piece(ANY, '#f28a24', 22, ({colour}) => [
  slab(box(44, 8, 2), colour),
  line('M-19 -1H19', lighter(colour, 0.5), 1.2, 0.7),
]);

/** `accent` chars it. */
export const fruitSpear = piece(ANY, '#f9cd35', 44, ({colour, accent}) => {
  const path = 'M-46 -8Q0 -13 46 -8L42 9Q0 12 -43 9Z';
  return [
    slab(path, colour, accent ? darker(colour) : darker(colour, 0.35), 4),
    line('M-40 -2Q0 -5 40 -2', lighter(colour, 0.5), 2, 0.7),
    accent
      ? clipped(path, line(times(6, (i) => `M${i * 15 - 43} 12l10 -24`).join(''), accent, 4, 0.75))
      : '',
  ];
});

/** From the side, set clear. `accent` is the fruit in it. */
export const jellyCube = upright(ANY, '#fbb43a', 28, ({colour, accent = darker(colour)}) => [
  solid('M0 -28L27 -17V15L0 29L-27 15V-17Z', colour, 1.6),
  flat('M0 -5L27 -17V15L0 29Z', darker(colour, 0.16)),
  move(
    [
      flat('M-18 5C-14 -16 14 -16 18 5Q0 9 -18 5Z', accent, 0.9),
      line('M-4 4l-7 -8M0 4V-8M4 4l7 -8', lighter(accent, 0.5), 1, 0.8),
    ],
    -2,
    9,
    18,
  ),
  flat('M0 -28L27 -17L0 -5L-27 -17Z', lighter(colour, 0.4), 0.9),
  line('M-25 -16L0 -5L25 -16M0 -5V26', '#ffffff', 1.4, 0.65),
  line('M-22 -9V4', '#ffffff', 2.4, 0.55),
]);
