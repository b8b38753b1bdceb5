import {
  type Art,
  blob,
  box,
  browned,
  circle,
  clipped,
  darker,
  lighter,
  line,
  move,
  piece,
  shaded,
  slab,
  solid,
  specks,
  times,
  tube,
  upright,
} from '../kit';

const GROUND = 'ground-beef ground-pork ground-lamb ground-chicken sausage';

export const mince = piece(GROUND, '#824021', 6, ({colour, random}) =>
  [darker(colour, 0.2), colour, lighter(colour, 0.16), colour].map((tone) =>
    move(
      solid(blob(random, 3.6, 2.5, 0.34, 11), tone, 0.7),
      random(-4, 4),
      random(-4, 4),
      random(0, 180),
    ),
  ),
);

export const meatball = piece(GROUND, '#96502a', 14, ({colour, random}) => [
  browned(random, blob(random, 14, 14, 0.06, 22), colour, 14),
  specks(random, 16, 12, 12, lighter(colour), 0.8, 0.5),
]);

export const craggyPatty = upright('ground-beef', '#6b3419', 66, ({colour, random}) => [
  browned(random, blob(random, 68, 17, 0.13, 46), colour, 64, 16),
  specks(random, 70, 64, 15, darker(colour, 0.7), 1.4),
  specks(random, 40, 64, 15, lighter(colour, 0.3), 1),
]);

/** From the side, with two slices cut. `accent` is the glaze. */
export const glazedMeatloaf = upright(
  'ground-beef',
  '#a06c4a',
  66,
  ({colour, accent = '#bd2a18', random}) => {
    const face = 'M-30 24V-8C-30 -30 30 -30 30 -8V24Q0 28 -30 24Z';
    const slice = (): Art => [
      move(solid(face, darker(colour, 0.5), 2), 5, -3),
      move(line('M-29 -10C-26 -29 26 -29 29 -10', accent, 6), 4, -3),
      shaded(face, colour),
      clipped(face, [
        specks(random, 70, 34, 28, darker(colour, 0.4), 1.2),
        specks(random, 40, 34, 28, lighter(colour, 0.45), 1),
      ]),
      tube('M-29 -9C-27 -29 27 -29 29 -9', accent, 5),
    ];
    return [
      browned(random, 'M-20 -20L30 -48Q70 -52 74 -28V0L30 26Z', darker(colour, 0.4), 70, 40),
      solid('M-22 -21L28 -50Q70 -56 75 -28Q70 -16 64 -19T54 -8T42 -6T30 -4Z', accent, 1),
      line('M4 -30L34 -45M22 -28L46 -40', '#ffffff', 1.8, 0.45),
      times(3, (i) => move(slice(), i * -20, i * 12, i * -5)),
    ];
  },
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

/** A thin slice that has fallen into folds: ham or smoked salmon. `accent` is its fat. */
export const ruffledSlice = piece(
  'serrano-ham ham-slice smoked-salmon',
  '#b93f43',
  20,
  ({colour, accent = '#fadfd0', random}) => {
    const path = blob(random, 22, 12, 0.2, 12);
    return [
      solid(path, colour),
      clipped(path, [
        line('M-25 -8q12 7 24 -1t26 2', accent, 3.2, 0.9),
        line('M-24 1q12 6 24 -1t24 2M-20 7q10 4 20 -1t20 1', accent, 0.8, 0.7),
      ]),
      solid('M-6 -12Q4 -4 -2 12Q8 14 11 9Q13 -4 5 -13Z', lighter(colour, 0.14), 0.9),
      line('M-4 -10Q2 -12 6 -10', accent, 2.4, 0.9),
    ];
  },
);
