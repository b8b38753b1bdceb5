import {
  box,
  darker,
  flat,
  glow,
  leafShape,
  line,
  move,
  oval,
  piece,
  shaded,
  slab,
  solid,
  times,
  tube,
  upright,
} from '../kit';

export const blushingPeach = upright('peach', '#f9a857', 28, ({colour}) => [
  solid('M0 -21C32 -36 42 20 0 28C-42 20 -32 -36 0 -21Z', colour),
  glow(8, 4, 19, 21, '#e2402a', 0.75),
  line('M0 -20Q-13 2 -2 26', darker(colour, 0.4), 1.3, 0.7),
  move(solid(leafShape(24, 12), '#4f9d35', 0.8), -10, -27, 205),
]);

/** A cheek of mango, scored and turned inside out. */
export const mangoHedgehog = upright('mango', '#fbb024', 34, ({colour}) => [
  solid(oval(36, 26), '#cf4028'),
  shaded(oval(33, 23), darker(colour, 0.25)),
  [3, 4, 3].map((count, row) =>
    times(count, (i) =>
      move(
        slab(box(13, 12, 2.5), colour, darker(colour, 0.2), 2.4),
        (i - (count - 1) / 2) * 16 - 1,
        row * 15 - 17,
      ),
    ),
  ),
]);

export const glossyEggplant = upright('eggplant', '#4c2058', 36, ({colour}) => [
  solid('M-26 -9C-10 -12 4 -8 14 -14C42 -26 48 18 16 19C0 20 -18 12 -28 5Z', colour),
  line('M-8 -4Q8 -2 20 -9', '#ffffff', 2.4, 0.45),
  tube('M-28 -3L-38 -7', '#5f8f36', 4),
  solid('M-28 -10L-12 -11L-20 -4L-10 2L-21 3L-17 11L-30 6Z', '#5f8f36', 0.6),
]);

export const cutStrawberry = piece('strawberry', '#e22b38', 11, ({colour}) => {
  const path = 'M0 12C-16 0 -11 -13 0 -10C11 -13 16 0 0 12Z';
  return [
    solid(path, colour, 0.8),
    move(flat(path, '#f9807e'), 0, -0.5, 0, 0.7),
    flat(oval(1.8, 5.5, 0, -2), '#ffe9e0'),
  ];
});
