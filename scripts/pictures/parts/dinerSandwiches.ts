import {
  blob,
  box,
  browned,
  darker,
  glow,
  grillMarks,
  leafShape,
  lighter,
  line,
  move,
  shaded,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

/** A long roll from the side. The filling is layered between this and `hoagieNearSide`. */
export const hoagieFarSide = upright('sandwich-roll', '#d9913c', 84, ({colour, random}) => [
  glow(4, 40, 94, 18, '#3a1604', 0.5),
  browned(random, box(168, 66, 32, 0, -14), colour, 80, 40),
  shaded(box(156, 52, 26, 0, -10), '#f8e5b9'),
]);
export const hoagieNearSide = upright('sandwich-roll', '#e09c45', 84, ({colour, random}) => [
  browned(
    random,
    'M-86 4Q-84 -4 -70 2Q0 18 70 2Q84 -4 86 4C90 36 56 44 0 44S-90 36 -86 4Z',
    colour,
    82,
    40,
  ),
  line('M-83 2Q-80 -1 -70 3Q0 19 70 3Q80 -1 83 2', '#f8e5b9', 4),
  [-44, 0, 44].map((x) => move(shaded(leafShape(32, 8), '#f6d9a0'), x, 27 - Math.abs(x) / 14, -18)),
]);

/** A slice of cheese melting over an edge, from the side. */
export const drapedCheese = upright('cheddar emmental', '#f9b92c', 60, ({colour}) => [
  solid(
    'M-62 -4Q0 -20 62 -4Q62 8 54 12Q48 4 36 8Q22 12 12 24Q8 28 3 23Q-12 8 -34 8Q-44 8 -50 16Q-60 12 -62 -4Z',
    colour,
    1,
  ),
  line('M-28 3Q-8 5 4 16', '#ffffff', 1.5, 0.5),
]);

export const craggyPatty = upright('ground-beef', '#6b3419', 66, ({colour, random}) => [
  browned(random, blob(random, 68, 17, 0.13, 46), colour, 64, 16),
  specks(random, 70, 64, 15, darker(colour, 0.7), 1.4),
  specks(random, 40, 64, 15, lighter(colour, 0.3), 1),
]);

/** Half a griddled sandwich with its cut to the front. `accent` is the cheese. */
export const pattyMeltHalf = upright(
  'bread-slice',
  '#dda04b',
  60,
  ({colour, accent = '#fbd767', random}) => {
    const top = 'M-62 -8L-8 -42Q0 -46 8 -42L62 -8Q0 -4 -62 -8Z';
    return [
      solid(box(124, 12, 4, 0, 33), '#f3d9a0', 2),
      line('M-59 39H59', toasted(colour), 2.5),
      move(
        [
          browned(random, box(122, 19, 9), '#733a20', 58, 9),
          specks(random, 50, 58, 7, '#b0785a', 1),
        ],
        0,
        19,
      ),
      times(9, (i) => tube(`M${i * 13 - 59} ${random(7, 11)}q8 -6 16 1`, '#b9712c', 3)),
      solid(
        'M-62 0H62q2 10 -8 8t-14 0v14q-4 7 -8 0v-10Q20 4 2 8v8q-4 6 -8 0v-6Q-20 4 -36 9v18q-4 7 -8 0v-16Q-64 10 -62 0Z',
        accent,
        0.8,
      ),
      solid(box(124, 11, 4, 0, -3), '#f3d9a0', 0.8),
      browned(random, top, colour, 50, 40),
      grillMarks(top, 16),
      line(top, toasted(colour, 0.7), 2),
    ];
  },
);
