import {
  arc,
  type Art,
  blob,
  box,
  cast,
  clipped,
  cover,
  darker,
  flat,
  glow,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  type Random,
  slab,
  solid,
  times,
  tube,
  upright,
} from '../kit';

/** A square cut from a layered bake, from the side. `bands` are its layers from the bottom up. */
const bakedSquare = (
  random: Random,
  top: string,
  bands: [colour: string, height: number, lumpy?: boolean][],
): Art => {
  let y = 52;
  const layers = bands.map(([colour, height, lumpy]) => {
    y -= height;
    const edge = `M-68 ${y - 20}q10 ${random(1, 7)} 20 5t20 5t20 5t20 5q9 ${random(-8, -2)} 18 -10t19 -10t19 -10`;
    return [
      move(tube(edge, colour, height + 1.5), 0, height / 2),
      !!lumpy &&
        times(26, (i) =>
          move(
            solid(blob(random, 3.6, 2.6, 0.3, 6), i % 2 ? darker(colour, 0.35) : colour, 0.5),
            i * 5.4 - 68,
            y + height / 2 + random(-2, 2) + (i < 15 ? i * 1.35 - 20 : (15 - i) * 2.9),
          ),
        ),
    ];
  });
  const lid =
    'M-72 -20Q-40 -38 -10 -50Q30 -44 72 -31Q44 -12 13 2Q4 2 0 8t-9 -4Q-24 -4 -34 -7q-4 12 -9 -2Q-60 -12 -72 -20Z';
  return [
    glow(4, 38, 90, 28, '#3a1604', 0.55),
    flat(`M-68 ${y - 20}L12 ${y}L68 ${y - 30}V20L12 50L-68 30Z`, '#7a2c14'),
    layers,
    flat(`M12 ${y}L72 ${y - 31}V21L12 53Z`, '#3a1604', 0.16),
    move(
      [
        solid(lid, top, 1.4),
        clipped(
          lid,
          move(
            [
              mottle(random, 22, 66, 26, '#e08f28', 13, 0.75),
              mottle(random, 26, 62, 24, '#96430f', 5, 0.8),
            ],
            0,
            -24,
          ),
        ),
      ],
      0,
      y,
    ),
  ];
};

export const lasagnaSquare = upright('lasagna-sheets', '#f9dc8a', 70, ({colour, random}) =>
  bakedSquare(
    random,
    colour,
    times(3, (): [string, number, boolean?][] => [
      ['#f3cd6c', 5],
      ['#bd3d1c', 11, true],
      ['#fdf3d8', 4],
    ]).flat(),
  ),
);

export const moussakaSquare = upright('eggplant', '#f6d88e', 70, ({colour, random}) =>
  bakedSquare(random, colour, [
    ['#efcb6c', 9],
    ['#46203f', 7],
    ['#96421f', 13, true],
    ['#cdb168', 3],
    ['#46203f', 7],
    ['#fcefcb', 20],
  ]),
);

/** Thin rounds of potato, laid like tiles and browned at their edges. */
export const dauphinoisTiles = cover('potato', '#f8dd94', ({colour, random, rx, ry}) =>
  times(35, (i) => {
    const round = oval(16, 17);
    return move(
      [
        solid(round, colour, 1),
        clipped(round, glow(-10, random(-8, 8), 16, 18, '#c9721c', random(0.3, 0.95))),
        line(arc(16, 110, 250), '#a5551a', 1.4, random(0.3, 0.9)),
      ],
      ((i % 7) / 3 - 1) * (rx - 14) + random(-2, 2),
      (Math.floor(i / 7) / 2 - 1) * (ry - 14) + random(-2, 2),
      random(-25, 25),
    );
  }),
);

/** Mashed potato, furrowed with a fork and baked, with one corner served. */
export const forkedCrust = upright('potato', '#f6d27c', 76, ({colour, random}) => {
  const path = 'M-78 -65H78V4Q50 0 26 8Q14 12 15 28L12 65H-78Z';
  const furrows = times(14, (i) => `M-84 ${i * 10 - 66}q14 -7 28 0t28 0t28 0t28 0t28 0t28 0`).join(
    '',
  );
  return [
    slab(path, colour, '#fbeec4', 8),
    clipped(path, [
      cast(2, line(furrows, '#b9671c', 2.6, 0.6)),
      line(furrows, lighter(colour, 0.5), 2.4, 0.8),
      mottle(random, 30, 84, 70, '#c9721c', 13, 0.55),
    ]),
  ];
});

export const endiveInHam = piece('belgian-endive', '#ee9c98', 50, ({colour}) => [
  solid('M-56 -7Q-30 -19 20 -15Q50 -12 63 0Q50 12 20 15Q-30 19 -56 7Z', '#f3efc4'),
  glow(52, 0, 16, 11, '#c2cf4e', 0.9),
  line('M34 -10Q48 -6 58 0M34 2Q44 2 52 6M34 9l10 1M-54 -2h16M-54 3h16', '#a9b04c', 1, 0.8),
  solid(box(76, 35, 7, -3, 0), colour, 1.6),
  line('M-37 -13V13M31 -13V13', lighter(colour, 0.6), 2, 0.8),
]);
