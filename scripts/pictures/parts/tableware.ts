import {
  circle,
  darker,
  gloss,
  hollow,
  line,
  oval,
  piece,
  shaded,
  solid,
  times,
  tube,
  upright,
} from '../kit';

/** A small bowl of dip beside the dish. `accent` is the bowl. */
export const ramekin = piece('', '#c9301f', 23, ({colour, accent = '#fbf9f4'}) => [
  solid(circle(23), accent, 2),
  shaded(circle(19), colour),
  hollow(circle(19), 2),
  gloss(15),
]);

export const straw = upright('', '#e8503a', 60, ({colour}) => [
  tube('M-8 62L12 -62', colour, 6),
  line(times(8, (i) => `M${i * 2.4 - 9} ${55 - i * 15}l4.4 -2`).join(''), '#ffffff', 2.4, 0.85),
]);

export const chopsticks = piece('', '#8a2c1c', 80, ({colour}) => [
  solid('M-80 -3L82 -11V-5L-80 -1Z', colour, 2.4),
  solid('M-80 4L82 4V10L-80 6Z', colour, 2.4),
  line('M64 -9v4M64 5v4', '#e9c46a', 3),
]);

/** A toothpick, or in steel the handle of a spoon. */
export const servingPick = upright('', '#e9cf9c', 26, ({colour}) =>
  tube('M0 0L14 -48', colour, 2.4),
);

/** Its bowl is at the origin. `accent` is what it holds. */
export const spoon = upright('', '#c3cad0', 40, ({colour, accent}) => [
  solid('M-3 -14L-6 -66Q0 -76 6 -66L3 -14Z', colour, 2),
  solid(oval(13, 18), colour, 2),
  shaded(oval(10, 14.5), accent ?? darker(colour, 0.15)),
  gloss(11),
]);
